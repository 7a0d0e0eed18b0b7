import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faSquareParking } from '@fortawesome/free-solid-svg-icons/faSquareParking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cuts, space, TOUCH_TARGET } from '../../contexts/theme/tokens';
import { useParkingVerdict, type ParkingQuestion } from '../../hooks/useParking';
import { Plate } from '../ui/Plate';
import { Fact } from '../vehicle/Fact';
import { WayToPark } from './WayToPark';

export function ParkingBadge(question: ParkingQuestion): ReactNode {
  const { t } = useTranslation();
  const verdict = useParkingVerdict(question);
  if (!verdict) return null;
  const { index } = question;
  const { mayPark, spot } = verdict;
  const fact = mayPark
    ? ({ icon: faSquareParking, color: 'good', text: t('ride.trip.mayPark') } as const)
    : ({ icon: faBan, color: 'danger', text: t('ride.trip.noParking') } as const);
  return (
    <Plate outline={fact.color} cut={cuts.small} style={styles.badge}>
      <View role="status" aria-live="polite">
        <Fact {...fact} />
      </View>
      {!mayPark && index && spot && <WayToPark index={index} lat={spot.lat} lng={spot.lng} />}
    </Plate>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
});

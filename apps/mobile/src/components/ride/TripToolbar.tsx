import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBars } from '@fortawesome/free-solid-svg-icons/faBars';
import { faSquareParking } from '@fortawesome/free-solid-svg-icons/faSquareParking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cuts, space, TOUCH_TARGET } from '../../contexts/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Plate } from '../ui/Plate';
import { Fact } from '../vehicle/Fact';

interface TripToolbarProps {
  /** Left out before the trip, and while it is not known. */
  mayPark?: boolean;
  onMenu: () => void;
}

export function TripToolbar({ mayPark, onMenu }: TripToolbarProps): ReactElement {
  const { t } = useTranslation();
  const verdict = mayPark
    ? ({ icon: faSquareParking, color: 'good', text: t('ride.trip.mayPark') } as const)
    : ({ icon: faBan, color: 'danger', text: t('ride.trip.noParking') } as const);
  return (
    <View style={styles.toolbar}>
      <IconButton floating icon={faBars} label={t('map.menu')} onPress={onMenu} />
      {mayPark !== undefined && (
        <Plate
          role="status"
          aria-live="polite"
          outline={verdict.color}
          cut={cuts.small}
          style={styles.verdict}
        >
          <Fact {...verdict} />
        </Plate>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  verdict: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    justifyContent: 'center',
  },
});

import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { WalkingRoute } from '../../hooks/useReservation';
import { Text } from '../ui/Text';
import { Fact } from '../vehicle/Fact';

interface WalkProps {
  route: WalkingRoute | null;
  straightM: number;
}

/** How far the vehicle is. Google requires the warning wherever its walking route is shown. */
export function Walk({ route, straightM }: WalkProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = route
    ? t('ride.reservation.walk', {
        time: format.duration(Math.ceil(route.durationSeconds / 60) * 60),
      })
    : t('ride.reservation.away', { distance: format.distance(straightM) });
  return (
    <View>
      <Fact icon={faPersonWalking} color="text" text={text} />
      {route && (
        <Text variant="caption" color="muted">
          {t('ride.reservation.routeBeta')}
        </Text>
      )}
    </View>
  );
}

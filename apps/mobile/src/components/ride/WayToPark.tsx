import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faSquareParking } from '@fortawesome/free-solid-svg-icons/faSquareParking';
import type { ParkingIndex } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
/** Rounding up by this much leads the rider past the border, and keeps the figure from flickering. */
const STEP_M = 10;

/** Like a road sign to a car park. Its arrow points as on the map, where north is always up. */
export function WayToPark({ index, lat, lng }: LatLng & { index: ParkingIndex }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const way = useMemo(() => index.wayToLegal({ lat, lng }), [index, lat, lng]);
  if (!way) return null;
  const point = COMPASS[Math.round((way.bearingDegrees / 360) * COMPASS.length)] ?? 'n';
  const distance = format.distance((Math.floor(way.distanceM / STEP_M) + 1) * STEP_M);
  const where = `${distance} ${t(`ride.compass.${point}`)}`;
  return (
    <View
      accessible
      role="img"
      aria-label={t('ride.trip.wayToPark', { where })}
      style={styles.sign}
    >
      <Icon icon={faSquareParking} color="good" size={16} />
      <Text variant="strong" style={styles.words}>
        {where}
      </Text>
      <View style={{ transform: [{ rotate: `${way.bearingDegrees}deg` }] }}>
        <Icon icon={faArrowUp} size={16} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});

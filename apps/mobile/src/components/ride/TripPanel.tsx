import { LOW_RANGE_KM } from '@scooter/core';
import type { Trip, Wallet } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { FocusedHeading } from '../ui/FocusedHeading';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Battery } from '../vehicle/Battery';
import { FareCover } from '../vehicle/FareCover';
import { wholePlate } from '../vehicle/wholePlate';
import { Meter } from './Meter';

export function TripPanel({
  trip,
  wallet,
}: {
  trip: Trip;
  wallet: Wallet | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const isPaused = trip.state === 'paused';
  const pause = trip.locked ? 'paused' : 'pausedUnlocked';
  const { vehicle } = trip;
  return (
    <Panel style={styles.panel}>
      <View style={styles.status}>
        <View style={styles.state}>
          <FocusedHeading>
            <Text variant="label" color={isPaused ? 'warning' : 'muted'}>
              {t(`ride.trip.${isPaused ? pause : 'riding'}`)}
            </Text>
            <Text variant="label">{wholePlate(trip.plate)}</Text>
          </FocusedHeading>
        </View>
        {vehicle && (
          <View style={styles.charge}>
            <Battery pct={vehicle.batteryPct} />
            <Text
              variant="caption"
              color={vehicle.rangeKm <= LOW_RANGE_KM ? 'warning' : 'muted'}
              align="right"
            >
              {t('ride.trip.range', { range: `${Math.floor(vehicle.rangeKm)} km` })}
            </Text>
          </View>
        )}
      </View>
      <Meter trip={trip} />
      {wallet && <FareCover wallet={wallet} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingVertical: space.md },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  state: { flexShrink: 1 },
  charge: { flexShrink: 1, alignItems: 'flex-end' },
});

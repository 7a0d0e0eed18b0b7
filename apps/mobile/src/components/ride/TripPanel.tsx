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
  return (
    <Panel style={styles.panel}>
      <View style={styles.status}>
        <FocusedHeading>
          <Text variant="label" color={isPaused ? 'warning' : 'muted'}>
            {isPaused
              ? t(trip.locked ? 'ride.trip.paused' : 'ride.trip.pausedUnlocked')
              : `${t('ride.trip.riding')} · ${wholePlate(trip.plate)}`}
          </Text>
        </FocusedHeading>
        {trip.vehicle && <Battery pct={trip.vehicle.batteryPct} />}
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
});

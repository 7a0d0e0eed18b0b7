import { fareAt } from '@scooter/core';
import type { Trip } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Readout } from '../ui/Readout';
import { Text } from '../ui/Text';
import { MeterNotes } from './MeterNotes';

const HOUR_SECONDS = 3600;
const NARROW_SCREEN_PT = 350;

interface MeterProps {
  trip: Trip;
  /** Freezes the meter at this instant. */
  stoppedAt?: string;
  compact?: boolean;
}

/** The time and the cost so far. It ticks by itself, so that the map beside it is left alone. */
export function Meter({ trip, stoppedAt, compact }: MeterProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { width } = useWindowDimensions();
  const at = stoppedAt ? Date.parse(stoppedAt) : now;
  const fare = fareAt(trip, at);
  const seconds = trip.startAt ? (at - Date.parse(trip.startAt)) / 1000 : 0;
  const clock = format.clock(seconds);
  // With hours in it, or on a narrow screen, the large clock would leave the cost no room.
  const isLarge = !compact && seconds < HOUR_SECONDS && width >= NARROW_SCREEN_PT;

  return (
    <View style={styles.stack}>
      <View style={styles.meter}>
        <View accessible role="timer" aria-label={`${t('ride.trip.time')}: ${clock}`}>
          <Text variant={isLarge ? 'display' : 'title'}>{clock}</Text>
        </View>
        <Readout
          label={t('ride.trip.cost')}
          value={format.money(fare.costCents, trip.currency)}
          size={compact ? 'heading' : 'title'}
          color="brand"
          align="right"
          style={styles.cost}
        />
      </View>
      <MeterNotes trip={trip} fare={fare} at={at} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs },
  meter: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  cost: { marginLeft: 'auto' },
});

import type { Trip } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { Panel } from '../ui/Panel';
import { Readout } from '../ui/Readout';
import { Text } from '../ui/Text';
import { tripSeconds } from './tripSeconds';

export function ReceiptPanel({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { costCents, netCents, currency } = trip;
  const money = (cents: number): string => format.money(cents, currency);
  return (
    <Panel>
      <Readout size="display" label={t('receipt.total')} value={money(netCents)} />
      {netCents < costCents && (
        <Text variant="strong" color="good">
          {t('receipt.lowered', { fare: money(costCents), amount: money(costCents - netCents) })}
        </Text>
      )}
      <View style={styles.readouts}>
        <Readout label={t('receipt.duration')} value={format.clock(tripSeconds(trip))} />
        <Readout label={t('map.distance')} value={format.distance(trip.distanceKm * 1000)} />
      </View>
      <Text variant="caption" color="muted">
        {t(`common.${trip.vehicleType}`)} {trip.plate} ·{' '}
        {format.dateTime(trip.startAt ?? trip.createdAt)}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  readouts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xxl,
  },
});

import { noticeableFreeTime } from '@scooter/core';
import type { CostLine, Trip } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function FareLines({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (cents: number): string => format.money(cents, trip.currency);
  const free = { value: money(0), valueColor: 'good' } as const;

  function titleOf({ kind }: CostLine): string {
    // Staff have been through the fare, and what is left of the line is what they let go.
    return t(`receipt.line.${kind === 'review' && trip.waiver !== 'review' ? 'reviewed' : kind}`);
  }

  function detailOf({ kind, minutes, rateCents }: CostLine): string | undefined {
    if (kind === 'best_price' && trip.bestPrice)
      return t('receipt.cap', { cap: money(trip.bestPrice.capCents) });
    if (minutes !== null) return t('receipt.minutesAtRate', { minutes, rate: money(rateCents) });
    return undefined;
  }

  return (
    <Section title={t('receipt.fare')}>
      {trip.costLines.map((line) => (
        <ListRow
          key={line.kind}
          title={titleOf(line)}
          detail={detailOf(line)}
          value={money(line.amountCents)}
          valueColor={line.amountCents < 0 ? 'good' : undefined}
        />
      ))}
      {noticeableFreeTime(trip.freeSeconds).map((reason) => (
        <ListRow
          key={reason}
          title={t(`receipt.freeTime.${reason}`)}
          detail={t('receipt.freeTime.detail', { time: format.duration(trip.freeSeconds[reason]) })}
          {...free}
        />
      ))}
      {trip.passCoveredSeconds > 0 && (
        <ListRow
          title={t('receipt.pass')}
          detail={format.duration(trip.passCoveredSeconds)}
          {...free}
        />
      )}
      {trip.unbilledSeconds > 0 && (
        <ListRow
          title={t('receipt.unbilled')}
          detail={t('receipt.unbilledWhy', { time: format.duration(trip.unbilledSeconds) })}
          {...free}
        />
      )}
      <Text variant="caption" color="muted" style={styles.note}>
        {t('receipt.fareNote')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ note: { marginTop: space.sm } });

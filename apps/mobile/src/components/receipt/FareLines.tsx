import type { Trip } from '@scooter/core/api';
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

  return (
    <Section title={t('receipt.fare')}>
      {trip.costLines.map(({ kind, minutes, rateCents, amountCents }) => (
        <ListRow
          key={kind}
          title={t(`receipt.line.${kind}`)}
          detail={
            minutes === null
              ? undefined
              : t('receipt.minutesAtRate', { minutes, rate: money(rateCents) })
          }
          value={money(amountCents)}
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

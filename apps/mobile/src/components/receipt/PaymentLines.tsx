import type { Trip } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { cardName } from '../wallet/cardName';

/** Credit and card always show. These parts show only where they hold something. */
const RARE_PARTS = [
  { name: 'broughtForward', color: 'text' },
  { name: 'pending', color: 'warning' },
  { name: 'debt', color: 'danger' },
  { name: 'carried', color: 'text' },
  { name: 'waived', color: 'good' },
  { name: 'refunded', color: 'good' },
] as const;

export function PaymentLines({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (cents: number): string => format.money(cents, trip.currency);
  const { payment } = trip;
  const card = payment?.card;

  return (
    <Section title={t('receipt.payment')}>
      <ListRow title={t('receipt.part.credit')} value={money(trip.creditUsedCents)} />
      <ListRow
        title={t('receipt.part.card')}
        detail={card ? cardName(card) : undefined}
        value={money(trip.cardChargeCents)}
      />
      {RARE_PARTS.map(({ name, color }) => {
        const cents = payment?.[`${name}Cents`] ?? 0;
        return (
          cents > 0 && (
            <ListRow
              key={name}
              title={t(`receipt.part.${name}`)}
              value={money(cents)}
              valueColor={color}
            />
          )
        );
      })}
    </Section>
  );
}

import type { Trip } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../ui/Notice';

interface DecisionProps {
  verdict: string;
  note: string | null;
  tone: 'good' | 'info';
}

function Decision({ verdict, note, tone }: DecisionProps): ReactElement {
  return <Notice tone={tone} title={note ? verdict : undefined} message={note ?? verdict} />;
}

/** Where a dispute stands, and each refund by staff, with their words. */
export function DecisionNotices({
  trip: { dispute, refunds, currency },
}: {
  trip: Trip;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isAnsweredByRefund = dispute?.status === 'refunded' && refunds.length > 0;
  return (
    <>
      {dispute && !isAnsweredByRefund && (
        <Decision
          tone={dispute.status === 'refunded' ? 'good' : 'info'}
          verdict={t(`receipt.dispute.${dispute.status}`)}
          note={dispute.note}
        />
      )}
      {refunds.map(({ amountCents, note }, index) => (
        <Decision
          key={index}
          tone="good"
          verdict={t('receipt.takenOff', { amount: format.money(amountCents, currency) })}
          note={note}
        />
      ))}
    </>
  );
}

import type { Trip } from '@scooter/core/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSupport } from '../../hooks/useSupport';
import { Notice } from '../ui/Notice';

interface ReceiptNoticesProps {
  trip: Trip;
  isPhotoQueued: boolean;
  onSettle: () => void;
}

function EndingNotice({ trip: { endReason } }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const support = useSupport();
  switch (endReason) {
    case 'no_lock':
    case 'no_resume':
      return <Notice message={t(`receipt.ending.${endReason}`)} action={support} />;
    case 'abandoned':
    case 'paused_too_long':
    case 'staff':
      return <Notice tone="info" message={t(`receipt.ending.${endReason}`)} />;
    default:
      return null;
  }
}

function PaymentNotice({
  trip: { payment, currency },
  onSettle,
}: Omit<ReceiptNoticesProps, 'isPhotoQueued'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  switch (payment?.status) {
    case 'pending': {
      const action = { label: t('receipt.retryPayment'), onPress: onSettle };
      return <Notice tone="warning" message={t('receipt.status.pending')} action={action} />;
    }
    case 'debt': {
      const amount = format.money(payment.debtCents, currency);
      const action = { label: t('map.fix.debt'), onPress: onSettle };
      return <Notice message={t('receipt.status.debt', { amount })} action={action} />;
    }
    case 'carried': {
      const amount = format.money(payment.carriedCents, currency);
      return <Notice tone="info" message={t('receipt.status.carried', { amount })} />;
    }
    default:
      return null;
  }
}

/** Whatever about a trip is unusual or still open. */
export function ReceiptNotices({
  trip,
  isPhotoQueued,
  onSettle,
}: ReceiptNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { dispute } = trip;
  const verdict = dispute && t(`receipt.dispute.${dispute.status}`);
  return (
    <>
      <EndingNotice trip={trip} />
      <PaymentNotice trip={trip} onSettle={onSettle} />
      {verdict && (
        <Notice
          tone={dispute.status === 'refunded' ? 'good' : 'info'}
          title={dispute.note ? verdict : undefined}
          message={dispute.note ?? verdict}
        />
      )}
      {isPhotoQueued && <Notice tone="info" message={t('receipt.photoQueued')} />}
    </>
  );
}

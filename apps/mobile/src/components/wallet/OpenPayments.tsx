import type { OpenPayment } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../ui/Notice';

interface OpenPaymentsProps {
  payments: OpenPayment[];
  /** Left out while a try is under way, or with no connection. */
  onRetry?: (paymentId: string) => void;
}

export function OpenPayments({ payments, onRetry }: OpenPaymentsProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  return payments.map(({ id, status, purpose, amountCents, currency }) => (
    <Notice
      key={id}
      tone="warning"
      title={`${t(`wallet.types.${purpose}`)} · ${money(amountCents, currency)}`}
      message={t(`wallet.open.${status}`)}
      action={
        onRetry && {
          label: t(status === 'pending' ? 'common.retry' : 'wallet.open.confirm'),
          onPress: () => onRetry(id),
        }
      }
    />
  ));
}

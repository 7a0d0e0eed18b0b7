import type { OpenPayment } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useIsPaying } from '../../hooks/usePurchases';
import { Notice } from '../ui/Notice';

interface OpenPaymentNoticeProps {
  payment: Pick<OpenPayment, 'purpose' | 'status' | 'amountCents' | 'currency'>;
  /** Sentences that follow the payment's state. */
  notes?: string[];
  onResume: () => void;
  onCancel?: () => void;
}

export function OpenPaymentNotice({
  payment: { purpose, status, amountCents, currency },
  notes = [],
  onResume,
  onCancel,
}: OpenPaymentNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const isPaying = useIsPaying();
  const canAct = useHasConnection() && !isPaying;
  const resume = t(status === 'pending' ? 'common.retry' : 'wallet.open.confirm');
  return (
    <Notice
      tone="warning"
      title={`${t(`wallet.types.${purpose}`)} · ${money(amountCents, currency)}`}
      message={[t(`wallet.open.${status}`), ...notes].join(' ')}
      action={canAct ? { label: resume, onPress: onResume } : undefined}
      otherAction={
        canAct && onCancel ? { label: t('wallet.open.cancel'), onPress: onCancel } : undefined
      }
    />
  );
}

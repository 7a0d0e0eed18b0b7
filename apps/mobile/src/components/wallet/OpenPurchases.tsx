import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { usePay } from '../../hooks/usePayments';
import { useCancelPurchase, useOpenPurchases, type OpenPurchase } from '../../hooks/usePurchases';
import { useToast } from '../../hooks/useToast';
import { Refusal } from '../ui/Refusal';
import { OpenPaymentNotice } from './OpenPaymentNotice';

/** Packs, passes and bookings that are not yet paid, each with a way to go on and to give up. */
export function OpenPurchases({
  only = () => true,
}: {
  only?: (purchase: OpenPurchase) => boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { money, time } = useFormat();
  const toast = useToast();
  const resume = usePay();
  const cancel = useCancelPurchase();
  const purchases = useOpenPurchases().filter(only);
  const latest = resume.submittedAt > cancel.submittedAt ? resume : cancel;

  function notesOn({ status, creditCents, currency, lapsesAt }: OpenPurchase): string[] {
    const amount = money(creditCents, currency);
    return [
      creditCents > 0 && t(`wallet.open.credit.${status}`, { amount }),
      lapsesAt !== null && t('wallet.open.lapses', { time: time(lapsesAt) }),
    ].filter((note) => note !== false);
  }

  return (
    <>
      <Refusal error={latest.error} cause={purchases[0]?.id ?? 'none'} />
      {purchases.map((purchase) => {
        const { id, kind, cardCents, paymentId } = purchase;
        return (
          <OpenPaymentNotice
            key={id}
            payment={{ ...purchase, purpose: kind, amountCents: cardCents }}
            notes={notesOn(purchase)}
            onResume={() => paymentId && resume.mutate({ kind: 'open', id: paymentId })}
            onCancel={() =>
              cancel.mutate(id, { onSuccess: () => toast.confirm(t('wallet.open.cancelled')) })
            }
          />
        );
      })}
    </>
  );
}

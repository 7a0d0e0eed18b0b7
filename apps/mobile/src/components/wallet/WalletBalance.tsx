import type { Wallet } from '@scooter/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCards } from '../../hooks/useCards';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { usePay, useShop, type Payable, type Product } from '../../hooks/usePayments';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { Refusal } from '../ui/Refusal';
import { BalancePanel } from './BalancePanel';
import { OpenPayments } from './OpenPayments';
import { PurchaseDialog } from './PurchaseDialog';
import { Shop } from './Shop';

/** The balance, and every way of paying into it. */
export function WalletBalance({
  wallet,
  onAddCard,
}: {
  wallet: Wallet;
  onAddCard: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const toast = useToast();
  const hasConnection = useHasConnection();
  const shop = useShop(wallet.currency);
  const card = useCards().data?.find(({ isDefault }) => isDefault);
  const payment = usePay();
  const [product, setProduct] = useState<Product>();
  const { currency, debtCents, carriedCents } = wallet;

  // The dialog closes first, since iOS cannot show a bank's page over it.
  function pay(payable: Payable): void {
    setProduct(undefined);
    payment.mutate(payable, {
      onSuccess: ({ status }) =>
        status === 'succeeded' && toast.confirm(t(`wallet.paid.${payable.kind}`)),
      onError: () => void shop.refetch(),
    });
  }

  function addCard(): void {
    setProduct(undefined);
    onAddCard();
  }

  return (
    <>
      <BalancePanel wallet={wallet} />
      {payment.isPending && <Notice tone="info" message={t('wallet.paying')} />}
      <Refusal error={payment.error} cause={debtCents > 0} />
      <OpenPayments
        payments={wallet.openPayments}
        onRetry={
          hasConnection && !payment.isPending ? (id) => pay({ kind: 'open', id }) : undefined
        }
      />
      {debtCents > 0 && (
        <Button
          label={
            card
              ? t('wallet.pay', { amount: money(debtCents + carriedCents, currency) })
              : t('wallet.addCardToPay')
          }
          disabled={payment.isPending}
          disabledReason={hasConnection ? undefined : t('common.needsConnection')}
          onPress={card ? () => pay({ kind: 'debt', currency }) : addCard}
        />
      )}
      <QueryView query={shop} part={t('wallet.packs.title')}>
        {(products) => (
          <Shop {...products} onChoose={(chosen) => !payment.isPending && setProduct(chosen)} />
        )}
      </QueryView>
      {product && (
        <PurchaseDialog
          product={product}
          wallet={wallet}
          card={card}
          onBuy={() => pay(product)}
          onAddCard={addCard}
          onCancel={() => setProduct(undefined)}
        />
      )}
    </>
  );
}

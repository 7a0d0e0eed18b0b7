import { splitPrice } from '@scooter/core';
import type { PaymentMethod, Wallet } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import type { Product } from '../../hooks/usePayments';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { PaymentSplit } from './PaymentSplit';

interface PurchaseDialogProps {
  product: Product;
  wallet: Wallet;
  card: PaymentMethod | undefined;
  onBuy: () => void;
  onAddCard: () => void;
  onCancel: () => void;
}

export function PurchaseDialog({
  product,
  wallet,
  card,
  onBuy,
  onAddCard,
  onCancel,
}: PurchaseDialogProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hasConnection = useHasConnection();
  const money = (cents: number): string => format.money(cents, product.currency);
  const split = splitPrice(product, wallet);
  const needsCard = split.cardCents > 0 && !card;
  const words =
    product.kind === 'pack'
      ? {
          title: t('wallet.packs.confirm', {
            amount: money(product.priceCents + product.bonusCents),
          }),
          message: t('wallet.packs.terms'),
        }
      : {
          title: t('wallet.passes.confirm', { hours: product.durationHours }),
          message: t(wallet.activePass ? 'wallet.passes.queues' : 'wallet.passes.startsNow'),
        };

  return (
    <ConfirmDialog
      visible
      {...words}
      confirmLabel={
        needsCard ? t('wallet.cards.add') : t('wallet.pay', { amount: money(product.priceCents) })
      }
      disabledReason={hasConnection ? undefined : t('common.needsConnection')}
      onConfirm={needsCard ? onAddCard : onBuy}
      onCancel={onCancel}
    >
      <PaymentSplit split={split} card={card} />
    </ConfirmDialog>
  );
}

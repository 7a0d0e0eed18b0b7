import { splitPrice, totalOf, type Split } from '@scooter/core';
import type { PaymentMethod, Purchase, Wallet } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import type { Product } from '../../hooks/usePayments';
import { useOpenPurchases } from '../../hooks/usePurchases';
import { useRidingBlock } from '../../hooks/useRidingBlock';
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
  const open = useOpenPurchases().find((purchase) => isOf(product, purchase));
  const ridingBlock = useRidingBlock();
  const block = product.kind === 'pass' && ridingBlock?.kind !== 'terms' ? ridingBlock : undefined;
  const split = open ? splitOf(open) : splitPrice(product, wallet);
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
      title={words.title}
      message={
        open ? t('wallet.open.resumes') : block ? t('wallet.passes.ridersOnly') : words.message
      }
      confirmLabel={
        needsCard ? t('wallet.cards.add') : t('wallet.pay', { amount: money(totalOf(split)) })
      }
      disabledReason={hasConnection ? block?.reason : t('common.needsConnection')}
      onConfirm={needsCard ? onAddCard : onBuy}
      onCancel={onCancel}
    >
      <PaymentSplit split={split} card={card} />
    </ConfirmDialog>
  );
}

const isOf = (product: Product, { kind, currency, item }: Purchase): boolean =>
  kind === product.kind &&
  currency === product.currency &&
  item === (product.kind === 'pack' ? product.id : String(product.durationHours));

function splitOf({ currency, priceCents, creditCents, cardCents }: Purchase): Split {
  const broughtForwardCents = creditCents + cardCents - priceCents;
  return { currency, creditCents, cardCents, broughtForwardCents, carriedCents: 0 };
}

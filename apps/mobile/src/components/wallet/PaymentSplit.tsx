import { MINIMUM_CHARGE_CENTS, type Currency } from '@scooter/core';
import type { PaymentMethod, Wallet } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';
import { cardName } from './cardName';

export interface Split {
  currency: Currency;
  creditCents: number;
  cardCents: number;
  /** The part of `cardCents` that was carried from earlier. */
  broughtForwardCents: number;
  /** Too little for a card, so it joins the next charge. */
  carriedCents: number;
}

/** How the server will meet a price, so that the rider sees it before paying. */
export function splitPrice(
  priceCents: number,
  wallet: Wallet,
  { usesCredit }: { usesCredit: boolean },
): Split {
  const creditCents = usesCredit ? Math.min(wallet.creditCents, priceCents) : 0;
  const restCents = priceCents - creditCents;
  const isCharged =
    restCents > 0 && restCents + wallet.carriedCents >= MINIMUM_CHARGE_CENTS[wallet.currency];
  const broughtForwardCents = isCharged ? wallet.carriedCents : 0;
  return {
    currency: wallet.currency,
    creditCents,
    broughtForwardCents,
    cardCents: isCharged ? restCents + broughtForwardCents : 0,
    carriedCents: isCharged ? 0 : restCents,
  };
}

export function PaymentSplit({
  split,
  card,
}: {
  split: Split;
  card: PaymentMethod | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { creditCents, cardCents, broughtForwardCents, carriedCents } = split;
  const money = (cents: number): string => format.money(cents, split.currency);
  return (
    <View>
      {creditCents > 0 && <ListRow title={t('wallet.split.credit')} value={money(creditCents)} />}
      {cardCents > 0 && (
        <ListRow
          title={card ? cardName(card) : t('wallet.split.card')}
          detail={
            broughtForwardCents > 0
              ? t('wallet.split.broughtForward', { amount: money(broughtForwardCents) })
              : undefined
          }
          value={money(cardCents)}
        />
      )}
      {carriedCents > 0 && (
        <ListRow title={t('wallet.split.carried')} value={money(carriedCents)} />
      )}
    </View>
  );
}

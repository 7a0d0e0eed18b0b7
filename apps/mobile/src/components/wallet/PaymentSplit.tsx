import type { Split } from '@scooter/core';
import type { PaymentMethod } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';
import { cardName } from './cardName';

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

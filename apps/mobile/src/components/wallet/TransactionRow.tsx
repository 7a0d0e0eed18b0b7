import type { WalletTx } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';

/** Where a row's money went, by its field and whether that is below or above zero. */
const PARTS = [
  ['creditCents', 'fromCredit', 'toCredit'],
  ['cardCents', 'fromCard', 'toCard'],
  ['outstandingCents', 'unpaid', 'returning'],
] as const;

export function TransactionRow({
  transaction,
  onPress,
}: {
  transaction: WalletTx;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money, dateTime } = useFormat();
  const { type, amountCents, creditCents, currency, createdAt } = transaction;
  const isWaiver = type === 'goodwill' && creditCents === 0;
  // Settling a debt adds nothing to the wallet, and its trips' own rows have billed it already.
  const isGain = amountCents > 0 && type !== 'debt' && !isWaiver;
  const parts = PARTS.flatMap(([field, below, above]) => {
    const cents = transaction[field];
    const amount = money(Math.abs(cents), currency);
    return cents === 0 ? [] : t(`wallet.history.${cents < 0 ? below : above}`, { amount });
  });
  return (
    <ListRow
      title={isWaiver ? t('wallet.history.waived') : t(`wallet.types.${type}`)}
      detail={[dateTime(createdAt), ...parts].join('\n')}
      value={(isGain ? '+' : '') + money(amountCents, currency)}
      valueColor={isGain ? 'good' : undefined}
      onPress={onPress}
    />
  );
}

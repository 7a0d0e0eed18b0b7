import type { WalletTx } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';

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
  const creditPart =
    creditCents === 0 || (creditCents === amountCents && amountCents > 0)
      ? ''
      : ` · ${t(creditCents < 0 ? 'wallet.history.fromCredit' : 'wallet.history.toCredit', { amount: money(Math.abs(creditCents), currency) })}`;
  return (
    <ListRow
      title={t(`wallet.types.${type}`)}
      detail={dateTime(createdAt) + creditPart}
      value={(amountCents > 0 ? '+' : '') + money(amountCents, currency)}
      valueColor={amountCents > 0 ? 'good' : undefined}
      onPress={onPress}
    />
  );
}

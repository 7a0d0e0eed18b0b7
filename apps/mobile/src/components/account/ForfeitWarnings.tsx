import type { Wallet } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../ui/Notice';

/** What the rider has paid for and would lose by deleting the account. */
export function ForfeitWarnings({ wallets }: { wallets: Wallet[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = wallets
    .filter(({ creditCents }) => creditCents > 0)
    .map(({ creditCents, currency }) => format.money(creditCents, currency));

  return (
    <>
      {amounts.length > 0 && (
        <Notice
          tone="warning"
          message={t('account.deletion.losesCredit', { amount: amounts.join(' + ') })}
        />
      )}
      {wallets.some(({ activePass }) => activePass) && (
        <Notice tone="warning" message={t('account.deletion.losesPass')} />
      )}
    </>
  );
}

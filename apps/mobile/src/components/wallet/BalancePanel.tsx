import type { Wallet } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Panel } from '../ui/Panel';
import { Readout } from '../ui/Readout';
import { Text } from '../ui/Text';
import { FareCover } from '../vehicle/FareCover';

export function BalancePanel({ wallet }: { wallet: Wallet }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { currency, creditCents, debtCents, carriedCents, activePass } = wallet;
  return (
    <Panel>
      {debtCents > 0 ? (
        <Readout
          size="display"
          color="danger"
          label={t('wallet.debt')}
          value={money(debtCents, currency)}
        />
      ) : (
        <Readout size="display" label={t('wallet.credit')} value={money(creditCents, currency)} />
      )}
      {activePass && <FareCover wallet={wallet} />}
      <Text variant="caption" color="muted">
        {t(debtCents > 0 ? 'wallet.debtBlocks' : 'wallet.creditFirst')}
        {carriedCents > 0 && ` ${t('wallet.carried', { amount: money(carriedCents, currency) })}`}
      </Text>
    </Panel>
  );
}

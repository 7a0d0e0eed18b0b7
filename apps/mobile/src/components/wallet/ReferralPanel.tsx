import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Referral } from '../../hooks/usePromotions';
import { Panel } from '../ui/Panel';
import { Readout } from '../ui/Readout';
import { Text } from '../ui/Text';

export function ReferralPanel({ referral }: { referral: Referral }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { code, rewardCents, currency, friendsRewarded } = referral;
  return (
    <Panel>
      <Readout size="title" color="brand" label={t('wallet.offers.yourCode')} value={code} />
      <Text>
        {rewardCents > 0
          ? t('wallet.offers.reward', { amount: money(rewardCents, currency) })
          : t('wallet.offers.noReward')}
      </Text>
      {friendsRewarded > 0 && (
        <Text variant="caption" color="muted">
          {t('wallet.offers.friends', { friends: friendsRewarded })}
        </Text>
      )}
    </Panel>
  );
}

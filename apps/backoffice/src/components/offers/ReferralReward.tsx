import { Text } from '@mantine/core';
import type { Currency } from '@scooter/core';
import type { ReactNode } from 'react';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useApiList } from '../../hooks/api/useApiList';
import { Readouts } from '../data/Facts';
import { Loaded } from '../data/Loaded';
import { formatMoney } from '../format/numbers';
import { DialogButton } from '../forms/buttons';
import { AdminOnly } from '../layout/AdminOnly';
import { Plate } from '../layout/Plate';
import { ReferralDialog } from './ReferralDialog';

export function ReferralReward({ currency }: { currency: Currency }): ReactNode {
  const rewards = useApiList('GET /ops/referral-rewards');
  const save = useApiAction('PUT /ops/referral-rewards', 'Reward saved');
  const rewardCents =
    rewards.data?.find((reward) => reward.currency === currency)?.rewardCents ?? 0;
  const actions = rewards.data && (
    <AdminOnly>
      <DialogButton label="Edit reward" compact>
        <ReferralDialog reward={{ currency, rewardCents }} onSubmit={(body) => save({ body })} />
      </DialogButton>
    </AdminOnly>
  );
  return (
    <Plate title="Referrals" actions={actions}>
      <Loaded query={rewards}>
        {() => <Readouts of={{ Reward: formatMoney(rewardCents, currency) }} />}
      </Loaded>
      <Text size="sm" c="dimmed">
        It is given as credit once the friend’s first paid trip is settled.
      </Text>
    </Plate>
  );
}

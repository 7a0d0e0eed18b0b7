import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import {
  addCard,
  approveLicence,
  chargeFare,
  DECLINING_CARD,
  newcomer,
  transactionsOf,
  useStripe,
} from '@scooter/sandbox/testing/money';
import { wholeRide } from '@scooter/sandbox/testing/ride';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
const stripe = useStripe(sandbox);

async function pair(testCard?: string) {
  const referrer = await sandbox.rider();
  const { code } = await referrer.call('GET /referrals');
  return { referrer, code, friend: await sandbox.rider({ referredByCode: code, testCard }) };
}

async function rewardsOf(rider: Rider): Promise<number[]> {
  const rewards = (await transactionsOf(rider)).filter(({ type }) => type === 'referral');
  return rewards.map(({ amountCents }) => amountCents);
}

describe('a referral', () => {
  it('pays both riders once, after the friend’s first paid trip', async () => {
    const { referrer, friend } = await pair();
    expect(await rewardsOf(referrer)).toEqual([]);

    expect((await wholeRide(sandbox, { rider: friend })).trip.cardChargeCents).toBe(116);
    await wholeRide(sandbox, { rider: friend });
    expect([await rewardsOf(referrer), await rewardsOf(friend)]).toEqual([[500], [500]]);
    expect(await referrer.call('GET /referrals')).toMatchObject({
      rewardCents: 500,
      friendsRewarded: 1,
    });
  });

  it('is not earned by a free trip, but is by one paid from credit', async () => {
    const { referrer, friend } = await pair();
    await chargeFare(sandbox, friend, 0);
    expect(await rewardsOf(referrer)).toEqual([]);

    await friend.call('POST /promotions/redeem', { body: { code: 'WELCOME5' } });
    await chargeFare(sandbox, friend, 116);
    expect(await rewardsOf(referrer)).toEqual([500]);
  });

  it('waits while the fare is pending or debt', async () => {
    const { referrer, friend } = await pair(DECLINING_CARD);
    stripe.faults.outage = true;
    await chargeFare(sandbox, friend, 116);
    stripe.faults.outage = false;
    await sandbox.advance(60);
    expect(await rewardsOf(referrer)).toEqual([]);

    await addCard(friend, 'pm_card_visa');
    await friend.call('POST /wallet/debt/pay', { body: {} });
    expect(await rewardsOf(referrer)).toEqual([500]);
  });

  it('pays for each of several friends who finish at once', async () => {
    const { referrer, code } = await pair();
    const friends = await Promise.all(
      [1, 2, 3, 4].map(() => sandbox.rider({ referredByCode: code })),
    );
    await Promise.all([referrer, ...friends].map((rider) => chargeFare(sandbox, rider, 116)));
    await sandbox.advance(0);

    expect(await rewardsOf(referrer)).toEqual([500, 500, 500, 500]);
  });

  it('pays once for a licence, however many accounts it has had', async () => {
    const { referrer, code } = await pair();
    for (const expected of [[500], []]) {
      const friend = await newcomer(sandbox, code);
      await approveLicence(sandbox, friend, 'B1234567');
      await addCard(friend, 'pm_card_visa');
      await chargeFare(sandbox, friend, 116);
      expect(await rewardsOf(friend)).toEqual(expected);
      await friend.call('DELETE /me');
    }

    expect(await rewardsOf(referrer)).toEqual([500]);
  });

  it('still rewards the friend of someone who has left', async () => {
    const { referrer, friend } = await pair();
    await referrer.call('DELETE /me');
    await chargeFare(sandbox, friend, 116);

    expect(await rewardsOf(friend)).toEqual([500]);
  });

  it('pays nothing in a currency that has no reward', async () => {
    const { referrer, friend } = await pair();
    await chargeFare(sandbox, friend, 1200, 'NOK');

    expect([await rewardsOf(referrer), await rewardsOf(friend)]).toEqual([[], []]);
  });
});

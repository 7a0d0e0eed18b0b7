import { eq } from 'drizzle-orm';
import { found, type Db, type Platform } from '../../platform';
import { users } from '../riders';
import { hasPaidTrip, noteSettledFare, type ReferralNeeds } from './payout';
import { allRewards, rewardCentsIn, setReferralReward } from './rewards';
import { firstFares } from './tables';

export { setReferralReward };

export interface Referrals {
  /** From then on, naming a referrer can earn nothing. */
  hasPaidTrip(db: Db, userId: string): Promise<boolean>;
}

export function createReferrals({ http, db, config }: Platform, needs: ReferralNeeds): Referrals {
  needs.billing.onFareSettled((tx, fare) => noteSettledFare(tx, needs, fare));

  http.route('GET /referrals', async ({ userId, query: { currency = config.defaultCurrency } }) => {
    const [rider] = await db
      .select({ code: users.referralCode })
      .from(users)
      .where(eq(users.id, userId));
    return {
      code: found(rider).code,
      currency,
      rewardCents: await rewardCentsIn(db, currency),
      friendsRewarded: await db.$count(firstFares, eq(firstFares.referrerId, userId)),
    };
  });
  http.route('GET /ops/referral-rewards', async () => ({ items: await allRewards(db) }));
  http.route('PUT /ops/referral-rewards', ({ body }) => setReferralReward(db, body));
  return { hasPaidTrip };
}

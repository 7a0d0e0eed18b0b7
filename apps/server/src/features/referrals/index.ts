import { eq } from 'drizzle-orm';
import { found, SECOND_MS, type Platform } from '../../platform';
import { users } from '../riders';
import { noteSettledFare, payDueReferrers, type ReferralNeeds } from './payout';
import { allRewards, rewardCentsIn, setReferralReward } from './rewards';
import { firstFares } from './tables';

export { setReferralReward };

export function addReferrals({ http, db, config, jobs }: Platform, needs: ReferralNeeds): void {
  const { billing } = needs;
  billing.onFareSettled((tx, fare) => noteSettledFare(tx, needs, fare));
  billing.followUpWith(jobs.sweep('pay referrers', SECOND_MS, () => payDueReferrers(db, billing)));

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
}

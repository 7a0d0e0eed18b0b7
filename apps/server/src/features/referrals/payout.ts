import { eq } from 'drizzle-orm';
import type { Db } from '../../platform';
import type { Billing } from '../bills';
import type { Owner } from '../ledger';
import type { Licences } from '../licences';
import { lockRider } from '../riders';
import { rewardCentsIn } from './rewards';
import { firstFares } from './tables';

export interface ReferralNeeds {
  billing: Billing;
  licences: Licences;
}

export async function hasPaidTrip(db: Db, userId: string): Promise<boolean> {
  return (await db.$count(firstFares, eq(firstFares.userId, userId))) > 0;
}

/** Rewards both riders, if this was the first paid trip of the friend's licence. */
export async function noteSettledFare(
  tx: Db,
  { billing, licences }: ReferralNeeds,
  { userId, currency }: Owner,
): Promise<void> {
  if (await hasPaidTrip(tx, userId)) return;
  const licenceFingerprint = await licences.fingerprintOf(tx, userId);
  if (!licenceFingerprint) return;

  const { referredBy } = await lockRider(tx, userId);
  const amountCents = referredBy ? await rewardCentsIn(tx, currency) : 0;
  const [first] = await tx
    .insert(firstFares)
    .values({ userId, licenceFingerprint, referrerId: amountCents > 0 ? referredBy : null })
    .onConflictDoNothing()
    .returning();
  if (!first?.referrerId) return;

  const reward = { type: 'referral', currency, amountCents, refId: first.id } as const;
  await billing.grant(tx, { ...reward, userId });
  // Referrals never form a circle, so locking the friend and then the referrer cannot deadlock.
  const referrer = await lockRider(tx, first.referrerId);
  if (!referrer.deletedAt) await billing.grant(tx, { ...reward, userId: referrer.id });
}

import { and, eq, sql } from 'drizzle-orm';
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

const BATCH_SIZE = 20;
const isDue = sql`${firstFares.isReferrerDue}`;

/**
 * Rewards the friend, and notes what the referrer is due. That is paid in a transaction of its own,
 * because holding two riders' locks at once could deadlock.
 */
export async function noteSettledFare(
  tx: Db,
  { billing, licences }: ReferralNeeds,
  { userId, currency }: Owner,
): Promise<void> {
  if ((await tx.$count(firstFares, eq(firstFares.userId, userId))) > 0) return;
  const licenceFingerprint = await licences.fingerprintOf(tx, userId);
  if (!licenceFingerprint) return;

  const { referredBy } = await lockRider(tx, userId);
  const rewardCents = referredBy ? await rewardCentsIn(tx, currency) : 0;
  const isReferrerDue = rewardCents > 0;
  const referrerId = isReferrerDue ? referredBy : null;
  const [first] = await tx
    .insert(firstFares)
    .values({ userId, currency, licenceFingerprint, referrerId, rewardCents, isReferrerDue })
    .onConflictDoNothing()
    .returning();
  if (first && isReferrerDue) await reward(tx, billing, userId, first);
}

export async function payDueReferrers(db: Db, billing: Billing): Promise<boolean> {
  const due = await db.select().from(firstFares).where(isDue).limit(BATCH_SIZE);
  for (const first of due) await db.transaction((tx) => payReferrer(tx, billing, first));
  return due.length > 0;
}

type FirstFare = typeof firstFares.$inferSelect;

async function payReferrer(tx: Db, billing: Billing, first: FirstFare): Promise<void> {
  const referrer = first.referrerId ? await lockRider(tx, first.referrerId) : undefined;
  const [claimed] = await tx
    .update(firstFares)
    .set({ isReferrerDue: false })
    .where(and(eq(firstFares.id, first.id), isDue))
    .returning();
  if (claimed && referrer && !referrer.deletedAt) await reward(tx, billing, referrer.id, first);
}

function reward(tx: Db, billing: Billing, userId: string, first: FirstFare): Promise<void> {
  const { id: refId, currency, rewardCents: amountCents } = first;
  return billing.grant(tx, { userId, currency, type: 'referral', amountCents, refId });
}

import type { Currency } from '@scooter/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform';
import { referralRewards } from './tables';

export type ReferralReward = typeof referralRewards.$inferSelect;

export function allRewards(db: Db): Promise<ReferralReward[]> {
  return db.select().from(referralRewards).orderBy(referralRewards.currency);
}

export async function rewardCentsIn(db: Db, currency: Currency): Promise<number> {
  const [reward] = await db
    .select()
    .from(referralRewards)
    .where(eq(referralRewards.currency, currency));
  return reward?.rewardCents ?? 0;
}

export async function setReferralReward(db: Db, reward: ReferralReward): Promise<ReferralReward> {
  await db
    .insert(referralRewards)
    .values(reward)
    .onConflictDoUpdate({ target: referralRewards.currency, set: reward });
  return reward;
}

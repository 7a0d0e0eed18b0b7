import { randomInt } from 'node:crypto';
import { normaliseCode } from '@scooter/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { defineEvent, refuse, type Tx } from '../../../platform';
import { users } from '../tables';
import type { LockedRider } from './lock';

// No vowels, so that no code spells a word, and nothing that reads as 0 or 1.
const CODE_ALPHABET = 'BCDFGHJKMNPQRSTVWXYZ23456789';
const CODE_LENGTH = 8;

export const riderReferred = defineEvent<{ userId: string }>('rider.referred');

export function newReferralCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

/** The id of the rider behind a code, if `rider` may name them. Naming the same one again is fine. */
export async function chooseReferrer(rider: LockedRider, typedCode: string): Promise<string> {
  const { tx } = rider;
  const [referrer] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.referralCode, normaliseCode(typedCode)), isNull(users.deletedAt)));
  if (!referrer) throw refuse.referral_code_unknown();
  if (referrer.id === rider.referredBy) return referrer.id;
  if (referrer.id === rider.id) throw refuse.referral_code_own();
  if (rider.referredBy) throw refuse.already_referred();
  if (await wasBroughtInBy(tx, referrer.id, rider.id)) throw refuse.referral_circular();
  tx.record(riderReferred, { userId: rider.id });
  return referrer.id;
}

async function wasBroughtInBy(tx: Tx, userId: string, ancestorId: string): Promise<boolean> {
  // Without taking turns, two riders naming each other at once would both find no circle.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('referrers'))`);
  const { rows } = await tx.execute(sql`
    with recursive referrers(id) as (
      select referred_by from ${users} where id = ${userId}
      union
      select (select referred_by from ${users} where id = referrers.id) from referrers
    )
    select 1 from referrers where id = ${ancestorId} limit 1`);
  return rows.length > 0;
}

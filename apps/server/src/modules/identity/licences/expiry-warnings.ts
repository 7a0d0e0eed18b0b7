import { addDays, LICENCE_WARNING_DAYS, utcDateOf } from '@scooter/core';
import { and, between, eq, gt, inArray, isNull, lt, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { addMs, defineEvent, HOUR_MS, type Platform } from '../../../platform';
import { licences, users } from '../tables';

export const licenceExpiring = defineEvent<{ userId: string; expiry: string }>('licence.expiring');

const BATCH = 200;
/** A day's warnings fall due when it is morning all over Europe, so that no text wakes anyone. */
const DUE_HOUR_UTC = 8;

const renewals = alias(licences, 'renewals');

/** Each warning goes once. After a gap only the nearer one goes, and none while a renewal is in review. */
export async function warnOfExpiries({ db, clock }: Platform): Promise<boolean> {
  const now = clock.now();
  const today = utcDateOf(addMs(now, -DUE_HOUR_UTC * HOUR_MS));
  const { first, last } = LICENCE_WARNING_DAYS;
  const { userId, expiry } = licences;
  const dueOn = sql`${expiry} - case when ${expiry} <= ${addDays(today, last)} then ${last}::int else ${first}::int end`;

  return db.transaction(async (tx) => {
    const renewal = tx
      .select({ id: renewals.id })
      .from(renewals)
      .where(
        and(
          eq(renewals.userId, userId),
          eq(renewals.status, 'pending'),
          gt(renewals.expiry, expiry),
        ),
      );
    const due = await tx
      .select({ userId, expiry })
      .from(licences)
      .innerJoin(users, eq(users.id, userId))
      .where(
        and(
          sql`${licences.status} = 'approved'`,
          between(expiry, utcDateOf(now), addDays(today, first)),
          or(isNull(users.expiryWarnedOn), lt(users.expiryWarnedOn, dueOn)),
          notExists(renewal),
        ),
      )
      .limit(BATCH)
      .for('no key update', { of: users, skipLocked: true });
    if (due.length === 0) return false;
    const warned = due.map((licence) => licence.userId);
    await tx.update(users).set({ expiryWarnedOn: today }).where(inArray(users.id, warned));
    for (const licence of due) tx.record(licenceExpiring, licence);
    return true;
  });
}

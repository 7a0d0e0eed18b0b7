import type { Currency } from '@scooter/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { addMs, HOUR_MS, prepared, type Db } from '../../platform';
import type { Purchase } from '../purchases';
import { passes } from './tables';

export type HeldPass = typeof passes.$inferSelect;

const selectEndingAfter = prepared('passes_ending_after', (db) =>
  db
    .select()
    .from(passes)
    .where(
      and(
        eq(passes.userId, sql.placeholder('userId')),
        eq(passes.currency, sql.placeholder('currency')),
        gt(passes.endAt, sql.placeholder('from')),
      ),
    )
    .orderBy(passes.endAt),
);

export function passesEndingAfter(
  db: Db,
  userId: string,
  currency: Currency,
  from: Date,
): Promise<HeldPass[]> {
  return selectEndingAfter(db).execute({ userId, currency, from });
}

/** Starts now, or when the rider's last pass ends. The purchase's item is the number of hours. */
export async function issuePass(tx: Db, purchase: Purchase, now: Date): Promise<void> {
  const { id, userId, currency, priceCents } = purchase;
  const durationHours = Number(purchase.item) as HeldPass['durationHours'];
  const startAt = (await passesEndingAfter(tx, userId, currency, now)).at(-1)?.endAt ?? now;
  const endAt = addMs(startAt, durationHours * HOUR_MS);
  await tx
    .insert(passes)
    .values({ id, userId, currency, priceCents, durationHours, startAt, endAt });
}

import type { Currency } from '@scooter/core';
import { and, eq, gt } from 'drizzle-orm';
import { addMs, HOUR_MS, type Db } from '../../platform';
import type { Purchase } from '../purchases';
import { passes } from './tables';

export type HeldPass = typeof passes.$inferSelect;

export function passesEndingAfter(
  db: Db,
  userId: string,
  currency: Currency,
  from: Date,
): Promise<HeldPass[]> {
  return db
    .select()
    .from(passes)
    .where(and(eq(passes.userId, userId), eq(passes.currency, currency), gt(passes.endAt, from)))
    .orderBy(passes.endAt);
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

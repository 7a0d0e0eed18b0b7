import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { ChargeState } from '../../gateways/stripe';
import { addMs, DAY_MS, MINUTE_MS, type Db } from '../../platform';
import { isForRide, type Payment } from './payment';
import { payments } from './tables';

/** A purchase holds credit or stock while it waits for 3-D Secure. A fare holds nothing. */
const CONFIRM_PURCHASE_MS = 15 * MINUTE_MS;
const CONFIRM_FARE_MS = 7 * DAY_MS;

export type News = ChargeState & { status: Payment['status'] };

export function isNews(payment: Payment, state: ChargeState): state is News {
  return state.status !== 'processing' && state.status !== payment.status;
}

/** Undefined when another process moved the payment first, and so knows better than `seen` does. */
export async function transition(
  tx: Db,
  seen: Payment,
  news: News,
  now: Date,
): Promise<Payment | undefined> {
  const stillApplies =
    news.status === 'succeeded' ? isNotNull(payments.dueAt) : eq(payments.status, seen.status);
  const [moved] = await tx
    .update(payments)
    .set({ status: news.status, intentId: news.intentId, ...whatFollows(seen, news, now) })
    .where(and(eq(payments.id, seen.id), stillApplies))
    .returning();
  return moved;
}

function whatFollows(payment: Payment, news: News, now: Date): PgUpdateSetSource<typeof payments> {
  if (news.status !== 'requires_action') return { dueAt: null, clientSecret: null };
  const deadline = addMs(now, isForRide(payment) ? CONFIRM_FARE_MS : CONFIRM_PURCHASE_MS);
  const expiresAt = sql`coalesce(${payments.expiresAt}, ${deadline.toISOString()})`;
  return { clientSecret: news.clientSecret, expiresAt, dueAt: expiresAt };
}

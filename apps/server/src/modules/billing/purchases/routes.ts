import type { purchase } from '@scooter/core/api';
import { and, desc, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { found, refuse, REPEATABLE, type Db, type Platform } from '../../../platform';
import { lockRider } from '../../identity';
import { isOpen, outcomeOf } from '../payments/payments';
import { bills, payments, purchases } from '../tables';
import type { Purchases } from './purchases';
import { findPurchase, markSeen } from './records';

export function addPurchaseRoutes({ http, db, clock }: Platform, sales: Purchases): void {
  http.route('GET /purchases', async ({ userId }) => {
    const now = clock.now();
    const isCurrent = or(eq(purchases.status, 'open'), gt(purchases.newsUntil, now));
    return { items: await describe(db, and(eq(purchases.userId, userId), isCurrent), now) };
  });

  http.route(
    'POST /purchases/:id/cancel',
    async ({ userId, params: { id } }) => {
      await db.transaction(async (tx) => sales.abandon(await lockRider(tx, userId), id));
      const [ended] = await describe(db, eq(purchases.id, id), clock.now());
      if (ended?.status === 'paid') throw refuse.purchase_paid();
      return found(ended);
    },
    REPEATABLE,
  );

  http.route(
    'POST /purchases/:id/seen',
    async ({ userId, params: { id } }) => {
      if ((await findPurchase(db, id))?.userId !== userId) throw refuse.not_found();
      await markSeen(db, userId, id);
    },
    REPEATABLE,
  );
}

async function describe(
  db: Db,
  filter: SQL | undefined,
  now: Date,
): Promise<z.output<typeof purchase>[]> {
  const creditCents = sql`${bills.creditCents} + ${bills.promisedCreditCents}`.mapWith(Number);
  const rows = await db
    .select({ stored: purchases, payment: payments, creditCents })
    .from(purchases)
    .innerJoin(bills, eq(bills.id, purchases.id))
    .leftJoin(payments, eq(payments.refId, purchases.id))
    .where(filter)
    .orderBy(desc(purchases.id));
  return rows.map(({ stored, payment, creditCents }) => {
    const needsRider = payment && isOpen(payment) && outcomeOf(payment, now).action !== null;
    const openStatus = needsRider ? 'requires_action' : 'pending';
    return {
      ...stored,
      status: stored.status === 'open' ? openStatus : stored.status,
      creditCents,
      cardCents: payment?.amountCents ?? 0,
      paymentId: payment?.id ?? null,
      lapsesAt: stored.status === 'open' ? (payment?.expiresAt ?? null) : null,
    };
  });
}

import { and, eq, lte, sql } from 'drizzle-orm';
import { SECOND_MS, type Platform } from '../../../platform';
import { lockRider } from '../../identity';
import type { Collector } from '../payments/collector';
import { payments, purchases } from '../tables';
import type { Purchases } from './purchases';

const BATCH = 20;

/** Any other purchase waits for Stripe's word. A pass gets one last look, and lapses without it. */
export function lapsePasses(platform: Platform, sales: Purchases, collector: Collector): void {
  const { db, clock, jobs } = platform;
  jobs.sweep('lapse passes', SECOND_MS, async () => {
    const due = await db
      .select({ id: purchases.id, userId: purchases.userId, paymentId: payments.id })
      .from(purchases)
      .innerJoin(payments, eq(payments.refId, purchases.id))
      .where(
        and(
          sql`${purchases.status} = 'open'`,
          eq(purchases.kind, 'pass'),
          lte(payments.expiresAt, clock.now()),
        ),
      )
      .limit(BATCH);
    await Promise.all(
      due.map(async ({ id, userId, paymentId }) => {
        await collector.attempt(paymentId);
        await db.transaction(async (tx) => sales.drop(await lockRider(tx, userId), id, 'lapsed'), {
          leavesFollowUpsToJobs: true,
        });
      }),
    );
    return due.length > 0;
  });
}

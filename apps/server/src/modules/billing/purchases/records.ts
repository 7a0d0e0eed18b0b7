import type { PurchaseEnding } from '@scooter/core/api';
import { and, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import {
  addMs,
  DAY_MS,
  defineEvent,
  onlyRow,
  refuse,
  type Db,
  type RiderDataHolder,
  type Tx,
} from '../../../platform';
import { purchases, resumedPurchases } from '../tables';

type Purchase = typeof purchases.$inferSelect;

/** `item` names all that is bought, in the seller's own terms: two orders that share it are one. */
export type Order = Pick<Purchase, 'kind' | 'currency' | 'item' | 'requestKey'>;
export type ClosedPurchase = Omit<Purchase, 'requestKey' | 'newsUntil'>;

/** Exactly one of the two is recorded for every purchase. */
export const purchasePaid = defineEvent<ClosedPurchase>('purchase.paid');
/** Its `status` says why. Any credit has already gone back. */
export const purchaseFailed = defineEvent<ClosedPurchase>('purchase.failed');
/** The card was charged after the purchase had failed, and the money is on its way back. */
export const chargeReturned = defineEvent<ClosedPurchase>('purchase.returned');

const NEWS_LIFE_MS = 7 * DAY_MS;

const { id, userId, currency, kind, item, priceCents, status, returnedCents } = purchases;
const CLOSED = { id, userId, currency, kind, item, priceCents, status, returnedCents };

export async function findPurchase(db: Db, purchaseId: string): Promise<Purchase | undefined> {
  const [purchase] = await db.select().from(purchases).where(eq(id, purchaseId));
  return purchase;
}

/** The purchase that this very request began or resumed. */
export async function purchaseAskedBy(db: Db, order: Order): Promise<Purchase | undefined> {
  const resumed = db
    .select({ id: resumedPurchases.purchaseId })
    .from(resumedPurchases)
    .where(eq(resumedPurchases.requestKey, order.requestKey));
  const begun = db.select({ id }).from(purchases).where(eq(purchases.requestKey, order.requestKey));
  const [earlier] = await db
    .select()
    .from(purchases)
    .where(inArray(id, resumed.unionAll(begun)));
  if (earlier && !isSameOrder(earlier, order)) throw refuse.idempotency_key_reused();
  return earlier;
}

export async function findOpenPurchase(
  db: Db,
  riderId: string,
  order: Order,
): Promise<Purchase | undefined> {
  const open = await db
    .select()
    .from(purchases)
    .where(and(eq(userId, riderId), sql`${status} = 'open'`))
    .orderBy(id);
  return open.find((purchase) => isSameOrder(purchase, order));
}

const isSameOrder = (a: Order, b: Order): boolean =>
  a.kind === b.kind && a.currency === b.currency && a.item === b.item;

export async function recordEnding(
  tx: Tx,
  purchaseId: string,
  ending: PurchaseEnding,
  now: Date,
): Promise<void> {
  const closed = await makeNews(tx, purchaseId, { status: ending }, now);
  tx.record(ending === 'paid' ? purchasePaid : purchaseFailed, closed);
}

export async function recordReturn(
  tx: Tx,
  purchaseId: string,
  amountCents: number,
  now: Date,
): Promise<void> {
  tx.record(chargeReturned, await makeNews(tx, purchaseId, { returnedCents: amountCents }, now));
}

async function makeNews(
  tx: Tx,
  purchaseId: string,
  change: Partial<Purchase>,
  now: Date,
): Promise<ClosedPurchase> {
  return onlyRow(
    await tx
      .update(purchases)
      .set({ ...change, newsUntil: addMs(now, NEWS_LIFE_MS) })
      .where(eq(id, purchaseId))
      .returning(CLOSED),
  );
}

export async function markSeen(db: Db, riderId: string, purchaseId: string): Promise<void> {
  await db
    .update(purchases)
    .set({ newsUntil: null })
    .where(and(eq(id, purchaseId), eq(userId, riderId)));
}

/** Why an earlier try failed is no news to a rider who is buying that kind of thing again. */
export async function forgetFailures(db: Db, riderId: string, order: Order): Promise<void> {
  const isUnseenFailure = and(
    isNotNull(purchases.newsUntil),
    ne(status, 'paid'),
    eq(returnedCents, 0),
  );
  await db
    .update(purchases)
    .set({ newsUntil: null })
    .where(and(eq(userId, riderId), eq(kind, order.kind), isUnseenFailure));
}

/** Purchases are accounting rows and hold nothing personal, so they are not erased. */
export const purchaseData: RiderDataHolder = {
  name: 'purchases',
  export: (tx, riderId) => tx.select(CLOSED).from(purchases).where(eq(userId, riderId)),
};

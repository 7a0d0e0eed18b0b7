import type { PaymentOutcome } from '@scooter/core/api';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { defineEvent, newId, refuse, type Db, type Platform, type Tx } from '../../platform';
import { lockLiveRider, type LockedRider } from '../identity';
import type { Bills } from './bills/bills';
import type { Purse } from './bills/purse';
import { openPaymentFor, spendCreditFirst, voidBill } from './bills/settling';
import { requireDefaultCard } from './cards/saved-cards';
import type { Collector } from './payments/collector';
import { findPaymentFor, NOTHING_TO_PAY } from './payments/payments';
import { purchases } from './tables';
import { lineForBill } from './wallet/statement';

type StoredPurchase = typeof purchases.$inferSelect;

/** `id` is best shared with the thing sold, and `item` says what that is in the seller's own terms. */
export type Purchase = Omit<StoredPurchase, 'status' | 'userId'>;
export type Order = Omit<Purchase, 'id' | 'priceCents'>;
export type ClosedPurchase = Omit<StoredPurchase, 'status' | 'requestKey'>;

/** Exactly one of the two is recorded for a purchase, unless it is abandoned. */
export const purchasePaid = defineEvent<ClosedPurchase>('purchase.paid');
/** Declined, or not confirmed in time. Any credit has already gone back. */
export const purchaseFailed = defineEvent<ClosedPurchase>('purchase.failed');

/** Takes the money for packs, passes and bookings. Their sellers deliver on `purchasePaid`. */
export class Purchases {
  constructor(
    private readonly platform: Platform,
    private readonly bills: Bills,
    private readonly collector: Collector,
  ) {}

  /** The purchase that this request already began. Ask first, and `complete` that one. */
  async begunBy(
    db: Db,
    { kind, requestKey }: Pick<Order, 'kind' | 'requestKey'>,
  ): Promise<Purchase | undefined> {
    const [earlier] = await db.select().from(purchases).where(eq(purchases.requestKey, requestKey));
    if (earlier && earlier.kind !== kind) throw refuse.idempotency_key_reused();
    return earlier;
  }

  /** Takes credit, except for a pack, and records the card's part. Refuses if there is no card. */
  async begin(rider: LockedRider, purchase: Purchase): Promise<void> {
    const { tx } = rider;
    const { id, kind, currency, priceCents: totalCents } = purchase;
    await tx.insert(purchases).values({ ...purchase, userId: rider.id, status: 'open' });
    await this.bills.withPurse(rider, currency, async (purse) => {
      const bills = spendCreditFirst(purse, purse.raise({ id, kind, totalCents }));
      if (bills.length === 0) return settlePurchase(tx, purse, id, 'paid');
      const card = await requireDefaultCard(tx, rider.id);
      await openPaymentFor(
        tx,
        purse,
        { purpose: kind, refId: id, bills, card },
        this.platform.clock.now(),
      );
    });
  }

  /** Call after the commit. Charges the card, and refuses if the purchase has failed. */
  async complete(purchaseId: string): Promise<PaymentOutcome> {
    const payment = await findPaymentFor(this.platform.db, purchaseId);
    return payment ? this.collector.outcome(payment.id) : NOTHING_TO_PAY;
  }

  /** All three steps, for a seller with nothing of its own to store before payment. */
  async sell(
    userId: string,
    order: Order,
    price: (tx: Tx) => Promise<number>,
  ): Promise<PaymentOutcome> {
    const purchaseId = await this.platform.db.transaction(async (tx) => {
      const rider = await lockLiveRider(tx, userId);
      const earlier = await this.begunBy(tx, order);
      if (earlier && (earlier.item !== order.item || earlier.currency !== order.currency))
        throw refuse.idempotency_key_reused();
      if (earlier) return earlier.id;
      const id = newId();
      await this.begin(rider, { ...order, id, priceCents: await price(tx) });
      return id;
    });
    return this.complete(purchaseId);
  }

  /** Calls off a purchase that is not yet paid, and gives everything back. */
  async abandon(rider: LockedRider, purchaseId: string): Promise<void> {
    if (await close(rider.tx, purchaseId, 'failed'))
      await this.bills.withBill(rider, purchaseId, voidBill);
  }
}

/** Does nothing for a purchase that is already closed. */
export async function settlePurchase(
  tx: Tx,
  purse: Purse,
  id: string,
  status: 'paid' | 'failed',
): Promise<void> {
  const purchase = await close(tx, id, status);
  if (!purchase) return;
  const { kind, priceCents: totalCents } = purchase;
  // A pack's row shows the credit that it brings, so the seller writes that one.
  if (status === 'paid' && kind !== 'pack') purse.lines.push(lineForBill({ id, kind, totalCents }));
  tx.record(status === 'paid' ? purchasePaid : purchaseFailed, purchase);
}

async function close(
  tx: Tx,
  id: string,
  status: 'paid' | 'failed',
): Promise<ClosedPurchase | undefined> {
  const { status: _status, requestKey: _requestKey, ...fields } = getTableColumns(purchases);
  const [closed] = await tx
    .update(purchases)
    .set({ status })
    .where(and(eq(purchases.id, id), eq(purchases.status, 'open')))
    .returning(fields);
  return closed;
}

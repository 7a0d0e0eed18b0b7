import type { PaymentOutcome } from '@scooter/core/api';
import { and, eq } from 'drizzle-orm';
import { commonRefusals, newId, type Db, type Platform } from '../../platform';
import { chargeCard, lineForBill, spendCreditFirst, voidBill, type Billing } from '../bills';
import { requireDefaultCard } from '../cards';
import { findPaymentFor, NOTHING_TO_PAY, type Collector } from '../payments';
import { lockLiveRider } from '../riders';
import { purchases } from './tables';
import type { Fulfilment, Order, Purchase, PurchaseKind, Till } from './types';

export interface TillNeeds {
  billing: Billing;
  collector: Collector;
}

type StoredPurchase = typeof purchases.$inferSelect;

export class PurchaseTill implements Till {
  constructor(
    private readonly platform: Platform,
    private readonly needs: TillNeeds,
    private readonly kind: PurchaseKind,
    private readonly fulfilment: Fulfilment,
  ) {
    needs.collector.onChange(async (tx, { purpose, status, refId }) => {
      if (purpose !== kind || status === 'requires_action') return;
      await (status === 'succeeded' ? this.deliver(tx, refId) : this.fail(tx, refId));
    });
  }

  async findByRequest(db: Db, requestKey: string): Promise<string | null> {
    return (await this.begunBy(db, requestKey))?.id ?? null;
  }

  async begin(tx: Db, purchase: Purchase & { requestKey: string }): Promise<void> {
    const { kind } = this;
    const { id, userId, priceCents: totalCents } = purchase;
    await tx.insert(purchases).values({ ...purchase, kind, status: 'open' });
    const awaitsCard = await this.needs.billing.withPurse(tx, purchase, async (purse) => {
      const bills = spendCreditFirst(purse, purse.raise({ id, kind, totalCents }));
      if (bills.length === 0) return false;
      const card = await requireDefaultCard(tx, userId);
      await chargeCard(
        tx,
        purse,
        { purpose: kind, refId: id, bills, card },
        this.platform.clock.now(),
      );
      return true;
    });
    if (!awaitsCard) await this.deliver(tx, id);
  }

  async complete(purchaseId: string): Promise<PaymentOutcome> {
    const payment = await findPaymentFor(this.platform.db, purchaseId);
    if (!payment) return NOTHING_TO_PAY;
    const outcome = await this.needs.collector.outcome(payment.id);
    if (outcome.status === 'succeeded') await this.flush();
    return outcome;
  }

  async sell(order: Order, price: (tx: Db) => Promise<number>): Promise<PaymentOutcome> {
    const purchaseId = await this.platform.db.transaction(async (tx) => {
      await lockLiveRider(tx, order.userId);
      const earlier = await this.begunBy(tx, order.requestKey);
      if (earlier && !isSameOrder(earlier, order)) throw commonRefusals.idempotency_key_reused();
      if (earlier) return earlier.id;
      const id = newId();
      await this.begin(tx, { ...order, id, priceCents: await price(tx) });
      return id;
    });
    return this.complete(purchaseId);
  }

  async abandon(tx: Db, purchaseId: string): Promise<void> {
    if (await this.close(tx, purchaseId, 'failed')) {
      await this.needs.billing.withBill(tx, purchaseId, voidBill);
    }
  }

  refund(tx: Db, { purchaseId, ...refund }: Parameters<Till['refund']>[1]): Promise<void> {
    return this.needs.billing.refund(tx, { billId: purchaseId, ...refund });
  }

  flush(): Promise<void> {
    return this.needs.billing.followUp();
  }

  private async deliver(tx: Db, id: string): Promise<void> {
    const purchase = await this.close(tx, id, 'paid');
    if (!purchase) return;
    // A pack's row shows the credit that it brings, so the seller writes that one.
    if (this.kind !== 'pack') {
      const line = lineForBill({ id, kind: this.kind, totalCents: purchase.priceCents });
      await this.needs.billing.withPurse(tx, purchase, (purse) => purse.lines.push(line));
    }
    await this.fulfilment.onPaid(tx, purchase);
  }

  private async fail(tx: Db, id: string): Promise<void> {
    const purchase = await this.close(tx, id, 'failed');
    if (purchase) await this.fulfilment.onFailed?.(tx, purchase);
  }

  /** Undefined when the purchase was already closed. */
  private async close(
    tx: Db,
    id: string,
    status: 'paid' | 'failed',
  ): Promise<Purchase | undefined> {
    const [closed] = await tx
      .update(purchases)
      .set({ status })
      .where(and(eq(purchases.id, id), eq(purchases.status, 'open')))
      .returning();
    return closed;
  }

  private async begunBy(db: Db, requestKey: string): Promise<StoredPurchase | undefined> {
    const [earlier] = await db.select().from(purchases).where(eq(purchases.requestKey, requestKey));
    if (earlier && earlier.kind !== this.kind) throw commonRefusals.idempotency_key_reused();
    return earlier;
  }
}

function isSameOrder(earlier: Purchase, order: Order): boolean {
  return earlier.item === order.item && earlier.currency === order.currency;
}

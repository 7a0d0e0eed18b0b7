import type { Currency } from '@scooter/core';
import type { PaymentOutcome } from '@scooter/core/api';
import type { Db } from '../../platform';

export type PurchaseKind = 'pack' | 'pass' | 'booking';

export interface Purchase {
  /** Chosen by the seller, and best shared with the thing sold. Transactions refer to it. */
  id: string;
  userId: string;
  currency: Currency;
  priceCents: number;
  /** What was ordered, in the seller's own terms. */
  item: string;
}

export interface Order extends Omit<Purchase, 'id' | 'priceCents'> {
  requestKey: string;
}

/** Exactly one of the two runs, once, with the rider locked. It may run inside `begin`. */
export interface Fulfilment {
  onPaid(tx: Db, purchase: Purchase): Promise<void>;
  /** Declined, or not confirmed in time. Any credit has already gone back. */
  onFailed?(tx: Db, purchase: Purchase): Promise<void>;
}

/** Sells one kind of thing. Whatever takes a transaction needs the rider locked. */
export interface Till {
  /** The id of the purchase that this request already began. Ask first, and `complete` that one. */
  findByRequest(db: Db, requestKey: string): Promise<string | null>;
  /** Takes credit, except for a pack, and records the card's part. Refuses if there is no card. */
  begin(tx: Db, purchase: Purchase & { requestKey: string }): Promise<void>;
  /** Call after the commit. Charges the card, and refuses if the purchase has failed. */
  complete(purchaseId: string): Promise<PaymentOutcome>;
  /** All three steps, for a seller with nothing of its own to store before payment. */
  sell(order: Order, price: (tx: Db) => Promise<number>): Promise<PaymentOutcome>;
  /** Calls off a purchase that is not yet paid, and gives everything back. No fulfilment runs. */
  abandon(tx: Db, purchaseId: string): Promise<void>;
  /** Refunds a paid purchase to its sources. A second refund under the same key does nothing. */
  refund(tx: Db, refund: { purchaseId: string; amountCents: number; key: string }): Promise<void>;
  /** Call after committing `abandon` or `refund` to tell Stripe at once. It never throws. */
  flush(): Promise<void>;
}

export interface Purchases {
  define(kind: PurchaseKind, fulfilment: Fulfilment): Till;
}

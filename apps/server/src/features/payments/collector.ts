import type { PaymentOutcome } from '@scooter/core/api';
import { and, eq, isNotNull } from 'drizzle-orm';
import { isStripeFailure, type StripeGateway } from '../../gateways/stripe';
import { found, SECOND_MS, type Db, type Platform } from '../../platform';
import { retryDueRows, within } from '../stripe-work';
import { lockRider } from '../riders';
import { askStripe } from './ask-stripe';
import { isOpen, outcomeOf, type Payment } from './payment';
import { findPayment } from './records';
import { payments } from './tables';
import { isNews, transition, type News } from './transition';

/** Runs once for each change of status, in its transaction, with the rider locked. */
export type PaymentListener = (tx: Db, payment: Payment) => Promise<void>;

const RIDER_WAIT_MS = 8 * SECOND_MS;

/** Brings payments into line with Stripe, for requests, webhooks and the sweep alike. */
export class Collector {
  readonly sweep: () => Promise<unknown>;
  private readonly listeners: PaymentListener[] = [];
  private readonly underWay = new Map<string, Promise<unknown>>();

  constructor(
    private readonly platform: Platform,
    private readonly charges: StripeGateway['charges'],
  ) {
    this.sweep = retryDueRows(platform, 'collect payments', payments, (id) => this.advance(id));
    platform.onClose(() => Promise.all(this.underWay.values()));
  }

  onChange(listener: PaymentListener): void {
    this.listeners.push(listener);
  }

  /** Tries the payment now. If Stripe is down or slow, it comes back still open. */
  async attempt(paymentId: string): Promise<Payment> {
    const advanced = this.advance(paymentId).catch((err: unknown) => {
      if (!isStripeFailure(err)) throw err;
      this.platform.log.warn({ err, paymentId }, 'payment left pending');
      return undefined;
    });
    const payment = await within(RIDER_WAIT_MS, advanced);
    return payment ?? found(await findPayment(this.platform.db, paymentId));
  }

  /** As `attempt`, for a rider who is waiting: a failure is thrown as its refusal. */
  async outcome(paymentId: string): Promise<PaymentOutcome> {
    return outcomeOf(await this.attempt(paymentId), this.platform.clock.now());
  }

  /** A webhook names the intent, which we do not know yet if Stripe's own answer was lost. */
  async heardOf(paymentId: string, intentId: string): Promise<void> {
    await this.underWay.get(paymentId);
    const open = await this.platform.db
      .update(payments)
      .set({ intentId })
      .where(and(eq(payments.id, paymentId), isNotNull(payments.dueAt)))
      .returning({ id: payments.id });
    if (open.length > 0) await this.advance(paymentId);
  }

  /** Calls for one payment take turns, since Stripe refuses a key that is still in use. */
  private advance(paymentId: string): Promise<Payment> {
    const previous = this.underWay.get(paymentId) ?? Promise.resolve();
    const turn = previous.then(() => this.lookAndRecord(paymentId));
    const done = Promise.allSettled([turn]).then(() => {
      if (this.underWay.get(paymentId) === done) this.underWay.delete(paymentId);
    });
    this.underWay.set(paymentId, done);
    return turn;
  }

  private async lookAndRecord(paymentId: string): Promise<Payment> {
    const { db, clock } = this.platform;
    const payment = found(await findPayment(db, paymentId));
    if (!isOpen(payment)) return payment;
    const state = await askStripe(this.charges, payment, clock.now());
    if (isNews(payment, state)) return db.transaction((tx) => this.record(tx, payment, state));
    // A replay under the key would say "processing" for ever, so the next look goes by the intent.
    if (!payment.intentId) {
      await db.update(payments).set({ intentId: state.intentId }).where(eq(payments.id, paymentId));
    }
    return payment;
  }

  private async record(tx: Db, seen: Payment, news: News): Promise<Payment> {
    await lockRider(tx, seen.userId);
    const moved = await transition(tx, seen, news, this.platform.clock.now());
    if (!moved) return found(await findPayment(tx, seen.id));
    for (const listener of this.listeners) await listener(tx, moved);
    return moved;
  }
}

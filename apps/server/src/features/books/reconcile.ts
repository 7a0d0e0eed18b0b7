import { eq } from 'drizzle-orm';
import type { StripeRecord, StripeRecords } from '../../gateways/stripe';
import type { Db } from '../../platform';
import { cardRefunds } from '../bills';
import { payments } from '../payments';

interface OurRecord {
  stripeId: string | null;
  amountCents: number;
  currency: string;
}

/** Describes each difference between the money that we and Stripe say has moved. */
export async function reconcile(db: Db, stripe: StripeRecords): Promise<string[]> {
  const { currency } = payments;
  const charges = await db
    .select({ stripeId: payments.intentId, amountCents: payments.amountCents, currency })
    .from(payments)
    .where(eq(payments.status, 'succeeded'));
  const refunds = await db
    .select({
      stripeId: cardRefunds.stripeRefundId,
      amountCents: cardRefunds.amountCents,
      currency,
    })
    .from(cardRefunds)
    .innerJoin(payments, eq(payments.id, cardRefunds.paymentId))
    .where(eq(cardRefunds.status, 'succeeded'));
  return [
    ...compare('Charge', charges, stripe.intents),
    ...compare('Refund', refunds, stripe.refunds),
  ];
}

function compare(what: string, ours: OurRecord[], theirs: StripeRecord[]): string[] {
  const here = new Set(ours.map((it) => `${it.stripeId} of ${it.amountCents} ${it.currency}`));
  const there = new Set(
    theirs
      .filter(({ status }) => status === 'succeeded')
      .map((it) => `${it.id} of ${it.amount} ${it.currency.toUpperCase()}`),
  );
  return [
    ...[...here].filter((it) => !there.has(it)).map((it) => `${what} ${it} is not at Stripe`),
    ...[...there].filter((it) => !here.has(it)).map((it) => `${what} ${it} is only at Stripe`),
  ];
}

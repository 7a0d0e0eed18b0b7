import type Stripe from 'stripe';

/** A payment intent or a refund, as Stripe lists it. */
export interface StripeRecord {
  id: string;
  status: string | null;
  amount: number;
  currency: string;
}

export interface StripeRecords {
  intents: StripeRecord[];
  refunds: StripeRecord[];
}

const PAGE = { limit: 100 };

/** Every payment intent and refund in the account. */
export async function listRecords(stripe: Stripe): Promise<StripeRecords> {
  return {
    intents: await readAll(stripe.paymentIntents.list(PAGE)),
    refunds: await readAll(stripe.refunds.list(PAGE)),
  };
}

async function readAll(list: AsyncIterable<StripeRecord>): Promise<StripeRecord[]> {
  const records: StripeRecord[] = [];
  for await (const { id, status, amount, currency } of list)
    records.push({ id, status, amount, currency });
  return records;
}

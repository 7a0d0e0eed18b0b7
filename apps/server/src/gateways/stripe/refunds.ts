import type Stripe from 'stripe';
import { unlessRejected } from './errors';

export interface RefundRequest {
  /** Our refund's id. It is the idempotency key, and marks the refund so that it can be found. */
  id: string;
  intentId: string;
  amountCents: number;
}

export interface RefundState {
  status: 'pending' | 'succeeded' | 'failed';
  stripeRefundId: string | null;
}

export interface Refunds {
  create(request: RefundRequest): Promise<RefundState>;
  retrieve(stripeRefundId: string): Promise<RefundState>;
  /** Finds the refund that `create` made, without relying on the idempotency key. */
  find(request: RefundRequest): Promise<RefundState | null>;
}

export function createRefunds(stripe: Stripe): Refunds {
  return {
    async create({ id, intentId, amountCents }) {
      const refund = await unlessRejected(
        stripe.refunds.create(
          { payment_intent: intentId, amount: amountCents, metadata: { refundId: id } },
          { idempotencyKey: `refund-${id}` },
        ),
      );
      return refund ? stateOf(refund) : { status: 'failed', stripeRefundId: null };
    },

    retrieve: async (stripeRefundId) => stateOf(await stripe.refunds.retrieve(stripeRefundId)),

    async find({ id, intentId }) {
      for await (const refund of stripe.refunds.list({ payment_intent: intentId, limit: 100 })) {
        if (refund.metadata?.refundId === id) return stateOf(refund);
      }
      return null;
    },
  };
}

function stateOf({ id: stripeRefundId, status }: Stripe.Refund): RefundState {
  if (status === 'succeeded') return { status, stripeRefundId };
  const hasFailed = status === 'failed' || status === 'canceled';
  return { status: hasFailed ? 'failed' : 'pending', stripeRefundId };
}

import type { Currency } from '@scooter/core';
import Stripe from 'stripe';
import { isRejection, unlessRejected } from './errors';

export interface ChargeRequest {
  /** Our payment's id. It is the idempotency key, and marks the intent so that it can be found. */
  id: string;
  customerId: string;
  cardToken: string;
  amountCents: number;
  currency: Currency;
}

export type ChargeState =
  | { status: 'succeeded' | 'processing'; intentId: string }
  | { status: 'requires_action'; intentId: string; clientSecret: string }
  | { status: 'declined' | 'too_small' | 'cancelled'; intentId: string | null };

export interface Charges {
  create(request: ChargeRequest): Promise<ChargeState>;
  retrieve(intentId: string): Promise<ChargeState>;
  /** Finds the intent that `create` made, without relying on the idempotency key. */
  find(request: ChargeRequest): Promise<ChargeState | null>;
  /**
   * Makes sure that `create` can no longer charge, even if a call is on its way. Gives the state of
   * its intent if it came first.
   */
  prevent(request: ChargeRequest): Promise<ChargeState>;
  /** Gives the state that the intent is left in, which is `succeeded` if the rider was quicker. */
  cancel(intentId: string): Promise<ChargeState>;
}

export function createCharges(stripe: Stripe): Charges {
  const retrieve: Charges['retrieve'] = async (intentId) =>
    stateOf(await stripe.paymentIntents.retrieve(intentId));

  const find: Charges['find'] = async ({ id, customerId }) => {
    for await (const intent of stripe.paymentIntents.list({ customer: customerId, limit: 100 })) {
      if (intent.metadata.paymentId === id) return stateOf(intent);
    }
    return null;
  };

  const cancel: Charges['cancel'] = async (intentId) => {
    const cancelled = await unlessRejected(stripe.paymentIntents.cancel(intentId));
    return cancelled ? stateOf(cancelled) : retrieve(intentId);
  };

  return {
    retrieve,
    find,
    cancel,

    create: (request) =>
      stripe.paymentIntents
        .create(offSessionCharge(request), keyOf(request))
        .then(stateOf, stateOfFailure),

    // An intent with no card takes the idempotency key, and Stripe refuses whichever comes second.
    prevent: (request) =>
      stripe.paymentIntents.create(intentWithoutCard(request), keyOf(request)).then(
        ({ id }) => cancel(id),
        async (error: unknown) => {
          const isKeyTaken = error instanceof Stripe.errors.StripeIdempotencyError;
          if (!isKeyTaken && !isRejection(error)) throw error;
          const earlier = await find(request);
          if (!earlier && isKeyTaken) throw error;
          return earlier ?? { status: 'cancelled', intentId: null };
        },
      ),
  };
}

const keyOf = ({ id }: ChargeRequest): Stripe.RequestOptions => ({
  idempotencyKey: `payment-${id}`,
});

function offSessionCharge(request: ChargeRequest): Stripe.PaymentIntentCreateParams {
  return {
    amount: request.amountCents,
    currency: request.currency.toLowerCase(),
    customer: request.customerId,
    payment_method: request.cardToken,
    allowed_payment_method_types: ['card'],
    off_session: true,
    confirm: true,
    metadata: { paymentId: request.id },
  };
}

const intentWithoutCard = (request: ChargeRequest): Stripe.PaymentIntentCreateParams => ({
  ...offSessionCharge(request),
  payment_method: undefined,
  off_session: undefined,
  confirm: undefined,
});

function stateOf(intent: Stripe.PaymentIntent): ChargeState {
  const { id: intentId, client_secret: clientSecret } = intent;
  if (intent.status === 'succeeded') return { status: 'succeeded', intentId };
  if (intent.status === 'canceled') return { status: 'cancelled', intentId };
  if (clientSecret && needsAuthentication(intent)) {
    return { status: 'requires_action', intentId, clientSecret };
  }
  if (intent.status === 'requires_payment_method') return { status: 'declined', intentId };
  return { status: 'processing', intentId };
}

/** Off session, Stripe reports a demand for 3-D Secure as a decline, under either of two fields. */
function needsAuthentication({ status, last_payment_error: error }: Stripe.PaymentIntent): boolean {
  const codes = [error?.code, error?.decline_code];
  return status === 'requires_action' || codes.includes('authentication_required');
}

function stateOfFailure(error: unknown): ChargeState {
  if (error instanceof Stripe.errors.StripeCardError) {
    const intent = error.payment_intent;
    return intent ? stateOf(intent) : { status: 'declined', intentId: null };
  }
  if (!isRejection(error)) throw error;
  // Stripe judges its minimum in the settlement currency, so our table can be a little short.
  return { status: error.code === 'amount_too_small' ? 'too_small' : 'declined', intentId: null };
}

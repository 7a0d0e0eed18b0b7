import Stripe from 'stripe';

/** Stripe understood the request and did nothing, so repeating it is pointless. */
export function isRejection(error: unknown): error is Stripe.errors.StripeInvalidRequestError {
  return error instanceof Stripe.errors.StripeInvalidRequestError;
}

export async function unlessRejected<Result>(call: Promise<Result>): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (isRejection(error)) return null;
    throw error;
  }
}

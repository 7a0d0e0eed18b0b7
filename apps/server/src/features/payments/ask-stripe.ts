import { mayHaveForgottenKey, type ChargeState, type StripeGateway } from '../../gateways/stripe';
import { hasExpired, type Payment } from './payment';

type Charges = StripeGateway['charges'];

/** Makes or looks up a payment's charge, and cancels it once the rider may no longer confirm it. */
export async function askStripe(
  charges: Charges,
  payment: Payment,
  now: Date,
): Promise<ChargeState> {
  const state = await currentState(charges, payment, now);
  if (state.status === 'requires_action' && hasExpired(payment, now)) {
    return charges.cancel(state.intentId);
  }
  if (state.status === 'declined' && state.intentId && payment.clientSecret) {
    // The rider holds the secret and could confirm it yet, after we had written it off.
    const cancelled = await charges.cancel(state.intentId);
    return cancelled.status === 'cancelled' ? state : cancelled;
  }
  return state;
}

async function currentState(charges: Charges, payment: Payment, now: Date): Promise<ChargeState> {
  if (payment.intentId) return charges.retrieve(payment.intentId);
  const earlier = mayHaveForgottenKey(payment.createdAt, now) ? await charges.find(payment) : null;
  return earlier ?? charges.create(payment);
}

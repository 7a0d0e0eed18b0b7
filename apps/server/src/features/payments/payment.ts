import type { PaymentOutcome } from '@scooter/core/api';
import { refuse } from './refusals';
import type { payments } from './tables';

export type Payment = typeof payments.$inferSelect;
export type OpenStatus = 'pending' | 'requires_action';

export const NOTHING_TO_PAY: PaymentOutcome = {
  status: 'succeeded',
  paymentId: null,
  action: null,
};

export function isOpen(payment: Payment): payment is Payment & { status: OpenStatus } {
  return payment.status === 'pending' || payment.status === 'requires_action';
}

export function hasExpired({ expiresAt }: Payment, now: Date): boolean {
  return expiresAt !== null && expiresAt <= now;
}

/** True when the ride was already delivered, so a failure leaves debt. A purchase just falls through. */
export function isForRide({ purpose }: Pick<Payment, 'purpose'>): boolean {
  return purpose === 'trip' || purpose === 'debt';
}

/** What the rider is told. Throws the refusal for a payment that failed. */
export function outcomeOf(payment: Payment, now: Date): PaymentOutcome {
  const { id: paymentId, status, clientSecret, cardToken: paymentMethodToken } = payment;
  if (status === 'cancelled') throw refuse.payment_expired();
  if (status === 'declined' || status === 'too_small') throw refuse.card_declined();
  if (status !== 'requires_action') return { status, paymentId, action: null };
  if (!clientSecret || hasExpired(payment, now))
    return { status: 'pending', paymentId, action: null };
  return { status, paymentId, action: { clientSecret, paymentMethodToken } };
}

import { eq } from 'drizzle-orm';
import type { StripeGateway } from '../../gateways/stripe';
import type { Platform, RiderDataHolder } from '../../platform';
import { Collector } from './collector';
import { payments } from './tables';

export { hasExpired, isForRide, isOpen, NOTHING_TO_PAY, outcomeOf, type Payment } from './payment';
export {
  callOffPayments,
  findPayment,
  findPaymentFor,
  openPayment,
  openPaymentsOf,
  requireNoOpenPayment,
} from './records';
export { payments, type Collector };

const paymentData: RiderDataHolder = {
  name: 'payments',
  export(tx, userId) {
    const { id, purpose, amountCents, currency, status, cardBrand, cardLast4, createdAt } =
      payments;
    return tx
      .select({ id, purpose, amountCents, currency, status, cardBrand, cardLast4, createdAt })
      .from(payments)
      .where(eq(payments.userId, userId));
  },
  async erase(tx, userId) {
    await tx
      .update(payments)
      .set({ cardBrand: null, cardLast4: null })
      .where(eq(payments.userId, userId));
  },
};

export function createPayments(platform: Platform, { charges }: StripeGateway): Collector {
  platform.riderData.add(paymentData);
  return new Collector(platform, charges);
}

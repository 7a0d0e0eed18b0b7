import type { StripeGateway } from '../../gateways/stripe';
import type { Platform } from '../../platform';
import type { Collector } from '../payments';
import { Billing } from './billing';
import { CardRefunds } from './card-refunds';
import { applyPayment } from './charging';

export { chargeCard, spendCreditFirst, voidBill } from './charging';
export { refuseIfOwing, requireNoDebt, riderDebt } from './debt';
export { totalOwed, type Bill, type Purse } from './purse';
export { findLine, lineForBill, statementPage, wholeStatement } from './statement';
export { bills, cardRefunds } from './tables';
export type { Billing, CardRefunds };

export function createBilling(
  platform: Platform,
  { stripe, collector }: { stripe: StripeGateway; collector: Collector },
): { billing: Billing; cardRefunds: CardRefunds } {
  const billing = new Billing(platform);
  const cardRefunds = new CardRefunds(platform, stripe.refunds, billing);
  collector.onChange((tx, payment) =>
    billing.withPurse(tx, payment, (purse) => applyPayment(purse, payment)),
  );
  billing.followUpWith(collector.sweep);
  billing.followUpWith(cardRefunds.sweep);
  return { billing, cardRefunds };
}

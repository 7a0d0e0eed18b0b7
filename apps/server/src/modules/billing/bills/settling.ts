import { splitPrice } from '@scooter/core';
import { newId, type Tx } from '../../../platform';
import type { Card } from '../cards/saved-cards';
import { isForRide, isOpen, openPayment, type Payment } from '../payments/payments';
import { SALES_ACCOUNT, totalOwed, type Bill, type Purse } from './purse';

/**
 * Spends credit on a new bill, then on anything carried. Gives the bills that the card should pay,
 * which is none when credit sufficed or the rest is too little to charge.
 */
export function spendCreditFirst(purse: Purse, bill: Bill): Bill[] {
  if (bill.totalCents === 0) return [];
  const carried = purse.awaitingNextCharge();
  const split = splitPrice(
    { kind: bill.kind, priceCents: bill.owedCents },
    { ...purse.balances, carriedCents: totalOwed(carried) },
  );
  if (split.creditCents > 0) purse.payWithCredit(bill);
  if (bill.kind === 'trip') carried.forEach((old) => purse.payWithCredit(old));
  if (split.carriedCents > 0) purse.reclassify(bill, 'carried');
  return split.cardCents > 0 ? [bill, ...carried] : [];
}

export interface CardCharge extends Pick<Payment, 'purpose' | 'refId'> {
  bills: Bill[];
  card: Card;
}

/** Opens a payment for these bills. The collector charges the card after the commit. */
export async function openPaymentFor(
  tx: Tx,
  purse: Purse,
  { bills, card, ...reason }: CardCharge,
  now: Date,
): Promise<Payment> {
  const amountCents = totalOwed(bills);
  const payment = await openPayment(tx, { ...purse.owner, ...reason, amountCents }, card, now);
  for (const bill of bills) purse.amend(bill, { paymentId: payment.id });
  return payment;
}

/** Carries a payment's new status through to the bills that it collects. */
export function applyPayment(purse: Purse, payment: Payment): void {
  const collected = purse.bills.filter((bill) => bill.paymentId === payment.id);
  if (payment.status === 'succeeded') return applySuccess(purse, payment, collected);

  const hasFailed = !isOpen(payment);
  for (const bill of collected) {
    if (hasFailed) purse.amend(bill, { paymentId: null });
    if (isForRide(payment)) {
      purse.reclassify(bill, payment.status === 'too_small' ? 'carried' : 'debt');
    } else if (hasFailed && bill.id === payment.refId) {
      voidBill(purse, bill);
    }
  }
}

/** Undoes a purchase that was never delivered. Any credit that it held goes back. */
export function voidBill(purse: Purse, bill: Bill): void {
  refundToSources(purse, bill, bill.totalCents - bill.refundedCents, newId());
}

function applySuccess(purse: Purse, payment: Payment, collected: Bill[]): void {
  const paidCents = totalOwed(collected);
  const own = collected.find((bill) => bill.id === payment.refId);
  if (own) purse.amend(own, { broughtForwardCents: paidCents - own.owedCents });

  const debtCents = totalOwed(collected.filter((bill) => bill.owedAs === 'debt'));
  if (debtCents > 0) {
    purse.lines.push({ type: 'debt', amountCents: debtCents, creditCents: 0, refId: payment.id });
  }
  for (const bill of collected) purse.payWithCard(bill);

  // Credit, a waiver or a refund met part of it while the charge was under way.
  const amountCents = payment.amountCents - paidCents;
  if (amountCents > 0) {
    purse.sendToCard({ id: newId(), paymentId: payment.id, amountCents }, 'card', payment.id);
  }
}

/**
 * Undoes a bill in the reverse of the order that it was paid in: what is still owed, then the card,
 * then credit. A part that was waived comes last and moves nothing. Gives the part sent to credit.
 */
export function refundToSources(
  purse: Purse,
  bill: Bill,
  amountCents: number,
  refundId: string,
): number {
  const sales = SALES_ACCOUNT[bill.kind];
  const dropped = Math.min(amountCents, bill.owedCents);
  const toCard = Math.min(amountCents - dropped, bill.cardCents - bill.refundedToCardCents);
  const toCredit = Math.min(
    amountCents - dropped - toCard,
    bill.creditCents - bill.refundedToCreditCents,
  );

  purse.waive(bill, dropped, sales);
  if (toCard > 0 && bill.paymentId) {
    purse.sendToCard(
      { id: refundId, paymentId: bill.paymentId, amountCents: toCard },
      sales,
      bill.id,
    );
  }
  purse.move(sales, 'credit', toCredit, bill.id);
  purse.amend(bill, {
    refundedCents: bill.refundedCents + amountCents,
    refundedToCardCents: bill.refundedToCardCents + toCard,
    refundedToCreditCents: bill.refundedToCreditCents + toCredit,
  });
  return toCredit;
}

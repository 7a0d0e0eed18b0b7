import { splitPrice } from '@scooter/core';
import { newId, type Db } from '../../platform';
import type { Card } from '../cards';
import { isForRide, isOpen, openPayment, type Payment } from '../payments';
import { totalOwed, type Bill, type Purse } from './purse';
import { refundToSources } from './refunding';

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

/** Records the intent to charge. The card is charged after the commit. */
export async function chargeCard(
  tx: Db,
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

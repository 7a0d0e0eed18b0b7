import { SALES_ACCOUNT, type Bill, type Purse } from './purse';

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

import type { Db, Platform } from '../../platform';
import { chargeCard, lineForBill, spendCreditFirst, type Billing, type Purse } from '../bills';
import { defaultCardOf } from '../cards';
import { findPaymentFor, isOpen, type Collector } from '../payments';
import { describeFares } from './describe';
import type { Fare, Fares } from './types';

export type { Fare, FareDescription, FareRefund, Fares } from './types';

export function createFares(
  { db, clock }: Platform,
  { billing, collector }: { billing: Billing; collector: Collector },
): Fares {
  return {
    bill: (tx, fare) =>
      billing.withPurse(tx, fare, (purse) => billFare(tx, purse, fare, clock.now())),

    collect: (tripId) =>
      billing.followUp(async () => {
        const payment = await findPaymentFor(db, tripId);
        if (payment && isOpen(payment)) await collector.attempt(payment.id);
      }),

    describe: describeFares,

    refund: (tx, { tripId, ...refund }) => billing.refund(tx, { billId: tripId, ...refund }),
  };
}

async function billFare(tx: Db, purse: Purse, fare: Fare, now: Date): Promise<void> {
  const bill = purse.raise({ id: fare.tripId, kind: 'trip', totalCents: fare.costCents });
  if (bill.totalCents > 0) purse.lines.push(lineForBill(bill));
  const bills = spendCreditFirst(purse, bill);
  if (bills.length === 0) return;

  const card = await defaultCardOf(tx, fare.userId);
  if (card) await chargeCard(tx, purse, { purpose: 'trip', refId: bill.id, bills, card }, now);
  else for (const unpaid of bills) purse.reclassify(unpaid, 'debt');
}

import { eq } from 'drizzle-orm';
import type { Db, Platform } from '../../platform';
import {
  bills,
  chargeCard,
  lineForBill,
  spendCreditFirst,
  type Billing,
  type Purse,
} from '../bills';
import { defaultCardOf } from '../cards';
import type { Collector } from '../payments';
import { briefly } from '../stripe-work';
import { describeFares } from './describe';
import type { Fare, Fares } from './types';

export type { Fare, FareDescription, FareRefund, Fares } from './types';

export function createFares(
  { db, clock, log }: Platform,
  { billing, collector }: { billing: Billing; collector: Collector },
): Fares {
  return {
    bill: (tx, fare) =>
      billing.withPurse(tx, fare, (purse) => billFare(tx, purse, fare, clock.now())),

    collect: (tripId) =>
      briefly(log, async () => {
        const [bill] = await db.select().from(bills).where(eq(bills.id, tripId));
        if (bill?.paymentId && bill.owedCents > 0) await collector.attempt(bill.paymentId);
        if (bill?.refundedCents) await billing.followUp();
      }),

    describe: describeFares,

    refund: (tx, { tripId, ...refund }) => billing.refund(tx, { billId: tripId, ...refund }),
  };
}

async function billFare(tx: Db, purse: Purse, fare: Fare, now: Date): Promise<void> {
  const bill = purse.raise({ id: fare.tripId, kind: 'trip', totalCents: fare.costCents });
  if (bill.totalCents > 0) purse.lines.push(lineForBill(bill));
  const forCard = spendCreditFirst(purse, bill);
  if (forCard.length === 0) return;

  const card = await defaultCardOf(tx, fare.userId);
  if (card) {
    await chargeCard(tx, purse, { purpose: 'trip', refId: bill.id, bills: forCard, card }, now);
  } else {
    for (const unpaid of forCard) purse.reclassify(unpaid, 'debt');
  }
}

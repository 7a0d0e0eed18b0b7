import { eq, sql } from 'drizzle-orm';
import { prepared, type Db } from '../../platform';
import { bills, type Bill } from '../bills';
import { payments, type Payment } from '../payments';
import type { FareDescription } from './types';

type Charge = Pick<Payment, 'purpose' | 'refId' | 'cardBrand' | 'cardLast4'>;

const selectFares = prepared('fares', (db) => {
  const { purpose, refId, cardBrand, cardLast4 } = payments;
  return db
    .select({ bill: bills, charge: { purpose, refId, cardBrand, cardLast4 } })
    .from(bills)
    .leftJoin(payments, eq(payments.id, bills.paymentId))
    .where(sql`${bills.id} = any(${sql.placeholder('tripIds')})`);
});

export async function describeFares(
  db: Db,
  tripIds: string[],
): Promise<Map<string, FareDescription>> {
  if (tripIds.length === 0) return new Map();
  const rows = await selectFares(db).execute({ tripIds });
  return new Map(rows.map(({ bill, charge }) => [bill.id, describe(bill, charge)]));
}

/** A carried amount shows on the receipt whose charge collected it, as on the bank statement. */
function describe(bill: Bill, charge: Charge | null): FareDescription {
  const owedAs = (kind: Bill['owedAs']): number => (bill.owedAs === kind ? bill.owedCents : 0);
  const isAnothersCharge = charge !== null && charge.purpose !== 'debt' && charge.refId !== bill.id;
  const collectedLaterCents = isAnothersCharge ? bill.cardCents : 0;
  const cardChargeCents = bill.cardCents - collectedLaterCents + bill.broughtForwardCents;
  const involvesCard = cardChargeCents + owedAs('pending') + owedAs('debt') > 0;
  return {
    creditUsedCents: bill.creditCents,
    cardChargeCents,
    payment: {
      status: bill.owedCents > 0 ? bill.owedAs : 'paid',
      pendingCents: owedAs('pending'),
      debtCents: owedAs('debt'),
      carriedCents: owedAs('carried') + collectedLaterCents,
      broughtForwardCents: bill.broughtForwardCents,
      waivedCents: bill.waivedCents,
      refundedCents: bill.refundedToCardCents + bill.refundedToCreditCents,
      refundableCents: bill.totalCents - bill.refundedCents,
      card:
        involvesCard && charge?.cardBrand && charge.cardLast4
          ? { brand: charge.cardBrand, last4: charge.cardLast4 }
          : null,
    },
  };
}

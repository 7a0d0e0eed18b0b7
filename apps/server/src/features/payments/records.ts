import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { addMs, onlyRow, prepared, SECOND_MS, type Db } from '../../platform';
import type { Card } from '../cards';
import { isOpen, type OpenStatus, type Payment } from './payment';
import { refuse } from './refusals';
import { payments } from './tables';

export type NewPayment = Pick<Payment, 'userId' | 'currency' | 'purpose' | 'refId' | 'amountCents'>;

/** The request that opens a payment makes the first try. The sweep steps in if it never reports. */
const FIRST_TRY_MS = 15 * SECOND_MS;

export async function openPayment(
  tx: Db,
  payment: NewPayment,
  card: Card,
  now: Date,
): Promise<Payment> {
  const rows = await tx
    .insert(payments)
    .values({
      ...payment,
      status: 'pending',
      customerId: card.customerId,
      cardToken: card.token,
      cardBrand: card.brand,
      cardLast4: card.last4,
      dueAt: addMs(now, FIRST_TRY_MS),
      createdAt: now,
    })
    .returning();
  return onlyRow(rows);
}

/**
 * For payments whose amount or card is no longer right. Each is cancelled at Stripe if it still can
 * be. Otherwise it succeeds, and whatever is no longer owed goes back to the card.
 */
export async function callOffPayments(tx: Db, paymentIds: string[], now: Date): Promise<void> {
  if (paymentIds.length === 0) return;
  await tx
    .update(payments)
    .set({ expiresAt: now, dueAt: now })
    .where(and(inArray(payments.id, paymentIds), isNotNull(payments.dueAt)));
}

const selectPayment = prepared('payment', (db) =>
  db
    .select()
    .from(payments)
    .where(eq(payments.id, sql.placeholder('id'))),
);

export async function findPayment(db: Db, id: string): Promise<Payment | undefined> {
  const [payment] = await selectPayment(db).execute({ id });
  return payment;
}

export async function findPaymentFor(db: Db, refId: string): Promise<Payment | undefined> {
  const [payment] = await db.select().from(payments).where(eq(payments.refId, refId));
  return payment;
}

export async function openPaymentsOf(
  db: Db,
  userId: string,
): Promise<(Payment & { status: OpenStatus })[]> {
  const rows = await db
    .select()
    .from(payments)
    .where(and(eq(payments.userId, userId), isNotNull(payments.dueAt)))
    .orderBy(payments.createdAt);
  return rows.filter(isOpen);
}

export async function requireNoOpenPayment(db: Db, userId: string): Promise<void> {
  if ((await openPaymentsOf(db, userId)).length > 0) throw refuse.payment_pending();
}

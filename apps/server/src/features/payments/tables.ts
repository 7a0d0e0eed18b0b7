import type { OpenPayment } from '@scooter/core/api';
import { isNotNull } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform/database/columns';
import { centsColumn, ownerColumns } from '../ledger/tables';
import { retryColumns } from '../stripe-work/tables';

/** One attempt to charge a card. Its amount and card never change, so every retry is the same call. */
export const payments = pgTable(
  'payments',
  {
    id: idColumn(),
    ...ownerColumns(),
    purpose: text().$type<OpenPayment['purpose']>().notNull(),
    /** The trip or purchase, or for a debt the request's key. */
    refId: uuid().notNull().unique(),
    amountCents: centsColumn(),
    status: text({
      enum: ['pending', 'requires_action', 'succeeded', 'declined', 'too_small', 'cancelled'],
    }).notNull(),
    customerId: text().notNull(),
    cardToken: text().notNull(),
    cardBrand: text(),
    cardLast4: text(),
    intentId: text(),
    clientSecret: text(),
    /** From then on, the payment is cancelled rather than left for the rider to confirm. */
    expiresAt: instantColumn(),
    ...retryColumns(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index('payments_open').on(table.userId).where(isNotNull(table.dueAt)),
    index('payments_due').on(table.dueAt).where(isNotNull(table.dueAt)),
  ],
);

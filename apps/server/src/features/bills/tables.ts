import type { WalletTx } from '@scooter/core/api';
import { isNotNull, sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform/database/columns';
import { centsColumn, ownerColumns } from '../ledger/tables';
import { payments } from '../payments/tables';
import { retryColumns } from '../stripe-work/tables';

/** What a trip or a purchase cost, and where each cent of it came from. It shares their id. */
export const bills = pgTable(
  'bills',
  {
    id: uuid().primaryKey(),
    ...ownerColumns(),
    kind: text({ enum: ['trip', 'pack', 'pass', 'booking'] }).notNull(),
    totalCents: centsColumn(),
    creditCents: centsColumn(),
    cardCents: centsColumn(),
    owedCents: centsColumn(),
    owedAs: text({ enum: ['pending', 'debt', 'carried'] }).notNull(),
    waivedCents: centsColumn(),
    /** What earlier bills carried into this one's card charge. Their own rows account for it. */
    broughtForwardCents: centsColumn(),
    /** All refunds, also the parts that paid nothing out because nothing had been paid. */
    refundedCents: centsColumn(),
    refundedToCreditCents: centsColumn(),
    refundedToCardCents: centsColumn(),
    /** The payment that is collecting what is owed, or that did. */
    paymentId: uuid().references(() => payments.id),
  },
  (table) => [
    index('bills_owed')
      .on(table.userId)
      .where(sql`${table.owedCents} > 0`),
    check(
      'bills_add_up',
      sql`${table.totalCents} = ${table.creditCents} + ${table.cardCents} + ${table.owedCents} + ${table.waivedCents}`,
    ),
    check('bills_refund_within_total', sql`${table.refundedCents} <= ${table.totalCents}`),
  ],
);

/** The ledger as a rider reads it: one row for each thing that happened. */
export const walletTransactions = pgTable(
  'wallet_transactions',
  {
    id: idColumn(),
    ...ownerColumns(),
    type: text().$type<WalletTx['type']>().notNull(),
    amountCents: centsColumn(),
    /** Null on a bill's own row, since credit can go on paying that bill later. */
    creditCents: bigint({ mode: 'number' }),
    refId: uuid().notNull(),
    /** Makes a grant or a refund happen once. */
    key: text().unique(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.id), index().on(table.createdAt, table.id)],
);

/** Money on its way back to a card. It shares its id with its transaction, where it has one. */
export const cardRefunds = pgTable(
  'card_refunds',
  {
    id: uuid().primaryKey(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    amountCents: centsColumn(),
    status: text({ enum: ['pending', 'succeeded', 'failed'] }).notNull(),
    stripeRefundId: text(),
    ...retryColumns(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index('card_refunds_due').on(table.dueAt).where(isNotNull(table.dueAt))],
);

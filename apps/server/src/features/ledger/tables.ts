import type { Currency } from '@scooter/core';
import { sql } from 'drizzle-orm';
import { bigint, check, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns';
import { users } from '../riders/tables';
import type { Account } from './accounts';

export const centsColumn = () => bigint({ mode: 'number' }).notNull();

/** Whose money a row is about, and in which currency. */
export const ownerColumns = () => ({
  userId: uuid()
    .notNull()
    .references(() => users.id),
  currency: text().$type<Currency>().notNull(),
});

/** Running totals of a rider's accounts. The company's have none, so riders share no row. */
export const wallets = pgTable(
  'wallets',
  {
    ...ownerColumns(),
    creditCents: centsColumn().default(0),
    pendingCents: centsColumn().default(0),
    debtCents: centsColumn().default(0),
    carriedCents: centsColumn().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.currency] }),
    check(
      'wallets_not_negative',
      sql`least(${table.creditCents}, ${table.pendingCents}, ${table.debtCents}, ${table.carriedCents}) >= 0`,
    ),
  ],
);

/** Append only, which a trigger enforces. The entries of one posting sum to zero. */
export const ledgerEntries = pgTable('ledger_entries', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  postingId: uuid().notNull(),
  ...ownerColumns(),
  account: text().$type<Account>().notNull(),
  amountCents: centsColumn(),
  /** The trip, purchase, payment or grant that caused the posting. */
  refId: uuid().notNull(),
  createdAt: instantColumn().notNull(),
});

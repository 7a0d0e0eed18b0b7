import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform/database/columns';
import { retryColumns } from '../stripe-work/tables';
import { users } from '../riders/tables';

export const stripeCustomers = pgTable('stripe_customers', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  customerId: text().notNull().unique(),
});

export const cards = pgTable(
  'cards',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    customerId: text().notNull(),
    token: text().notNull().unique(),
    brand: text().notNull(),
    last4: text().notNull(),
    expMonth: integer().notNull(),
    expYear: integer().notNull(),
    isDefault: boolean().notNull().default(false),
    /** The row stays, so that a late webhook cannot bring the card back. */
    removedAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('cards_one_default')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ],
);

/** Cards and customers that are gone here, and still to be removed at Stripe. */
export const stripeRemovals = pgTable(
  'stripe_removals',
  {
    id: idColumn(),
    kind: text({ enum: ['card', 'customer'] }).notNull(),
    stripeId: text().notNull(),
    ...retryColumns(),
  },
  (table) => [index().on(table.dueAt)],
);

import type { Currency } from '@scooter/core';
import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform/database/columns';
import { centsColumn } from '../ledger/tables';
import { users } from '../riders/tables';

export const promotions = pgTable(
  'promotions',
  {
    id: idColumn(),
    code: text().notNull().unique(),
    title: text().notNull(),
    creditCents: centsColumn(),
    currency: text().$type<Currency>().notNull(),
    validFrom: instantColumn().notNull(),
    validTo: instantColumn().notNull(),
    maxUsesPerUser: integer().notNull(),
    publishedAt: instantColumn(),
    notifiedAt: instantColumn(),
  },
  (table) => [index().on(table.validTo).where(isNotNull(table.publishedAt))],
);

export const redemptions = pgTable(
  'redemptions',
  {
    /** The request's key. */
    id: uuid().primaryKey(),
    promotionId: uuid()
      .notNull()
      .references(() => promotions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Outlives the account. Null until the rider has an approved licence. */
    licenceFingerprint: text(),
  },
  (table) => [index().on(table.userId), index().on(table.promotionId, table.licenceFingerprint)],
);

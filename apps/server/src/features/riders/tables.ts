import type { Language } from '@scooter/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform/database/columns';

/** A deleted rider keeps a row with no personal field, for the accounting rows that point at it. */
export const users = pgTable(
  'users',
  {
    id: idColumn(),
    email: text().unique(),
    phone: text().unique(),
    name: text(),
    birthDate: date(),
    language: text().$type<Language>().notNull(),
    referralCode: text().notNull().unique(),
    referredBy: uuid().references((): AnyPgColumn => users.id),
    notificationsOn: boolean().notNull().default(false),
    acceptedTermsVersion: integer(),
    blockedReason: text(),
    searchTerms: text().array().notNull().default([]),
    createdAt: instantColumn().notNull(),
    deletedAt: instantColumn(),
  },
  (table) => [
    index('users_search_index').using('gin', sql`array_to_tsvector(${table.searchTerms})`),
  ],
);

export type Rider = typeof users.$inferSelect;

/** What a rider agreed to or withdrew, and when. */
export const consents = pgTable(
  'consents',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    subject: text().$type<'terms' | 'notifications'>().notNull(),
    termsVersion: integer(),
    given: boolean().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

import type { LicenceCategory } from '@scooter/core';
import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform/database/columns';
import { users } from '../riders/tables';

/** A rider has at most one of each status: the approved one stays in force while its successor is judged. */
export const licences = pgTable(
  'licences',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    number: text().notNull(),
    /** A keyed hash of the number. */
    fingerprint: text().notNull(),
    expiry: date().notNull(),
    categories: text().array().$type<LicenceCategory[]>().notNull(),
    frontKey: text().notNull(),
    backKey: text().notNull(),
    status: text().$type<'pending' | 'approved' | 'rejected'>().notNull(),
    rejectReason: text(),
    /** The birth date that staff saw beside the photos, which a later edit cannot improve on. */
    reviewedBirthDate: date(),
    reviewedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.status),
    index('licences_queue_index')
      .on(table.id)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export type LicenceRow = typeof licences.$inferSelect;

/** Which live account holds each number, by a pending or approved licence. */
export const licenceHolders = pgTable(
  'licence_holders',
  {
    fingerprint: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [index().on(table.userId)],
);

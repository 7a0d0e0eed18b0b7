import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform/database/columns';
import { users } from '../riders/tables';
import { staffMembers } from '../staff/tables';

/** The latest code for each address. Both are keyed hashes, since either is quick to guess. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    contactHash: text().primaryKey(),
    codeHash: text().notNull(),
    /** Of the request that asked for the code. */
    requestKey: uuid().notNull(),
    triesLeft: integer().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export const signIns = pgTable(
  'sign_ins',
  {
    id: idColumn(),
    tokenHash: text().notNull().unique(),
    userId: uuid().references(() => users.id),
    staffId: uuid().references(() => staffMembers.id),
    createdAt: instantColumn().notNull(),
    /** Null for a rider, who must never find the app signed out at the end of a trip. */
    expiresAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.staffId),
    check('sign_ins_one_owner', sql`num_nonnulls(${table.userId}, ${table.staffId}) = 1`),
  ],
);

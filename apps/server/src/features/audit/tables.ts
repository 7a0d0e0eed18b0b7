import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform/database/columns';
import { staffMembers } from '../staff/tables';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: idColumn(),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    action: text().notNull(),
    targetId: text(),
    /** The rider whom `details` may describe. */
    userId: uuid(),
    details: jsonb().$type<object>(),
    /** False until the action is known to have been done. */
    confirmed: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

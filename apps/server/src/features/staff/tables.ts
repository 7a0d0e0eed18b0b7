import type { StaffRole } from '@scooter/core';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform/database/columns';

/** Nobody is deleted from here, so that the audit log can always say who acted. */
export const staffMembers = pgTable('staff_members', {
  id: idColumn(),
  email: text().notNull().unique(),
  name: text().notNull(),
  role: text().$type<StaffRole>().notNull(),
  active: boolean().notNull().default(true),
  createdAt: instantColumn().notNull(),
});

export type StaffMember = typeof staffMembers.$inferSelect;

import type { Language } from '@scooter/core';
import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns';

export const terms = pgTable('terms', {
  version: integer().primaryKey(),
  texts: jsonb().$type<Record<Language, string>>().notNull(),
  publishedAt: instantColumn().notNull(),
});

export type Terms = typeof terms.$inferSelect;

import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns';

/** Stored files that no record points at, either not yet or no longer. */
export const loosePhotos = pgTable(
  'loose_photos',
  { key: text().primaryKey(), removeAt: instantColumn().notNull() },
  (table) => [index().on(table.removeAt)],
);

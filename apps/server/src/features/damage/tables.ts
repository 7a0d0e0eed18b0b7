import type { DamageReport } from '@scooter/core/api';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform/database/columns';
import { trips } from '../trips/tables';

export const damageReports = pgTable(
  'damage_reports',
  {
    id: idColumn(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    part: text().$type<DamageReport['part']>().notNull(),
    description: text().notNull(),
    createdAt: instantColumn().notNull(),
    resolvedAt: instantColumn(),
  },
  (table) => [
    index('damage_reports_by_trip').on(table.tripId),
    index('damage_reports_open')
      .on(table.id)
      .where(sql`${table.resolvedAt} is null`),
  ],
);

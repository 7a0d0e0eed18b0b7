import type { AlertKind } from '@scooter/core/api';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform';
import { vehicles } from '../fleet/tables';

export const alerts = pgTable(
  'alerts',
  {
    id: idColumn(),
    kind: text().$type<AlertKind>().notNull(),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    /** Null for an alert about the vehicle's own condition. */
    tripId: uuid(),
    createdAt: instantColumn().notNull(),
    /** When it left the queue, closed by staff or by its cause ending. */
    closedAt: instantColumn(),
    /** When the condition ended. Until then it is not raised again, even if staff closed it. */
    curedAt: instantColumn(),
  },
  (table) => [
    uniqueIndex('alerts_once_per_trip')
      .on(table.tripId, table.kind)
      .where(sql`${table.tripId} is not null`),
    uniqueIndex('alerts_once_per_condition')
      .on(table.kind, table.vehicleId)
      .where(sql`${table.tripId} is null and ${table.curedAt} is null`),
    index('alerts_open')
      .on(table.id)
      .where(sql`${table.closedAt} is null`),
    index('alerts_open_by_kind')
      .on(table.kind, table.id)
      .where(sql`${table.closedAt} is null`),
  ],
);

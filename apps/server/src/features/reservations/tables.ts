import type { Reservation } from '@scooter/core/api';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform/database/columns';
import { vehicles } from '../fleet/tables';
import { users } from '../riders/tables';

export const reservations = pgTable(
  'reservations',
  {
    id: idColumn(),
    requestKey: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    status: text().$type<Reservation['status']>().notNull(),
    /**
     * True until the reservation, or the trip that it became, is over. Every trip comes from a
     * reservation, so two unique indexes on this one table decide who holds what.
     */
    holding: boolean().notNull(),
    /** The rider let it go without ever asking the vehicle to unlock. */
    unused: boolean().notNull().default(false),
    /** Where the vehicle stood. Once the hold is over, the rider is shown no later position. */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    createdAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
    reminded: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('reservations_request').on(table.requestKey),
    uniqueIndex('reservations_one_per_rider')
      .on(table.userId)
      .where(sql`${table.holding}`),
    uniqueIndex('reservations_one_per_vehicle')
      .on(table.vehicleId)
      .where(sql`${table.holding}`),
    index('reservations_by_rider').on(table.userId, table.createdAt),
    index('reservations_active')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'active'`),
  ],
);

export type ReservationRow = typeof reservations.$inferSelect;

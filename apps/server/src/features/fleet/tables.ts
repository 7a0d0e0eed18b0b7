import type { VehicleState, VehicleType } from '@scooter/core';
import {
  bigint,
  boolean,
  doublePrecision,
  integer,
  json,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform';
import { cities } from '../cities/tables';
import type { VehicleRow } from './types';

/** A trigger announces each change of `state` to every process, and renews `publicId` after a trip. */
export const vehicles = pgTable(
  'vehicles',
  {
    id: idColumn(),
    publicId: uuid().notNull().defaultRandom(),
    cityId: uuid()
      .notNull()
      .references(() => cities.id),
    plate: text().notNull(),
    plateKey: text().notNull(),
    type: text().$type<VehicleType>().notNull(),
    /** Stored `offline` means held off the map until the vehicle confirms a lock. */
    state: text().$type<VehicleState>().notNull(),
    fullRangeKm: doublePrecision().notNull(),
    placedLat: doublePrecision().notNull(),
    placedLng: doublePrecision().notNull(),
    placedBatteryPct: integer().notNull(),
  },
  (table) => [unique('vehicles_city_plate').on(table.cityId, table.plateKey)],
);

/**
 * Each vehicle's last report, written a little after it arrives. It is kept apart from `vehicles`,
 * with no foreign key, so that these large batches never lock a row that a rider is reserving.
 */
export const vehicleReports = pgTable('vehicle_reports', {
  vehicleId: uuid().primaryKey(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  batteryPct: integer().notNull(),
  locked: boolean().notNull(),
  speedKmh: doublePrecision().notNull(),
  ordinal: bigint({ mode: 'number' }).notNull(),
  reportedAt: instantColumn().notNull(),
});

/** Imported rows that are accepted and not yet written. */
export const vehicleImportBatches = pgTable('vehicle_import_batches', {
  id: idColumn(),
  cityId: uuid()
    .notNull()
    .references(() => cities.id),
  rows: json().$type<VehicleRow[]>().notNull(),
});

import type { Currency, LicenceCategory } from '@scooter/core';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn } from '../../platform';

export const rentalPoints = pgTable('rental_points', {
  id: idColumn(),
  name: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timeZone: text().notNull(),
  currency: text().$type<Currency>().notNull(),
  opensAt: text().notNull(),
  closesAt: text().notNull(),
  lateCancelFeeDays: integer().notNull(),
});

export const rentalOffers = pgTable(
  'rental_offers',
  {
    pointId: uuid()
      .notNull()
      .references(() => rentalPoints.id),
    model: text().notNull(),
    dayCents: integer().notNull(),
    monthCents: integer().notNull(),
    categories: text().array().$type<LicenceCategory[]>().notNull(),
    stock: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pointId, table.model] })],
);

/** How many of a model are out on a day. The check is what makes overbooking impossible. */
export const rentalDays = pgTable(
  'rental_days',
  {
    pointId: uuid()
      .notNull()
      .references(() => rentalPoints.id),
    model: text().notNull(),
    day: date().notNull(),
    booked: integer().notNull(),
    stock: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pointId, table.model, table.day] }),
    index().on(table.day),
    check('rental_days_within_stock', sql`${table.booked} between 0 and ${table.stock}`),
  ],
);

export type Point = typeof rentalPoints.$inferSelect;
export type Offer = typeof rentalOffers.$inferSelect;

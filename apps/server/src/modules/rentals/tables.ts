import type { Currency, LicenceCategory } from '@scooter/core';
import type { LongRental } from '@scooter/core/api';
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
import { idColumn, instantColumn } from '../../platform/database/columns';
import { users } from '../identity/tables';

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

/** A booking keeps the price, fee and licence categories that held when it was made. */
export const longRentals = pgTable(
  'long_rentals',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    pointId: uuid()
      .notNull()
      .references(() => rentalPoints.id),
    model: text().notNull(),
    categories: text().array().$type<LicenceCategory[]>().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    startsAt: instantColumn().notNull(),
    currency: text().$type<Currency>().notNull(),
    priceCents: integer().notNull(),
    lateCancelFeeCents: integer().notNull(),
    refundCents: integer().notNull().default(0),
    termsVersion: integer().notNull(),
    status: text().$type<LongRental['status']>().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index().on(table.pointId, table.id),
    index().on(table.status, table.id),
  ],
);

export type Booking = typeof longRentals.$inferSelect;

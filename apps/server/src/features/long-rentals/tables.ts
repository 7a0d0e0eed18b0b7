import type { Currency, LicenceCategory } from '@scooter/core';
import type { LongRental } from '@scooter/core/api';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../platform';
import { rentalPoints } from '../rental-points/tables';
import { users } from '../riders/tables';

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

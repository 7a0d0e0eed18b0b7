import { z } from 'zod';
import {
  calendarDate,
  cents,
  currency,
  id,
  instant,
  lat,
  licenceCategory,
  lng,
  priceCents,
  text,
} from './common';

const modelForm = z.object({
  model: text(60),
  dayCents: priceCents.min(1),
  monthCents: priceCents.min(1),
  /** A licence needs any one of these. */
  categories: z.array(licenceCategory).min(1).max(5),
  stock: z.int().min(0).max(10_000),
});

const timeOfDay = z.iso.time({ precision: -1 });

export const pointForm = z.object({
  name: text(100),
  address: text(200),
  lat,
  lng,
  timeZone: text(64),
  currency,
  opensAt: timeOfDay,
  closesAt: timeOfDay,
  lateCancelFeeDays: z.int().min(0).max(30),
  offers: z.array(modelForm).max(50),
});

export const rentalOffer = modelForm.extend({ availableToday: z.int() });
export const rentalPoint = pointForm.extend({
  id,
  openingHours: z.string(),
  models: z.array(z.string()),
  offers: z.array(rentalOffer),
  today: calendarDate,
});

export const stay = z.object({
  pointId: id,
  model: text(60),
  startDate: calendarDate,
  endDate: calendarDate,
});

export const rentalQuote = z.object({
  priceCents: cents,
  currency,
  months: z.int(),
  days: z.int(),
  available: z.boolean(),
  freeCancellationUntil: instant,
});

export const rentalStatus = z.enum(['requested', 'confirmed', 'active', 'returned', 'cancelled']);
export const longRental = stay.extend({
  id,
  userId: id,
  pointName: z.string(),
  priceCents: cents,
  currency,
  status: rentalStatus,
  startsAt: instant,
  freeCancellationUntil: instant,
  /** What cancelling now would give back. Null when it can no longer be cancelled. */
  refundIfCancelledCents: cents.nullable(),
  refundCents: cents,
  createdAt: instant,
});
export const staffRental = longRental.extend({ riderName: z.string().nullable() });

export type RentalPoint = z.input<typeof rentalPoint>;
export type RentalOffer = z.input<typeof rentalOffer>;
export type RentalQuote = z.input<typeof rentalQuote>;
export type LongRental = z.input<typeof longRental>;
export type StaffRental = z.input<typeof staffRental>;

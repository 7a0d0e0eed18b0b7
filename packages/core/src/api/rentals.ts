import { z } from 'zod';
import {
  calendarDate,
  cents,
  currency,
  id,
  instant,
  lat,
  licenceCategory,
  list,
  lng,
  pageQuery,
  priceCents,
  text,
} from './common';
import type { EndpointTable } from './endpoint';
import { paymentOutcome } from './money';

const modelForm = z.object({
  model: text(60),
  dayCents: priceCents.min(1),
  monthCents: priceCents.min(1),
  /** A licence needs any one of these. */
  categories: z.array(licenceCategory).min(1).max(5),
  stock: z.int().min(0).max(10_000),
});

const timeOfDay = z.iso.time({ precision: -1 });

const pointForm = z.object({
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

const stay = z.object({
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
const staffRental = longRental.extend({ riderName: z.string().nullable() });

export type RentalPoint = z.input<typeof rentalPoint>;
export type RentalOffer = z.input<typeof rentalOffer>;
export type RentalQuote = z.input<typeof rentalQuote>;
export type LongRental = z.input<typeof longRental>;
export type StaffRental = z.input<typeof staffRental>;

export const rentalEndpoints = {
  'GET /rental-points': {
    access: 'rider',
    summary: 'Rental points, with models, rates and stock',
    response: list(rentalPoint),
  },
  'POST /long-rentals/quote': {
    access: 'rider',
    summary: 'Price a stay',
    body: stay,
    response: rentalQuote,
  },
  'POST /long-rentals': {
    access: 'rider',
    summary: 'Book and pay. With `quotedCents`, a changed price is refused',
    body: stay.extend({ quotedCents: cents.optional() }),
    status: 201,
    response: longRental.extend({ payment: paymentOutcome }),
  },
  'GET /long-rentals': {
    access: 'rider',
    summary: 'The rider’s bookings',
    query: pageQuery,
    response: list(longRental),
  },
  'POST /long-rentals/:id/cancel': {
    access: 'rider',
    summary: 'Cancel. With `expectedRefundCents`, a smaller refund is refused',
    body: z.object({ expectedRefundCents: cents.optional() }),
    response: longRental,
  },

  'GET /ops/rental-points': {
    access: 'agent',
    summary: 'Rental points',
    response: list(rentalPoint),
  },
  'POST /ops/rental-points': {
    access: 'admin',
    summary: 'Open a rental point',
    body: pointForm,
    status: 201,
    response: rentalPoint,
  },
  'PUT /ops/rental-points/:id': {
    access: 'admin',
    summary: 'Change a point, its rates or its stock',
    body: pointForm,
    response: rentalPoint,
  },
  'GET /ops/long-rentals': {
    access: 'agent',
    summary: 'Find bookings',
    query: pageQuery.extend({ pointId: id.optional(), status: rentalStatus.optional() }),
    response: list(staffRental),
  },
  'POST /ops/long-rentals/:id/pick-up': {
    access: 'agent',
    summary: 'Hand the motorcycle over',
    response: staffRental,
  },
  'POST /ops/long-rentals/:id/return': {
    access: 'agent',
    summary: 'Take the motorcycle back',
    response: staffRental,
  },
} as const satisfies EndpointTable;

import { and, eq } from 'drizzle-orm';
import { CONFIDENTIAL, REPEATABLE } from '../../platform';
import type { RentalDesk } from '.';
import { book, cancel } from './booking';
import { pickUp, takeBack } from './handover';
import { quoteStay } from './quote';
import { freeCancellationUntil, pageOfBookings, viewBooking, type BookingView } from './records';
import { findPoint } from './stock';
import { longRentals } from './tables';

const HANDOVERS = [
  ['POST /ops/long-rentals/:id/pick-up', pickUp],
  ['POST /ops/long-rentals/:id/return', takeBack],
] as const;

export function addBookingRoutes(desk: RentalDesk): void {
  const { http, db, clock } = desk;
  const view = (id: string): Promise<BookingView> => viewBooking(db, id, clock.now());

  http.route(
    'POST /long-rentals/quote',
    async ({ body }) => {
      const point = await findPoint(db, body.pointId);
      const quote = await quoteStay(db, point, body, clock.now());
      return {
        ...quote,
        currency: point.currency,
        freeCancellationUntil: freeCancellationUntil(quote.startsAt),
      };
    },
    REPEATABLE,
  );
  http.route('POST /long-rentals', async ({ userId, body, requestKey }) => {
    const { id, payment } = await book(desk, { ...body, userId, requestKey });
    return { ...(await view(id)), payment };
  });
  http.route('GET /long-rentals', ({ userId, query }) =>
    pageOfBookings(db, eq(longRentals.userId, userId), query, clock.now()),
  );
  http.route('POST /long-rentals/:id/cancel', async ({ userId, params, body }) => {
    await cancel(desk, userId, params.id, body.expectedRefundCents);
    return view(params.id);
  });

  http.route('GET /ops/long-rentals', ({ query }) => {
    const { pointId, status } = query;
    const filter = and(
      pointId ? eq(longRentals.pointId, pointId) : undefined,
      status && eq(longRentals.status, status),
    );
    return pageOfBookings(db, filter, query, clock.now());
  });

  for (const [key, act] of HANDOVERS) {
    http.route(key, ({ params }) => act(desk, params.id).then(() => view(params.id)), CONFIDENTIAL);
  }
}

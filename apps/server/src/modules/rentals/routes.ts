import type { Language, Requirements } from '@scooter/core';
import type { ErrorBody } from '@scooter/core/api';
import { and, eq, sql } from 'drizzle-orm';
import { REPEATABLE } from '../../platform';
import { balancesOf } from '../billing';
import { findRefusal, requireRider } from '../identity';
import type { RentalDesk } from '.';
import { book, bookingsDuring } from './booking';
import { cancelForRider } from './cancelling';
import { extend, quoteExtension } from './extending';
import { quoteStay, requirementsFor } from './quote';
import { isLive, withBooking } from './records';
import { findPoint } from './stock';
import { longRentals } from './tables';
import { freeCancellationUntil } from './terms';
import { pageOfBookings, viewBooking } from './views';

export function addBookingRoutes(desk: RentalDesk): void {
  const { http } = desk;
  addQuoteRoutes(desk);

  http.route(
    'POST /long-rentals',
    async ({ userId, body, requestKey }) => {
      const { id, payment } = await book(desk, { ...body, userId, requestKey });
      return { ...(await viewBooking(desk, id)), payment };
    },
    REPEATABLE,
  );
  http.route('GET /long-rentals', ({ userId, query }) => {
    const shown = query.only ? isLive : sql`${longRentals.cancelledAs} is distinct from 'unpaid'`;
    return pageOfBookings(desk, and(eq(longRentals.userId, userId), shown), query);
  });
  http.route('GET /long-rentals/:id', ({ userId, params }) => viewBooking(desk, params.id, userId));
  http.route(
    'POST /long-rentals/:id/cancel',
    async ({ userId, params: { id }, body }) => {
      await withBooking(desk, { id, userId }, (held) => cancelForRider(desk, held, body));
      return viewBooking(desk, id);
    },
    REPEATABLE,
  );
  http.route(
    'POST /long-rentals/:id/extend',
    async ({ userId, params, body, requestKey }) => {
      const payment = await extend(desk, { ...body, bookingId: params.id, userId, requestKey });
      return { ...(await viewBooking(desk, params.id)), payment };
    },
    REPEATABLE,
  );
}

function addQuoteRoutes(desk: RentalDesk): void {
  const { http, db, clock } = desk;

  async function refusalOf(
    { userId, language }: { userId: string; language: Language },
    requirements: Requirements,
  ): Promise<ErrorBody | null> {
    const [rider, debts] = await Promise.all([requireRider(db, userId), balancesOf(db, userId)]);
    return (await findRefusal(db, rider, requirements, debts))?.toBody(language) ?? null;
  }

  http.route(
    'POST /long-rentals/quote',
    async (call) => {
      const { userId, body } = call;
      const now = clock.now();
      const point = await findPoint(db, body.pointId);
      const quote = await quoteStay(db, point, body, now);
      return {
        ...quote,
        currency: point.currency,
        freeCancellationUntil: freeCancellationUntil(quote.startsAt),
        ownBookingId: (await bookingsDuring(db, userId, body)).at(-1)?.id ?? null,
        refusal: await refusalOf(call, requirementsFor(point, quote.offer, body.endDate, now)),
      };
    },
    REPEATABLE,
  );
  http.route(
    'POST /long-rentals/:id/extend/quote',
    async (call) => {
      const booking = await viewBooking(desk, call.params.id, call.userId);
      const { point, currency } = booking;
      const quote = await quoteExtension(db, { booking, point }, call.body.endDate, clock.now());
      return { ...quote, currency, refusal: await refusalOf(call, quote.requirements) };
    },
    REPEATABLE,
  );
}

import { addDays } from '@scooter/core';
import type { PaymentOutcome } from '@scooter/core/api';
import { and, eq, gt, lt } from 'drizzle-orm';
import { refuse, type Db } from '../../platform';
import { balancesOf } from '../billing';
import { requireEligible, type LockedRider } from '../identity';
import type { RentalDesk } from '.';
import { callOff } from './cancelling';
import { reviewDeadlines } from './deadlines';
import { tellRider } from './notices';
import { quoteStay, requirementsFor } from './quote';
import { amend, isLive, type HeldBooking } from './records';
import { findPoint, instantAt, lockPoint, takeStock, type Stay } from './stock';
import { longRentals, type Booking } from './tables';
import { freeCancellationUntil } from './terms';

export interface BookingRequest extends Stay {
  userId: string;
  requestKey: string;
  quotedCents?: number;
  quotedFeeCents?: number;
  isAnother?: boolean;
}

const nameOf = ({ pointId, model, startDate, endDate }: Stay): string =>
  `${pointId} ${model} ${startDate} ${endDate}`;

/** The stock is held before the card is charged, so nobody pays for a motorcycle that another rider got. */
export async function book(
  desk: RentalDesk,
  request: BookingRequest,
): Promise<{ id: string; payment: PaymentOutcome }> {
  const { userId, requestKey } = request;
  const { currency } = await findPoint(desk.db, request.pointId);
  return desk.billing.purchases.sell(
    userId,
    { kind: 'booking', currency, item: nameOf(request), requestKey },
    (rider, id) => hold(desk, rider, { ...request, id, currency }),
  );
}

/** The rider's live bookings on any of these days, at any point. */
export function bookingsDuring(db: Db, userId: string, stay: Stay): Promise<Booking[]> {
  const { startDate, endDate } = longRentals;
  const overlaps = and(lt(startDate, stay.endDate), gt(endDate, stay.startDate));
  return db
    .select()
    .from(longRentals)
    .where(and(eq(longRentals.userId, userId), isLive, overlaps))
    .orderBy(longRentals.id);
}

/** Gives the price. */
async function hold(
  { clock }: RentalDesk,
  rider: LockedRider,
  request: BookingRequest & Pick<Booking, 'id' | 'currency'>,
): Promise<number> {
  const { tx } = rider;
  const { id, userId, currency } = request;
  const now = clock.now();
  const point = await lockPoint(tx, request.pointId);
  const quote = await quoteStay(tx, point, request, now);
  const { stay, offer, priceCents, lateCancelFeeCents, startsAt } = quote;
  const termsVersion = await requireEligible(
    rider,
    requirementsFor(point, offer, stay.endDate, now),
    await balancesOf(tx, userId),
  );
  const own = request.isAnother ? [] : await bookingsDuring(tx, userId, stay);
  if (own.some((booking) => nameOf(booking) === nameOf(stay))) throw refuse.already_booked();
  if (!quote.available) throw refuse.sold_out();
  const { quotedCents = priceCents, quotedFeeCents = lateCancelFeeCents } = request;
  const isAsQuoted = quotedCents === priceCents && quotedFeeCents === lateCancelFeeCents;
  if (!isAsQuoted || currency !== point.currency) throw refuse.price_changed();

  await takeStock(tx, stay, offer);
  await tx.insert(longRentals).values({
    ...stay,
    id,
    userId,
    currency,
    priceCents,
    categories: offer.categories,
    startsAt,
    lateCancelFeeCents,
    termsVersion,
    status: 'requested',
    dueAt: startsAt,
    createdAt: now,
  });
  return priceCents;
}

export async function confirm(desk: RentalDesk, held: HeldBooking): Promise<void> {
  const { booking, point } = held;
  const now = desk.clock.now();
  // On the day before or later, the confirmation is reminder enough.
  const isReminded = now >= freeCancellationUntil(booking.startsAt);
  await amend(held, { status: 'confirmed', isReminded });
  // The payment took so long that the motorcycle can no longer be picked up.
  if (now >= instantAt(point, addDays(booking.endDate, -1), point.closesAt))
    return callOff(desk, held, 'no_show', 0);
  await reviewDeadlines(desk, held);
  await tellRider(desk, held, 'booking_confirmed');
}

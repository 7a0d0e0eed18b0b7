import { MIN_AGE } from '@scooter/core';
import type { PaymentOutcome } from '@scooter/core/api';
import { refuse, type Tx } from '../../platform';
import { balancesOf } from '../billing';
import { lockRider, requireEligible, type LockedRider } from '../identity';
import type { RentalDesk } from '.';
import { quoteStay } from './quote';
import { lockBooking, refundIfCancelledCents, updateBooking } from './records';
import { findPoint, lockPoint, releaseStock, takeStock, todayAt, type Stay } from './stock';
import { longRentals, type Booking } from './tables';

export interface BookingRequest extends Stay {
  userId: string;
  requestKey: string;
  quotedCents?: number;
}

/** The stock is held before the card is charged, so nobody pays for a motorcycle that another rider got. */
export async function book(
  desk: RentalDesk,
  request: BookingRequest,
): Promise<{ id: string; payment: PaymentOutcome }> {
  const { userId, requestKey, pointId, startDate, endDate, model } = request;
  const { currency } = await findPoint(desk.db, pointId);
  const item = [pointId, model, startDate, endDate].join(' ');
  return desk.billing.purchases.sell(
    userId,
    { kind: 'booking', currency, item, requestKey },
    (rider, id) => hold(desk, rider, id, request),
  );
}

async function hold(
  { clock }: RentalDesk,
  rider: LockedRider,
  id: string,
  request: BookingRequest,
): Promise<number> {
  const { tx } = rider;
  const { userId, quotedCents } = request;
  const now = clock.now();
  const point = await lockPoint(tx, request.pointId);
  const { stay, offer, priceCents, startsAt, available } = await quoteStay(tx, point, request, now);
  const termsVersion = await requireEligible(
    rider,
    {
      onDate: todayAt(point, now),
      validThrough: stay.endDate,
      minAge: MIN_AGE,
      categories: offer.categories,
    },
    await balancesOf(tx, userId),
  );
  if (!available) throw refuse.sold_out();
  if (quotedCents !== undefined && quotedCents !== priceCents) throw refuse.price_changed();

  const order = { id, userId, currency: point.currency, priceCents };
  await takeStock(tx, stay, offer);
  await tx.insert(longRentals).values({
    ...order,
    ...stay,
    categories: offer.categories,
    startsAt,
    lateCancelFeeCents: Math.min(priceCents, point.lateCancelFeeDays * offer.dayCents),
    termsVersion,
    status: 'requested',
    createdAt: now,
  });
  return priceCents;
}

export async function callOff(tx: Tx, booking: Booking, refundCents: number): Promise<void> {
  await releaseStock(tx, booking);
  await updateBooking(tx, booking.id, { status: 'cancelled', refundCents });
}

export async function cancel(
  { db, clock, billing }: RentalDesk,
  userId: string,
  id: string,
  expectedRefundCents = 0,
): Promise<void> {
  await db.transaction(async (tx) => {
    const rider = await lockRider(tx, userId);
    const booking = await lockBooking(tx, id);
    if (booking.userId !== userId) throw refuse.not_found();
    if (booking.status === 'cancelled') return;
    const refundCents = refundIfCancelledCents(booking, clock.now());
    if (refundCents === null) throw refuse.already_picked_up();
    if (refundCents < expectedRefundCents) throw refuse.refund_changed();
    if (booking.status === 'requested') return billing.purchases.abandon(rider, id);
    await callOff(tx, booking, refundCents);
    await billing.bills.refund(rider, {
      billId: id,
      amountCents: refundCents,
      key: `cancel:${id}`,
    });
  });
}

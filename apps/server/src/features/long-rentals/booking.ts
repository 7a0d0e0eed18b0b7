import { MIN_AGE } from '@scooter/core';
import type { PaymentOutcome } from '@scooter/core/api';
import { newId, type Db } from '../../platform';
import type { Fulfilment } from '../purchases';
import { lockPoint, releaseStock, takeStock, todayAt, type Stay } from '../rental-points';
import { lockLiveRider } from '../riders';
import { quoteStay } from './quote';
import { lockBooking, updateBooking } from './records';
import { refusals } from './refusals';
import { longRentals } from './tables';
import type { RentalDesk } from './types';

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
  const id = await desk.db.transaction(async (tx) => {
    await lockLiveRider(tx, request.userId);
    return (await desk.till.findByRequest(tx, request.requestKey)) ?? hold(desk, tx, request);
  });
  return { id, payment: await desk.till.complete(id) };
}

async function hold(
  { clock, eligibility, wallet, till }: RentalDesk,
  tx: Db,
  request: BookingRequest,
): Promise<string> {
  const { userId, requestKey, quotedCents } = request;
  const now = clock.now();
  const point = await lockPoint(tx, request.pointId);
  const { stay, offer, priceCents, startsAt, available } = await quoteStay(tx, point, request, now);
  const termsVersion = await eligibility.require(tx, userId, {
    onDate: todayAt(point, now),
    validThrough: stay.endDate,
    minAge: MIN_AGE,
    categories: offer.categories,
    needsCurrentTerms: true,
  });
  await wallet.requireNoDebt(tx, userId);
  if (!available) throw refusals.sold_out();
  if (quotedCents !== undefined && quotedCents !== priceCents) throw refusals.price_changed();

  const order = { id: newId(), userId, currency: point.currency, priceCents };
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
  await till.begin(tx, { ...order, item: stay.model, requestKey });
  return order.id;
}

export const bookingFulfilment: Fulfilment = {
  onPaid: (tx, { id }) => updateBooking(tx, id, { status: 'confirmed' }),
  async onFailed(tx, { id }) {
    await releaseStock(tx, await lockBooking(tx, id));
    await updateBooking(tx, id, { status: 'cancelled' });
  },
};

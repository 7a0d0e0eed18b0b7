import { clampPhotoTime } from '@scooter/core';
import type { Db } from '../../platform';
import { priceEndedTrip } from './closing';
import type { TripContext } from './context';
import { meterStopAt, note } from './lifecycle/steps';
import { refundableCents } from './pricing';
import { amendTrip, lockTrip } from './store';
import type { Parking, TripRow } from './tables';

type EndedWhileFinishing = TripRow & { parking: Parking; endAt: Date };

/**
 * The server ended a trip whose finish was still on its way. The rider pays what that finish would
 * have cost. The server saw the slide and the reports, so no claim can reach back past either.
 */
export async function repriceLateFinish(
  context: TripContext,
  ended: TripRow,
  photoTakenAt: Date | null | undefined,
): Promise<TripRow> {
  if (!photoTakenAt || !missedItsFinish(ended)) return ended;
  const repriced = await context.db.transaction(async (tx) => {
    const trip = await lockTrip(tx, ended.id);
    return missedItsFinish(trip) ? reprice(context, tx, trip, photoTakenAt) : trip;
  });
  await context.fares.collect(ended.id);
  return repriced;
}

function missedItsFinish(trip: TripRow): trip is EndedWhileFinishing {
  const wasEndedForRider = trip.endReason === 'abandoned' || trip.endReason === 'staff';
  return wasEndedForRider && trip.parking !== null && trip.endAt !== null;
}

async function reprice(
  context: TripContext,
  tx: Db,
  trip: EndedWhileFinishing,
  photoTakenAt: Date,
): Promise<TripRow> {
  const now = context.clock.now().getTime();
  const { slidAt } = trip.parking;
  const photoAt = clampPhotoTime(photoTakenAt.getTime(), slidAt, now);
  const finished: TripRow = { ...trip, endReason: 'finished', parking: { slidAt, photoAt } };
  const endAt = meterStopAt(finished, trip.endAt.getTime());
  const priced = await priceEndedTrip(context, tx, { ...finished, endAt });

  const keptCents = await refundableCents(context.fares, tx, trip);
  const amountCents = keptCents - priced.costCents;
  if (amountCents <= 0) return amendTrip(tx, trip, priced);
  await context.fares.refund(tx, { tripId: trip.id, amountCents, key: `late finish ${trip.id}` });
  return amendTrip(tx, trip, note(priced, 'refunded', now));
}

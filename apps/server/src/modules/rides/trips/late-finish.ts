import { clampPhotoTime } from '@scooter/core';
import type { LockedRider } from '../../identity';
import type { RideContext } from '../context';
import { meterStopAt, note } from '../lifecycle/steps';
import type { Parking, TripRow } from '../tables';
import { priceEndedTrip } from './closing';
import { amendTrip, lockTrip } from './store';

type EndedWhileFinishing = TripRow & { parking: Parking; endAt: Date };

/**
 * The server ended a trip whose finish was still on its way. The rider pays what that finish would
 * have cost. The server saw the slide and the reports, so no claim can reach back past either.
 */
export async function repriceLateFinish(
  context: RideContext,
  ended: TripRow,
  photoTakenAt: Date | null | undefined,
): Promise<TripRow> {
  if (!photoTakenAt || !missedItsFinish(ended)) return ended;
  return context.db.transaction(async (tx) => {
    const { rider, trip } = await lockTrip(tx, ended.id);
    return missedItsFinish(trip) ? reprice(context, rider, trip, photoTakenAt) : trip;
  });
}

function missedItsFinish(trip: TripRow): trip is EndedWhileFinishing {
  const wasEndedForRider = trip.endReason === 'abandoned' || trip.endReason === 'staff';
  return wasEndedForRider && trip.parking !== null && trip.endAt !== null;
}

async function reprice(
  context: RideContext,
  rider: LockedRider,
  trip: EndedWhileFinishing,
  photoTakenAt: Date,
): Promise<TripRow> {
  const { bills, fares } = context.billing;
  const now = context.clock.now().getTime();
  const { slidAt } = trip.parking;
  const photoAt = clampPhotoTime(photoTakenAt.getTime(), slidAt, now);
  const finished: TripRow = { ...trip, endReason: 'finished', parking: { slidAt, photoAt } };
  const endAt = meterStopAt(finished, trip.endAt.getTime());
  const priced = await priceEndedTrip(context, rider.tx, { ...finished, endAt });

  const amountCents = (await fares.refundableCents(rider.tx, trip.id)) - priced.costCents;
  if (amountCents <= 0) return amendTrip({ rider, trip }, priced);
  await bills.refund(rider, { billId: trip.id, amountCents, key: `late finish ${trip.id}` });
  return amendTrip({ rider, trip }, note(priced, 'refunded', now));
}

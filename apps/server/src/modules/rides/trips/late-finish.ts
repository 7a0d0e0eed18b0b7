import { clampPhotoTime } from '@scooter/core';
import type { Outage } from '../../fleet';
import type { RideContext } from '../context';
import { meterStopAt, note } from '../lifecycle/steps';
import type { Parking, TripRow } from '../tables';
import { priceEndedTrip } from './closing';
import { amendTrip, lockTrip, type LockedTrip } from './store';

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
  const outages = await context.fleet.outages(ended.vehicleId);
  return context.db.transaction(async (tx) => {
    const locked = await lockTrip(tx, ended.id);
    const { trip } = locked;
    if (!missedItsFinish(trip)) return trip;
    const { slidAt } = trip.parking;
    const photoAt = clampPhotoTime(photoTakenAt.getTime(), slidAt, context.clock.now().getTime());
    const finished: TripRow = { ...trip, endReason: 'finished', parking: { slidAt, photoAt } };
    const endAt = meterStopAt(finished, trip.endAt.getTime());
    return repriceEndedTrip(context, locked, { ...finished, endAt }, outages);
  });
}

/** Prices a trip again by what is now known of it, and refunds what that takes off. */
export async function repriceEndedTrip(
  { billing, clock }: RideContext,
  locked: LockedTrip,
  revised: TripRow,
  outages: Outage[],
): Promise<TripRow> {
  const { rider, trip } = locked;
  const priced = await priceEndedTrip(rider.tx, revised, outages);
  const amountCents = (await billing.fares.refundableCents(rider.tx, trip.id)) - priced.costCents;
  if (amountCents <= 0) return amendTrip(locked, priced);
  await billing.bills.refund(rider, {
    billId: trip.id,
    amountCents,
    key: `repriced at ${trip.version}`,
  });
  return amendTrip(locked, note(priced, 'refunded', clock.now().getTime()));
}

function missedItsFinish(trip: TripRow): trip is EndedWhileFinishing {
  const wasEndedForRider = trip.endReason === 'abandoned' || trip.endReason === 'staff';
  return (
    wasEndedForRider && trip.parking !== null && trip.endAt !== null && trip.fareReview !== 'done'
  );
}

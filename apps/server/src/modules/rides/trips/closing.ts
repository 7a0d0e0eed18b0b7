import { addMs, DAY_MS, type Tx } from '../../../platform';
import { AWAITING_LOCK, raiseAlert, type TripAlert } from '../../fleet';
import type { LockedRider } from '../../identity';
import { causeOf, type RideContext } from '../context';
import { releaseHold } from '../reservations/holds';
import type { EndReason, TripRow } from '../tables';
import { priceUntil } from './pricing';

const PHOTO_WAIT_MS = DAY_MS;

const ALERT_BY_END_REASON: Partial<Record<EndReason, TripAlert['kind']>> = {
  no_unlock: 'no_unlock',
  no_resume: 'no_unlock',
  no_lock: 'no_lock',
  abandoned: 'abandoned_trip',
  paused_too_long: 'abandoned_trip',
};

/** Fixes the price at the meter's stop, and starts the wait for a photo that is still to come. */
export async function priceEndedTrip(
  context: RideContext,
  tx: Tx,
  trip: TripRow,
): Promise<TripRow> {
  const now = context.clock.now();
  const awaitsPhoto = Boolean(trip.parking?.photoAt) && !trip.photoKey;
  return {
    ...trip,
    ...(await priceUntil(tx, trip, trip.endAt ?? now)),
    photoDueAt: awaitsPhoto ? addMs(trip.closedAt ?? now, PHOTO_WAIT_MS) : null,
  };
}

/** Bills the rider and frees rider and vehicle, in the transaction that ends the trip. */
export async function settleEndedTrip(
  { billing, fleet, changes, clock }: RideContext,
  rider: LockedRider,
  before: TripRow,
  ended: TripRow,
): Promise<void> {
  const { tx } = rider;
  const { id: tripId, vehicleId, currency, costCents, startAt, endReason } = ended;
  const wasTried = startAt !== null || before.request !== null;
  await releaseHold(tx, vehicleId, { unused: !wasTried && endReason !== 'staff' });
  if (startAt) await billing.fares.bill(rider, { tripId, currency, costCents });

  const isByRider = endReason === 'finished' || endReason === 'cancelled';
  const cause = causeOf(ended, endReason === 'staff' ? 'staff' : isByRider ? 'rider' : 'server');
  const needsLock = mayBeUnlocked(before, ended);
  await fleet.changeState(
    tx,
    vehicleId,
    { from: 'in_trip', to: needsLock ? AWAITING_LOCK : 'available' },
    cause,
  );
  // The fleet must know that it awaits this lock by the time the vehicle answers.
  if (needsLock)
    tx.afterCommit(() =>
      changes.catchUp().then(() => fleet.tell(vehicleId, 'lock', causeOf(ended, 'server'))),
    );

  const kind = endReason && ALERT_BY_END_REASON[endReason];
  if (kind) await raiseAlert(tx, { kind, vehicleId, tripId }, clock.now());
}

/** An unanswered unlock may yet be obeyed. The fleet keeps such a vehicle off the map until it locks. */
function mayBeUnlocked({ request }: TripRow, { locked }: TripRow): boolean {
  return !locked || request?.kind === 'start' || request?.kind === 'resume';
}

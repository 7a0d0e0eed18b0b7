import { addMs, DAY_MS, type Db } from '../../platform';
import type { TripAlert } from '../alerts';
import { releaseHold } from '../reservations';
import type { TripContext } from './context';
import { priceUntil } from './pricing';
import type { EndReason, TripRow } from './tables';
import { sendUnawaited } from './vehicle';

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
  context: TripContext,
  tx: Db,
  trip: TripRow,
): Promise<TripRow> {
  const now = context.clock.now();
  const awaitsPhoto = Boolean(trip.parking?.photoAt) && !trip.photoKey;
  return {
    ...trip,
    ...(await priceUntil(context, tx, trip, trip.endAt ?? now)),
    photoDueAt: awaitsPhoto ? addMs(trip.closedAt ?? now, PHOTO_WAIT_MS) : null,
  };
}

/** Bills the rider and frees rider and vehicle, in the transaction that ends the trip. */
export async function settleEndedTrip(
  { fares, fleet, alerts }: TripContext,
  tx: Db,
  before: TripRow,
  ended: TripRow,
): Promise<void> {
  const { id: tripId, userId, vehicleId, currency, costCents, startAt, endReason } = ended;
  const wasTried = startAt !== null || before.request !== null;
  await releaseHold(tx, vehicleId, { unused: !wasTried && endReason !== 'staff' });
  if (startAt) await fares.bill(tx, { tripId, userId, currency, costCents });
  await fleet.changeState(
    tx,
    vehicleId,
    'in_trip',
    mayBeUnlocked(before, ended) ? 'offline' : 'available',
  );
  const kind = endReason && ALERT_BY_END_REASON[endReason];
  if (kind) await alerts.raise(tx, { kind, vehicleId, tripId });
}

/** What must wait for the commit. A crash loses neither: the fleet and the payment jobs take over. */
export async function followUpEndedTrip(
  context: TripContext,
  before: TripRow,
  ended: TripRow,
): Promise<void> {
  if (mayBeUnlocked(before, ended)) sendUnawaited(context, ended, 'lock');
  if (ended.startAt) await context.fares.collect(ended.id);
}

/** An unanswered unlock may yet be obeyed. The fleet keeps such a vehicle off the map until it locks. */
function mayBeUnlocked({ request }: TripRow, { locked }: TripRow): boolean {
  return !locked || request?.kind === 'start' || request?.kind === 'resume';
}

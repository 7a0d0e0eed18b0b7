import { FRESH_REPORT_MS } from '@scooter/core';
import { asc, lte } from 'drizzle-orm';
import { MINUTE_MS } from '../../../platform';
import { raiseAlert } from '../../fleet';
import { causeOf, type RideContext } from '../context';
import { isLockOverdue, RELOCK_MS } from '../lifecycle/steps';
import { trips, type TripRow } from '../tables';
import { changeTrip } from './change';
import { lockTrip } from './store';

const BATCH_SIZE = 10;
/** Longer than a red light. */
const SURELY_PARKED_MS = 3 * MINUTE_MS;

/** Passes deadlines, and sends again each lock that is unconfirmed, as a killed process leaves it. */
export async function sweepTrips(context: RideContext): Promise<boolean> {
  if ((await context.fleet.uptime.outages()).at(-1)?.to === null) return false;
  const due = await context.db
    .select()
    .from(trips)
    .where(lte(trips.dueAt, context.clock.now()))
    .orderBy(asc(trips.dueAt))
    .limit(BATCH_SIZE);
  const results = await Promise.allSettled(due.map((trip) => attend(context, trip)));
  for (const result of results) {
    if (result.status === 'rejected') context.log.error({ err: result.reason }, 'trip not swept');
  }
  return results.some(({ status }) => status === 'fulfilled');
}

async function attend(context: RideContext, stored: TripRow): Promise<void> {
  let isLockDue = false;
  const swept = await changeTrip(context, stored, (trip, now) => {
    isLockDue = trip.relockAt !== null && trip.relockAt.getTime() <= now;
    // Always a new row, so that the due time is renewed even if the city's settings moved it.
    return { ...trip, relockAt: isLockDue ? new Date(now + RELOCK_MS) : trip.relockAt };
  });
  const { id: tripId, vehicleId } = swept;
  const now = context.clock.now();
  if (!isLockDue) return;
  if (isLockOverdue(swept, now.getTime())) await alertIfStillOverdue(context, tripId, now);
  if (isSurelyParked(swept, now.getTime()))
    context.fleet.tell(vehicleId, 'lock', causeOf(swept, 'server'));
}

/** Under the trip's lock, so that a confirmation which has just come leaves no alert behind. */
function alertIfStillOverdue({ db }: RideContext, tripId: string, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    const { trip } = await lockTrip(tx, tripId);
    if (isLockOverdue(trip, now.getTime()))
      await raiseAlert(tx, { kind: 'no_lock', vehicleId: trip.vehicleId, tripId }, now);
  });
}

/** A vehicle that is out of touch, or has only just stopped, may have its rider waiting at a light. */
function isSurelyParked({ track, request }: TripRow, now: number): boolean {
  if (!track || track.stillSince === null || now - track.at > FRESH_REPORT_MS) return false;
  return track.stillSince <= Math.max(request?.at ?? 0, track.at - SURELY_PARKED_MS);
}

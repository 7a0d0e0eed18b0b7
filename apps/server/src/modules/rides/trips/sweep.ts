import { isSurelyParked } from '@scooter/core';
import { asc, lte } from 'drizzle-orm';
import { raiseAlert } from '../../fleet';
import { causeOf, type RideContext } from '../context';
import { isLockOverdue, RELOCK_MS } from '../lifecycle/steps';
import { trips, type TripRow } from '../tables';
import { changeTrip } from './change';
import { lockTrip } from './store';

const BATCH_SIZE = 10;

/** Passes deadlines, and sends again each lock that is unconfirmed, as a killed process leaves it. */
export async function sweepTrips(context: RideContext): Promise<boolean> {
  if (context.fleet.listeningSinceMs() === null) return false;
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
  if (isSurelyParked(swept.track, now.getTime(), swept.request?.at))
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

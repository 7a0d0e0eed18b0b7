import { asc, lte } from 'drizzle-orm';
import { causeOf, type RideContext } from '../context';
import { RELOCK_MS } from '../lifecycle/steps';
import { trips, type TripRow } from '../tables';
import { changeTrip } from './change';
import { isInTouch } from './commands';

const BATCH_SIZE = 10;

/** Passes deadlines, and sends again each lock that is unconfirmed, as a killed process leaves it. */
export async function sweepTrips(context: RideContext): Promise<boolean> {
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
  // A vehicle that is out of touch only seems to stand still: its rider may be waiting at a light.
  const isSafe = isInTouch(context.fleet.get(swept.vehicleId), context.clock.now().getTime());
  if (isLockDue && isSafe) context.fleet.tell(swept.vehicleId, 'lock', causeOf(swept, 'server'));
}

import { isLiveTrip } from '@scooter/core';
import type { Db } from '../../platform';
import { lockRider } from '../riders';
import { followUpEndedTrip, priceEndedTrip, settleEndedTrip } from './closing';
import type { TripContext } from './context';
import { nextDeadline, passDeadlines } from './lifecycle/deadlines';
import { applyReport } from './lifecycle/reports';
import { noticesOf } from './notices';
import { writeTrip } from './store';
import { tripPoints, type TripRow } from './tables';

/** May throw a refusal. It runs again on the newer row if another writer came first. */
export type Step = (trip: TripRow, now: number) => TripRow;

/**
 * The one way that a live trip changes. It first catches up with the vehicle's latest report and
 * with every deadline that has passed, so a request, a report and the sweep all see the same trip,
 * whichever of them comes first and on whichever process.
 */
export async function changeTrip(
  context: TripContext,
  stored: TripRow,
  step: Step = (trip) => trip,
): Promise<TripRow> {
  const now = context.clock.now().getTime();
  const next = step(catchUp(context, stored, now), now);
  if (next === stored) return stored;
  const saved = await save(context, stored, { ...next, dueAt: dueTime(context, next) });
  if (!saved) return changeTrip(context, await context.reader.load(stored.id), step);
  if (hasJustEnded(stored, saved)) await followUpEndedTrip(context, stored, saved);
  return saved;
}

/** The vehicle's trip after catching up, if it had a live one before. */
export async function refreshTripOn(
  context: TripContext,
  vehicleId: string,
): Promise<TripRow | undefined> {
  const trip = await context.reader.liveOn(vehicleId);
  return trip && changeTrip(context, trip);
}

function catchUp({ cities, fleet }: TripContext, trip: TripRow, now: number): TripRow {
  const { settings } = cities.require(trip.cityId);
  const report = fleet.get(trip.vehicleId)?.report;
  const reported = report
    ? applyReport(passDeadlines(trip, settings, report.reportedAtMs), report)
    : trip;
  return passDeadlines(reported, settings, now);
}

function dueTime({ cities }: TripContext, trip: TripRow): Date | null {
  if (!isLiveTrip(trip.state)) return null;
  const deadline = nextDeadline(trip, cities.require(trip.cityId).settings);
  return new Date(Math.min(deadline, trip.relockAt?.getTime() ?? Infinity));
}

const hasJustEnded = (before: TripRow, after: TripRow): boolean =>
  isLiveTrip(before.state) && !isLiveTrip(after.state);

/** The route's first point is the start, which the trip's own row holds. */
const newPoint = (before: TripRow, after: TripRow): TripRow['spot'] =>
  after.distanceM > before.distanceM ? after.spot : null;

/** A change that touches only the trip's own row needs no transaction. */
function save(context: TripContext, before: TripRow, after: TripRow): Promise<TripRow | null> {
  const concernsRider = hasJustEnded(before, after) || noticesOf(before, after).length > 0;
  if (!concernsRider && !newPoint(before, after)) return writeTrip(context.db, before, after);
  return context.db.transaction(async (tx) => {
    if (concernsRider) await lockRider(tx, before.userId);
    const priced = hasJustEnded(before, after) ? await priceEndedTrip(context, tx, after) : after;
    const saved = await writeTrip(tx, before, priced);
    if (saved) await recordConsequences(context, tx, before, saved);
    return saved;
  });
}

async function recordConsequences(
  context: TripContext,
  tx: Db,
  before: TripRow,
  after: TripRow,
): Promise<void> {
  const point = newPoint(before, after);
  if (point)
    await tx.insert(tripPoints).values({ tripId: after.id, version: after.version, ...point });
  for (const text of noticesOf(before, after)) {
    await context.notifications.send(tx, after.userId, { push: true, message: true, text });
  }
  if (hasJustEnded(before, after)) await settleEndedTrip(context, tx, before, after);
}

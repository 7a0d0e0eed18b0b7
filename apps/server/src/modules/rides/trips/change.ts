import { isLiveTrip } from '@scooter/core';
import { defineEvent, noticeText } from '../../../platform';
import { whereabouts } from '../../fleet';
import { lockRider } from '../../identity';
import type { RideContext } from '../context';
import { nextDeadline, passDeadlines } from '../lifecycle/deadlines';
import { applyReport } from '../lifecycle/reports';
import { tripPoints, type EndReason, type TripEvent, type TripRow } from '../tables';
import { priceEndedTrip, settleEndedTrip } from './closing';
import { liveTripOn, loadTrip, writeTrip } from './store';

export const tripStepped = defineEvent<{ step: TripEvent['kind'] }>('trip.step');

const ENDS_BY_US: (EndReason | null)[] = [
  'no_lock',
  'no_resume',
  'abandoned',
  'paused_too_long',
  'staff',
];

/** May throw a refusal. It runs again on the newer row if another writer came first. */
export type Step = (trip: TripRow, now: number) => TripRow;

/**
 * The one way that a live trip changes. It first catches up with the vehicle's latest report and
 * with every deadline that has passed, so a request, a report and the sweep all see the same trip,
 * whichever of them comes first and on whichever process.
 */
export async function changeTrip(
  context: RideContext,
  stored: TripRow,
  step: Step = (trip) => trip,
): Promise<TripRow> {
  const now = context.clock.now().getTime();
  const next = step(catchUp(context, stored, now), now);
  if (next === stored) return stored;
  const saved = await save(context, stored, { ...next, dueAt: dueTime(context, next) });
  return saved ?? changeTrip(context, await loadTrip(context.db, stored.id), step);
}

/** The vehicle's trip after catching up, if it had a live one before. */
export async function refreshTripOn(
  context: RideContext,
  vehicleId: string,
): Promise<TripRow | undefined> {
  const trip = await liveTripOn(context.db, vehicleId);
  return trip && changeTrip(context, trip);
}

function catchUp({ cities, fleet }: RideContext, trip: TripRow, now: number): TripRow {
  const { settings } = cities.require(trip.cityId);
  const report = fleet.get(trip.vehicleId)?.report;
  const reported = report
    ? applyReport(passDeadlines(trip, settings, report.reportedAtMs), report)
    : trip;
  return passDeadlines(reported, settings, now);
}

function dueTime({ cities }: RideContext, trip: TripRow): Date | null {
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
function save(context: RideContext, before: TripRow, after: TripRow): Promise<TripRow | null> {
  const { db, clock, fleet, messaging } = context;
  const steps = after.timeline.slice(before.timeline.length);
  const point = newPoint(before, after);
  if (steps.length === 0 && !point) return writeTrip(db, before, after);

  return db.transaction(async (tx) => {
    const rider = await lockRider(tx, before.userId);
    const hasEnded = hasJustEnded(before, after);
    const saved = await writeTrip(
      tx,
      before,
      hasEnded ? await priceEndedTrip(context, tx, after) : after,
    );
    if (!saved) return null;
    const { id: tripId, userId, version, vehicleId, plate } = saved;
    if (point) await tx.insert(tripPoints).values({ tripId, version, at: clock.now(), ...point });
    for (const { kind, at } of steps) {
      tx.record(tripStepped, {
        ...whereabouts(fleet.require(vehicleId)),
        userId,
        tripId,
        step: kind,
        at: new Date(at),
      });
      const notice = noticeOf(kind, saved);
      if (notice)
        await messaging.send(tx, userId, {
          push: true,
          message: true,
          text: noticeText(notice, { plate }),
        });
    }
    if (hasEnded) await settleEndedTrip(context, rider, before, saved);
    return saved;
  });
}

/** What the rider must be told about a step that they did not take. */
function noticeOf(
  step: TripEvent['kind'],
  { endReason }: TripRow,
): 'trip_paused' | 'trip_ended' | null {
  if (step === 'auto_paused') return 'trip_paused';
  return step === 'ended' && ENDS_BY_US.includes(endReason) ? 'trip_ended' : null;
}

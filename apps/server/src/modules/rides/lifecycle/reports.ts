import { distanceM, isLiveTrip, STAYED_PUT_M } from '@scooter/core';
import type { Report } from '../../fleet';
import type { TripRow } from '../tables';
import { dropRequest, end, note, openPause, rideOn, runningPause, standAt } from './steps';

/**
 * Only reports start a meter or confirm a lock. So it makes no difference whether one comes in
 * time, late, twice, or to a process other than the one that sent the command.
 */
export function applyReport(trip: TripRow, report: Report): TripRow {
  if (!isLiveTrip(trip.state) || report.ordinal <= trip.reportOrdinal) return trip;
  const next = followLock(followMovement(trip, report), report);
  return next === trip ? trip : { ...next, reportOrdinal: report.ordinal };
}

function followMovement(trip: TripRow, report: Report): TripRow {
  if (trip.spot?.isOutdated && report.speedKmh === 0) return standAt(trip, report);
  if (!trip.spot || distanceM(trip.spot, report) <= STAYED_PUT_M) return trip;
  const at = new Date(report.reportedAtMs);
  const moved = { ...standAt(trip, report), movedAt: at, idleSince: at };
  if (report.locked || trip.locked) return moved;
  if (runningPause(trip)) return rideOn(moved, report.reportedAtMs);
  // Someone is riding it, so no lock may be sent unasked.
  return { ...moved, relockAt: null };
}

function followLock(trip: TripRow, report: Report): TripRow {
  if (report.locked === trip.locked) return trip;
  const next = { ...trip, locked: report.locked };
  return report.locked ? onLocked(next, report.reportedAtMs) : onUnlocked(next, report);
}

function onUnlocked(trip: TripRow, { lat, lng, reportedAtMs: at }: Report): TripRow {
  if (trip.state === 'paused') return rideOn(trip, at);
  if (trip.state !== 'starting') return trip;
  const startAt = new Date(at);
  const started: TripRow = {
    ...dropRequest(trip),
    state: 'riding',
    startAt,
    movedAt: startAt,
    idleSince: startAt,
    startLat: lat,
    startLng: lng,
  };
  return note(standAt(started, { lat, lng }), 'unlocked', at);
}

function onLocked(trip: TripRow, at: number): TripRow {
  if (trip.request?.kind === 'finish') return end(note(trip, 'locked', at), 'finished', at);
  if (trip.state !== 'riding') return note(dropRequest(trip), 'locked', at);
  const paused: TripRow = { ...dropRequest(openPause(trip, at)), state: 'paused' };
  return note(paused, 'paused', runningPause(trip)?.from ?? at);
}

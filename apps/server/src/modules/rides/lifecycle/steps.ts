import { distanceM, followVehicle, FRESH_REPORT_MS, meterStop } from '@scooter/core';
import type { Report } from '../../fleet';
import type { Pause, EndReason, TripEvent, TripRow, VehicleRequest } from '../tables';

// A trip's life is a series of pure steps from one row to the next, with times in epoch
// milliseconds. A step that has nothing to do returns the row it was given, which saves the write.

/** How long a lock may go unconfirmed before the server sends it again by itself. */
export const RELOCK_MS = 60_000;

export function note(trip: TripRow, kind: TripEvent['kind'], at: number): TripRow {
  return { ...trip, timeline: [...trip.timeline, { kind, at }] };
}

export function runningPause({ pauses }: TripRow): Pause | undefined {
  return pauses.find((pause) => pause.to === null);
}

export function openPause(trip: TripRow, at: number): TripRow {
  return runningPause(trip) ? trip : { ...trip, pauses: [...trip.pauses, { from: at, to: null }] };
}

export function closePause(trip: TripRow, at: number): TripRow {
  const askedAt = trip.request?.kind === 'resume' ? trip.request.at : at;
  const pauses = trip.pauses.map((pause) => {
    if (pause.to !== null) return pause;
    const to = Math.max(pause.from, at);
    return { ...pause, to, waitedMs: Math.max(0, to - Math.max(pause.from, askedAt)) };
  });
  return { ...trip, pauses };
}

/** Records what the rider wants of the vehicle. A retry keeps the first time and the count. */
export function ask(trip: TripRow, kind: VehicleRequest['kind'], at: number): TripRow {
  return trip.request?.kind === kind ? trip : { ...trip, request: { kind, at, unanswered: 0 } };
}

export function askForLock(trip: TripRow, kind: 'pause' | 'finish', at: number): TripRow {
  return { ...ask(trip, kind, at), relockAt: new Date(at + RELOCK_MS) };
}

export function dropRequest(trip: TripRow): TripRow {
  return { ...trip, request: null, relockAt: null };
}

export function rideOn(trip: TripRow, at: number): TripRow {
  const riding: TripRow = {
    ...dropRequest(closePause(trip, at)),
    state: 'riding',
    parking: null,
    idleSince: new Date(at),
  };
  return trip.state === 'riding' && !runningPause(trip) ? riding : note(riding, 'resumed', at);
}

/** Back to where the slide to finish came from: a locked vehicle means a pause. */
export function leaveFinishing(trip: TripRow, at: number): TripRow {
  if (!trip.locked) return rideOn(trip, at);
  return note({ ...openPause(trip, at), state: 'paused', parking: null }, 'paused', at);
}

export function stayedPutSince(trip: TripRow, at: number): boolean {
  return trip.movedAt.getTime() <= at;
}

/** Where the meter stops for a trip that closes at this moment. */
export function meterStopAt(trip: TripRow, closedAt: number): Date {
  const { request, parking, movedAt, startAt } = trip;
  // Waiting for a vehicle that would not unlock again is not the rider's time.
  const stop =
    request?.kind === 'resume'
      ? Math.min(request.at, closedAt)
      : meterStop({
          photoAt: parking?.photoAt ?? null,
          lockRequestedAt: request?.kind === 'finish' ? request.at : null,
          movedAt: movedAt.getTime(),
          closedAt,
        });
  return new Date(Math.max(stop, startAt?.getTime() ?? stop));
}

export function end(trip: TripRow, endReason: EndReason, at: number, stoppedAt = at): TripRow {
  const endAt = meterStopAt(trip, stoppedAt);
  const closed = dropRequest(closePause(trip, endAt.getTime()));
  const distanceM = trip.distanceM + unreportedM(trip);
  // Kept for `completeDistance`. A waiver rests on the distance as it is now.
  const isUnmeasured =
    !trip.locked && trip.freeWithinM === null && (trip.track?.at ?? at) < at - FRESH_REPORT_MS;
  return note(
    {
      ...closed,
      state: 'ended',
      endReason,
      endAt,
      closedAt: new Date(at),
      distanceM,
      track: isUnmeasured ? trip.track : null,
    },
    'ended',
    at,
  );
}

/** A trip that ended with its vehicle out of touch learns how far it went when that is heard again. */
export function completeDistance(ended: TripRow, { reading }: Report): TripRow {
  if (!ended.track) return ended;
  const riddenM =
    followVehicle(ended.track, { ...reading, at: Math.max(reading.at, ended.track.at) }).distanceM -
    ended.track.distanceM;
  return {
    ...ended,
    track: null,
    distanceM: ended.distanceM + Math.max(0, riddenM - unreportedM(ended)),
  };
}

/** The least that a vehicle which has said nothing since before the slide went, to get to the rider's phone. */
function unreportedM({ track, spot, parking }: TripRow): number {
  const fellSilent = track && parking && track.at < parking.slidAt - FRESH_REPORT_MS;
  return fellSilent && track.place && spot ? distanceM(track.place, spot) : 0;
}

export function isFreeForFault({ freeWithinM, distanceM }: TripRow): boolean {
  return freeWithinM !== null && distanceM <= freeWithinM;
}

/** The pause has run for a while, and the vehicle has still not locked. */
export function isLockOverdue(trip: TripRow, now: number): boolean {
  return !trip.locked && (runningPause(trip)?.from ?? Infinity) + RELOCK_MS <= now;
}

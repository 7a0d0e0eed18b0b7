import { isLiveTrip, STARTING_MINUTES } from '@scooter/core';
import { HOUR_MS, MINUTE_MS } from '../../../platform';
import type { Outage } from '../../fleet';
import type { EndReason, TripRow } from '../tables';
import { afterWaiting } from './outages';
import { end, note, openPause, runningPause } from './steps';
import type { Surroundings } from './surroundings';

type Deadline = { at: number; outcome: EndReason | 'auto_paused' };

export function lapseTime({ createdAt }: TripRow, outages: Outage[]): number {
  return afterWaiting(createdAt.getTime(), STARTING_MINUTES * MINUTE_MS, outages);
}

/** From then on a pause ends the trip. */
export function resumableUntil(
  startAt: Date,
  { settings, outages, coveredUntil }: Pick<Surroundings, 'settings' | 'outages' | 'coveredUntil'>,
): number {
  return Math.max(
    coveredUntil,
    afterWaiting(startAt.getTime(), settings.maxTripHours * HOUR_MS, outages),
  );
}

/** How a live trip moves on by itself, if neither rider nor vehicle does anything first. */
export function nextDeadline(trip: TripRow, around: Surroundings): Deadline {
  const { settings, outages } = around;
  if (!trip.startAt) return { at: lapseTime(trip, outages), outcome: 'lapsed' };
  const pause = trip.state === 'paused' ? runningPause(trip) : undefined;
  if (pause) {
    const pauseLimit = afterWaiting(pause.from, settings.maxPauseMinutes * MINUTE_MS, outages);
    const tripLimit = Math.max(pause.from, resumableUntil(trip.startAt, around));
    return tripLimit < pauseLimit
      ? { at: tripLimit, outcome: 'too_long' }
      : { at: pauseLimit, outcome: 'paused_too_long' };
  }
  const at = afterWaiting(trip.idleSince.getTime(), settings.idlePauseMinutes * MINUTE_MS, outages);
  if (trip.state === 'riding') return { at, outcome: 'auto_paused' };
  return { at, outcome: trip.request?.kind === 'finish' ? 'no_lock' : 'abandoned' };
}

/** Passes every deadline up to a moment, each at its own time, however long ago that was. */
export function passDeadlines(trip: TripRow, around: Surroundings, until: number): TripRow {
  if (!isLiveTrip(trip.state)) return trip;
  const { at, outcome } = nextDeadline(trip, around);
  if (at > until) return trip;
  if (outcome !== 'auto_paused') return end(trip, outcome, at);
  const paused: TripRow = { ...openPause(trip, at), state: 'paused', relockAt: new Date(at) };
  return passDeadlines(note(paused, 'auto_paused', at), around, until);
}

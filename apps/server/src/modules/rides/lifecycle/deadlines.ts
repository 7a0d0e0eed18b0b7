import { isLiveTrip, STARTING_MINUTES } from '@scooter/core';
import type { CitySettings } from '@scooter/core/api';
import { MINUTE_MS } from '../../../platform';
import type { TripRow } from '../tables';
import { end, note, openPause, runningPause } from './steps';

export function lapseTime({ createdAt }: TripRow): number {
  return createdAt.getTime() + STARTING_MINUTES * MINUTE_MS;
}

/** When a live trip moves on by itself, if neither rider nor vehicle does anything first. */
export function nextDeadline(trip: TripRow, settings: CitySettings): number {
  if (trip.state === 'starting') return lapseTime(trip);
  const pause = trip.state === 'paused' ? runningPause(trip) : undefined;
  if (pause) return pause.from + settings.maxPauseMinutes * MINUTE_MS;
  return trip.idleSince.getTime() + settings.idlePauseMinutes * MINUTE_MS;
}

/** Passes every deadline up to a moment, each at its own time, however long ago that was. */
export function passDeadlines(trip: TripRow, settings: CitySettings, until: number): TripRow {
  if (!isLiveTrip(trip.state)) return trip;
  const at = nextDeadline(trip, settings);
  return at > until ? trip : passDeadlines(expire(trip, at), settings, until);
}

function expire(trip: TripRow, at: number): TripRow {
  if (trip.state === 'starting') return end(trip, 'lapsed', at);
  if (trip.state === 'paused') return end(trip, 'paused_too_long', at);
  if (trip.state === 'finishing') {
    return end(trip, trip.request?.kind === 'finish' ? 'no_lock' : 'abandoned', at);
  }
  const paused: TripRow = { ...openPause(trip, at), state: 'paused', relockAt: new Date(at) };
  return note(paused, 'auto_paused', at);
}

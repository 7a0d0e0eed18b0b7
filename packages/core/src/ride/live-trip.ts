import type { TripState } from '../vocabulary';

/** The states in which a trip holds its rider and its vehicle. */
export const LIVE_TRIP_STATES = [
  'starting',
  'riding',
  'paused',
  'finishing',
] as const satisfies readonly TripState[];

export function isLiveTrip(state: TripState): boolean {
  return LIVE_TRIP_STATES.some((live) => live === state);
}

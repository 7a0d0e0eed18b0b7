import type { TripState } from '../vocabulary';

export const RESERVATION_MINUTES = 15;

/** How long a rider has between sliding to start and the unlock. */
export const STARTING_MINUTES = 5;

/** The first try and the app's one retry. After that the server stops waiting for a vehicle. */
export const MAX_VEHICLE_ATTEMPTS = 2;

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

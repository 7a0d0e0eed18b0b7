import type { LatLng, Position } from '../api';
import { distanceM } from '../geo';

export const START_RADIUS_M = 50;
export const START_ACCURACY_M = 50;

export type StartCheck = 'ok' | 'too_far' | 'imprecise';

/** Whether the rider is at the vehicle. A fix of unknown accuracy proves nothing, so it fails. */
export function checkStartPosition(position: Position, vehicle: LatLng): StartCheck {
  if ((position.accuracyM ?? Infinity) > START_ACCURACY_M) return 'imprecise';
  return distanceM(position, vehicle) > START_RADIUS_M ? 'too_far' : 'ok';
}

/** The distance to show. One that is too far never rounds down to the limit itself. */
export function startDistanceM(position: LatLng, vehicle: LatLng): number {
  const metres = distanceM(position, vehicle);
  return metres > START_RADIUS_M ? Math.max(metres, START_RADIUS_M + 1) : metres;
}

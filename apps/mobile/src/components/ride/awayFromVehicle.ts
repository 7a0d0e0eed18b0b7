import { distanceM, START_RADIUS_M } from '@scooter/core';
import type { LatLng, Trip } from '@scooter/core/api';

export interface Away {
  /** Null when the phone has no position. */
  distanceM: number | null;
}

/** How far the rider may be from a vehicle that they have left. Undefined while they are with it. */
export function awayFromVehicle(
  { state, locked, vehicle }: Trip,
  phone: LatLng | null,
): Away | undefined {
  if (state !== 'paused' && !locked) return undefined;
  if (!phone || !vehicle) return { distanceM: null };
  const metres = distanceM(phone, vehicle);
  return metres > START_RADIUS_M ? { distanceM: metres } : undefined;
}

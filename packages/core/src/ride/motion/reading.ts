import type { LatLng } from '../../api';

/** What a vehicle said of itself at one moment. */
export interface Reading {
  /** Epoch milliseconds on the server's clock. Never decreasing, but it may repeat. */
  at: number;
  fix: LatLng | null;
  accuracyM?: number;
  /** Of the wheels. */
  speedKmh: number;
  odometerM?: number;
  locked: boolean;
}

/** Five times the σ of the worst street. A fix within this of a place does not contradict it. */
export const DRIFT_M = 100;
/** Drift cannot put even two bad fixes of one place this far apart. */
export const BEYOND_DRIFT_M = 200;
/** So many fixes in a row prove a place that the wheels do not explain. */
export const CONFIRMING_FIXES = 3;

/** Receivers say 0,0 when they see no satellites. */
export function usableFix({ fix, accuracyM = 0 }: Reading): LatLng | null {
  if (!fix || (fix.lat === 0 && fix.lng === 0) || accuracyM > DRIFT_M) return null;
  return { lat: fix.lat, lng: fix.lng };
}

import type { LatLng } from '../../api';
import { distanceM } from '../../geo';
import { BEYOND_DRIFT_M, CONFIRMING_FIXES, DRIFT_M } from './reading';

const AVERAGED_FIXES = 10;

/** Where a vehicle came to rest. It soon stops following fixes, so that a slow tow adds up. */
export interface Berth extends LatLng {
  fixCount: number;
  seenAt: number;
}

export function berthAt({ lat, lng }: LatLng, seenAt: number, fixCount = 1): Berth {
  return { lat, lng, fixCount, seenAt };
}

/** A berth that too few fixes have shown may itself be a jump, and gives way to the next fix. */
export function sightBerth(berth: Berth | null, fix: LatLng, at: number): Berth {
  if (!berth) return berthAt(fix, at);
  if (distanceM(berth, fix) > DRIFT_M) return isProven(berth) ? berth : berthAt(fix, at);
  if (berth.fixCount === AVERAGED_FIXES) return { ...berth, seenAt: at };
  const fixCount = berth.fixCount + 1;
  const lat = berth.lat + (fix.lat - berth.lat) / fixCount;
  const lng = berth.lng + (fix.lng - berth.lng) / fixCount;
  return { lat, lng, fixCount, seenAt: at };
}

export function hasLeft(berth: Berth, place: LatLng): boolean {
  return isProven(berth) && distanceM(berth, place) > BEYOND_DRIFT_M;
}

export const isProven = (berth: Berth | null): boolean =>
  berth !== null && berth.fixCount >= CONFIRMING_FIXES;

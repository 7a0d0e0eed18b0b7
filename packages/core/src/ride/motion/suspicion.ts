import type { LatLng } from '../../api';
import { distanceM } from '../../geo';
import { STAYED_PUT_M } from '../fair-meter';
import { type Berth, isProven } from './berth';
import { BEYOND_DRIFT_M, CONFIRMING_FIXES, DRIFT_M } from './reading';
import type { Track } from './track';

/** A whole fleet reports so often that three jumps in a row do agree now and then. Five do not. */
const FURTHER_PROOFS = 2;
const MAX_FROZEN_MS = 20 * 60_000;

/** That a parked vehicle is being carried off. It is certain once no proof is missing. */
export interface Suspicion {
  from: LatLng;
  /** When it was last known to be at rest, or else on its way. */
  seenAt: number;
  /**
   * If it had been seen at rest, each fix away from there is a proof. Otherwise its old place may
   * have been a bad fix, so it must be seen to move on and on.
   */
  wasAtRest: boolean;
  missingProofs: number;
}

/** More than the correction of one bad fix would explain. */
export const isSerious = ({ wasAtRest, missingProofs }: Suspicion): boolean =>
  wasAtRest || missingProofs < FURTHER_PROOFS;

/** Takes in the step from one track to the next. Null means that nothing is amiss. */
export function suspectCarrying(
  suspicion: Suspicion | null,
  before: Track,
  track: Track,
): Suspicion | null {
  if (!before.memory.locked || !track.memory.locked) return null;
  if (suspicion?.wasAtRest) return weighFix(suspicion, before, track);
  const berth = restingBerth(before);
  const from = berth ?? before.place;
  const { place } = track;
  if (!from || !place || before.locatedAt === null) return null;
  if (place === before.place || distanceM(from, place) <= BEYOND_DRIFT_M)
    return berth ? null : suspicion;

  if (berth) {
    const missingProofs = isSetDown(before, place) ? 0 : FURTHER_PROOFS;
    return { from, seenAt: berth.seenAt, wasAtRest: true, missingProofs };
  }
  return {
    from: suspicion?.from ?? from,
    seenAt: before.locatedAt,
    wasAtRest: false,
    missingProofs: suspicion ? suspicion.missingProofs - 1 : FURTHER_PROOFS,
  };
}

function restingBerth({
  memory: { berth, position },
  place,
  carriedAt,
  riddenAt,
}: Track): Berth | null {
  if (!berth || !isProven(berth)) return null;
  // The berth that a carried vehicle is given rests on one fix, until another bears it out.
  const isAssumed = carriedAt !== null && berth.fixCount === CONFIRMING_FIXES;
  // A receiver that drifts, yet has only repeated itself since a ride, may have frozen on the way.
  const isOneFix = berth.lat === place?.lat && berth.lng === place.lng;
  const mayBeFrozen =
    position.drifts && isOneFix && berth.seenAt - (riddenAt ?? -Infinity) < MAX_FROZEN_MS;
  return isAssumed || mayBeFrozen ? null : berth;
}

/** Jumps do not land on one spot. */
function isSetDown({ memory: { position } }: Track, place: LatLng): boolean {
  return position.lastFix !== null && distanceM(position.lastFix, place) <= STAYED_PUT_M;
}

function weighFix(suspicion: Suspicion, before: Track, track: Track): Suspicion | null {
  const fix = track.memory.position.lastFix;
  if (!fix || fix === before.memory.position.lastFix) return suspicion;
  if (distanceM(suspicion.from, fix) <= DRIFT_M) return null;
  return { ...suspicion, missingProofs: suspicion.missingProofs - 1 };
}

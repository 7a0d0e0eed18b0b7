import type { LatLng } from '../../api';
import { distanceM } from '../../geo';
import { STAYED_PUT_M } from '../fair-meter';
import { BEYOND_DRIFT_M, CONFIRMING_FIXES, DRIFT_M } from './reading';

/** Speed samples and worn tyres measure a little short. */
const WHEEL_ERROR = 1.2;
/** Within the reach of drift, only fixes this close together bear each other out. */
const AGREEING_M = 10;
/** A truck on a motorway, between the reports of a locked vehicle. */
const MAX_TOW_STEP_M = 3_000;
/** So many drifting fixes in a row, all off the place, show that it came from a bad fix itself. */
const CORRECTING_FIXES = 4;

export interface Position {
  /** A fix as it was given, unless `strays` have corrected it. */
  place: LatLng | null;
  /** How far the wheels have rolled since the vehicle was at `place`. */
  slackM: number;
  lastFix: LatLng | null;
  /** How far they have rolled since `lastFix` was new. */
  lastFixAgeM: number;
  /** How many fixes in a row, up to `lastFix`, agree on somewhere other than `place`. */
  dissent: number;
  /** The latest fixes in a row that were off `place`, but not by more than drift. */
  strays: LatLng[];
  /** The receiver has been seen to drift, so it is suspect when it repeats itself. */
  drifts: boolean;
}

/**
 * What a fix showed: `nothing` if it is missing or frozen, that the vehicle is still `here`, that it
 * `rolled` to a new place, that it may be `elsewhere`, or that it has been `displaced` for certain.
 */
export type Finding = 'nothing' | 'here' | 'rolled' | 'elsewhere' | 'displaced';

export interface Sighting {
  position: Position;
  finding: Finding;
  /** How much further the fix is from the old place than the wheels have rolled. */
  unexplainedM: number;
  /** The fix is exactly the one before. */
  isRepeat: boolean;
}

export const NO_POSITION: Position = {
  place: null,
  slackM: 0,
  lastFix: null,
  lastFixAgeM: 0,
  dissent: 0,
  strays: [],
  drifts: false,
};

export const isLost = ({ place, slackM }: Position): boolean => !place || slackM > STAYED_PUT_M;

const isSame = (a: LatLng, b: LatLng | null): boolean => a.lat === b?.lat && a.lng === b.lng;

/** `rodeUnmeasured` says that the vehicle was ridden further than `rolledM` can tell. */
export function judgeFix(
  before: Position,
  fix: LatLng | null,
  rolledM: number,
  rodeUnmeasured: boolean,
): Sighting {
  const { place, lastFix } = before;
  const slackM = before.slackM + rolledM;
  const rolled: Position = { ...before, slackM, lastFixAgeM: before.lastFixAgeM + rolledM };
  if (!fix || isFrozen(rolled, fix))
    return { position: rolled, finding: 'nothing', unexplainedM: 0, isRepeat: false };

  const isRepeat = isSame(fix, lastFix);
  const awayM = place ? distanceM(place, fix) : 0;
  const unexplainedM = Math.max(0, awayM - slackM);
  const believe = (finding: Finding, at: LatLng = fix): Sighting => ({
    position: { ...NO_POSITION, place: at, lastFix: fix, drifts: before.drifts },
    finding,
    unexplainedM,
    isRepeat,
  });
  if (!place) return believe('rolled');
  // A nudge of the wheels must not open the door to an outlier.
  const marginM = rodeUnmeasured ? DRIFT_M : Math.min(DRIFT_M, 3 * slackM);
  if (!isRepeat && awayM > 0 && awayM <= slackM * WHEEL_ERROR + marginM) return believe('rolled');

  const isBorneOut = before.dissent > 0 && lastFix !== null && bearsOut(place, lastFix, fix);
  const dissent = awayM === 0 ? 0 : isBorneOut ? before.dissent + 1 : 1;
  if (dissent >= CONFIRMING_FIXES) return believe('displaced');
  const isStray = awayM > STAYED_PUT_M && awayM <= BEYOND_DRIFT_M;
  const strays = isStray ? [...before.strays, fix] : [];
  if (strays.length >= CORRECTING_FIXES) return believe('displaced', middleOf(strays));
  const lastFixAgeM = isRepeat ? rolled.lastFixAgeM : 0;
  const drifts = before.drifts || (!isRepeat && awayM > 0 && awayM <= DRIFT_M);
  return {
    position: { place, slackM, lastFix: fix, lastFixAgeM, dissent, strays, drifts },
    finding: awayM > DRIFT_M ? 'elsewhere' : 'here',
    unexplainedM,
    isRepeat,
  };
}

function middleOf(fixes: LatLng[]): LatLng {
  const mean = (axis: keyof LatLng): number =>
    fixes.reduce((sum, fix) => sum + fix[axis], 0) / fixes.length;
  return { lat: mean('lat'), lng: mean('lng') };
}

function isFrozen(position: Position, fix: LatLng): boolean {
  if (isSame(fix, position.lastFix) && position.lastFixAgeM > STAYED_PUT_M) return true;
  return isSame(fix, position.place) && isLost(position);
}

/** Whether a fix sides with the one before it against the place: beside it, or further on its way. */
function bearsOut(place: LatLng, earlier: LatLng, fix: LatLng): boolean {
  const stepM = distanceM(earlier, fix);
  const earlierAwayM = distanceM(place, earlier);
  const awayM = distanceM(place, fix);
  const isFar = Math.min(earlierAwayM, awayM) > DRIFT_M;
  const maxStepM = isFar ? Math.min(2 * earlierAwayM, MAX_TOW_STEP_M) : AGREEING_M;
  return stepM < awayM && stepM <= maxStepM;
}

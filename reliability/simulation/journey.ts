import type { LatLng } from '@scooter/core/api';
import type { Dice } from '../shared/dice';
import { bearingIntoTown, stepFrom } from './town';

const SPEEDING_UP_KMH_PER_S = 6;
const BRAKING_KMH_PER_S = 10;
const TOP_SPEED_KMH = 45;
const BRAKING_SECONDS = Math.ceil(TOP_SPEED_KMH / BRAKING_KMH_PER_S);

/** Where a vehicle really is at the end of one second. */
export interface Moment {
  place: LatLng;
  speedKmh: number;
  /** Within that second. */
  coveredM: number;
}

/** The speeds that a rider wants, second by second: stretches of road, and red lights between them. */
function wantedSpeeds(seconds: number, dice: Dice): number[] {
  const speeds: number[] = [];
  const hold = (kmh: number, count: number): number =>
    speeds.push(...Array<number>(count).fill(kmh));
  hold(0, dice.between(1, 15));
  while (speeds.length < seconds) {
    hold(dice.between(15, TOP_SPEED_KMH), dice.between(20, 90));
    hold(0, dice.between(5, 60));
  }
  speeds.length = seconds - BRAKING_SECONDS;
  hold(0, BRAKING_SECONDS);
  return speeds;
}

/** A drive round corners that a moped could make. It ends with the second in which it comes to rest. */
export function planJourney(from: LatLng, maxSeconds: number, dice: Dice): Moment[] {
  let now: Moment = { place: from, speedKmh: 0, coveredM: 0 };
  let bearing = dice.fraction() * 2 * Math.PI;
  let toCornerM = 0;
  const moments = wantedSpeeds(maxSeconds, dice).map((wantedKmh) => {
    const change = Math.min(SPEEDING_UP_KMH_PER_S, wantedKmh - now.speedKmh);
    const speedKmh = now.speedKmh + Math.max(-BRAKING_KMH_PER_S, change);
    const coveredM = (now.speedKmh + speedKmh) / 2 / 3.6;
    toCornerM -= coveredM;
    if (toCornerM <= 0) {
      bearing += (dice.fraction() - 0.5) * Math.PI;
      toCornerM = dice.between(50, 600);
    }
    bearing = bearingIntoTown(now.place) ?? bearing;
    now = { place: stepFrom(now.place, bearing, coveredM), speedKmh, coveredM };
    return now;
  });
  return moments.slice(0, moments.findLastIndex(({ coveredM }) => coveredM > 0) + 1);
}

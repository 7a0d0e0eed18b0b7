import { expect, it } from 'vitest';
import type { LatLng } from '../api';
import { offsetByM } from '../geo';
import { followVehicle, type Reading, type Track } from './motion';

/** For the full figures: `MOTION_RIDES=50000 npx vitest run motion-street`. */
const RIDES = Number(process.env.MOTION_RIDES ?? 1000);
const REPORT_S = 5;

type Random = (min?: number, max?: number) => number;

function seededRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);
  return (min = 0, max = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  };
}

interface Truth {
  at: number;
  place: LatLng;
  speedKmh: number;
  locked: boolean;
  distanceM: number;
  /** The last moment at which the wheels turned. */
  turnedAt: number;
}

/** Second by second: legs round corners, red lights, long stops and locked pauses. */
function ride(random: Random): Truth[] {
  const place = { lat: 41.3874, lng: 2.1686 };
  let now: Truth = { at: 0, place, speedKmh: 0, locked: true, distanceM: 0, turnedAt: -1 };
  let heading = random(0, 2 * Math.PI);
  const seconds = [now];
  const spend = (count: number, goalKmh: number, locked = false): void => {
    for (let second = 0; second < count || (goalKmh === 0 && now.speedKmh > 0); second++) {
      const speedKmh = now.speedKmh + Math.max(-10, Math.min(6, goalKmh - now.speedKmh));
      const stepM = (now.speedKmh + speedKmh) / 7.2;
      if (random() < stepM / 400) heading += random(-1, 1) * (Math.PI / 2);
      const at = now.at + 1000;
      now = {
        at,
        place: offsetByM(now.place, stepM * Math.sin(heading), stepM * Math.cos(heading)),
        speedKmh: speedKmh < 0.01 ? 0 : speedKmh,
        locked,
        distanceM: now.distanceM + stepM,
        turnedAt: stepM > 0 ? at : now.turnedAt,
      };
      seconds.push(now);
    }
  };
  spend(random(5, 200), 0, true);
  spend(random(5, 60), 0);
  for (let legs = random(1, 14); legs > 0; legs--) {
    spend(random(20, 120), random(15, 50));
    spend(random() < 0.1 ? random(60, 600) : random(5, 60), 0);
    if (random() > 0.08) continue;
    spend(random(60, 900), 0, true);
    spend(random(5, 30), 0);
  }
  spend(600, 0, true);
  return seconds;
}

/** A receiver whose drift has a memory of about a minute, and whose faults last a while. */
function receiver(random: Random): (truth: Truth) => LatLng | null {
  const sigmaM = random() < 0.3 ? 20 : random(0, 20);
  const noiseM = (): number =>
    sigmaM * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(random(0, 2 * Math.PI));
  let [eastM, northM, lastAt, faultEndsAt] = [0, 0, -Infinity, 0];
  let held: LatLng | null = null;
  return ({ at, place }) => {
    if (at < faultEndsAt) return held;
    const kept = Math.exp((lastAt - at) / 60_000);
    lastAt = at;
    eastM = kept * eastM + Math.sqrt(1 - kept ** 2) * noiseM();
    northM = kept * northM + Math.sqrt(1 - kept ** 2) * noiseM();
    const fix = offsetByM(place, eastM, northM);
    const luck = random();
    if (luck < 0.01) {
      const [jumpM, angle] = [10 ** random(1.5, 6.5), random(0, 2 * Math.PI)];
      return offsetByM(fix, jumpM * Math.sin(angle), jumpM * Math.cos(angle));
    }
    if (luck < 0.016) {
      faultEndsAt = at + 10 ** random(4, 6);
      held = luck < 0.013 ? fix : luck < 0.015 ? null : { lat: 0, lng: 0 };
    }
    return fix;
  };
}

function judgeRide(seed: number): Record<string, boolean> {
  const random = seededRandom(seed);
  const hasOdometer = seed % 2 === 0;
  const seconds = ride(random);
  const fixOf = receiver(random);
  const faults = { overbilled: false, falselyStill: false, falselyCarried: false };
  let track = null as Track | null;
  let [dueAt, silentUntil, wasLocked, hadSilence] = [0, 0, true, false];
  for (const truth of seconds) {
    const { at, speedKmh, locked, turnedAt } = truth;
    // A lock turns only on a command, so the vehicle is in touch then.
    if (locked !== wasLocked) dueAt = silentUntil = at;
    wasLocked = locked;
    if (at < dueAt) continue;
    dueAt = at + (locked ? 45 : REPORT_S) * 1000;
    if (at < silentUntil || (at > silentUntil && random() < 0.01)) continue;
    if (random() < 0.002) silentUntil = at + 10 ** random(4, 5.5);
    hadSilence ||= !locked && at - (track?.at ?? at) > 2 * REPORT_S * 1000 && turnedAt > track!.at;
    const reading: Reading = { at, fix: fixOf(truth), speedKmh, locked };
    if (hasOdometer) reading.odometerM = Math.floor(4321 + truth.distanceM);
    track = followVehicle(track, reading);
    faults.overbilled ||= track.riddenAt !== null && track.riddenAt > turnedAt;
    faults.falselyStill ||= track.stillSince !== null && track.stillSince < turnedAt;
    faults.falselyCarried ||= track.carriedAt !== null;
  }
  const trueM = seconds.at(-1)!.distanceM;
  const isOff = Math.abs(track!.distanceM - trueM) > Math.max(50, 0.05 * trueM);
  const kind = hasOdometer ? 'odometer' : hadSilence ? 'silence' : 'speed';
  return {
    ...faults,
    unseen: track!.riddenAt === null,
    isOff,
    [kind]: true,
    [`${kind}Off`]: isOff,
  };
}

it('follows simulated rides through drift, jumps, frozen and missing fixes and silences', () => {
  const counts: Record<string, number> = {};
  for (let seed = 1; seed <= RIDES; seed++) {
    for (const [name, holds] of Object.entries(judgeRide(seed))) {
      counts[name] = (counts[name] ?? 0) + Number(holds);
    }
  }
  if (process.env.MOTION_RIDES) console.info(counts);
  expect(counts).toMatchObject({ overbilled: 0, falselyStill: 0, falselyCarried: 0, unseen: 0 });
  const shareOff = (kind: string): number => counts[`${kind}Off`]! / counts[kind]!;
  expect(shareOff('odometer')).toBeLessThanOrEqual(0.01);
  expect(shareOff('speed')).toBeLessThanOrEqual(0.01);
  // With no odometer, nothing records the corners that were turned in a silence.
  expect(shareOff('silence')).toBeLessThanOrEqual(0.15);
}, 600_000);

import type { Reading } from './reading';

/** Room for one lost report. In a longer gap, a whole ride fits between two speeds of zero. */
export const SHORT_GAP_MS = 12_000;
/** A speed says little about more of a gap than this. Fixes measure the rest. */
const SPEED_HOLDS_MS = 30_000;
/** Late reports arrive together, so the time between them says nothing. */
const BURST_GAP_MS = 500;
const MAX_ODOMETER_STEP_M = 200_000;
/** An odometer that misses this much is stuck, or too coarse to use. */
const MAX_UNCOUNTED_M = 50;
const COARSE_STEP_M = 100;
const TOP_SPEED_KMH = 60;

export interface Wheels {
  speedKmh: number;
  odometerM: number | null;
  /** What the odometer showed before it just fell, in case it springs back. */
  fellFromM: number | null;
  /** What the speed has shown and the odometer has not. */
  uncountedM: number;
}

/** How far the wheels rolled between two readings. A `guess` may be far too little. */
export interface Roll {
  wheels: Wheels;
  rolledM: number;
  source: 'odometer' | 'speed' | 'guess';
}

/** The shortest time in which a distance can be ridden. */
export function leastRidingMs(distanceM: number): number {
  return Math.floor(distanceM * (3600 / TOP_SPEED_KMH));
}

export function firstWheels({ speedKmh, odometerM }: Reading): Wheels {
  return { speedKmh, odometerM: odometerM ?? null, fellFromM: null, uncountedM: 0 };
}

export function rollWheels(before: Wheels, reading: Reading, gapMs: number): Roll {
  const { speedKmh, odometerM = null } = reading;
  const metresAt = (kmh: number): number => (kmh * Math.min(gapMs, SPEED_HOLDS_MS)) / 3600;
  const countedM = odometerStepM(before, odometerM);
  const hasFallen = odometerM !== null && odometerM < (before.odometerM ?? 0);
  const wheels: Wheels = {
    speedKmh,
    odometerM,
    fellFromM: hasFallen ? before.odometerM : null,
    uncountedM: before.uncountedM,
  };
  if (countedM === 0) wheels.uncountedM += metresAt(Math.min(before.speedKmh, speedKmh));
  else if (countedM !== null && countedM % COARSE_STEP_M !== 0) wheels.uncountedM = 0;

  const isTrusted = Math.max(before.uncountedM, wheels.uncountedM) <= MAX_UNCOUNTED_M;
  if (countedM !== null && isTrusted) return { wheels, rolledM: countedM, source: 'odometer' };
  const meanKmh = (before.speedKmh + speedKmh) / 2;
  const isTimed = gapMs <= SHORT_GAP_MS && (gapMs >= BURST_GAP_MS || meanKmh === 0);
  return { wheels, rolledM: metresAt(meanKmh), source: isTimed ? 'speed' : 'guess' };
}

/** Null where the odometer is absent, was reset or rolled back, or leapt absurdly. */
function odometerStepM({ odometerM, fellFromM }: Wheels, nowM: number | null): number | null {
  if (odometerM === null || nowM === null) return null;
  const stepM = nowM - (fellFromM !== null && nowM >= fellFromM ? fellFromM : odometerM);
  return stepM >= 0 && stepM <= MAX_ODOMETER_STEP_M ? stepM : null;
}

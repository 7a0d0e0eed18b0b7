import type { CostLine, Tariff } from '../api';
import { capByDay, type BestPrice, type BestPriceDay } from './best-price';

/** A stretch of time in epoch milliseconds, which includes `from` and excludes `to`. */
export interface Interval {
  from: number;
  to: number;
}

/** One that is still running has no end. */
export interface Stretch {
  from: number;
  to: number | null;
}

export const FREE_TIME_REASONS = ['outage', 'no_connection', 'slow_unlock'] as const;

/** Time in which the vehicle stood and the rider could not reach us or it. It may still be running. */
export interface FreeTime extends Stretch {
  reason: (typeof FREE_TIME_REASONS)[number];
}

export type FreeSeconds = Record<FreeTime['reason'], number>;

export const NO_FREE_SECONDS: FreeSeconds = { outage: 0, no_connection: 0, slow_unlock: 0 };

/** Every unlock takes a moment. Free time below this is as free, but no screen mentions it. */
export const NOTICEABLE_SECONDS = 5;

export const noticeableFreeTime = (freeSeconds: FreeSeconds): FreeTime['reason'][] =>
  FREE_TIME_REASONS.filter((reason) => freeSeconds[reason] >= NOTICEABLE_SECONDS);

export interface MeteredTrip {
  tariff: Tariff;
  startAt: number;
  /** Where the meter stopped, or the present moment for a live meter. */
  endAt: number;
  pauses: readonly Stretch[];
  passes: readonly Interval[];
  freeTime?: readonly FreeTime[];
  bestPrice?: BestPrice | null;
  /** The whole fare comes off: for a faulty vehicle, or until staff have reviewed it. */
  waiver?: 'fault' | 'review' | null;
}

export interface Fare {
  costCents: number;
  /** Time that is free or under a pass has no line. What comes off has a negative one. */
  costLines: CostLine[];
  /** These two count all the time on the meter, under a pass or not. */
  ridingSeconds: number;
  pausedSeconds: number;
  passCoveredSeconds: number;
  freeSeconds: FreeSeconds;
  /** The rider's best-price day as this fare leaves it. */
  day: BestPriceDay | null;
}

const contains = ({ from, to }: Stretch, at: number): boolean =>
  from <= at && at < (to ?? Infinity);

/** Cuts the trip wherever a pause, a pass or free time begins or ends, so that each piece has one rate. */
function cutIntoPieces({ startAt, endAt, pauses, passes, freeTime = [] }: MeteredTrip): Interval[] {
  if (endAt <= startAt) return [];
  const cuts = [...pauses, ...passes, ...freeTime]
    .flatMap(({ from, to }) => [from, to ?? endAt])
    .filter((at) => startAt < at && at < endAt)
    .sort((a, b) => a - b);
  return [startAt, ...cuts].map((from, index) => ({ from, to: cuts[index] ?? endAt }));
}

const secondsIn = (pieces: Interval[]): number =>
  Math.ceil(pieces.reduce((ms, { from, to }) => ms + to - from, 0) / 1000);

function minuteLines(kind: CostLine['kind'], pieces: Interval[], rateCents: number): CostLine[] {
  const minutes = Math.ceil(secondsIn(pieces) / 60);
  return minutes === 0 ? [] : [{ kind, minutes, rateCents, amountCents: minutes * rateCents }];
}

function unlockLines({ tariff, startAt, passes }: MeteredTrip): CostLine[] {
  if (passes.some((pass) => contains(pass, startAt))) return [];
  const feeCents = tariff.unlockFeeCents;
  return [{ kind: 'unlock', minutes: null, rateCents: feeCents, amountCents: feeCents }];
}

const totalOf = (lines: CostLine[]): number =>
  lines.reduce((sum, line) => sum + line.amountCents, 0);

function takeOff(kind: CostLine['kind'], cents: number): CostLine[] {
  return cents > 0 ? [{ kind, minutes: null, rateCents: -cents, amountCents: -cents }] : [];
}

/** The fare by the tariff, before anything comes off. */
function meter(trip: MeteredTrip): Omit<Fare, 'costCents' | 'day'> {
  const isPaused = ({ from }: Interval): boolean => trip.pauses.some((p) => contains(p, from));
  const isRiding = (piece: Interval): boolean => !isPaused(piece);
  const isCovered = ({ from }: Interval): boolean => trip.passes.some((p) => contains(p, from));
  const whyFree = ({ from }: Interval): FreeTime['reason'] | undefined =>
    trip.freeTime?.find((free) => contains(free, from))?.reason;

  const pieces = cutIntoPieces(trip);
  const billed = pieces.filter((piece) => !isCovered(piece) && !whyFree(piece));
  const freeFor = (reason: FreeTime['reason']): number =>
    secondsIn(pieces.filter((piece) => whyFree(piece) === reason));
  return {
    costLines: [
      ...unlockLines(trip),
      ...minuteLines('riding', billed.filter(isRiding), trip.tariff.perMinuteCents),
      ...minuteLines('paused', billed.filter(isPaused), trip.tariff.pausedPerMinuteCents),
    ],
    ridingSeconds: secondsIn(pieces.filter(isRiding)),
    pausedSeconds: secondsIn(pieces.filter(isPaused)),
    passCoveredSeconds: secondsIn(pieces.filter(isCovered)),
    freeSeconds: {
      outage: freeFor('outage'),
      no_connection: freeFor('no_connection'),
      slow_unlock: freeFor('slow_unlock'),
    },
  };
}

/** The one fare function, behind both the live meter and the receipt. */
export function priceTrip(trip: MeteredTrip): Fare {
  const { bestPrice, waiver } = trip;
  const metered = meter(trip);
  const capped =
    bestPrice && capByDay(bestPrice, trip, (endAt) => totalOf(meter({ ...trip, endAt }).costLines));
  const lines = [...metered.costLines, ...takeOff('best_price', capped?.excessCents ?? 0)];
  const costLines = waiver ? [...lines, ...takeOff(waiver, totalOf(lines))] : lines;
  // A held fare counts towards the day, since staff may yet charge it.
  const day = (waiver === 'fault' ? bestPrice?.day : capped?.day) ?? null;
  return { ...metered, costLines, costCents: totalOf(costLines), day };
}

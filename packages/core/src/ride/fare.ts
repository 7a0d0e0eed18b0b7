import type { CostLine, Tariff } from '../api';

/** A stretch of time in epoch milliseconds, which includes `from` and excludes `to`. */
export interface Interval {
  from: number;
  to: number;
}

/** A pause that is still running has no end. */
export interface Pause {
  from: number;
  to: number | null;
}

export interface MeteredTrip {
  tariff: Tariff;
  startAt: number;
  /** Where the meter stopped, or the present moment for a live meter. */
  endAt: number;
  pauses: readonly Pause[];
  passes: readonly Interval[];
}

export interface Fare {
  costCents: number;
  /** Only what is charged for: time under a pass has no line. */
  costLines: CostLine[];
  /** These two count all the time on the meter, under a pass or not. */
  ridingSeconds: number;
  pausedSeconds: number;
  passCoveredSeconds: number;
}

const contains = ({ from, to }: Pause, at: number): boolean => from <= at && at < (to ?? Infinity);

/** Cuts the trip wherever a pause or a pass begins or ends, so that each piece has one rate. */
function cutIntoPieces({ startAt, endAt, pauses, passes }: MeteredTrip): Interval[] {
  if (endAt <= startAt) return [];
  const cuts = [...pauses, ...passes]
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

/** The one fare function, behind both the live meter and the receipt. */
export function priceTrip(trip: MeteredTrip): Fare {
  const isPaused = ({ from }: Interval): boolean => trip.pauses.some((p) => contains(p, from));
  const isRiding = (piece: Interval): boolean => !isPaused(piece);
  const isCovered = ({ from }: Interval): boolean => trip.passes.some((p) => contains(p, from));

  const pieces = cutIntoPieces(trip);
  const billed = pieces.filter((piece) => !isCovered(piece));
  const costLines = [
    ...unlockLines(trip),
    ...minuteLines('riding', billed.filter(isRiding), trip.tariff.perMinuteCents),
    ...minuteLines('paused', billed.filter(isPaused), trip.tariff.pausedPerMinuteCents),
  ];
  return {
    costCents: costLines.reduce((sum, line) => sum + line.amountCents, 0),
    costLines,
    ridingSeconds: secondsIn(pieces.filter(isRiding)),
    pausedSeconds: secondsIn(pieces.filter(isPaused)),
    passCoveredSeconds: secondsIn(pieces.filter(isCovered)),
  };
}

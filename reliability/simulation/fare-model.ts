import type { Tariff } from '@scooter/core/api';

// A second opinion on fares, which shares no code with the product's. Times are epoch milliseconds.

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

export interface Stretch {
  from: number;
  to: number;
}

/** A ride as its rider lived it. */
export interface Diary {
  tripId: string;
  /** When the lock really opened. */
  unlockedAt: number | null;
  /** From asking for a pause, or leaving the vehicle idle for too long, until riding on. */
  pauses: Stretch[];
  /** The parking photo or whatever else stops a meter, or else when the rider found the trip over. */
  stoppedAt: number;
  riddenM: number;
  hasBox: boolean;
  hasOdometer: boolean;
  /** The vehicle said nothing while it was ridden. */
  wasUnheard: boolean;
  wasTowed: boolean;
  /** A fault or a deadline played a part, which may make the ride cheaper. Street noise is neither. */
  isDisturbed: boolean;
}

/** The 24 hours in which a rider's fares add up to no more than a day pass. */
export interface Day {
  from: number;
  spentCents: number;
}

export interface Terms {
  tariff: Tariff;
  /** Bought ones. */
  passes: Stretch[];
  dayPassCents: number;
}

const covers = (stretches: Stretch[], at: number): boolean =>
  stretches.some(({ from, to }) => from <= at && at < to);

function meteredCents({ pauses }: Diary, { tariff, passes }: Terms, { from, to }: Stretch): number {
  const changes = [...pauses, ...passes].flatMap((stretch) => [stretch.from, stretch.to]);
  let [ridingMs, pausedMs] = [0, 0];
  for (let at = from; at < to;) {
    const next = Math.min(to, ...changes.filter((change) => change > at));
    const billedMs = covers(passes, at) ? 0 : next - at;
    if (covers(pauses, at)) pausedMs += billedMs;
    else ridingMs += billedMs;
    at = next;
  }
  return (
    (covers(passes, from) ? 0 : tariff.unlockFeeCents) +
    Math.ceil(ridingMs / MINUTE) * tariff.perMinuteCents +
    Math.ceil(pausedMs / MINUTE) * tariff.pausedPerMinuteCents
  );
}

/** The day that a trip counts towards as it begins. */
export function dayAt(startAt: number, earlier: Day | undefined): Day {
  return earlier && startAt < endOf(earlier) ? earlier : { from: startAt, spentCents: 0 };
}

export const endOf = (day: Day): number => day.from + DAY;

/** What the ride costs if every request takes effect at once, and every report is true. */
export function trueFareCents(diary: Diary, terms: Terms, earlier: Day | undefined): number {
  const { unlockedAt, stoppedAt } = diary;
  if (unlockedAt === null) return 0;
  let [cents, countedCents] = [0, 0];
  for (let day = dayAt(unlockedAt, earlier); ; day = { from: endOf(day), spentCents: 0 }) {
    const to = Math.min(stoppedAt, endOf(day));
    const soFarCents = meteredCents(diary, terms, { from: unlockedAt, to });
    cents += Math.min(soFarCents - countedCents, terms.dayPassCents - day.spentCents);
    if (to === stoppedAt) return cents;
    countedCents = soFarCents;
  }
}

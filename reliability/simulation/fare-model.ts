import type { Tariff } from '@scooter/core/api';

// A second opinion on fares, which shares no code with the product's. Rounds last whole minutes,
// so times here are minutes since 1970, and the model can simply price each one.

export interface Stretch {
  from: number;
  to: number;
}

/** A ride as its rider lived it. */
export interface Diary {
  tripId: string;
  /** When the lock really opened. */
  unlockedAt: number | null;
  /** From asking for a pause until asking to ride on. */
  pauses: Stretch[];
  /** The parking photo, or else when the rider found the trip over. */
  stoppedAt: number;
  /** A fault or a deadline played a part, which may make the ride cheaper and never dearer. */
  isDisturbed: boolean;
}

const covers = (stretches: Stretch[], minute: number): boolean =>
  stretches.some(({ from, to }) => from <= minute && minute < to);

/** What the ride costs if every request takes effect at once. */
export function faultFreeFareCents(diary: Diary, tariff: Tariff, passes: Stretch[]): number {
  const { unlockedAt, stoppedAt, pauses } = diary;
  if (unlockedAt === null) return 0;
  let cents = covers(passes, unlockedAt) ? 0 : tariff.unlockFeeCents;
  for (let minute = unlockedAt; minute < stoppedAt; minute++) {
    if (covers(passes, minute)) continue;
    cents += covers(pauses, minute) ? tariff.pausedPerMinuteCents : tariff.perMinuteCents;
  }
  return cents;
}

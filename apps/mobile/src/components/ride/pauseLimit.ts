import type { Trip } from '@scooter/core/api';

/** As long as a pause may usually last. */
const WARN_AHEAD_MS = 6 * 3_600_000;

/** Whether a pause now ends the trip at once, or could run into the time at which it does. */
export function pauseLimit({ resumableUntil }: Trip, now: number): 'ends' | 'soon' | undefined {
  const leftMs = resumableUntil ? Date.parse(resumableUntil) - now : Infinity;
  if (leftMs <= 0) return 'ends';
  return leftMs <= WARN_AHEAD_MS ? 'soon' : undefined;
}

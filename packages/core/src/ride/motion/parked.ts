import type { Track } from './track';
import { SHORT_GAP_MS } from './wheels';

/** Longer than a red light. */
const SURELY_PARKED_MS = 180_000;

/** An unlocked vehicle that has been quiet for longer may have been ridden off. */
export function isInTouch(track: Track | null, now: number): boolean {
  return track !== null && now - track.at <= SHORT_GAP_MS;
}

/**
 * Whether a lock may be sent that nobody is waiting for. A vehicle that is out of touch, or has only
 * just stopped, may have its rider waiting at a light, unless they asked for a lock at that stop.
 */
export function isSurelyParked(track: Track | null, now: number, lockAskedAt = -Infinity): boolean {
  if (!track || !isInTouch(track, now)) return false;
  if (track.memory.locked) return true;
  if (track.stillSince === null) return false;
  if (track.memory.isUntouched) return true;
  return track.stillSince <= Math.max(lockAskedAt, track.at - SURELY_PARKED_MS);
}

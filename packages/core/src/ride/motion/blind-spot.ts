import { isProven } from './berth';
import type { Sighting } from './position';
import { BEYOND_DRIFT_M, DRIFT_M } from './reading';
import type { BlindSpot, Track } from './track';
import { leastRidingMs, type Roll, SHORT_GAP_MS } from './wheels';

export function noteBlindSpot(next: Track, before: Track, { rolledM, source }: Roll): void {
  const open = next.memory.blindSpot;
  const isSilence = next.at - before.at > SHORT_GAP_MS;
  let hint: BlindSpot['hint'];
  if (source === 'guess') {
    hint = next.motion === 'ridden' || open?.hint === 'ridden' ? 'ridden' : 'none';
  } else if (source === 'odometer' && isSilence && rolledM === 0 && !open) hint = 'stood';
  else return;
  // The wait before an unlock hardly hides a ride: a wrong first fix is the likelier story.
  if (hint !== 'ridden' && before.memory.locked && !isProven(before.memory.berth)) return;
  next.memory.blindSpot = { from: open?.from ?? before.at, to: next.at, hint };
}

/** Lets a fix say what happened in the blind spot, if it can. */
export function settleBlindSpot(next: Track, spot: BlindSpot, sighting: Sighting): void {
  const { memory } = next;
  const { finding, unexplainedM, isRepeat } = sighting;
  if (finding === 'elsewhere') {
    doubt(next);
    next.stillSince = null;
    if (spot.hint === 'ridden') next.locatedAt = null;
  } else if (finding === 'nothing') {
    if (spot.hint !== 'stood') doubt(next);
    else if (memory.locked) memory.blindSpot = null;
  } else if (finding === 'here') {
    // A repeated fix may be frozen. From a steady receiver it is taken as true once locked.
    const isFresh = !isRepeat || (memory.locked && !memory.position.drifts);
    if (isFresh || spot.hint === 'stood') memory.blindSpot = null;
  } else {
    memory.blindSpot = null;
    if (spot.hint === 'ridden' || unexplainedM > BEYOND_DRIFT_M) noteMove(next, spot, unexplainedM);
  }
}

function noteMove(next: Track, { from, to, hint }: BlindSpot, movedM: number): void {
  const { memory } = next;
  if (hint === 'stood') {
    // Towed unlocked, or ridden on a stuck odometer: it is neither billed nor taken for idle.
    doubt(next);
    if (memory.stoppedAt !== null) memory.stoppedAt = Math.max(memory.stoppedAt, to);
    next.stillSince = memory.stoppedAt;
    return;
  }
  next.motion = 'ridden';
  next.distanceM += movedM;
  const riddenAt = Math.min(to, from + leastRidingMs(Math.max(0, movedM - DRIFT_M)));
  next.riddenAt = Math.max(riddenAt, next.riddenAt ?? riddenAt);
}

function doubt(next: Track): void {
  if (next.motion !== 'ridden') next.motion = 'unknown';
}

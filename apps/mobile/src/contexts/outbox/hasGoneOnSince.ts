import type { Trip } from '@scooter/core/api';

/** Whether the trip left its stop after this parking photo, as when another phone rode on. */
export function hasGoneOnSince({ timeline }: Trip, photoTakenAt: string): boolean {
  return timeline.some(
    ({ kind, at }) =>
      (kind === 'resumed' || kind === 'paused') && Date.parse(at) > Date.parse(photoTakenAt),
  );
}

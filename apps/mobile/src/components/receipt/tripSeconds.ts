import type { TripSummary } from '@scooter/core/api';

/** The time on the meter, rounded up as the fare rounds it, so that 01:00 never bills two minutes. */
export function tripSeconds({ startAt, endAt }: TripSummary): number {
  return startAt && endAt ? Math.ceil((Date.parse(endAt) - Date.parse(startAt)) / 1000) : 0;
}

import { DateTime } from 'luxon';
import { dateIn } from '../../platform';
import type { Point } from './tables';

export function todayAt({ timeZone }: Point, now: Date): string {
  return dateIn(timeZone, now);
}

/** The instant at which the point's wall clock shows `time` on `date`. */
export function instantAt({ timeZone }: Point, date: string, time: string): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
}

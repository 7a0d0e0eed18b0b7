import { DateTime } from 'luxon';
import { MINUTE_MS } from './clock';

const latestByZone = new Map<string, { minute: number; date: string }>();

/** As `YYYY-MM-DD`. Converting is slow, and a day can only turn on the minute, so it is done once in one. */
export function dateIn(timeZone: string, now: Date): string {
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  const latest = latestByZone.get(timeZone);
  if (latest?.minute === minute) return latest.date;
  const date = DateTime.fromJSDate(now, { zone: timeZone }).toFormat('yyyy-MM-dd');
  latestByZone.set(timeZone, { minute, date });
  return date;
}

const LOCALE = 'en-GB';
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const instantFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeStyle: 'short' });
const timeFormat = new Intl.DateTimeFormat(LOCALE, { timeStyle: 'medium' });
const clockFormat = new Intl.DateTimeFormat(LOCALE, { timeStyle: 'short' });
// A calendar date parses as midnight UTC, and must not slip a day in another zone.
const dateFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' });
const dayFormat = new Intl.DateTimeFormat(LOCALE, {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export const formatInstant = (iso: string): string => instantFormat.format(new Date(iso));
export const formatTime = (iso: string): string => timeFormat.format(new Date(iso));
export const formatClock = (iso: string): string => clockFormat.format(new Date(iso));
export const formatDate = (date: string): string => dateFormat.format(new Date(date));
export const formatDay = (date: string): string => dayFormat.format(new Date(date));

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function formatDuration(seconds: number): string {
  const whole = Math.round(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(whole % 60)}`;
}

/** A dash until both ends are known. */
export function formatTimeBetween(from: string | null, to: string | null): string {
  return from && to ? formatDuration((Date.parse(to) - Date.parse(from)) / 1000) : '–';
}

export function daysAfter(instant: Date, days: number): Date {
  return new Date(instant.getTime() + days * DAY_MS);
}

export function toUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** The value of a `datetime-local` input, which is in the desk's time zone. */
export function toLocalInput(instant: Date): string {
  const shifted = new Date(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS);
  return shifted.toISOString().slice(0, 16);
}

export function fromLocalInput(value: string): string {
  return new Date(value).toISOString();
}

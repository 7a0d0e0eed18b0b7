// Dates are `YYYY-MM-DD` and belong to no time zone, so the arithmetic is done in UTC days.
const DAY_MS = 86_400_000;

export const dayNumber = (date: string): number => Date.parse(date) / DAY_MS;

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** The day number `months` calendar months on. From the 31st, a shorter month ends on its last day. */
export function dayNumberAfterMonths(date: string, months: number): number {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + months;
  return Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY_MS;
}

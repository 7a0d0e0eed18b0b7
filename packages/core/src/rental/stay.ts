import { addDays, dayNumber, dayNumberAfterMonths } from './calendar';

const MAX_STAY_MONTHS = 12;

export type StayProblem = 'start_in_past' | 'end_not_after_start' | 'too_long';

export function checkStay(startDate: string, endDate: string, today: string): StayProblem | null {
  if (startDate < today) return 'start_in_past';
  if (endDate <= startDate) return 'end_not_after_start';
  if (dayNumber(endDate) > dayNumberAfterMonths(startDate, MAX_STAY_MONTHS)) return 'too_long';
  return null;
}

export interface RentalRates {
  dayCents: number;
  monthCents: number;
}

export interface StayPrice {
  priceCents: number;
  months: number;
  days: number;
}

/** The cheapest mix of calendar months and days that covers the stay. The end date is not charged. */
export function priceStay(startDate: string, endDate: string, rates: RentalRates): StayPrice {
  const mixes = Array.from({ length: MAX_STAY_MONTHS + 1 }, (_, months) => {
    const days = Math.max(0, dayNumber(endDate) - dayNumberAfterMonths(startDate, months));
    return { priceCents: months * rates.monthCents + days * rates.dayCents, months, days };
  });
  return mixes.reduce((best, mix) => (mix.priceCents < best.priceCents ? mix : best));
}

/** What the longer stay costs more, so that extending in steps is no dearer than booking it whole. */
export function priceExtension(
  { startDate, endDate }: { startDate: string; endDate: string },
  newEndDate: string,
  rates: RentalRates,
): number {
  const priceUntil = (date: string): number => priceStay(startDate, date, rates).priceCents;
  return priceUntil(newEndDate) - priceUntil(endDate);
}

/** A motorcycle waits two days for its rider, and never into the day of return. */
export function lastPickUpDate(awaitedFrom: string, endDate: string): string {
  const secondDay = addDays(awaitedFrom, 1);
  return secondDay < endDate ? secondDay : addDays(endDate, -1);
}

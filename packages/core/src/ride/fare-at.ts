import type { Trip } from '../api';
import { priceTrip, type Fare, type Stretch } from './fare';

const inMs = <T extends { from: string; to: string | null }>(
  stretch: T,
): Omit<T, keyof Stretch> & Stretch => ({
  ...stretch,
  from: Date.parse(stretch.from),
  to: stretch.to ? Date.parse(stretch.to) : null,
});

/** What the server would bill if the meter stopped at this moment. */
export function fareAt(trip: Trip, at: number): Fare {
  const { tariff, waiver, bestPrice } = trip;
  return priceTrip({
    tariff,
    waiver,
    startAt: trip.startAt ? Date.parse(trip.startAt) : at,
    endAt: at,
    pauses: trip.pauses.map(inMs),
    passes: trip.passes.map(({ from, to }) => ({ from: Date.parse(from), to: Date.parse(to) })),
    freeTime: trip.freeTime.map(inMs),
    bestPrice: bestPrice && {
      ...bestPrice,
      day: bestPrice.day && { ...bestPrice.day, from: Date.parse(bestPrice.day.from) },
    },
  });
}

import { priceTrip, type Fare, type Pause } from '@scooter/core';
import type { Trip } from '@scooter/core/api';

const toPause = ({ from, to }: Trip['pauses'][number]): Pause => ({
  from: Date.parse(from),
  to: to ? Date.parse(to) : null,
});

/** What the server would bill if the meter stopped at this moment. */
export function fareAt(trip: Trip, at: number): Fare {
  const { tariff, waiver, bestPrice } = trip;
  return priceTrip({
    tariff,
    waiver,
    startAt: trip.startAt ? Date.parse(trip.startAt) : at,
    endAt: at,
    pauses: trip.pauses.map(toPause),
    passes: trip.passes.map(({ from, to }) => ({ from: Date.parse(from), to: Date.parse(to) })),
    freeTime: trip.freeTime.map((stretch) => ({ ...stretch, ...toPause(stretch) })),
    bestPrice: bestPrice && {
      ...bestPrice,
      day: bestPrice.day && { ...bestPrice.day, from: Date.parse(bestPrice.day.from) },
    },
  });
}

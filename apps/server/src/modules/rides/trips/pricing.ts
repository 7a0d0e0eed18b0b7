import { priceTrip } from '@scooter/core';
import type { Db } from '../../../platform';
import { passesEndingAfter } from '../../billing';
import type { Receipt, TripRow } from '../tables';

export type Price = Pick<TripRow, 'costCents' | 'pausedSeconds' | 'passId'> & { receipt: Receipt };

const FREE: Price = {
  costCents: 0,
  pausedSeconds: 0,
  passId: null,
  receipt: { costLines: [], passCoveredSeconds: 0, passes: [] },
};

/** What a trip costs if its meter stops at `endAt`. A vehicle that never unlocked costs nothing. */
export async function priceUntil(db: Db, trip: TripRow, endAt: Date): Promise<Price> {
  const { startAt, tariff, pauses } = trip;
  if (!startAt) return FREE;
  const covering = await passesEndingAfter(db, trip.userId, trip.currency, startAt);
  const passes = covering.map((pass) => ({
    from: pass.startAt.getTime(),
    to: pass.endAt.getTime(),
  }));
  const fare = priceTrip({
    tariff,
    pauses,
    passes,
    startAt: startAt.getTime(),
    endAt: endAt.getTime(),
  });
  const { costCents, pausedSeconds, costLines, passCoveredSeconds } = fare;
  return {
    costCents,
    pausedSeconds,
    passId: covering.find((pass) => pass.startAt <= endAt)?.id ?? null,
    receipt: { costLines, passCoveredSeconds, passes },
  };
}

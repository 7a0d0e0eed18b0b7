import { priceTrip, type BestPrice, type Currency } from '@scooter/core';
import type { Trip } from '@scooter/core/api';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { prepared, type Db } from '../../../platform';
import { passesEndingAfter, type HeldPass } from '../../billing';
import type { Outage } from '../../fleet';
import { bestPriceCapCents } from '../../offers';
import { freeTimeOf } from '../lifecycle/outages';
import { isFreeForFault } from '../lifecycle/steps';
import { trips, type Receipt, type TripRow } from '../tables';

export type Price = Pick<TripRow, 'costCents' | 'pausedSeconds' | 'passId'> & { receipt: Receipt };

const selectLastFare = prepared('last_fare', (db) =>
  db
    .select({ receipt: trips.receipt })
    .from(trips)
    .where(
      and(
        eq(trips.userId, sql.placeholder('userId')),
        eq(trips.currency, sql.placeholder('currency')),
        isNotNull(trips.startAt),
      ),
    )
    .orderBy(desc(trips.id))
    .limit(1),
);

const FREE: Price = {
  costCents: 0,
  pausedSeconds: 0,
  passId: null,
  receipt: { costLines: [], passCoveredSeconds: 0, passes: [] },
};

/** The rider's passes that have any bearing on a trip. */
export async function passesOf(
  db: Db,
  { userId, currency, startAt }: TripRow,
): Promise<HeldPass[]> {
  return startAt ? passesEndingAfter(db, userId, currency, startAt) : [];
}

/** What a trip costs if its meter stops at `endAt`. A vehicle that never unlocked costs nothing. */
export function priceUntil(trip: TripRow, endAt: Date, held: HeldPass[], outages: Outage[]): Price {
  const { startAt, tariff, pauses, bestPrice } = trip;
  if (!startAt) return FREE;
  const period = { from: startAt.getTime(), to: endAt.getTime() };
  const freeTime = freeTimeOf(trip, outages, period);
  const passes = held.map((pass) => ({ from: pass.startAt.getTime(), to: pass.endAt.getTime() }));
  const metered = { tariff, pauses, passes, freeTime, bestPrice, waiver: waiverOf(trip) };
  const {
    costCents,
    pausedSeconds,
    ridingSeconds: _,
    ...receipt
  } = priceTrip({ ...metered, startAt: period.from, endAt: period.to });
  return {
    costCents,
    pausedSeconds,
    passId: held.find((pass) => pass.startAt <= endAt)?.id ?? null,
    receipt: { ...receipt, passes, freeTime },
  };
}

export function waiverOf(trip: TripRow): Trip['waiver'] {
  if (isFreeForFault(trip)) return 'fault';
  return trip.fareReview === 'pending' ? 'review' : null;
}

export function boughtCoverEnd(passes: HeldPass[]): number {
  return passes.findLast(({ isEarned }) => !isEarned)?.endAt.getTime() ?? 0;
}

/** The offer in force as a trip begins. A rider has one trip at a time, so their last one holds their day. */
export async function bestPriceFor(
  db: Db,
  userId: string,
  currency: Currency,
): Promise<BestPrice | null> {
  const capCents = await bestPriceCapCents(db, currency);
  if (capCents === null) return null;
  const [last] = await selectLastFare(db).execute({ userId, currency });
  return { capCents, day: last?.receipt?.day ?? null };
}

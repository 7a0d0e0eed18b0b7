import { createHmac } from 'node:crypto';
import { isLiveTrip } from '@scooter/core';
import type { trip as tripSchema, tripSummary } from '@scooter/core/api';
import { and, asc, desc, gt, lt, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { SECOND_MS, toPage, type Page, type PageQuery } from '../../../platform';
import type { FareDescription } from '../../billing';
import { describeVehicle } from '../../fleet';
import type { RideContext } from '../context';
import { lapseTime } from '../lifecycle/deadlines';
import { trips, type TripEvent, type TripRow } from '../tables';
import { priceUntil, type Price } from './pricing';

export type TripView = z.output<typeof tripSchema>;
export type TripSummaryView = z.output<typeof tripSummary>;

/** Lets its bearer upload one trip's parking photo and do nothing else, so it may outlive a sign-in. */
export function uploadTokenFor(secretKey: string, tripId: string): string {
  return createHmac('sha256', secretKey).update(`parking photo ${tripId}`).digest('base64url');
}

export const photoUrlOf = ({ id }: TripRow): string => `/trips/${id}/photo`;

function summarise(trip: TripRow, fare: FareDescription | undefined): TripSummaryView {
  const leftAt = trip.closedAt && trip.spot;
  return {
    ...trip,
    distanceKm: Math.round(trip.distanceM / 10) / 100,
    endLat: leftAt?.lat ?? null,
    endLng: leftAt?.lng ?? null,
    parkingPhotoUrl: trip.photoKey && photoUrlOf(trip),
    creditUsedCents: fare?.creditUsedCents ?? 0,
    cardChargeCents: fare?.cardChargeCents ?? 0,
  };
}

export async function viewTrip(context: RideContext, trip: TripRow): Promise<TripView> {
  const { db, fleet, billing, config } = context;
  const { receipt, ...price } = await currentPrice(context, trip);
  const wasBilled = trip.startAt && trip.closedAt;
  const fare = wasBilled ? (await billing.fares.describe(db, [trip.id])).get(trip.id) : undefined;
  const vehicle = isLiveTrip(trip.state) ? fleet.get(trip.vehicleId) : undefined;
  return {
    ...trip,
    ...summarise({ ...trip, ...price }, fare),
    costLines: receipt.costLines,
    passCoveredSeconds: receipt.passCoveredSeconds,
    passes: receipt.passes.map(({ from, to }) => ({ from: new Date(from), to: new Date(to) })),
    pauses: trip.pauses.map(({ from, to }) => ({
      from: new Date(from),
      to: to === null ? null : new Date(to),
    })),
    lapsesAt: trip.state === 'starting' ? new Date(lapseTime(trip)) : null,
    vehicle: vehicle ? { ...describeVehicle(vehicle), state: 'in_trip' } : null,
    photoUploadToken: uploadTokenFor(config.secretKey, trip.id),
    unbilledSeconds: unbilledSeconds(trip),
    payment: fare?.payment ?? null,
    timeline: timelineOf(trip),
  };
}

/** A page of trips by id. Each filter that is passed here has an index that ends in the id. */
export async function listTrips(
  { db, billing }: RideContext,
  filter: SQL | undefined,
  query: PageQuery,
  order: 'newest first' | 'oldest first',
): Promise<Page<TripSummaryView>> {
  const [direction, beyond] = order === 'newest first' ? [desc, lt] : [asc, gt];
  const rows = await db
    .select()
    .from(trips)
    .where(and(filter, query.cursor ? beyond(trips.id, query.cursor) : undefined))
    .orderBy(direction(trips.id))
    .limit(query.limit + 1);
  const page = toPage(rows, query);
  const described = await billing.fares.describe(
    db,
    page.items.map(({ id }) => id),
  );
  return { ...page, items: page.items.map((trip) => summarise(trip, described.get(trip.id))) };
}

/** The receipt of a trip that is over, and the meter's reading for a live one. */
function currentPrice(context: RideContext, trip: TripRow): Price | Promise<Price> {
  const { costCents, pausedSeconds, passId, receipt } = trip;
  if (receipt) return { costCents, pausedSeconds, passId, receipt };
  return priceUntil(context.db, trip, context.clock.now());
}

function unbilledSeconds({ endAt, closedAt }: TripRow): number {
  return endAt && closedAt ? Math.floor((closedAt.getTime() - endAt.getTime()) / SECOND_MS) : 0;
}

/** The photo's time can be revised until the finish, so it joins the stored events only here. */
function timelineOf({ timeline, parking }: TripRow): TripView['timeline'] {
  const photo: TripEvent[] = parking?.photoAt ? [{ kind: 'photo_taken', at: parking.photoAt }] : [];
  const afterSlide = timeline.findLastIndex(({ kind }) => kind === 'parked') + 1;
  return timeline
    .toSpliced(afterSlide, 0, ...photo)
    .sort((a, b) => a.at - b.at)
    .map(({ kind, at }) => ({ kind, at: new Date(at) }));
}

import type { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform';
import { bills } from '../bills/tables';
import type { Cities } from '../cities';
import { users } from '../riders/tables';
import { trips } from '../trips/tables';
import { PAGE_SIZE, streamCsv } from './csv';
import { type Period, type Place, restOfPeriod } from './period';

type Row = Awaited<ReturnType<typeof readPage>>[number];

/** The trips that were closed in a period, oldest first. */
export function exportTrips(db: Db, cities: Cities, period: Period): Readable {
  return streamCsv<Row>(
    {
      trip_id: (trip) => trip.id,
      rider_id: (trip) => trip.userId,
      rider_name: (trip) => trip.riderName,
      city: (trip) => cities.get(trip.cityId)?.name,
      plate: (trip) => trip.plate,
      vehicle_type: (trip) => trip.vehicleType,
      state: (trip) => trip.state,
      end_reason: (trip) => trip.endReason,
      start_at: (trip) => trip.startAt,
      end_at: (trip) => trip.endAt,
      paused_seconds: (trip) => trip.pausedSeconds,
      distance_m: (trip) => Math.round(trip.distanceM),
      currency: (trip) => trip.currency,
      cost_cents: (trip) => trip.costCents,
      credit_cents: (trip) => trip.bill?.creditCents ?? 0,
      card_cents: (trip) => trip.bill?.cardCents ?? 0,
      owed_cents: (trip) => trip.bill?.owedCents ?? 0,
      waived_cents: (trip) => trip.bill?.waivedCents ?? 0,
      refunded_cents: (trip) => trip.bill?.refundedCents ?? 0,
    },
    (last) => readPage(db, period, last),
  );
}

function readPage(db: Db, period: Period, last: Place | undefined) {
  const { id, closedAt: at, userId } = trips;
  const { creditCents, cardCents, owedCents, waivedCents, refundedCents } = bills;
  return db
    .select({
      id,
      at,
      userId,
      cityId: trips.cityId,
      plate: trips.plate,
      vehicleType: trips.vehicleType,
      state: trips.state,
      endReason: trips.endReason,
      startAt: trips.startAt,
      endAt: trips.endAt,
      pausedSeconds: trips.pausedSeconds,
      distanceM: trips.distanceM,
      currency: trips.currency,
      costCents: trips.costCents,
      riderName: users.name,
      bill: { creditCents, cardCents, owedCents, waivedCents, refundedCents },
    })
    .from(trips)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(bills, eq(bills.id, id))
    .where(restOfPeriod(period, { at, id }, last))
    .orderBy(at, id)
    .limit(PAGE_SIZE);
}

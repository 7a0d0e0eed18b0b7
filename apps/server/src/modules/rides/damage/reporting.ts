import { SAFETY_PARTS } from '@scooter/core';
import type { damageForm } from '@scooter/core/api';
import { and, eq, gt } from 'drizzle-orm';
import type { z } from 'zod';
import { addMs, DAY_MS, MINUTE_MS, onlyRow, refuse, type Tx } from '../../../platform';
import { lockLiveRider, type LockedRider } from '../../identity';
import type { RideContext } from '../context';
import { note } from '../lifecycle/steps';
import { giveUp, ownReservation, requireActive } from '../reservations/holds';
import { damageReports, type DamageRow, type TripRow } from '../tables';
import { changeTrip } from '../trips/change';
import { repriceEndedTrip } from '../trips/late-finish';
import { amendTrip, loadTrip, lockTripOf } from '../trips/store';

type DamageForm = z.output<typeof damageForm>;
type Subject = Pick<DamageRow, 'tripId'> & { userId: string; vehicleId: string };

const MAX_REPORTS_PER_TRIP = 10;
/** An older trip's report is for the workshop alone, or one rider's history could empty the map. */
const WITHDRAWS_WITHIN_MS = DAY_MS;

/** The rider has not touched the vehicle, so the reservation just ends. */
export function reportFromReservation(
  context: RideContext,
  userId: string,
  reservationId: string,
  form: DamageForm,
): Promise<DamageRow> {
  const { db, clock, fleet } = context;
  return db.transaction(async (tx) => {
    const rider = await lockLiveRider(tx, userId);
    const reservation = await ownReservation(tx, userId, reservationId);
    // It shares its id with its reservation, so a repeat finds it.
    const [earlier] = await tx
      .select()
      .from(damageReports)
      .where(eq(damageReports.id, reservationId));
    if (earlier) return earlier;
    requireActive(reservation, clock.now());

    const { vehicleId } = reservation;
    const isFree = await hasFreeFaultLeft(context, rider, fleet.require(vehicleId).cityId);
    if (
      !(await giveUp(tx, fleet, reservationId, {
        status: 'cancelled',
        cancelReason: 'fault',
        unused: !isFree,
      }))
    )
      throw refuse.reservation_over();
    await withdrawIfUnsafe(context, tx, { userId, vehicleId, tripId: null }, form);
    return store(context, tx, { ...form, id: reservationId, userId, vehicleId, isFree });
  });
}

/** The same words about the same part are one report, however often they are sent. */
export async function reportFromTrip(
  context: RideContext,
  stored: TripRow,
  form: DamageForm,
): Promise<DamageRow> {
  const { db, clock, fleet } = context;
  const { id: tripId, userId, vehicleId } = await changeTrip(context, stored);
  const outages = await fleet.outages(vehicleId);
  const report = await db.transaction(async (tx) => {
    const locked = await lockTripOf(await lockLiveRider(tx, userId), tripId);
    const { rider, trip } = locked;
    const earlier = await tx.select().from(damageReports).where(eq(damageReports.tripId, tripId));
    const same = earlier.find(
      ({ part, description }) => part === form.part && description === (form.description ?? ''),
    );
    if (same) return same;
    if (earlier.length >= MAX_REPORTS_PER_TRIP) throw refuse.too_many_damage_reports();

    const now = clock.now();
    const { faultDistanceM, faultMinutes } = context.cities.require(trip.cityId).settings;
    const isEarly = trip.startAt
      ? trip.distanceM <= faultDistanceM && now <= addMs(trip.startAt, faultMinutes * MINUTE_MS)
      : !trip.closedAt;
    const isFree =
      trip.freeWithinM === null && isEarly && (await hasFreeFaultLeft(context, rider, trip.cityId));
    const reported: TripRow = {
      ...note(trip, 'fault_reported', now.getTime()),
      reportedParts: [...new Set([...trip.reportedParts, form.part])],
      // Far enough to take it back to where it stood. A rider who rides on pays as usual.
      freeWithinM: isFree ? trip.distanceM + faultDistanceM : trip.freeWithinM,
    };
    await (isFree && trip.closedAt
      ? repriceEndedTrip(context, locked, reported, outages)
      : amendTrip(locked, reported));
    if (!trip.closedAt || now <= addMs(trip.closedAt, WITHDRAWS_WITHIN_MS))
      await withdrawIfUnsafe(context, tx, { userId, vehicleId, tripId }, form);
    return store(context, tx, { ...form, tripId, userId, vehicleId, isFree });
  });
  // Catching up ends a trip whose fault came before its unlock.
  await changeTrip(context, await loadTrip(db, tripId));
  return report;
}

async function hasFreeFaultLeft(
  { cities, clock }: RideContext,
  { tx, id }: LockedRider,
  cityId: string,
): Promise<boolean> {
  const isRecent = gt(damageReports.createdAt, addMs(clock.now(), -DAY_MS));
  const used = await tx.$count(
    damageReports,
    and(eq(damageReports.userId, id), damageReports.isFree, isRecent),
  );
  return used < cities.require(cityId).settings.freeFaultsPerDay;
}

async function withdrawIfUnsafe(
  { fleet }: RideContext,
  tx: Tx,
  { userId, vehicleId, tripId }: Subject,
  { part }: DamageForm,
): Promise<void> {
  if (SAFETY_PARTS.includes(part))
    await fleet.withdraw(tx, vehicleId, { by: 'rider', userId, tripId: tripId ?? undefined });
}

async function store(
  { clock }: RideContext,
  tx: Tx,
  report: DamageForm & Omit<typeof damageReports.$inferInsert, 'description' | 'createdAt'>,
): Promise<DamageRow> {
  const values = { ...report, description: report.description ?? '', createdAt: clock.now() };
  return onlyRow(await tx.insert(damageReports).values(values).returning());
}

import { RESERVATION_MINUTES } from '@scooter/core';
import { and, eq, or } from 'drizzle-orm';
import {
  addMs,
  brokenConstraint,
  commonRefusals,
  found,
  MINUTE_MS,
  newId,
  Refusal,
} from '../../platform';
import type { ReservationContext } from './context';
import { giveUp, statusAt } from './holds';
import { refuse } from './refusals';
import { requirementsIn } from './requirements';
import { reservations, type ReservationRow } from './tables';
import type { TakeVehicle } from './take-vehicle';

export interface ReservationRequest {
  userId: string;
  vehicleId: string;
  requestKey: string;
}

const REFUSAL_BY_CONSTRAINT: Record<string, (() => Refusal) | undefined> = {
  reservations_one_per_rider: refuse.ride_in_progress,
  reservations_one_per_vehicle: refuse.vehicle_unavailable,
  reservations_request: commonRefusals.idempotency_key_reused,
};

/**
 * Tries first and asks questions only after a refusal, which keeps the usual case short. The
 * obstacle may be an earlier copy of this request, a hold whose time is up, or a passing lock.
 */
export async function reserve(
  context: ReservationContext,
  request: ReservationRequest,
): Promise<ReservationRow> {
  const first = await attempt(context, request, context.takeTogether);
  if (!(first instanceof Refusal)) return first;
  const repeated = await findEarlierCopy(context, request);
  if (repeated) return repeated;

  await endOverdueHolds(context, request);
  await context.changes.catchUp();
  const second = await attempt(context, request, context.takeAlone);
  if (!(second instanceof Refusal)) return second;
  const overtaken = await findEarlierCopy(context, request);
  if (overtaken) return overtaken;
  throw second;
}

async function attempt(
  context: ReservationContext,
  request: ReservationRequest,
  take: TakeVehicle,
): Promise<ReservationRow | Refusal> {
  try {
    return await checkAndTake(context, request, take);
  } catch (error) {
    const refusal =
      error instanceof Refusal ? error : REFUSAL_BY_CONSTRAINT[brokenConstraint(error) ?? '']?.();
    if (!refusal) throw error;
    return refusal;
  }
}

async function checkAndTake(
  context: ReservationContext,
  request: ReservationRequest,
  take: TakeVehicle,
): Promise<ReservationRow> {
  const { clock, cities, fleet } = context;
  const vehicle = found(fleet.get(request.vehicleId));
  const city = cities.require(vehicle.cityId);
  await context.checkRider(request.userId, requirementsIn(city, clock.now()));
  if (!fleet.isRentable(vehicle.id)) throw refuse.vehicle_unavailable();

  const reservation = newReservation(request, vehicle, clock.now());
  const unusedLimit = city.settings.unusedReservationsPerHour;
  const { isTaken, waitSeconds } = await take({ reservation, unusedLimit });
  if (waitSeconds !== null)
    throw refuse.too_many_unused_reservations({ minutes: Math.ceil(waitSeconds / 60) });
  if (!isTaken) throw refuse.vehicle_unavailable();
  return reservation;
}

function newReservation(
  { userId, vehicleId, requestKey }: ReservationRequest,
  { lat, lng }: Pick<ReservationRow, 'lat' | 'lng'>,
  now: Date,
): ReservationRow {
  return {
    id: newId(),
    userId,
    vehicleId,
    requestKey,
    status: 'active',
    holding: true,
    unused: false,
    reminded: false,
    lat,
    lng,
    createdAt: now,
    expiresAt: addMs(now, RESERVATION_MINUTES * MINUTE_MS),
  };
}

/** The reservation made under this key, or else the one that the rider already has on this vehicle. */
async function findEarlierCopy(
  { db, clock }: ReservationContext,
  { userId, vehicleId, requestKey }: ReservationRequest,
): Promise<ReservationRow | undefined> {
  const rows = await db
    .select()
    .from(reservations)
    .where(
      or(
        eq(reservations.requestKey, requestKey),
        and(eq(reservations.userId, userId), reservations.holding),
      ),
    );
  const keyed = rows.find((row) => row.requestKey === requestKey);
  if (keyed && keyed.vehicleId !== vehicleId) throw commonRefusals.idempotency_key_reused();
  return (
    keyed ??
    rows.find((row) => row.vehicleId === vehicleId && statusAt(row, clock.now()) === 'active')
  );
}

async function endOverdueHolds(
  context: ReservationContext,
  { userId, vehicleId }: ReservationRequest,
): Promise<void> {
  const { db, clock, fleet } = context;
  const holds = await db
    .select()
    .from(reservations)
    .where(
      and(
        reservations.holding,
        or(eq(reservations.userId, userId), eq(reservations.vehicleId, vehicleId)),
      ),
    );
  for (const held of holds) {
    const status = statusAt(held, clock.now());
    if (status === 'expired') await db.transaction((tx) => giveUp(tx, fleet, held.id, status));
    if (status === 'converted') await context.endOverdueTrip(held.vehicleId);
  }
}

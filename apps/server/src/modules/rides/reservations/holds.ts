import type { reservation } from '@scooter/core/api';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { found, prepared, refuse, type Db, type Tx } from '../../../platform';
import { describeVehicle, type Cause, type Fleet } from '../../fleet';
import type { RideContext } from '../context';
import { overlapsOutage } from '../lifecycle/outages';
import { reservations, type ReservationRow } from '../tables';

/** A reservation is over at its deadline, whether or not the sweep has stored that yet. */
export function statusAt(
  { status, expiresAt }: ReservationRow,
  now: Date,
): ReservationRow['status'] {
  return status === 'active' && expiresAt <= now ? 'expired' : status;
}

export function requireActive(reservation: ReservationRow, now: Date): void {
  const status = statusAt(reservation, now);
  if (status === 'converted') throw refuse.reservation_converted();
  if (status !== 'active') throw refuse.reservation_over();
}

const selectOwn = prepared('own_reservation', (db) =>
  db
    .select()
    .from(reservations)
    .where(
      and(
        eq(reservations.id, sql.placeholder('id')),
        eq(reservations.userId, sql.placeholder('userId')),
      ),
    ),
);

/** Someone else's reservation is as missing as an unknown one. */
export async function ownReservation(db: Db, userId: string, id: string): Promise<ReservationRow> {
  const [row] = await selectOwn(db).execute({ id, userId });
  return found(row);
}

const selectHold = prepared('hold_of', (db) =>
  db
    .select()
    .from(reservations)
    .where(and(eq(reservations.userId, sql.placeholder('userId')), reservations.holding)),
);

/** The reservation by which a rider holds a vehicle, also once it has become a trip. */
export async function holdOf(db: Db, userId: string): Promise<ReservationRow | undefined> {
  const [row] = await selectHold(db).execute({ userId });
  return row;
}

/** Lets the vehicle go. Undefined, with nothing done, if the reservation is no longer active. */
export async function giveUp(
  tx: Tx,
  fleet: Fleet,
  id: string,
  ending: { status: 'cancelled' | 'expired' } & Partial<
    Pick<ReservationRow, 'unused' | 'cancelReason'>
  >,
): Promise<ReservationRow | undefined> {
  const [released] = await tx
    .update(reservations)
    .set({ holding: false, unused: true, ...ending })
    .where(and(eq(reservations.id, id), eq(reservations.status, 'active')))
    .returning();
  if (!released) return undefined;
  const isByRider = ending.status === 'cancelled' && ending.cancelReason !== 'withdrawn';
  const cause: Cause = { by: isByRider ? 'rider' : 'server', userId: released.userId };
  await fleet.changeState(tx, released.vehicleId, { from: 'reserved', to: 'available' }, cause);
  return released;
}

/** One that ran out, or was given up, while we were out does not count against its rider. */
export async function letGo(
  { db, clock, fleet }: RideContext,
  reservation: ReservationRow,
): Promise<void> {
  const now = clock.now();
  const life = {
    from: reservation.createdAt.getTime(),
    to: Math.min(now.getTime(), reservation.expiresAt.getTime()),
  };
  const unused = !overlapsOutage(life, await fleet.outages(reservation.vehicleId));
  const status = statusAt(reservation, now) === 'expired' ? 'expired' : 'cancelled';
  await db.transaction((tx) => giveUp(tx, fleet, reservation.id, { status, unused }));
}

/** Passes the hold on to a trip. False if the reservation is no longer active. */
export async function convertReservation(tx: Tx, id: string, now: Date): Promise<boolean> {
  const converted = await tx
    .update(reservations)
    .set({ status: 'converted' })
    .where(
      and(
        eq(reservations.id, id),
        eq(reservations.status, 'active'),
        gt(reservations.expiresAt, now),
      ),
    )
    .returning({ id: reservations.id });
  return converted.length > 0;
}

/** Lets go of a trip's hold on its vehicle and its rider. */
export async function releaseHold(
  tx: Tx,
  vehicleId: string,
  { unused }: { unused: boolean },
): Promise<void> {
  await tx
    .update(reservations)
    .set({ holding: false, unused })
    .where(and(eq(reservations.vehicleId, vehicleId), reservations.holding));
}

export type ReservationView = z.output<typeof reservation>;

export function viewReservation(
  { clock, fleet }: RideContext,
  row: ReservationRow,
): ReservationView {
  const status = statusAt(row, clock.now());
  const vehicle = describeVehicle(fleet.require(row.vehicleId));
  const { id, userId, vehicleId, createdAt, expiresAt, cancelReason } = row;
  return {
    id,
    userId,
    vehicleId,
    createdAt,
    expiresAt,
    status,
    cancelReason,
    vehicle:
      status === 'active'
        ? { ...vehicle, state: 'reserved' }
        : { ...vehicle, lat: row.lat, lng: row.lng },
  };
}

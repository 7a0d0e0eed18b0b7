import type { reservation } from '@scooter/core/api';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { found, prepared, type Db, type Tx } from '../../../platform';
import { describeVehicle, type Cause, type Fleet } from '../../fleet';
import type { RideContext } from '../context';
import { reservations, type ReservationRow } from '../tables';

/** A reservation is over at its deadline, whether or not the sweep has stored that yet. */
export function statusAt(
  { status, expiresAt }: ReservationRow,
  now: Date,
): ReservationRow['status'] {
  return status === 'active' && expiresAt <= now ? 'expired' : status;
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

/** Puts the vehicle back on the map, unless the reservation is no longer active. */
export async function giveUp(
  tx: Tx,
  fleet: Fleet,
  id: string,
  status: 'cancelled' | 'expired',
): Promise<void> {
  const [released] = await tx
    .update(reservations)
    .set({ status, holding: false, unused: true })
    .where(and(eq(reservations.id, id), eq(reservations.status, 'active')))
    .returning();
  if (!released) return;
  const cause: Cause = { by: status === 'expired' ? 'server' : 'rider', userId: released.userId };
  await fleet.changeState(tx, released.vehicleId, { from: 'reserved', to: 'available' }, cause);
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
  const { id, userId, vehicleId, createdAt, expiresAt } = row;
  return {
    id,
    userId,
    vehicleId,
    createdAt,
    expiresAt,
    status,
    vehicle:
      status === 'active'
        ? { ...vehicle, state: 'reserved' }
        : { ...vehicle, lat: row.lat, lng: row.lng },
  };
}

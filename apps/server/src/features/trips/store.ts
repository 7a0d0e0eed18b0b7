import { and, eq, isNull } from 'drizzle-orm';
import { found, type Db } from '../../platform';
import { lockLiveRider, lockRider } from '../riders';
import { trips, type TripRow } from './tables';

export async function loadTrip(db: Db, id: string): Promise<TripRow> {
  const [trip] = await db.select().from(trips).where(eq(trips.id, id));
  return found(trip);
}

/** Someone else's trip is as missing as an unknown one. */
export async function loadOwnTrip(db: Db, userId: string, id: string): Promise<TripRow> {
  const trip = await loadTrip(db, id);
  return found(trip.userId === userId ? trip : null);
}

export async function liveTripOn(db: Db, vehicleId: string): Promise<TripRow | undefined> {
  const [trip] = await db
    .select()
    .from(trips)
    .where(and(eq(trips.vehicleId, vehicleId), isNull(trips.closedAt)));
  return trip;
}

/** The trip as it is now, locked after its rider, for a change that is part of a wider transaction. */
export async function lockTrip(tx: Db, { id, userId }: TripRow): Promise<TripRow> {
  await lockRider(tx, userId);
  return selectForUpdate(tx, userId, id);
}

/** Like `lockTrip`, for a rider's own request. */
export async function lockOwnTrip(tx: Db, userId: string, id: string): Promise<TripRow> {
  await lockLiveRider(tx, userId);
  return selectForUpdate(tx, userId, id);
}

async function selectForUpdate(tx: Db, userId: string, id: string): Promise<TripRow> {
  const [trip] = await tx
    .select()
    .from(trips)
    .where(and(eq(trips.id, id), eq(trips.userId, userId)))
    .for('no key update');
  return found(trip);
}

/** Writes what differs. Null, with nothing written, if the stored trip is no longer `before`. */
export async function writeTrip(db: Db, before: TripRow, after: TripRow): Promise<TripRow | null> {
  const next = { ...after, version: before.version + 1 };
  const changed = Object.entries(next).filter(
    ([key, value]) => value !== before[key as keyof TripRow],
  );
  const written = await db
    .update(trips)
    .set(Object.fromEntries(changed))
    .where(and(eq(trips.id, before.id), eq(trips.version, before.version)))
    .returning({ id: trips.id });
  return written.length > 0 ? next : null;
}

/** Changes a trip that `lockTrip` gave. */
export async function amendTrip(
  tx: Db,
  locked: TripRow,
  changes: Partial<TripRow>,
): Promise<TripRow> {
  return found(await writeTrip(tx, locked, { ...locked, ...changes }));
}

import type { LatLng } from '@scooter/core/api';
import { and, asc, desc, eq, isNull, sql } from 'drizzle-orm';
import { found, placeholdersFor, prepared, valuesOf, type Db, type Tx } from '../../../platform';
import { placesReportedLate } from '../../fleet';
import { lockRider, type LockedRider } from '../../identity';
import { tripPoints, trips, type TripRow } from '../tables';

const givenId = sql.placeholder('id');
const selectTrip = prepared('trip', (db) => db.select().from(trips).where(eq(trips.id, givenId)));
const selectLive = prepared('live_trip', (db) =>
  db
    .select()
    .from(trips)
    .where(and(eq(trips.vehicleId, givenId), isNull(trips.closedAt))),
);
const selectLast = prepared('last_trip', (db) =>
  db.select().from(trips).where(eq(trips.vehicleId, givenId)).orderBy(desc(trips.id)).limit(1),
);

const selectOwner = prepared('trip_owner', (db) =>
  db.select({ userId: trips.userId }).from(trips).where(eq(trips.id, givenId)),
);
const selectLocked = prepared('lock_trip', (db) =>
  db
    .select()
    .from(trips)
    .where(and(eq(trips.id, givenId), eq(trips.userId, sql.placeholder('userId'))))
    .for('no key update'),
);

/** The reads behind every request and report. */
export async function loadTrip(db: Db, id: string): Promise<TripRow> {
  const [trip] = await selectTrip(db).execute({ id });
  return found(trip);
}

/** Someone else's trip is as missing as an unknown one. */
export async function loadOwnTrip(db: Db, userId: string, id: string): Promise<TripRow> {
  const trip = await loadTrip(db, id);
  return found(trip.userId === userId ? trip : null);
}

export async function liveTripOn(db: Db, vehicleId: string): Promise<TripRow | undefined> {
  const [trip] = await selectLive(db).execute({ id: vehicleId });
  return trip;
}

export async function lastTripOn(db: Db, vehicleId: string): Promise<TripRow | undefined> {
  const [trip] = await selectLast(db).execute({ id: vehicleId });
  return trip;
}

export async function tripIdOf(db: Db, reservationId: string): Promise<string | null> {
  const [trip] = await db
    .select({ id: trips.id })
    .from(trips)
    .where(eq(trips.reservationId, reservationId));
  return trip?.id ?? null;
}

export async function routeOf(db: Db, trip: TripRow): Promise<LatLng[]> {
  const heard = await db
    .select({ at: tripPoints.at, lat: tripPoints.lat, lng: tripPoints.lng })
    .from(tripPoints)
    .where(eq(tripPoints.tripId, trip.id))
    .orderBy(asc(tripPoints.version));
  const points = [...heard, ...(await placesReportedLate(db, trip))]
    .sort((a, b) => Number(a.at) - Number(b.at))
    .map(({ lat, lng }) => ({ lat, lng }));
  const { startLat: lat, startLng: lng } = trip;
  return lat === null || lng === null ? points : [{ lat, lng }, ...points];
}

/** A trip as it is now, locked after its rider, for a change that is part of a wider transaction. */
export interface LockedTrip {
  rider: LockedRider;
  trip: TripRow;
}

export async function lockTrip(tx: Tx, id: string): Promise<LockedTrip> {
  const [owned] = await selectOwner(tx).execute({ id });
  return lockTripOf(await lockRider(tx, found(owned).userId), id);
}

export async function lockTripOf(rider: LockedRider, id: string): Promise<LockedTrip> {
  const [trip] = await selectLocked(rider.tx).execute({ id, userId: rider.id });
  return { rider, trip: found(trip) };
}

const prepareUpdate = (name: string, fields: string[]) =>
  prepared(name, (db) =>
    db
      .update(trips)
      .set(placeholdersFor(fields))
      .where(and(eq(trips.id, givenId), eq(trips.version, sql.placeholder('knownVersion'))))
      .returning({ id: trips.id }),
  );

/** A trip's steps change only so many sets of fields, and each set gets its statement. */
const updates = new Map<string, ReturnType<typeof prepareUpdate>>();

function updateOf(fields: string[]): ReturnType<typeof prepareUpdate> {
  const key = fields.join();
  const update = updates.get(key) ?? prepareUpdate(`write_trip_${updates.size}`, fields);
  updates.set(key, update);
  return update;
}

/** Writes what differs. Null, with nothing written, if the stored trip is no longer `before`. */
export async function writeTrip(db: Db, before: TripRow, after: TripRow): Promise<TripRow | null> {
  const next = { ...after, version: before.version + 1 };
  const changed = Object.entries(next).filter(
    ([key, value]) => value !== before[key as keyof TripRow],
  );
  const written = await updateOf(changed.map(([field]) => field))(db).execute({
    ...valuesOf(trips, Object.fromEntries(changed)),
    id: before.id,
    knownVersion: before.version,
  });
  return written.length > 0 ? next : null;
}

/** Changes a trip that `lockTrip` gave. */
export async function amendTrip(
  { rider, trip }: LockedTrip,
  changes: Partial<TripRow>,
): Promise<TripRow> {
  return found(await writeTrip(rider.tx, trip, { ...trip, ...changes }));
}

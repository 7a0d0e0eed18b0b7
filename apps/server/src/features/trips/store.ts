import { and, eq, isNull, sql } from 'drizzle-orm';
import { found, placeholdersFor, prepared, valuesOf, type Db } from '../../platform';
import { lockLiveRider, lockRider } from '../riders';
import { trips, type TripRow } from './tables';

const givenId = sql.placeholder('id');
const selectTrip = prepared('trip', (db) => db.select().from(trips).where(eq(trips.id, givenId)));
const selectLive = prepared('live_trip', (db) =>
  db
    .select()
    .from(trips)
    .where(and(eq(trips.vehicleId, givenId), isNull(trips.closedAt))),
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
export class TripReader {
  constructor(private readonly db: Db) {}

  async load(id: string): Promise<TripRow> {
    const [trip] = await selectTrip(this.db).execute({ id });
    return found(trip);
  }

  /** Someone else's trip is as missing as an unknown one. */
  async loadOwn(userId: string, id: string): Promise<TripRow> {
    const trip = await this.load(id);
    return found(trip.userId === userId ? trip : null);
  }

  async liveOn(vehicleId: string): Promise<TripRow | undefined> {
    const [trip] = await selectLive(this.db).execute({ id: vehicleId });
    return trip;
  }
}

/** The trip as it is now, locked after its rider, for a change that is part of a wider transaction. */
export async function lockTrip(tx: Db, id: string): Promise<TripRow> {
  const [owned] = await selectOwner(tx).execute({ id });
  const { userId } = found(owned);
  await lockRider(tx, userId);
  return selectForUpdate(tx, userId, id);
}

/** Like `lockTrip`, for a rider's own request. */
export async function lockOwnTrip(tx: Db, userId: string, id: string): Promise<TripRow> {
  await lockLiveRider(tx, userId);
  return selectForUpdate(tx, userId, id);
}

async function selectForUpdate(tx: Db, userId: string, id: string): Promise<TripRow> {
  const [trip] = await selectLocked(tx).execute({ id, userId });
  return found(trip);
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
  tx: Db,
  locked: TripRow,
  changes: Partial<TripRow>,
): Promise<TripRow> {
  return found(await writeTrip(tx, locked, { ...locked, ...changes }));
}

import { eq, sql } from 'drizzle-orm';
import { found, prepared, refuse, type Db, type Tx } from '../../../platform';
import { users, type Rider } from '../tables';

const selectForUpdate = prepared('lock_rider', (db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
);

declare const LOCK: unique symbol;

/** Proof that `tx` holds this rider's lock. Only `lockRider` makes one. */
export type LockedRider = Rider & { readonly tx: Tx; readonly [LOCK]: true };

/** Makes changes to one rider's records take turns. It is the first lock that a transaction takes. */
export async function lockRider(tx: Tx, userId: string): Promise<LockedRider> {
  const [rider] = await selectForUpdate(tx).execute({ userId });
  return { ...found(rider), tx } as LockedRider;
}

/** For a rider's own request, which must not write anything behind a deletion that overtook it. */
export async function lockLiveRider(tx: Tx, userId: string): Promise<LockedRider> {
  const rider = await lockRider(tx, userId);
  if (rider.deletedAt) throw refuse.not_signed_in();
  return rider;
}

export async function requireRider(db: Db, userId: string): Promise<Rider> {
  const [rider] = await db.select().from(users).where(eq(users.id, userId));
  return found(rider);
}

import { eq, sql } from 'drizzle-orm';
import { commonRefusals, found, prepared, type Db } from '../../platform';
import { users, type Rider } from './tables';

const selectForUpdate = prepared('lock_rider', (db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
);

/** Makes changes to one rider's records take turns. It is the first lock that a transaction takes. */
export async function lockRider(tx: Db, userId: string): Promise<Rider> {
  const [rider] = await selectForUpdate(tx).execute({ userId });
  return found(rider);
}

/** For a rider's own request, which must not write anything behind a deletion that overtook it. */
export async function lockLiveRider(tx: Db, userId: string): Promise<Rider> {
  const rider = await lockRider(tx, userId);
  if (rider.deletedAt) throw commonRefusals.not_signed_in();
  return rider;
}

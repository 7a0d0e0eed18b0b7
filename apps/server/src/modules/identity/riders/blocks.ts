import { and, eq, isNull } from 'drizzle-orm';
import { found, type Tx } from '../../../platform';
import { licenceBlocks, users, type LicenceRow, type Rider } from '../tables';
import type { LockedRider } from './lock';

/** What staff typed for the first block went with that account. */
const INHERITED_REASON = 'An earlier account with this licence was blocked.';

/** Null lifts the block, also from the licences that the rider no longer holds. */
export async function setBlock(
  tx: Tx,
  userId: string,
  blockedReason: string | null,
): Promise<Rider> {
  const [rider] = await tx
    .update(users)
    .set({ blockedReason })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning();
  if (blockedReason === null)
    await tx.delete(licenceBlocks).where(eq(licenceBlocks.userId, userId));
  return found(rider);
}

/** For licences that the rider gives up. A rejected one may be someone else's, so it takes no block. */
export async function leaveBlockOn(rider: LockedRider, givenUp: LicenceRow[]): Promise<void> {
  if (rider.blockedReason === null) return;
  const userId = rider.id;
  for (const { fingerprint } of givenUp.filter(({ status }) => status !== 'rejected')) {
    await rider.tx
      .insert(licenceBlocks)
      .values({ fingerprint, userId })
      .onConflictDoUpdate({ target: licenceBlocks.fingerprint, set: { userId } });
  }
}

/** For a licence that staff have found to be the rider's. Until then it is only a typed number. */
export async function inheritBlockOf(
  { tx, id: userId, blockedReason }: LockedRider,
  { fingerprint }: LicenceRow,
): Promise<void> {
  const inherited = await tx
    .update(licenceBlocks)
    .set({ userId })
    .where(eq(licenceBlocks.fingerprint, fingerprint))
    .returning();
  if (inherited.length > 0) await setBlock(tx, userId, blockedReason ?? INHERITED_REASON);
}

import { and, eq, ne, notInArray } from 'drizzle-orm';
import { onlyRow, refuse, type Tx } from '../../../platform';
import { licenceHolders, licences } from '../tables';

export async function claimNumber(tx: Tx, userId: string, fingerprint: string): Promise<void> {
  const rows = await tx
    .insert(licenceHolders)
    .values({ fingerprint, userId })
    // An update that changes nothing, to get the holder's row back.
    .onConflictDoUpdate({ target: licenceHolders.fingerprint, set: { fingerprint } })
    .returning();
  if (onlyRow(rows).userId !== userId) throw refuse.licence_in_use();
}

/** Frees the numbers that the rider no longer has a pending or approved licence for. */
export async function releaseNumbers(tx: Tx, userId: string): Promise<void> {
  const held = tx
    .select({ fingerprint: licences.fingerprint })
    .from(licences)
    .where(and(eq(licences.userId, userId), ne(licences.status, 'rejected')));
  await tx
    .delete(licenceHolders)
    .where(and(eq(licenceHolders.userId, userId), notInArray(licenceHolders.fingerprint, held)));
}

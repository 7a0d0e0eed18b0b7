import { eq } from 'drizzle-orm';
import type { Db } from '../../../platform';
import { licences, type LicenceRow } from '../tables';

export type HeldLicences = Partial<Record<LicenceRow['status'] | 'latest', LicenceRow>>;

/** A rider's licences by status, and the one that they sent last. */
export async function heldLicences(db: Db, userId: string): Promise<HeldLicences> {
  const rows = await db.select().from(licences).where(eq(licences.userId, userId));
  const held: HeldLicences = Object.fromEntries(rows.map((row) => [row.status, row]));
  // A decision removes what it outdates, so this is also their order in time.
  return { ...held, latest: held.pending ?? held.rejected ?? held.approved };
}

/** The change of name or birth date that the rider asked for last, unless staff have granted it. */
export function openDetailsOf(licence: LicenceRow | undefined): LicenceRow['newDetails'] {
  return licence && licence.status !== 'approved' ? licence.newDetails : null;
}

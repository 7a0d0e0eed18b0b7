import { isLicenceValidOn, utcDateOf } from '@scooter/core';
import type { licence } from '@scooter/core/api';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Platform } from '../../../platform';
import { licences, type LicenceRow } from '../tables';

export type LicenceView = z.output<typeof licence>;

/** Riders and staff fetch the photos from different routes. */
type Viewer = 'rider' | 'staff';

/** No city is in view here, so `expired` goes by the UTC date. Reserving goes by the city's. */
export function toView(row: LicenceRow, now: Date, viewer: Viewer): LicenceView {
  const { id, userId, number, expiry, categories, rejectReason, reviewedAt, createdAt } = row;
  const photosUrl = viewer === 'rider' ? `/me/licence/${id}` : `/ops/licences/${id}/photos`;
  const hasExpired = row.status === 'approved' && !isLicenceValidOn(expiry, utcDateOf(now));
  return {
    id,
    userId,
    number,
    expiry,
    categories,
    frontPhotoUrl: `${photosUrl}/front`,
    backPhotoUrl: `${photosUrl}/back`,
    status: hasExpired ? 'expired' : row.status,
    rejectReason,
    reviewedAt,
    createdAt,
  };
}

/** `licence` is the one sent last. */
export async function readLicences(
  { db, clock }: Platform,
  userId: string,
  viewer: Viewer,
): Promise<{ licence: LicenceView | null; hasValidLicence: boolean }> {
  const rows = await db.select().from(licences).where(eq(licences.userId, userId));
  // Approving a licence removes its forerunner, so one that is not approved is always the newer.
  const latest = rows.find(({ status }) => status !== 'approved') ?? rows[0];
  const view = (row: LicenceRow): LicenceView => toView(row, clock.now(), viewer);
  return {
    licence: latest ? view(latest) : null,
    hasValidLicence: rows.some((row) => view(row).status === 'approved'),
  };
}

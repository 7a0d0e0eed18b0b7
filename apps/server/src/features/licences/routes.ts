import { utcDateOf } from '@scooter/core';
import { and, eq } from 'drizzle-orm';
import { found, HOUR_MS, type Platform } from '../../platform';
import type { Photos } from '../photos';
import { readLicenceForm } from './form';
import type { Licences } from './licences';
import { toView } from './read';
import { licences as table } from './tables';

const UPLOADS_PER_RIDER = { max: 30, windowMs: HOUR_MS };

export function addLicenceRoutes(
  { db, http, clock, limits }: Platform,
  { licences, photos }: { licences: Licences; photos: Photos },
): void {
  http.route('POST /me/licence', async ({ userId, request }) => {
    await limits.spend(`licence uploads by ${userId}`, UPLOADS_PER_RIDER);
    const form = await readLicenceForm(request, utcDateOf(clock.now()));
    return toView(await licences.submit(userId, form), clock.now(), 'rider');
  });

  http.route('GET /me/licence/:id/:side', async ({ userId, params: { id, side } }) => {
    const [licence] = await db
      .select()
      .from(table)
      .where(and(eq(table.id, id), eq(table.userId, userId)));
    return photos.read(found(licence)[`${side}Key`]);
  });
}

import { and, eq, isNull } from 'drizzle-orm';
import { CONFIDENTIAL, found, type Db, type Platform } from '../../../platform';
import { readLicences } from '../licences/view';
import { users, type Rider } from '../tables';
import { requireRider } from './lock';
import { searchRiders } from './search';

export function addRiderDeskRoutes(platform: Platform): void {
  const { db, http } = platform;
  http.route('GET /ops/riders', ({ query }) => searchRiders(db, query));
  http.route('GET /ops/riders/:id', async ({ params }) => ({
    ...(await requireRider(db, params.id)),
    ...(await readLicences(platform, params.id, 'staff')),
  }));
  http.route(
    'POST /ops/riders/:id/block',
    ({ params, body }) => setBlock(db, params.id, body.reason),
    CONFIDENTIAL,
  );
  http.route(
    'POST /ops/riders/:id/unblock',
    ({ params }) => setBlock(db, params.id, null),
    CONFIDENTIAL,
  );
}

async function setBlock(db: Db, userId: string, blockedReason: string | null): Promise<Rider> {
  const [rider] = await db
    .update(users)
    .set({ blockedReason })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning();
  return found(rider);
}

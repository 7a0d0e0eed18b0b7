import { and, eq, isNull } from 'drizzle-orm';
import { found, type Db, type Platform } from '../../platform';
import { readLicences } from '../licences';
import { searchRiders, users, type Rider } from '../riders';

// Both changes are safe to repeat, and a stored answer would keep the rider's name past a deletion.
const NO_REPLAY = { replay: false };

export function addRiderDeskRoutes(platform: Platform): void {
  const { db, http } = platform;
  http.route('GET /ops/riders', ({ query }) => searchRiders(db, query));
  http.route('GET /ops/riders/:id', async ({ params }) => {
    const [rider] = await db.select().from(users).where(eq(users.id, params.id));
    return { ...found(rider), ...(await readLicences(platform, params.id, 'staff')) };
  });
  http.route(
    'POST /ops/riders/:id/block',
    ({ params, body }) => setBlock(db, params.id, body.reason),
    NO_REPLAY,
  );
  http.route(
    'POST /ops/riders/:id/unblock',
    ({ params }) => setBlock(db, params.id, null),
    NO_REPLAY,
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

import { and, eq, gt } from 'drizzle-orm';
import { found, toPage, type Db, type Platform } from '../../platform';
import type { Notifications } from '../notifications';
import type { Photos } from '../photos';
import { users } from '../riders';
import { decisionNotice } from './decision-notice';
import type { Licences } from './licences';
import { toView, type LicenceView } from './read';
import { licences as table, type LicenceRow } from './tables';

interface Needs {
  licences: Licences;
  photos: Photos;
  notifications: Notifications;
}

// A stored answer would keep the licence number past the rider’s deletion.
const NO_REPLAY = { replay: false };

export function addReviewRoutes(
  { db, http, clock }: Platform,
  { licences, photos, notifications }: Needs,
): void {
  const decideAndTell = (decide: (tx: Db) => Promise<LicenceRow>): Promise<LicenceView> =>
    db.transaction(async (tx) => {
      const licence = await decide(tx);
      await notifications.send(tx, licence.userId, decisionNotice(licence));
      return toView(licence, clock.now(), 'staff');
    });

  http.route(
    'POST /ops/licences/:id/approve',
    ({ params }) => decideAndTell((tx) => licences.approve(tx, params.id)),
    NO_REPLAY,
  );
  http.route(
    'POST /ops/licences/:id/reject',
    ({ params, body }) => decideAndTell((tx) => licences.reject(tx, params.id, body.reason)),
    NO_REPLAY,
  );

  http.route('GET /ops/licences', async ({ query }) => {
    const rows = await db
      .select({ licence: table, name: users.name, birthDate: users.birthDate })
      .from(table)
      .innerJoin(users, eq(users.id, table.userId))
      .where(
        and(eq(table.status, 'pending'), query.cursor ? gt(table.id, query.cursor) : undefined),
      )
      .orderBy(table.id)
      .limit(query.limit + 1);
    return toPage(
      rows.map(({ licence, ...rider }) => ({ ...toView(licence, clock.now(), 'staff'), ...rider })),
      query,
    );
  });

  http.route('GET /ops/licences/:id/photos/:side', async ({ params: { id, side } }) => {
    const [licence] = await db.select().from(table).where(eq(table.id, id));
    return photos.read(found(licence)[`${side}Key`]);
  });
}

import { utcDateOf } from '@scooter/core';
import { CONFIDENTIAL, type Platform } from '../../../platform';
import { readLicences } from '../licences/view';
import { setBlock } from './blocks';
import { requireRider } from './lock';
import { searchRiders } from './search';

export function addRiderDeskRoutes({ db, http, clock }: Platform): void {
  http.route('GET /ops/riders', ({ query }) => searchRiders(db, query));
  http.route('GET /ops/riders/:id', async ({ params }) => ({
    ...(await requireRider(db, params.id)),
    ...(await readLicences(db, params.id, utcDateOf(clock.now()), 'staff')),
  }));
  http.route(
    'POST /ops/riders/:id/block',
    ({ params, body }) => db.transaction((tx) => setBlock(tx, params.id, body.reason)),
    CONFIDENTIAL,
  );
  http.route(
    'POST /ops/riders/:id/unblock',
    ({ params }) => db.transaction((tx) => setBlock(tx, params.id, null)),
    CONFIDENTIAL,
  );
}

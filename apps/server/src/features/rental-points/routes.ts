import type { RentalPoint } from '@scooter/core/api';
import { found, type Platform } from '../../platform';
import { listPoints } from './listing';
import { createPoint, updatePoint } from './saving';

export function addRentalPointRoutes({ http, db, clock }: Platform): void {
  const list = async (): Promise<{ items: RentalPoint[] }> => ({
    items: await listPoints(db, clock.now()),
  });
  const one = async (id: string): Promise<RentalPoint> =>
    found((await list()).items.find((point) => point.id === id));

  http.route('GET /rental-points', list);
  http.route('GET /ops/rental-points', list);
  http.route('POST /ops/rental-points', async ({ body }) =>
    one(await db.transaction((tx) => createPoint(tx, body))),
  );
  http.route('PUT /ops/rental-points/:id', async ({ params, body }) => {
    await db.transaction((tx) => updatePoint(tx, params.id, body, clock.now()));
    return one(params.id);
  });
}

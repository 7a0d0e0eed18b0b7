import type { user } from '@scooter/core/api';
import type { z } from 'zod';
import type { Platform } from '../../../platform';
import {
  describeRider,
  lockLiveRider,
  requireRider,
  updateRider,
  type Rider,
} from '../../identity';
import { balancesIn } from '../ledger';

/** The data model puts a rider's credit on their profile, so its routes stand here, above identity. */
export function addProfileRoutes(platform: Platform): void {
  const { db, http, clock, config } = platform;
  const describe = async (rider: Rider): Promise<z.output<typeof user>> => ({
    ...(await describeRider(platform, rider)),
    creditCents: (await balancesIn(db, rider.id, config.defaultCurrency)).creditCents,
  });

  http.route('GET /me', async ({ userId }) => describe(await requireRider(db, userId)));

  http.route('PATCH /me', async ({ userId, body }) =>
    describe(
      await db.transaction(async (tx) =>
        updateRider(await lockLiveRider(tx, userId), body, clock.now()),
      ),
    ),
  );
}

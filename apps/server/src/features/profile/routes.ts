import type { Currency } from '@scooter/core';
import type { user } from '@scooter/core/api';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { onlyRow, type Db, type Platform } from '../../platform';
import { readLicences } from '../licences';
import { lockLiveRider, updateRider, users, type Rider } from '../riders';
import { readTermsVersion } from '../terms';
import { refuse } from './refusals';

interface Needs {
  creditCents: (userId: string, currency: Currency) => Promise<number>;
  hasPaidTrip: (tx: Db, userId: string) => Promise<boolean>;
}

export function addProfileRoutes(platform: Platform, { creditCents, hasPaidTrip }: Needs): void {
  const { db, http, clock, config } = platform;

  const describe = async (rider: Rider): Promise<z.output<typeof user>> => ({
    ...rider,
    ...(await readLicences(platform, rider.id, 'rider')),
    // Sign-in is our own, so there is no other identity to point at.
    authId: rider.id,
    creditCents: await creditCents(rider.id, config.defaultCurrency),
    currentTermsVersion: await readTermsVersion(db),
  });

  http.route('GET /me', async ({ userId }) =>
    describe(onlyRow(await db.select().from(users).where(eq(users.id, userId)))),
  );

  http.route('PATCH /me', async ({ userId, body }) => {
    const updated = await db.transaction(async (tx) => {
      const before = await lockLiveRider(tx, userId);
      const after = await updateRider(tx, before, body, clock.now());
      if (after.referredBy !== before.referredBy && (await hasPaidTrip(tx, userId)))
        throw refuse.referral_too_late();
      return after;
    });
    return describe(updated);
  });
}

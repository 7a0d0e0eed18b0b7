import type { damageReport } from '@scooter/core/api';
import { and, asc, eq, gt, isNull } from 'drizzle-orm';
import type { z } from 'zod';
import { found, onlyRow, refuse, toPage, type Call, type Platform } from '../../platform';
import { lockLiveRider } from '../identity';
import { damageReports, trips } from './tables';
import { lockTripOf } from './trips/store';

const MAX_REPORTS_PER_TRIP = 10;

export function addDamageRoutes(platform: Platform): void {
  const { http, db, clock } = platform;

  http.route('POST /trips/:id/damage', (call) => report(platform, call));

  http.route('GET /ops/damage-reports', async ({ query }) => {
    const { id, tripId, part, description, createdAt, resolvedAt } = damageReports;
    const { userId, vehicleId, plate } = trips;
    const rows = await db
      .select({ id, tripId, part, description, createdAt, userId, vehicleId, plate })
      .from(damageReports)
      .innerJoin(trips, eq(trips.id, tripId))
      .where(and(isNull(resolvedAt), query.cursor ? gt(id, query.cursor) : undefined))
      .orderBy(asc(id))
      .limit(query.limit + 1);
    return toPage(rows, query);
  });

  http.route('POST /ops/damage-reports/:id/resolve', async ({ params }) => {
    const [resolved] = await db
      .update(damageReports)
      .set({ resolvedAt: clock.now() })
      .where(eq(damageReports.id, params.id))
      .returning({ id: damageReports.id });
    found(resolved);
  });
}

/** The same words about the same part are one report, however often they are sent. */
function report(
  { db, clock }: Platform,
  { userId, params, body }: Call<'POST /trips/:id/damage'>,
): Promise<z.output<typeof damageReport>> {
  return db.transaction(async (tx) => {
    const { trip } = await lockTripOf(await lockLiveRider(tx, userId), params.id);
    const { id: tripId, vehicleId, plate } = trip;
    const earlier = await tx.select().from(damageReports).where(eq(damageReports.tripId, tripId));
    const same = earlier.find(
      ({ part, description }) => part === body.part && description === body.description,
    );
    if (!same && earlier.length >= MAX_REPORTS_PER_TRIP) throw refuse.too_many_damage_reports();
    const row =
      same ??
      onlyRow(
        await tx
          .insert(damageReports)
          .values({ ...body, tripId, createdAt: clock.now() })
          .returning(),
      );
    return { ...row, userId, vehicleId, plate };
  });
}

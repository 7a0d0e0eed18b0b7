import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { found, type Platform, toPage } from '../../platform';
import { vehicles } from '../fleet/tables';
import { alerts } from './tables';

export function addAlertRoutes({ http, db, clock }: Platform): void {
  http.route('GET /ops/alerts', async ({ query }) => {
    const { id, kind, vehicleId, tripId, createdAt } = alerts;
    const rows = await db
      .select({ id, kind, vehicleId, tripId, createdAt, plate: vehicles.plate })
      .from(alerts)
      .innerJoin(vehicles, eq(vehicles.id, vehicleId))
      .where(
        and(
          isNull(alerts.closedAt),
          query.kind && eq(kind, query.kind),
          query.cursor === undefined ? undefined : gt(id, query.cursor),
        ),
      )
      .orderBy(id)
      .limit(query.limit + 1);
    return toPage(rows, query);
  });

  http.route('POST /ops/alerts/:id/resolve', async ({ params }) => {
    const [alert] = await db
      .update(alerts)
      .set({ closedAt: sql`coalesce(${alerts.closedAt}, ${clock.now().toISOString()})` })
      .where(eq(alerts.id, params.id))
      .returning({ id: alerts.id });
    found(alert);
  });
}

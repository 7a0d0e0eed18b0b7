import type { AlertKind } from '@scooter/core/api';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { found, toPage, type Platform, type Tx } from '../../../platform';
import { alerts, vehicles } from '../tables';
import type { ConditionKind } from './conditions';

export interface TripAlert {
  kind: Exclude<AlertKind, ConditionKind>;
  vehicleId: string;
  tripId: string;
}

/** Once for each trip and kind, however often it is called. */
export async function raiseAlert(tx: Tx, alert: TripAlert, createdAt: Date): Promise<void> {
  await tx
    .insert(alerts)
    .values({ ...alert, createdAt })
    .onConflictDoNothing();
}

/** For when the cause has gone, such as a photo that arrives late. */
export async function closeAlert(
  tx: Tx,
  { kind, tripId }: Omit<TripAlert, 'vehicleId'>,
  closedAt: Date,
): Promise<void> {
  await tx
    .update(alerts)
    .set({ closedAt })
    .where(and(eq(alerts.tripId, tripId), eq(alerts.kind, kind), isNull(alerts.closedAt)));
}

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

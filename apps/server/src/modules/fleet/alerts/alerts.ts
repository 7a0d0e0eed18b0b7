import type { AlertKind } from '@scooter/core/api';
import { and, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { found, toPage, type Db, type Platform, type Tx } from '../../../platform';
import { stateChanged } from '../history';
import { AWAITING_LOCK } from '../states';
import { alerts, vehicles } from '../tables';
import type { ConditionKind } from './conditions';

export interface TripAlert {
  kind: Exclude<AlertKind, ConditionKind>;
  vehicleId: string;
  tripId: string;
}

/** Once for each trip and kind, however often it is called, unless its cause has gone and come back. */
export async function raiseAlert(tx: Tx, alert: TripAlert, createdAt: Date): Promise<void> {
  await tx
    .insert(alerts)
    .values({ ...alert, createdAt })
    .onConflictDoUpdate({
      target: [alerts.tripId, alerts.kind],
      targetWhere: isNotNull(alerts.tripId),
      set: { createdAt, closedAt: null, curedAt: null },
      setWhere: isNotNull(alerts.curedAt),
    });
}

/** For when the cause has gone, such as a photo that arrives late. */
export async function closeAlert(
  tx: Tx,
  { kind, tripId }: Omit<TripAlert, 'vehicleId'>,
  now: Date,
): Promise<void> {
  await cureAlerts(tx, and(eq(alerts.tripId, tripId), eq(alerts.kind, kind)), now);
}

export async function cureAlerts(db: Db, which: SQL | undefined, now: Date): Promise<void> {
  await db
    .update(alerts)
    .set({ curedAt: now, closedAt: sql`coalesce(${alerts.closedAt}, ${now.toISOString()})` })
    .where(which);
}

export function addAlertRoutes({ http, db, clock, events }: Platform): void {
  // A vehicle that awaited its lock moves on by itself only once it has confirmed one.
  events.on(stateChanged, async (tx, { vehicleId = '', from, by }) => {
    if (from !== AWAITING_LOCK || by !== 'server') return;
    await cureAlerts(
      tx,
      and(eq(alerts.kind, 'no_lock'), isNull(alerts.closedAt), eq(alerts.vehicleId, vehicleId)),
      clock.now(),
    );
  });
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

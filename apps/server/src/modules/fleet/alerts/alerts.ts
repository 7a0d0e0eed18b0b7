import type { AlertKind } from '@scooter/core/api';
import { and, eq, getTableColumns, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { found, toPage, type Db, type Platform, type Tx } from '../../../platform';
import { stateChanged } from '../history';
import { AWAITING_LOCK } from '../states';
import { alerts, vehicles } from '../tables';
import type { ConditionKind } from './conditions';

export interface TripAlert {
  kind: Exclude<AlertKind, ConditionKind | RiderAlert['kind']>;
  vehicleId: string;
  tripId: string;
}

/** Work for the desk, which concerns no shared vehicle. */
export interface RiderAlert {
  kind: 'rental_overdue' | 'refund_failed';
  userId: string;
  /** The booking or the refund. */
  refId: string;
  /** Names no person, since it outlives their account. */
  summary: string;
}

/** Once for each subject and kind, however often it is called, unless its cause has gone and come back. */
export async function raiseAlert(
  tx: Tx,
  alert: TripAlert | RiderAlert,
  createdAt: Date,
): Promise<void> {
  const subject = 'tripId' in alert ? alerts.tripId : alerts.refId;
  await tx
    .insert(alerts)
    .values({ ...alert, createdAt })
    .onConflictDoUpdate({
      target: [subject, alerts.kind],
      targetWhere: isNotNull(subject),
      set: { ...alert, createdAt, closedAt: null, curedAt: null },
      setWhere: isNotNull(alerts.curedAt),
    });
}

/** For when the cause has gone, such as a photo that arrives late. */
export async function closeAlert(
  tx: Tx,
  alert: Omit<TripAlert, 'vehicleId'> | Pick<RiderAlert, 'kind' | 'refId'>,
  now: Date,
): Promise<void> {
  const subject =
    'tripId' in alert ? eq(alerts.tripId, alert.tripId) : eq(alerts.refId, alert.refId);
  await cureAlerts(tx, and(subject, eq(alerts.kind, alert.kind)), now);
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
    const { id, kind, vehicleId } = alerts;
    const rows = await db
      .select({ ...getTableColumns(alerts), plate: vehicles.plate })
      .from(alerts)
      .leftJoin(vehicles, eq(vehicles.id, vehicleId))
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

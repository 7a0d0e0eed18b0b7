import { setImmediate } from 'node:timers/promises';
import { eq, gt, type SQL, sql } from 'drizzle-orm';
import { stampOf } from '../../gateways/vehicles';
import type { Db, Platform } from '../../platform';
import type { Registry } from './registry';
import { vehicleReports, vehicles } from './tables';
import type { StampedReport } from './vehicle';

/** Keyed by vehicle id. The trigger on `vehicles` publishes it too. */
export const VEHICLE_TOPIC = 'vehicle';

const BATCH_SIZE = 2000;

/** Fills the registry, and keeps it in step with the database whichever process changes that. */
export async function followDatabase({ db, changes }: Platform, registry: Registry): Promise<void> {
  await loadAll(db, registry);
  changes.subscribe(VEHICLE_TOPIC, (ids) =>
    ids ? loadSome(db, registry, ids) : loadAll(db, registry),
  );
}

async function loadAll(db: Db, registry: Registry): Promise<void> {
  let lastId = await load(db, registry, undefined);
  while (lastId !== undefined) {
    await setImmediate();
    lastId = await load(db, registry, gt(vehicles.id, lastId));
  }
}

async function loadSome(db: Db, registry: Registry, ids: string[]): Promise<void> {
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    const batch = sql.param(ids.slice(start, start + BATCH_SIZE));
    await load(db, registry, sql`${vehicles.id} = any(${batch}::uuid[])`);
  }
}

/** Loads one batch, and gives its last id. */
async function load(
  db: Db,
  registry: Registry,
  filter: SQL | undefined,
): Promise<string | undefined> {
  const rows = await db
    .select({ stored: vehicles, saved: vehicleReports })
    .from(vehicles)
    .leftJoin(vehicleReports, eq(vehicleReports.vehicleId, vehicles.id))
    .where(filter)
    .orderBy(vehicles.id)
    .limit(BATCH_SIZE);
  for (const { stored, saved } of rows) registry.takeStored(stored, saved && restore(saved));
  return rows.at(-1)?.stored.id;
}

function restore(saved: typeof vehicleReports.$inferSelect): StampedReport {
  const { lat, lng, batteryPct, locked, speedKmh, ordinal } = saved;
  const reportedAtMs = saved.reportedAt.getTime();
  return { lat, lng, batteryPct, locked, speedKmh, reportedAtMs, ordinal, ...stampOf(ordinal) };
}

import { setImmediate } from 'node:timers/promises';
import { followVehicle } from '@scooter/core';
import { gt, sql } from 'drizzle-orm';
import { NO_TIMING } from '../../../gateways/vehicles';
import { prepared, type Db, type Platform } from '../../../platform';
import { vehicleReports, vehicles } from '../tables';
import type { Report } from '../types';
import type { StoredVehicle } from '../vehicle';
import type { Registry } from './registry';

/** Keyed by vehicle id. The trigger on `vehicles` publishes it too. */
export const VEHICLE_TOPIC = 'vehicle';

const BATCH_SIZE = 2000;

const givenIds = sql`any(${sql.placeholder('ids')}::uuid[])`;
const selectVehicles = prepared('vehicles', (db) =>
  db
    .select()
    .from(vehicles)
    .where(sql`${vehicles.id} = ${givenIds}`)
    .orderBy(vehicles.id),
);
const selectReports = prepared('vehicle_reports', (db) =>
  db
    .select()
    .from(vehicleReports)
    .where(sql`${vehicleReports.vehicleId} = ${givenIds}`),
);

/** Fills the registry, and keeps it in step with the database whichever process changes that. */
export async function followDatabase({ db, changes }: Platform, registry: Registry): Promise<void> {
  await loadAll(db, registry);
  changes.subscribe(VEHICLE_TOPIC, (ids) =>
    ids ? loadSome(db, registry, ids) : loadAll(db, registry),
  );
}

async function loadAll(db: Db, registry: Registry): Promise<void> {
  let last: StoredVehicle | undefined;
  do {
    const batch = await db
      .select()
      .from(vehicles)
      .where(last && gt(vehicles.id, last.id))
      .orderBy(vehicles.id)
      .limit(BATCH_SIZE);
    await take(db, registry, batch);
    await setImmediate();
    last = batch.at(-1);
  } while (last);
}

async function loadSome(db: Db, registry: Registry, ids: string[]): Promise<void> {
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    const batch = await selectVehicles(db).execute({ ids: ids.slice(start, start + BATCH_SIZE) });
    await take(db, registry, batch);
  }
}

/** Only a vehicle that is new to this process needs its saved report. */
async function take(db: Db, registry: Registry, batch: StoredVehicle[]): Promise<void> {
  const ids = batch.map(({ id }) => id).filter((id) => !registry.get(id));
  const saved = ids.length > 0 ? await selectReports(db).execute({ ids }) : [];
  const reports = new Map(saved.map((row) => [row.vehicleId, restore(row)]));
  for (const stored of batch) registry.takeStored(stored, reports.get(stored.id) ?? null);
}

function restore(saved: typeof vehicleReports.$inferSelect): Report {
  const { lat, lng, batteryPct, locked, speedKmh, isLocated, timing } = saved;
  const reportedAtMs = saved.reportedAt.getTime();
  const reading = { at: reportedAtMs, fix: isLocated ? { lat, lng } : null, speedKmh, locked };
  const track = followVehicle(null, reading);
  return {
    lat,
    lng,
    batteryPct,
    locked,
    speedKmh,
    reportedAtMs,
    timing: timing ?? NO_TIMING,
    reading,
    track,
  };
}

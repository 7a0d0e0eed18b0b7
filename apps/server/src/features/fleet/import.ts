import { setImmediate } from 'node:timers/promises';
import type { VehicleState, VehicleType } from '@scooter/core';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { type Db, newId, type Platform } from '../../platform';
import { IMPORT_TOPIC } from './loader';
import { vehicles } from './tables';
import type { ImportCounts, Placement, VehicleRow } from './types';

const BATCH_SIZE = 1000;
export const DEFAULT_FULL_RANGE_KM: Record<VehicleType, number> = { scooter: 80, bike: 60 };
const FULL_BATTERY_PCT = 100;
const UNHELD_STATES: VehicleState[] = ['available', 'maintenance'];

type Known = Pick<
  typeof vehicles.$inferSelect,
  'id' | 'type' | 'state' | 'fullRangeKm' | 'placedBatteryPct'
>;

export interface ImportResult extends ImportCounts {
  placements: Placement[];
}

export async function countImport(
  db: Db,
  cityId: string,
  rows: VehicleRow[],
): Promise<ImportCounts> {
  let updated = 0;
  for await (const batch of inBatches(rows)) updated += (await findKnown(db, cityId, batch)).size;
  return { added: rows.length - updated, updated };
}

/** All or nothing. A vehicle that is reserved, in a trip or waiting to lock is left as it is. */
export function writeImport(
  { db, changes }: Platform,
  cityId: string,
  rows: VehicleRow[],
): Promise<ImportResult> {
  if (new Set(rows.map((row) => row.plate)).size < rows.length)
    throw new Error('A plate is repeated');
  return db.transaction(async (tx) => {
    // Two imports into one city take turns, or both would add the same new plate.
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext(${IMPORT_TOPIC}), hashtext(${cityId}))`,
    );
    const placements: Placement[] = [];
    let updated = 0;
    for await (const batch of inBatches(rows)) {
      const known = await findKnown(tx, cityId, batch);
      updated += known.size;
      placements.push(
        ...(await addNew(tx, cityId, batch, known)),
        ...(await updateKnown(tx, batch, known)),
      );
    }
    await changes.publish(tx, IMPORT_TOPIC, [cityId]);
    return { added: rows.length - updated, updated, placements };
  });
}

/** Lets other requests run between batches. */
async function* inBatches(rows: VehicleRow[]): AsyncGenerator<VehicleRow[]> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    yield rows.slice(start, start + BATCH_SIZE);
    await setImmediate();
  }
}

async function findKnown(db: Db, cityId: string, rows: VehicleRow[]): Promise<Map<string, Known>> {
  const { id, plate, type, state, fullRangeKm, placedBatteryPct } = vehicles;
  const plates = sql.param(rows.map((row) => row.plate));
  const known = await db
    .select({ id, plate, type, state, fullRangeKm, placedBatteryPct })
    .from(vehicles)
    .where(and(eq(vehicles.cityId, cityId), sql`${plate} = any(${plates}::text[])`));
  return new Map(known.map((vehicle) => [vehicle.plate, vehicle]));
}

async function addNew(
  tx: Db,
  cityId: string,
  rows: VehicleRow[],
  known: Map<string, Known>,
): Promise<Placement[]> {
  const added = rows.filter((row) => !known.has(row.plate)).map((row) => toRecord(row, undefined));
  if (added.length === 0) return [];
  await tx.execute(sql`
    insert into ${vehicles}
      (id, city_id, plate, type, state, full_range_km, placed_lat, placed_lng, placed_battery_pct)
    select id, ${cityId}::uuid, plate, type, state, "fullRangeKm", lat, lng, "batteryPct" from ${given(added)}`);
  return added;
}

async function updateKnown(
  tx: Db,
  rows: VehicleRow[],
  known: Map<string, Known>,
): Promise<Placement[]> {
  const updates = rows.flatMap((row) => {
    const vehicle = known.get(row.plate);
    return vehicle && UNHELD_STATES.includes(vehicle.state)
      ? { row, record: toRecord(row, vehicle) }
      : [];
  });
  if (updates.length === 0) return [];
  // Rows that would not change are not locked, so riders can still reserve them meanwhile.
  await tx.execute(sql`
    update ${vehicles} as old
    set (type, full_range_km, placed_lat, placed_lng, placed_battery_pct)
      = (given.type, "fullRangeKm", lat, lng, "batteryPct")
    from ${given(updates.map(({ record }) => record))}
    where old.id = given.id and old.state in ${UNHELD_STATES}
      and (old.type, full_range_km, placed_lat, placed_lng, placed_battery_pct)
        <> (given.type, "fullRangeKm", lat, lng, "batteryPct")`);
  return updates.map(({ row, record }) => ({ ...record, batteryPct: row.batteryPct }));
}

type VehicleRecord = Required<VehicleRow> & { id: string };

function toRecord(row: VehicleRow, known: Known | undefined): VehicleRecord {
  const { plate, type, lat, lng, state = 'available' } = row;
  const usualRangeKm = known?.type === type ? known.fullRangeKm : DEFAULT_FULL_RANGE_KM[type];
  const batteryPct = Math.floor(row.batteryPct ?? known?.placedBatteryPct ?? FULL_BATTERY_PCT);
  return {
    id: known?.id ?? newId(),
    plate,
    type,
    state,
    lat,
    lng,
    batteryPct,
    fullRangeKm: row.fullRangeKm ?? usualRangeKm,
  };
}

const given = (records: VehicleRecord[]): SQL => sql`
  json_to_recordset(${JSON.stringify(records)}::text::json) as given (
    id uuid, plate text, type text, state text, "fullRangeKm" float8, lat float8, lng float8, "batteryPct" int)`;

import type { VehicleState, VehicleType } from '@scooter/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { newId, type Db, type Tx } from '../../../platform';
import { vehicles } from '../tables';
import type { Placement, VehicleRow } from '../types';

export const DEFAULT_FULL_RANGE_KM: Record<VehicleType, number> = { scooter: 80, bike: 60 };
const FULL_BATTERY_PCT = 100;
const UNHELD_STATES: VehicleState[] = ['available', 'maintenance'];

type Known = Pick<
  typeof vehicles.$inferSelect,
  'id' | 'type' | 'state' | 'fullRangeKm' | 'placedBatteryPct'
>;
type VehicleRecord = Required<VehicleRow> & { id: string; plateKey: string };

/** Plates that differ only in case are one vehicle's. */
export const plateKeyOf = ({ plate }: Pick<VehicleRow, 'plate'>): string => plate.toUpperCase();

/** The rows' vehicles that the city already has, by plate key. */
export async function findKnown(
  db: Db,
  cityId: string,
  rows: VehicleRow[],
): Promise<Map<string, Known>> {
  const { id, plateKey, type, state, fullRangeKm, placedBatteryPct } = vehicles;
  const known = await db
    .select({ id, plateKey, type, state, fullRangeKm, placedBatteryPct })
    .from(vehicles)
    .where(
      and(
        eq(vehicles.cityId, cityId),
        sql`${plateKey} = any(${sql.param(rows.map(plateKeyOf))}::text[])`,
      ),
    );
  return new Map(known.map((vehicle) => [vehicle.plateKey, vehicle]));
}

/** A vehicle that is reserved, in a trip or waiting to lock is left as it is. */
export const isHeld = ({ state }: Known): boolean => !UNHELD_STATES.includes(state);

export async function writeBatch(tx: Tx, cityId: string, rows: VehicleRow[]): Promise<Placement[]> {
  const known = await findKnown(tx, cityId, rows);
  const added: VehicleRecord[] = [];
  const updated: VehicleRecord[] = [];
  const placements: Placement[] = [];
  for (const row of rows) {
    const vehicle = known.get(plateKeyOf(row));
    if (vehicle && isHeld(vehicle)) continue;
    const record = toRecord(row, vehicle);
    (vehicle ? updated : added).push(record);
    placements.push({ id: record.id, lat: row.lat, lng: row.lng, batteryPct: row.batteryPct });
  }
  if (added.length > 0) await insert(tx, cityId, added);
  if (updated.length > 0) await update(tx, updated);
  return placements;
}

function toRecord(row: VehicleRow, known: Known | undefined): VehicleRecord {
  const { plate, type, lat, lng, state = 'available' } = row;
  const usualRangeKm = known?.type === type ? known.fullRangeKm : DEFAULT_FULL_RANGE_KM[type];
  return {
    id: known?.id ?? newId(),
    plate,
    plateKey: plateKeyOf(row),
    type,
    state,
    lat,
    lng,
    batteryPct: Math.floor(row.batteryPct ?? known?.placedBatteryPct ?? FULL_BATTERY_PCT),
    fullRangeKm: row.fullRangeKm ?? usualRangeKm,
  };
}

const given = (records: VehicleRecord[]): SQL => sql`
  json_to_recordset(${JSON.stringify(records)}::text::json) as given (
    id uuid, plate text, "plateKey" text, type text, state text,
    "fullRangeKm" float8, lat float8, lng float8, "batteryPct" int)`;

async function insert(tx: Tx, cityId: string, records: VehicleRecord[]): Promise<void> {
  await tx.execute(sql`
    insert into ${vehicles} (id, city_id, plate, plate_key, type, state,
      full_range_km, placed_lat, placed_lng, placed_battery_pct)
    select id, ${cityId}::uuid, plate, "plateKey", type, state, "fullRangeKm", lat, lng, "batteryPct"
    from ${given(records)}`);
}

async function update(tx: Tx, records: VehicleRecord[]): Promise<void> {
  await tx.execute(sql`
    update ${vehicles} as vehicle
    set (type, full_range_km, placed_lat, placed_lng, placed_battery_pct)
      = (given.type, "fullRangeKm", lat, lng, "batteryPct")
    from ${given(records)}
    where vehicle.id = given.id and vehicle.state in ${UNHELD_STATES}`);
}

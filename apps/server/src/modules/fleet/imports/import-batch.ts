import { plateKey, type VehicleType } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { sql, type SQL } from 'drizzle-orm';
import { newId, type Tx } from '../../../platform';
import { BY_SERVER, vehicleEdited, type Cause } from '../history';
import { withChanges, type Changes } from '../life/changes';
import { Owners } from '../life/identity';
import { vehicles, type vehicleImportBatches } from '../tables';
import type { Placement, VehicleRow } from '../types';
import type { StoredVehicle } from '../vehicle';
import { matchRow } from './match';

export const DEFAULT_FULL_RANGE_KM: Record<VehicleType, number> = { scooter: 80, bike: 60 };
const FULL_BATTERY_PCT = 100;

const WRITTEN = [
  'plate',
  'plateKey',
  'isDuplicate',
  'type',
  'model',
  'vin',
  'imei',
  'profile',
  'needsCheck',
  'state',
  'fullRangeKm',
  'placedLat',
  'placedLng',
  'placedBatteryPct',
] as const;
type VehicleRecord = Pick<StoredVehicle, 'id' | (typeof WRITTEN)[number]>;

/** A row whose vehicle was taken by a rider, or edited, since the file was checked is left out. */
export async function writeBatch(
  tx: Tx,
  { cityId, staffId, rows }: typeof vehicleImportBatches.$inferSelect,
  { centre, now }: { centre: LatLng; now: Date },
): Promise<Placement[]> {
  const owners = await Owners.find(tx, cityId, rows, { lock: true });
  const cause: Cause = staffId ? { by: 'staff', staffId } : BY_SERVER;
  const added: VehicleRecord[] = [];
  const updated: VehicleRecord[] = [];
  const placements = new Map<string, Placement>();
  for (const row of rows) {
    const match = matchRow(row, cityId, owners);
    let record: VehicleRecord;
    if (match.kind === 'new') {
      added.push((record = newRecord(row, centre)));
    } else if (match.kind === 'known' && !placements.has(match.vehicle.id)) {
      const { vehicle, changes } = match;
      updated.push((record = updatedRecord(row, vehicle, changes)));
      if (Object.keys(changes).length > 0)
        tx.record(vehicleEdited, { ...cause, vehicleId: vehicle.id, cityId, changes });
    } else continue;
    const { id, placedLat: lat, placedLng: lng } = record;
    const place = row.lat === undefined ? {} : { lat, lng };
    placements.set(id, { id, ...place, batteryPct: row.batteryPct });
  }
  if (added.length > 0) await insert(tx, added, cityId, now);
  if (updated.length > 0) await update(tx, updated);
  return [...placements.values()];
}

/** One with no position waits at the city's centre for its first report. */
function newRecord(row: VehicleRow, centre: LatLng): VehicleRecord {
  const { plate, type, model = null, vin = null, imei = null, profile = null } = row;
  return {
    id: newId(),
    plate,
    plateKey: plateKey(plate),
    isDuplicate: false,
    type,
    model,
    vin,
    imei,
    profile,
    needsCheck: imei !== null && !row.isChecked,
    state: row.state ?? 'available',
    fullRangeKm: row.fullRangeKm ?? DEFAULT_FULL_RANGE_KM[type],
    placedLat: row.lat ?? centre.lat,
    placedLng: row.lng ?? centre.lng,
    placedBatteryPct: Math.floor(row.batteryPct ?? FULL_BATTERY_PCT),
  };
}

function updatedRecord(row: VehicleRow, known: StoredVehicle, changes: Changes): VehicleRecord {
  const { type } = row;
  const usualRangeKm = known.type === type ? known.fullRangeKm : DEFAULT_FULL_RANGE_KM[type];
  return {
    ...withChanges(known, changes),
    type,
    fullRangeKm: row.fullRangeKm ?? usualRangeKm,
    placedLat: row.lat ?? known.placedLat,
    placedLng: row.lng ?? known.placedLng,
    placedBatteryPct: Math.floor(row.batteryPct ?? known.placedBatteryPct),
  };
}

const WRITTEN_COLUMNS = sql`plate, plate_key, is_duplicate, type, model, vin, imei, profile,
  needs_check, state, full_range_km, placed_lat, placed_lng, placed_battery_pct`;
const GIVEN_VALUES = sql.raw(WRITTEN.map((field) => `given."${field}"`).join(', '));
const GIVEN_TYPES = sql.raw(
  WRITTEN.map((field) => `"${field}" ${vehicles[field].getSQLType()}`).join(', '),
);

/** One parameter for the whole batch, which is several times quicker to build than a list of values. */
const given = (records: VehicleRecord[]): SQL =>
  sql`json_to_recordset(${JSON.stringify(records)}::text::json) as given (id uuid, ${GIVEN_TYPES})`;

async function insert(tx: Tx, records: VehicleRecord[], cityId: string, now: Date): Promise<void> {
  await tx.execute(sql`
    insert into ${vehicles} (id, city_id, idle_since, ${WRITTEN_COLUMNS})
    select id, ${cityId}::uuid, ${now.toISOString()}::timestamptz, ${GIVEN_VALUES}
    from ${given(records)}`);
}

async function update(tx: Tx, records: VehicleRecord[]): Promise<void> {
  await tx.execute(sql`
    update ${vehicles} as vehicle set (${WRITTEN_COLUMNS}) = (${GIVEN_VALUES})
    from ${given(records)} where vehicle.id = given.id`);
}

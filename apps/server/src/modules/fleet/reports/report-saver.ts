import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { coalesce, MINUTE_MS, SECOND_MS, type Db, type Platform } from '../../../platform';
import { vehicleReports } from '../tables';
import type { Report } from '../types';
import { isLost, type TrackedVehicle } from '../vehicle';

const SAVE_EVERY_MS = 15 * SECOND_MS;
/** A heartbeat that says nothing new is saved only this often. */
const RESAVE_AFTER_MS = 5 * MINUTE_MS;
/** Small, because requests wait while a batch is serialised. */
const BATCH_SIZE = 250;

const saysTheSame = (a: Report, b: Report): boolean =>
  a.lat === b.lat &&
  a.lng === b.lng &&
  a.batteryPct === b.batteryPct &&
  a.locked === b.locked &&
  (a.track.locatedAt === null) === (b.track.locatedAt === null) &&
  a.speedKmh === b.speedKmh;

function toRow(vehicle: TrackedVehicle): object {
  const { id, lat, lng, batteryPct, report } = vehicle;
  const { locked, speedKmh, timing, reportedAtMs } = report ?? {};
  return {
    id,
    lat,
    lng,
    batteryPct,
    locked,
    speedKmh,
    isLocated: !isLost(vehicle),
    timing,
    reportedAtMs,
  };
}

/** Writes last reports behind, so that a process that starts has a map before any vehicle speaks. */
export class ReportSaver {
  private readonly db: Db;
  private readonly unsaved: TrackedVehicle[] = [];
  /** Those whose lock has turned since it was last written, with the report that showed it. */
  private readonly turned = new Map<TrackedVehicle, Report>();
  private readonly writeTurned = coalesce(() => this.write([...this.turned.keys()]));

  constructor(platform: Platform) {
    this.db = platform.db;
    platform.jobs.chore('save vehicle reports', SAVE_EVERY_MS, () => this.save());
    platform.onClose(() =>
      this.save().catch((err: unknown) =>
        platform.log.warn({ err }, 'last vehicle reports not saved'),
      ),
    );
  }

  note(vehicle: TrackedVehicle, report: Report, previous: Report | null): void {
    if (report.locked !== (previous?.locked ?? true)) this.turned.set(vehicle, report);
    const isRecentlySaved = report.reportedAtMs - vehicle.savedAtMs < RESAVE_AFTER_MS;
    if (previous && isRecentlySaved && saysTheSame(report, previous)) return;
    vehicle.savedAtMs = report.reportedAtMs;
    this.enqueue(vehicle);
  }

  /** Does not wait for the next save if the vehicle's lock has turned. Callers share one write. */
  saveLock(vehicle: TrackedVehicle): Promise<void> | undefined {
    return this.turned.has(vehicle) ? this.writeTurned() : undefined;
  }

  private enqueue(vehicle: TrackedVehicle): void {
    if (!vehicle.isUnsaved) this.unsaved.push(vehicle);
    vehicle.isUnsaved = true;
  }

  /** Saves what is waiting now. What arrives meanwhile waits for the next time. */
  private async save(): Promise<void> {
    for (let left = this.unsaved.length; left > 0; left -= BATCH_SIZE) {
      const batch = this.unsaved.splice(0, Math.min(left, BATCH_SIZE));
      for (const vehicle of batch) vehicle.isUnsaved = false;
      await this.write(batch).catch((error: unknown) => {
        for (const vehicle of batch) this.enqueue(vehicle);
        throw error;
      });
      await setImmediate();
    }
  }

  /** Every process saves what it hears: the id order avoids deadlocks, and the guard going back in time. */
  private async write(batch: TrackedVehicle[]): Promise<void> {
    const rows = JSON.stringify(batch.map(toRow));
    const turns = batch.map((vehicle) => this.turned.get(vehicle));
    await this.db.execute(sql`
      insert into ${vehicleReports} as saved
        (vehicle_id, lat, lng, battery_pct, locked, speed_kmh, is_located, timing, reported_at)
      select id, lat, lng, "batteryPct", locked, "speedKmh", "isLocated", timing,
        to_timestamp("reportedAtMs" / 1000)
      from json_to_recordset(${rows}::text::json) as heard (
        id uuid, lat float8, lng float8, "batteryPct" int, locked boolean, "speedKmh" float8,
        "isLocated" boolean, timing jsonb, "reportedAtMs" float8)
      order by id
      on conflict (vehicle_id) do update set
        lat = excluded.lat, lng = excluded.lng, battery_pct = excluded.battery_pct,
        locked = excluded.locked, speed_kmh = excluded.speed_kmh, is_located = excluded.is_located,
        timing = excluded.timing, reported_at = excluded.reported_at
      where excluded.reported_at >= saved.reported_at`);
    for (const [index, vehicle] of batch.entries())
      if (this.turned.get(vehicle) === turns[index]) this.turned.delete(vehicle);
  }
}

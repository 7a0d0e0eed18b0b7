import { setImmediate } from 'node:timers/promises';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { stampOf } from '../../gateways/vehicles';
import type { Db, Platform } from '../../platform';
import type { Registry } from './registry';
import { vehicleReports, vehicles } from './tables';
import type { StampedReport } from './vehicle';

/** Keyed by vehicle. The trigger on `vehicles` publishes it. */
const STATE_TOPIC = 'vehicle';
/** Keyed by city. */
export const IMPORT_TOPIC = 'fleet-import';

const BATCH_SIZE = 1000;
const RETRY_MS = 1000;

type SavedReport = typeof vehicleReports.$inferSelect;

/** Keeps the registry in step with the database, whichever process changed it. */
export class Loader {
  private readonly db: Db;
  private readonly staleCityIds = new Set<string>();
  /** One read at a time, so that an earlier read can never overwrite a later one. */
  private readonly inTurn = pLimit(1);
  /** Reads the imports that the change feed has told of. It runs apart from the feed, which riders wait on. */
  readonly loadImports: () => Promise<unknown>;

  constructor(
    { db, changes, jobs }: Platform,
    private readonly registry: Registry,
  ) {
    this.db = db;
    this.loadImports = jobs.sweep('load imported vehicles', RETRY_MS, () => this.loadStaleCity());
    changes.subscribe(STATE_TOPIC, (ids) => (ids ? this.loadByIds(ids) : this.loadAll()));
    changes.subscribe(IMPORT_TOPIC, (cityIds) => {
      for (const cityId of cityIds ?? []) this.staleCityIds.add(cityId);
      void this.loadImports();
    });
  }

  loadAll(): Promise<void> {
    return this.loadInOrder('id', undefined);
  }

  private async loadByIds(ids: string[]): Promise<void> {
    await this.load(sql`${vehicles.id} = any(${sql.param(ids)}::uuid[])`, 'id', ids.length);
  }

  private async loadStaleCity(): Promise<boolean> {
    const [cityId] = this.staleCityIds;
    if (cityId === undefined) return false;
    this.staleCityIds.delete(cityId);
    try {
      await this.loadInOrder('plate', eq(vehicles.cityId, cityId));
    } catch (error) {
      this.staleCityIds.add(cityId);
      throw error;
    }
    return true;
  }

  private async loadInOrder(key: 'id' | 'plate', filter: SQL | undefined): Promise<void> {
    let last = await this.load(filter, key, BATCH_SIZE);
    while (last !== undefined) {
      await setImmediate();
      last = await this.load(and(filter, gt(vehicles[key], last)), key, BATCH_SIZE);
    }
  }

  /** Gives the last row's key. */
  private load(
    filter: SQL | undefined,
    key: 'id' | 'plate',
    limit: number,
  ): Promise<string | undefined> {
    return this.inTurn(async () => {
      const rows = await this.db
        .select({ stored: vehicles, report: vehicleReports })
        .from(vehicles)
        .leftJoin(vehicleReports, eq(vehicleReports.vehicleId, vehicles.id))
        .where(filter)
        .orderBy(vehicles[key])
        .limit(limit);
      for (const { stored, report } of rows)
        this.registry.takeStored(stored, report && restore(report));
      return rows.at(-1)?.stored[key];
    });
  }
}

function restore({
  lat,
  lng,
  batteryPct,
  locked,
  speedKmh,
  reportedAt,
  ordinal,
}: SavedReport): StampedReport {
  const { sentAt, boot, seq } = stampOf(ordinal);
  return {
    lat,
    lng,
    batteryPct,
    locked,
    speedKmh,
    reportedAtMs: reportedAt.getTime(),
    ordinal,
    sentAt,
    boot,
    seq,
  };
}

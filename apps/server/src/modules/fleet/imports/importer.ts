import { setImmediate } from 'node:timers/promises';
import { latLng, text, vehicleType } from '@scooter/core/api';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { SECOND_MS, type Platform, type Tx } from '../../../platform';
import { VEHICLE_TOPIC } from '../registry/loader';
import { vehicleImportBatches } from '../tables';
import type { ImportCounts, ImportListener, Placement, VehicleRow } from '../types';
import { findKnown, isHeld, plateKeyOf, writeBatch } from './import-batch';

const BATCH_SIZE = 500;
const RESUME_EVERY_MS = 5 * SECOND_MS;

const writableRows = z.array(
  latLng.extend({
    plate: text(100),
    type: vehicleType,
    batteryPct: z.number().min(0).max(100).optional(),
    fullRangeKm: z.number().positive().optional(),
    state: z.enum(['available', 'maintenance']).optional(),
  }),
);

/**
 * An import is all or nothing, yet no transaction may be long enough to hold up riders. So the rows
 * are checked and then queued in one quick transaction, and written from the queue a batch at a time.
 * If the process dies, any other finishes the queue.
 */
export class Importer {
  /** For the sandbox, which puts a twin where each batch says. The import waits for it. */
  readonly listeners: ImportListener[] = [];
  private readonly writeQueued: () => Promise<unknown>;

  constructor(private readonly platform: Platform) {
    this.writeQueued = platform.jobs.sweep('write imported vehicles', RESUME_EVERY_MS, () =>
      this.writeNext(),
    );
  }

  /** Plates must not repeat. This process knows the vehicles by the time it resolves. */
  async run(cityId: string, rows: VehicleRow[], { dryRun = false } = {}): Promise<ImportCounts> {
    const { db, changes } = this.platform;
    if (new Set(rows.map(plateKeyOf)).size < rows.length) throw new Error('A plate is repeated');
    const batches: VehicleRow[][] = [];
    const counts = { added: 0, updated: 0, skipped: 0 };
    for (let start = 0; start < rows.length; start += BATCH_SIZE) {
      const batch = writableRows.parse(rows.slice(start, start + BATCH_SIZE));
      batches.push(batch);
      const known = await findKnown(db, cityId, batch);
      counts.added += batch.length - known.size;
      for (const vehicle of known.values()) counts[isHeld(vehicle) ? 'skipped' : 'updated'] += 1;
      await setImmediate();
    }
    if (!dryRun) {
      await db.transaction((tx) => enqueue(tx, cityId, batches));
      await this.writeQueued();
      // Another process may have written some of the batches.
      await changes.catchUp();
    }
    return counts;
  }

  private async writeNext(): Promise<boolean> {
    const { db } = this.platform;
    if ((await db.$count(vehicleImportBatches)) === 0) return false;
    const placements = await db.transaction((tx) => this.writeOldest(tx));
    for (const listener of this.listeners) await listener(placements);
    return true;
  }

  private async writeOldest(tx: Tx): Promise<Placement[]> {
    // Processes take turns, or two batches could both add the same new plate.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('vehicle import'))`);
    const [batch] = await tx
      .select()
      .from(vehicleImportBatches)
      .orderBy(vehicleImportBatches.id)
      .limit(1);
    if (!batch) return [];
    const placements = await writeBatch(tx, batch.cityId, batch.rows);
    await tx.delete(vehicleImportBatches).where(eq(vehicleImportBatches.id, batch.id));
    await this.platform.changes.publish(
      tx,
      VEHICLE_TOPIC,
      placements.map(({ id }) => id),
    );
    return placements;
  }
}

async function enqueue(tx: Tx, cityId: string, batches: VehicleRow[][]): Promise<void> {
  for (const rows of batches) {
    await tx.insert(vehicleImportBatches).values({ cityId, rows });
    await setImmediate();
  }
}

import type { LatLng } from '@scooter/core/api';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import {
  addMs,
  found,
  SECOND_MS,
  staffRefusal,
  type Platform,
  type Refusal,
  type Tx,
} from '../../../platform';
import { BY_SERVER, handedBack, takenInHand, whereabouts, type Cause } from '../history';
import { requireInService, requireUnheld } from '../life/guards';
import { VEHICLE_TOPIC } from '../registry/loader';
import type { Registry } from '../registry/registry';
import { AWAITING_LOCK, changeState } from '../states';
import { vehicles } from '../tables';
import type { StoredVehicle } from '../vehicle';

const SWEEP_EVERY_MS = 5 * SECOND_MS;
const BATCH_SIZE = 100;

const takenByAnother = (): Refusal =>
  staffRefusal(409, 'job_taken', 'A colleague is working on this vehicle');

export interface Grip {
  /** It is handed back by itself after this. Taking it again never shortens that. */
  forMs: number;
  /** It may stand unlocked for this long. */
  unlockedForMs?: number;
}

/**
 * A vehicle in the hands of one member of staff is in `maintenance`, so no rider can reserve it, and
 * it may be opened and moved without an alarm. Its row's lock decides between colleagues and riders.
 */
export class Handling {
  constructor(
    private readonly platform: Platform,
    private readonly registry: Registry,
  ) {
    platform.jobs.sweep('hand back vehicles', SWEEP_EVERY_MS, () => this.handBackLapsed());
  }

  /** Refuses a vehicle that a rider or a colleague holds. */
  async take(tx: Tx, id: string, staffId: string, { forMs, unlockedForMs }: Grip): Promise<void> {
    const stored = await lockVehicle(tx, id);
    const now = this.platform.clock.now();
    requireUnheld(requireInService(stored));
    if (stored.handledBy !== null && stored.handledBy !== staffId) throw takenByAnother();
    const isNew = stored.handledBy === null;
    const untilMs = Math.max(now.getTime() + forMs, stored.handledUntil?.getTime() ?? 0);
    await this.write(tx, id, {
      handledBy: staffId,
      handledUntil: new Date(untilMs),
      unlockedUntil: unlockedForMs === undefined ? undefined : addMs(now, unlockedForMs),
      // One that was imported in maintenance must stay there afterwards.
      isWithdrawn: isNew && stored.state === 'maintenance' ? true : undefined,
    });
    if (!isNew) return;
    const vehicle = found(this.registry.get(id));
    const cause: Cause = { by: 'staff', staffId };
    tx.record(takenInHand, { ...whereabouts(vehicle), ...cause });
    await changeState(tx, vehicle, { from: stored.state, to: 'maintenance' }, cause);
  }

  /** Does nothing unless this member has it. An unlocked one awaits its lock, like one after a trip. */
  async handBack(tx: Tx, id: string, staffId: string): Promise<void> {
    if ((await lockVehicle(tx, id)).handledBy === staffId)
      await this.letGo(tx, id, { by: 'staff', staffId });
  }

  /** Says where staff have put a vehicle, so that it raises no alarm by turning up there. */
  place(tx: Tx, id: string, { lat, lng }: LatLng): Promise<void> {
    return this.write(tx, id, { placedLat: lat, placedLng: lng });
  }

  private async letGo(tx: Tx, id: string, cause: Cause): Promise<void> {
    const vehicle = found(this.registry.get(id));
    const handledUntil = this.platform.clock.now();
    await this.write(tx, id, { handledBy: null, handledUntil, unlockedUntil: null });
    tx.record(handedBack, { ...whereabouts(vehicle), ...cause });
    const to = vehicle.report?.locked === false ? AWAITING_LOCK : 'available';
    await changeState(tx, vehicle, { from: 'maintenance', to }, cause);
  }

  private async handBackLapsed(): Promise<boolean> {
    const { db, clock, changes } = this.platform;
    const isLapsed = and(isNotNull(vehicles.handledBy), lte(vehicles.handledUntil, clock.now()));
    const lapsed = await db
      .select({ id: vehicles.id })
      .from(vehicles)
      .where(isLapsed)
      .limit(BATCH_SIZE);
    if (lapsed.length === 0) return false;
    for (const { id } of lapsed) {
      await db.transaction(async (tx) => {
        const { handledBy, handledUntil } = await lockVehicle(tx, id);
        if (handledBy && handledUntil && handledUntil <= clock.now())
          await this.letGo(tx, id, BY_SERVER);
      });
    }
    await changes.catchUp();
    return true;
  }

  private async write(tx: Tx, id: string, fields: Partial<StoredVehicle>): Promise<void> {
    await tx.update(vehicles).set(fields).where(eq(vehicles.id, id));
    await this.platform.changes.publish(tx, VEHICLE_TOPIC, [id]);
  }
}

export async function lockVehicle(tx: Tx, id: string): Promise<StoredVehicle> {
  const [stored] = await tx.select().from(vehicles).where(eq(vehicles.id, id)).for('no key update');
  return found(stored);
}

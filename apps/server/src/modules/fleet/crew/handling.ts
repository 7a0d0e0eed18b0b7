import type { LatLng } from '@scooter/core/api';
import { and, isNotNull, lte } from 'drizzle-orm';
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
import type { Registry } from '../registry/registry';
import { AWAITING_LOCK, changeState } from '../states';
import { lockVehicle, writeVehicle } from '../stored';
import { vehicles } from '../tables';
import type { StoredVehicle } from '../vehicle';

const SWEEP_EVERY_MS = 5 * SECOND_MS;
const BATCH_SIZE = 100;

const takenByAnother = (): Refusal =>
  staffRefusal(409, 'job_taken', 'A colleague is working on this vehicle');

export interface Grip {
  /** It is handed back by itself after this. One that stays picked up keeps any longer time. */
  forMs: number;
  /** It may stand unlocked for this long. */
  unlockedForMs?: number;
  isPickedUp?: boolean;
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

  /** Refuses a vehicle that a rider or a colleague holds. Gives it as it was before. */
  async take(tx: Tx, id: string, staffId: string, grip: Grip): Promise<StoredVehicle> {
    const stored = await lockVehicle(tx, id);
    const now = this.platform.clock.now();
    requireUnheld(requireInService(stored));
    if (stored.handledBy !== null && stored.handledBy !== staffId) throw takenByAnother();
    const isNew = stored.handledBy === null;
    const { forMs, unlockedForMs, isPickedUp = stored.isPickedUp } = grip;
    const keptMs = isPickedUp ? (stored.handledUntil?.getTime() ?? 0) : 0;
    await writeVehicle(this.platform, tx, id, {
      handledBy: staffId,
      handledUntil: new Date(Math.max(now.getTime() + forMs, keptMs)),
      isPickedUp,
      unlockedUntil: unlockedForMs === undefined ? undefined : addMs(now, unlockedForMs),
      // One that was imported in maintenance must stay there afterwards.
      isWithdrawn: isNew && stored.state === 'maintenance' ? true : undefined,
    });
    if (!isNew) return stored;
    const vehicle = found(this.registry.get(id));
    const cause: Cause = { by: 'staff', staffId };
    tx.record(takenInHand, { ...whereabouts(vehicle), ...cause });
    await changeState(tx, vehicle, { from: stored.state, to: 'maintenance' }, cause);
    return stored;
  }

  /** Does nothing unless this member has it. An unlocked one awaits its lock, like one after a trip. */
  async handBack(tx: Tx, id: string, staffId: string): Promise<void> {
    if ((await lockVehicle(tx, id)).handledBy === staffId)
      await this.letGo(tx, id, { by: 'staff', staffId });
  }

  /** Says where staff have put a vehicle, so that it raises no alarm by turning up there. */
  place(tx: Tx, id: string, { lat, lng }: LatLng): Promise<void> {
    return writeVehicle(this.platform, tx, id, { placedLat: lat, placedLng: lng });
  }

  private async letGo(tx: Tx, id: string, cause: Cause): Promise<void> {
    const vehicle = found(this.registry.get(id));
    const handledUntil = this.platform.clock.now();
    await writeVehicle(this.platform, tx, id, {
      handledBy: null,
      handledUntil,
      unlockedUntil: null,
      isPickedUp: false,
    });
    tx.record(handedBack, { ...whereabouts(vehicle), ...cause });
    const to = vehicle.report?.locked === false ? AWAITING_LOCK : 'available';
    await changeState(tx, vehicle, { from: 'maintenance', to, isHandBack: true }, cause);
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
}

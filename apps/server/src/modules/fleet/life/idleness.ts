import { eq } from 'drizzle-orm';
import type { Platform, Tx } from '../../../platform';
import { jobDone, stateChanged } from '../history';
import { vehicles } from '../tables';

/** The change of state itself tells every process. */
export function followIdleness({ events, clock }: Platform): void {
  async function restart(tx: Tx, vehicleId: string): Promise<void> {
    await tx.update(vehicles).set({ idleSince: clock.now() }).where(eq(vehicles.id, vehicleId));
  }
  events.on(stateChanged, async (tx, { vehicleId = '', from, isHandBack }) => {
    if (from === 'in_trip' || (from === 'maintenance' && !isHandBack)) await restart(tx, vehicleId);
  });
  // A job that was given up or forgotten leaves the vehicle as idle as it was.
  events.on(jobDone, (tx, { vehicleId }) => restart(tx, vehicleId));
}

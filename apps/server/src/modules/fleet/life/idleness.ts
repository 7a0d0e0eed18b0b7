import { eq } from 'drizzle-orm';
import type { Platform } from '../../../platform';
import { stateChanged } from '../history';
import { vehicles } from '../tables';

/** The change of state itself tells every process. */
export function followIdleness({ events, clock }: Platform): void {
  events.on(stateChanged, async (tx, { vehicleId = '', from }) => {
    if (from === 'in_trip' || from === 'maintenance')
      await tx.update(vehicles).set({ idleSince: clock.now() }).where(eq(vehicles.id, vehicleId));
  });
}

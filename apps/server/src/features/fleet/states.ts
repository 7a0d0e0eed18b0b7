import type { VehicleState } from '@scooter/core';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform';
import { vehicles } from './tables';

/** One guarded statement. False means that the vehicle was in none of the `from` states. */
export async function changeState(
  tx: Db,
  id: string,
  from: VehicleState | readonly VehicleState[],
  to: VehicleState,
): Promise<boolean> {
  const changed = await tx
    .update(vehicles)
    .set({ state: to })
    .where(and(eq(vehicles.id, id), inArray(vehicles.state, [from].flat())))
    .returning({ id: vehicles.id });
  return changed.length > 0;
}

export async function readState(db: Db, id: string): Promise<VehicleState | undefined> {
  const [row] = await db
    .select({ state: vehicles.state })
    .from(vehicles)
    .where(eq(vehicles.id, id));
  return row?.state;
}

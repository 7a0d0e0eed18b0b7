import type { VehicleState } from '@scooter/core';
import { and, eq, sql } from 'drizzle-orm';
import { prepared, type Db } from '../../platform';
import { vehicles } from './tables';

const updateState = prepared('change_vehicle_state', (db) =>
  db
    .update(vehicles)
    .set({ state: sql`${sql.placeholder('to')}` })
    .where(
      and(
        eq(vehicles.id, sql.placeholder('id')),
        sql`${vehicles.state} = any(${sql.placeholder('from')})`,
      ),
    )
    .returning({ id: vehicles.id }),
);

/** One guarded statement. False means that the vehicle was in none of the `from` states. */
export async function changeState(
  tx: Db,
  id: string,
  from: VehicleState | readonly VehicleState[],
  to: VehicleState,
): Promise<boolean> {
  const changed = await updateState(tx).execute({ id, from: [from].flat(), to });
  return changed.length > 0;
}

export async function readState(db: Db, id: string): Promise<VehicleState | undefined> {
  const [row] = await db
    .select({ state: vehicles.state })
    .from(vehicles)
    .where(eq(vehicles.id, id));
  return row?.state;
}

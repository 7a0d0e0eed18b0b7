import type { VehicleState } from '@scooter/core';
import { and, eq, sql } from 'drizzle-orm';
import { prepared, type Db, type Tx } from '../../platform';
import { stateChanged, whereabouts, type Cause } from './history';
import { vehicles } from './tables';
import type { LiveVehicle } from './types';

// The API has one word, `offline`, for two things.

/** Stored: held back after a trip, until the vehicle confirms a lock. */
export const AWAITING_LOCK = 'offline' satisfies VehicleState;
/** Shown to staff: available, but silent, flat, unlocked or unpriced. */
export const OFF_THE_MAP = 'offline' satisfies VehicleState;

export interface StateChange {
  from: VehicleState | readonly VehicleState[];
  to: VehicleState;
}

const updateState = prepared('change_vehicle_state', (db) => {
  const { id, state } = vehicles;
  const to = sql`${sql.placeholder('to')}::text`;
  const isKeptOut = sql`(${vehicles.isWithdrawn} or ${vehicles.handledBy} is not null)`;
  const before = db
    .select({ id, state })
    .from(vehicles)
    .where(and(eq(id, sql.placeholder('id')), sql`${state} = any(${sql.placeholder('from')})`))
    .for('no key update')
    .as('before');
  return db
    .update(vehicles)
    .set({
      state: sql`case when ${isKeptOut} and ${to} = 'available' then 'maintenance' else ${to} end`,
    })
    .from(before)
    .where(eq(id, before.id))
    .returning({ from: before.state, to: state });
});

/**
 * False means that the vehicle was in none of the `from` states. One that is withdrawn, or in the
 * hands of staff, never becomes available.
 */
export async function changeState(
  tx: Tx,
  vehicle: LiveVehicle,
  { from, to }: StateChange,
  cause: Cause,
): Promise<boolean> {
  const [changed] = await updateState(tx).execute({ id: vehicle.id, from: [from].flat(), to });
  if (!changed) return false;
  if (changed.from !== changed.to)
    tx.record(stateChanged, { ...whereabouts(vehicle), ...cause, ...changed });
  return true;
}

export type Custody = Pick<LiveVehicle, 'state' | 'unlockedUntil'>;

export async function readCustody(db: Db, id: string): Promise<Custody | undefined> {
  const [row] = await db
    .select({ state: vehicles.state, unlockedUntil: vehicles.unlockedUntil })
    .from(vehicles)
    .where(eq(vehicles.id, id));
  return row;
}

import type { VehicleState } from '@scooter/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { prepared, type Db, type Tx } from '../../platform';
import { stateChanged, whereabouts, type Cause } from './history';
import { vehicles } from './tables';
import type { LiveVehicle } from './types';

// The API has one word, `offline`, for two things.

/** Stored: held back after a trip, until the vehicle confirms a lock. */
export const AWAITING_LOCK = 'offline' satisfies VehicleState;
/** Shown to staff: available, but for some reason not on the map. */
export const OFF_THE_MAP = 'offline' satisfies VehicleState;

export interface StateChange {
  from: VehicleState | readonly VehicleState[];
  to: VehicleState;
  /** It only leaves the hands of staff, and may have been in service all along. */
  isHandBack?: true;
}

const updateState = prepared('change_vehicle_state', (db) => {
  const { id, state } = vehicles;
  const to = sql`${sql.placeholder('to')}::text`;
  const isKeptOut = sql`(${vehicles.isWithdrawn} or ${vehicles.handledBy} is not null)`;
  // The caller's memory may lag an edit on another process, and would quote the old city's tariff.
  const isAsOffered = sql`not ${vehicles.hasAlarm} and not ${vehicles.needsCheck} and not ${vehicles.isDuplicate} and ${vehicles.cityId} = ${sql.placeholder('cityId')}`;
  const before = db
    .select({ id, state })
    .from(vehicles)
    .where(
      and(
        eq(id, sql.placeholder('id')),
        sql`${state} = any(${sql.placeholder('from')})`,
        isNull(vehicles.retiredAt),
        sql`(${to} <> 'reserved' or ${isAsOffered})`,
      ),
    )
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
  { from, to, isHandBack }: StateChange,
  cause: Cause,
): Promise<boolean> {
  const { id, cityId } = vehicle;
  const [changed] = await updateState(tx).execute({ id, cityId, from: [from].flat(), to });
  if (!changed) return false;
  if (changed.from !== changed.to)
    tx.record(stateChanged, { ...whereabouts(vehicle), ...cause, ...changed, isHandBack });
  return true;
}

export type Custody = Pick<LiveVehicle, 'state' | 'unlockedUntil' | 'needsCheck'>;

export async function readCustody(db: Db, id: string): Promise<Custody | undefined> {
  const { state, unlockedUntil, needsCheck } = vehicles;
  const [row] = await db
    .select({ state, unlockedUntil, needsCheck })
    .from(vehicles)
    .where(eq(vehicles.id, id));
  return row;
}

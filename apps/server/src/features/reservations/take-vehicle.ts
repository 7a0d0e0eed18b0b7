import { sql } from 'drizzle-orm';
import { onlyRow, prepared, type Db } from '../../platform';
import { batched } from './batched';
import type { ReservationRow } from './tables';

export interface Claim {
  reservation: ReservationRow;
  unusedLimit: number;
}

export interface Taking {
  isTaken: boolean;
  /** How long a rider who has left too many reservations unused must still wait. */
  waitSeconds: number | null;
}

export type TakeVehicle = (claim: Claim) => Promise<Taking>;

/**
 * One statement that, for each claim, takes the vehicle and stores the reservation, or does neither.
 * Locking the rider waits for a deletion that is under way, which then leaves no row. Inserting in
 * the riders' order keeps two batches from waiting for each other at a unique index.
 */
function takeAndHold(name: string, onLocked: string, onConflict: string) {
  return prepared(name, (db) => {
    const claim = db.$with('claim', {}).as(sql`
      select *, (
        select extract(epoch from created_at - "createdAt" + interval '1 hour')::float8
        from reservations
        where user_id = "userId" and unused and created_at > "createdAt" - interval '1 hour'
        order by created_at desc offset "unusedLimit" - 1 limit 1
      ) as wait_seconds
      from rows from (json_to_recordset(${sql.placeholder('claims')}::text::json) as (
        id uuid, "requestKey" uuid, "userId" uuid, "vehicleId" uuid, lat float8, lng float8,
        "createdAt" timestamptz, "expiresAt" timestamptz, "unusedLimit" int
      )) with ordinality`);
    const held = db.$with('held', {}).as(sql`
      insert into reservations (id, request_key, user_id, vehicle_id, status, holding, lat, lng, created_at, expires_at)
      select claim.id, "requestKey", rider.id, vehicle.id, 'active', true, lat, lng, "createdAt", "expiresAt"
      from claim,
        lateral (
          select id from users where id = "userId" and deleted_at is null and wait_seconds is null
          for share ${sql.raw(onLocked)}
        ) as rider,
        lateral (
          select id from vehicles where id = "vehicleId" and state = 'available' and rider.id is not null
          for no key update ${sql.raw(onLocked)}
        ) as vehicle
      order by rider.id
      ${sql.raw(onConflict)}
      returning id, vehicle_id`);
    const taken = db.$with('taken', {}).as(sql`
      update vehicles set state = 'reserved' where id = any(array(select vehicle_id from held))`);
    return db
      .with(claim, held, taken)
      .select({
        takings: sql<Taking[]>`json_agg(json_build_object(
          'isTaken', id in (select id from held), 'waitSeconds', wait_seconds
        ) order by ordinality)`,
      })
      .from(sql`claim`);
  });
}

const takeOne = takeAndHold('take_vehicle', '', '');
const takeMany = takeAndHold('take_vehicles', 'skip locked', 'on conflict do nothing');

async function run(take: ReturnType<typeof takeOne>, claims: readonly Claim[]): Promise<Taking[]> {
  const rows = claims.map(({ reservation, unusedLimit }) => ({ unusedLimit, ...reservation }));
  return onlyRow(await take.execute({ claims: JSON.stringify(rows) })).takings;
}

/** Waits for locks, and breaks a unique index if the rider already holds something. */
export function takingAlone(db: Db): TakeVehicle {
  return async (claim) => onlyRow(await run(takeOne(db), [claim]));
}

/**
 * All who ask in one turn of the event loop share a round trip and a commit. So that none holds up
 * or fails the rest, a claim that meets a lock or a unique index is just not taken.
 */
export function takingTogether(db: Db): TakeVehicle {
  return batched((claims) => run(takeMany(db), claims));
}

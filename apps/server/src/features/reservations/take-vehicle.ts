import { sql, type SQL } from 'drizzle-orm';
import { addMs, HOUR_MS, onlyRow, prepared, type Db } from '../../platform';
import type { ReservationRow } from './tables';

export interface Taking {
  isTaken: boolean;
  /** How long a rider who has left too many reservations unused must still wait. */
  waitSeconds: number | null;
}

const given = (name: keyof ReservationRow | 'hourAgo' | 'unusedAllowed'): SQL =>
  sql`${sql.placeholder(name)}`;

/**
 * One statement that takes the vehicle and stores the reservation, or does neither. A rider who
 * already holds something breaks a unique index, which undoes it all.
 */
const takeAndHold = prepared('take_vehicle', (db) => {
  // Waits for a deletion of the rider that is under way, and then finds no row.
  const rider = db.$with('rider', {}).as(sql`
    select from users where id = ${given('userId')} and deleted_at is null for share`);
  const oneTooMany = db.$with('one_too_many', {}).as(sql`
    select created_at from reservations
    where user_id = ${given('userId')} and unused and created_at > ${given('hourAgo')}
    order by created_at desc offset ${given('unusedAllowed')} limit 1`);
  const taken = db.$with('taken', {}).as(sql`
    update vehicles set state = 'reserved'
    where id = ${given('vehicleId')} and state = 'available'
      and exists (select from rider) and not exists (select from one_too_many)
    returning id`);
  const held = db.$with('held', {}).as(sql`
    insert into reservations (id, request_key, user_id, vehicle_id, status, holding, lat, lng, created_at, expires_at)
    select ${given('id')}, ${given('requestKey')}, ${given('userId')}, taken.id, 'active', true,
      ${given('lat')}, ${given('lng')}, ${given('createdAt')}, ${given('expiresAt')}
    from taken
    returning id`);
  return db
    .with(rider, oneTooMany, taken, held)
    .select({
      isTaken: sql<boolean>`count(*) > 0`,
      waitSeconds: sql<
        number | null
      >`(select extract(epoch from created_at - ${given('hourAgo')})::float8 from one_too_many)`,
    })
    .from(sql`held`);
});

export async function takeVehicle(
  db: Db,
  reservation: ReservationRow,
  unusedLimit: number,
): Promise<Taking> {
  const hourAgo = addMs(reservation.createdAt, -HOUR_MS);
  return onlyRow(
    await takeAndHold(db).execute({ hourAgo, unusedAllowed: unusedLimit - 1, ...reservation }),
  );
}

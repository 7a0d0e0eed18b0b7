import type { Db } from '@scooter/server';
import { sql } from 'drizzle-orm';
import type { Order, Promises } from './shopper';
import { requireNone } from './violation';
import { Tally } from './tally';

/** The database holds all that riders were told, and nothing that they did not ask for. */
export async function checkPromises(db: Db, promises: Promises): Promise<void> {
  await checkOrders(db, promises.orders);
  await checkCancelled(db, promises.cancelledPurchases);
  await checkDeleted(db, promises.deletedRiders);
  await checkBookings(db, promises.bookings);
  await checkTrips(db, promises.trips);
}

async function checkOrders(db: Db, orders: Order[]): Promise<void> {
  const { rows } = await db.execute<Pick<Order, 'userId' | 'kind'>>(sql`
    select user_id as "userId", kind from purchases where status = 'paid'
    union all select user_id, 'promo' from redemptions`);
  const nameOf = ({ userId, kind }: (typeof rows)[number]): string => `${kind} for ${userId}`;
  const count = (some: typeof rows): Tally => {
    const tally = new Tally();
    for (const order of some) tally.add(nameOf(order));
    return tally;
  };
  const delivered = count(rows);
  const asked = count(orders);
  const certain = count(orders.filter(({ isCertain }) => isCertain));
  const names = [...new Set([...rows, ...orders].map(nameOf))];
  requireNone(
    'no acknowledged write lost',
    names.filter((name) => delivered.of(name) < certain.of(name)),
  );
  requireNone(
    'nothing bought twice',
    names.filter((name) => delivered.of(name) > asked.of(name)),
  );
}

async function checkCancelled(db: Db, cancelled: Set<string>): Promise<void> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from purchases where status = 'paid'
    union select id from passes
    union select id from long_rentals where status <> 'cancelled'`);
  requireNone(
    'nothing kept for a purchase that ended unpaid',
    rows.filter(({ id }) => cancelled.has(id)),
  );
}

async function checkDeleted(db: Db, deleted: Set<string>): Promise<void> {
  const { rows } = await db.execute<{ id: string }>(
    sql`select id from users where deleted_at is null`,
  );
  requireNone(
    'no acknowledged write lost',
    rows.filter(({ id }) => deleted.has(id)),
  );
}

async function checkBookings(db: Db, promised: Promises['bookings']): Promise<void> {
  const { rows } = await db.execute<{ id: string; status: string }>(
    sql`select id, status from long_rentals`,
  );
  const statuses = new Map(rows.map(({ id, status }) => [id, status]));
  const lost = [...promised].filter(([id, { isCancelled }]) =>
    isCancelled ? statuses.get(id) !== 'cancelled' : !statuses.has(id),
  );
  requireNone('no acknowledged write lost', lost);
}

async function checkTrips(db: Db, promised: Promises['trips']): Promise<void> {
  const { rows } = await db.execute<{ id: string; startAtMs: number | null; costCents: number }>(
    sql`select id, (extract(epoch from start_at) * 1000)::float8 as "startAtMs",
      cost_cents as "costCents" from trips`,
  );
  const stored = new Map(rows.map((trip) => [trip.id, trip]));
  const lost = [...promised].filter(([id, { startAt, costCents }]) => {
    const trip = stored.get(id);
    if (!trip || (startAt && trip.startAtMs !== Date.parse(startAt))) return true;
    return costCents !== undefined && trip.costCents !== costCents;
  });
  requireNone('no acknowledged write lost', lost);
  requireNone(
    'nothing bought twice',
    rows.filter(({ id }) => !promised.has(id)),
  );
}

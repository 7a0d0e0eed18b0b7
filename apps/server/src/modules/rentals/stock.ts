import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { dateIn, found, type Db, type Tx } from '../../platform';
import {
  longRentals,
  rentalDays,
  rentalOffers,
  rentalPoints,
  type Offer,
  type Point,
} from './tables';

/** The end date is the day of return, on which the next rider may start. */
export interface Stay {
  pointId: string;
  model: string;
  startDate: string;
  endDate: string;
}

const daysOf = ({ pointId, model, startDate, endDate }: Stay): SQL | undefined =>
  and(
    eq(rentalDays.pointId, pointId),
    eq(rentalDays.model, model),
    gte(rentalDays.day, startDate),
    lt(rentalDays.day, endDate),
  );

export async function findPoint(db: Db, pointId: string): Promise<Point> {
  const [point] = await db.select().from(rentalPoints).where(eq(rentalPoints.id, pointId));
  return found(point);
}

/** Whatever changes a point's stock holds this lock, so that changes to many days cannot deadlock. */
export async function lockPoint(tx: Tx, pointId: string): Promise<Point> {
  const [point] = await tx
    .select()
    .from(rentalPoints)
    .where(eq(rentalPoints.id, pointId))
    .for('no key update');
  return found(point);
}

export async function findOffer(db: Db, { pointId, model }: Stay): Promise<Offer | undefined> {
  const [offer] = await db
    .select()
    .from(rentalOffers)
    .where(
      and(eq(rentalOffers.pointId, pointId), sql`lower(${rentalOffers.model}) = lower(${model})`),
    );
  return offer;
}

function countBookings(db: Db, { pointId, model }: Stay, which: SQL): Promise<number> {
  return db.$count(
    longRentals,
    and(eq(longRentals.pointId, pointId), eq(longRentals.model, model), which),
  );
}

/** Nobody knows when an overdue motorcycle will be back, so it is missing on every day until it is. */
export async function isInStock(db: Db, stay: Stay, offer: Pick<Offer, 'stock'>): Promise<boolean> {
  const stock = offer.stock - (await countBookings(db, stay, sql`${longRentals.isOverdue}`));
  return (
    stock > 0 &&
    (await db.$count(rentalDays, and(daysOf(stay), gte(rentalDays.booked, stock)))) === 0
  );
}

/** Whether one stands at the point now, whatever the calendar says. */
export async function isOnHand(db: Db, stay: Stay): Promise<boolean> {
  const stock = (await findOffer(db, stay))?.stock ?? Infinity;
  return (await countBookings(db, stay, eq(longRentals.status, 'active'))) < stock;
}

export async function takeStock(
  tx: Tx,
  { pointId, model, startDate, endDate }: Stay,
  { stock }: Offer,
): Promise<void> {
  await tx.execute(sql`
    insert into ${rentalDays} (point_id, model, day, booked, stock)
    select ${pointId}, ${model}, ${startDate}::date + n, 1, ${stock}
    from generate_series(0, ${endDate}::date - ${startDate}::date - 1) as n
    on conflict (point_id, model, day) do update set booked = ${rentalDays.booked} + 1, stock = excluded.stock`);
}

export async function releaseStock(tx: Tx, stay: Stay): Promise<void> {
  await lockPoint(tx, stay.pointId);
  await tx
    .update(rentalDays)
    .set({ booked: sql`${rentalDays.booked} - 1` })
    .where(daysOf(stay));
}

export function todayAt({ timeZone }: Point, now: Date): string {
  return dateIn(timeZone, now);
}

/** The instant at which the point's wall clock shows `time` on `date`. */
export function instantAt({ timeZone }: Point, date: string, time: string): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
}

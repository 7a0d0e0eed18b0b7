import { and, desc, eq, getTableColumns, inArray, lt, type SQL } from 'drizzle-orm';
import {
  addMs,
  DAY_MS,
  found,
  refuse,
  toPage,
  type Db,
  type Page,
  type PageQuery,
  type RiderDataHolder,
  type Tx,
} from '../../platform';
import { users } from '../identity';
import { longRentals, rentalPoints, type Booking } from './tables';

export interface BookingView extends Booking {
  pointName: string;
  riderName: string | null;
  freeCancellationUntil: Date;
  refundIfCancelledCents: number | null;
}

export const freeCancellationUntil = (startsAt: Date): Date => addMs(startsAt, -DAY_MS);

/** Null once the booking can no longer be cancelled. An unpaid one has nothing to give back. */
export function refundIfCancelledCents(booking: Booking, now: Date): number | null {
  if (booking.status === 'requested') return 0;
  if (booking.status !== 'confirmed') return null;
  return (
    booking.priceCents -
    (now > freeCancellationUntil(booking.startsAt) ? booking.lateCancelFeeCents : 0)
  );
}

export async function pageOfBookings(
  db: Db,
  filter: SQL | undefined,
  page: PageQuery,
  now: Date,
): Promise<Page<BookingView>> {
  const rows = await db
    .select({
      ...getTableColumns(longRentals),
      pointName: rentalPoints.name,
      riderName: users.name,
    })
    .from(longRentals)
    .innerJoin(rentalPoints, eq(rentalPoints.id, longRentals.pointId))
    .innerJoin(users, eq(users.id, longRentals.userId))
    .where(and(filter, page.cursor ? lt(longRentals.id, page.cursor) : undefined))
    .orderBy(desc(longRentals.id))
    .limit(page.limit + 1);
  const views = rows.map((row) => ({
    ...row,
    freeCancellationUntil: freeCancellationUntil(row.startsAt),
    refundIfCancelledCents: refundIfCancelledCents(row, now),
  }));
  return toPage(views, page);
}

export async function viewBooking(db: Db, id: string, now: Date): Promise<BookingView> {
  return found((await pageOfBookings(db, eq(longRentals.id, id), { limit: 1 }, now)).items[0]);
}

export async function lockBooking(tx: Tx, id: string): Promise<Booking> {
  const [booking] = await tx.select().from(longRentals).where(eq(longRentals.id, id)).for('update');
  return found(booking);
}

export async function updateBooking(tx: Tx, id: string, change: Partial<Booking>): Promise<void> {
  await tx.update(longRentals).set(change).where(eq(longRentals.id, id));
}

/** A booking names nobody, and stays as an accounting row. */
export const bookingData: RiderDataHolder = {
  name: 'bookings',
  async checkDeletable(tx, userId) {
    const live = and(
      eq(longRentals.userId, userId),
      inArray(longRentals.status, ['requested', 'confirmed', 'active']),
    );
    if ((await tx.$count(longRentals, live)) > 0) throw refuse.booking_live();
  },
  export: (tx, userId) => tx.select().from(longRentals).where(eq(longRentals.userId, userId)),
};

import { and, desc, eq, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import { found, toPage, type Db, type Page, type PageQuery, type Platform } from '../../platform';
import { refundsOf } from '../billing';
import { users } from '../identity';
import {
  longRentals,
  rentalExtensions,
  rentalPoints,
  type Booking,
  type Extension,
  type Point,
} from './tables';
import {
  feeIfCancelledCents,
  freeCancellationUntil,
  isCancellable,
  lastPickUpOf,
  referenceOf,
  refundableCents,
} from './terms';

export interface BookingView extends Booking, Purchased {
  reference: string;
  point: Point;
  pointName: string;
  riderName: string | null;
  lastPickUpDate: string;
  freeCancellationUntil: Date;
  refundIfCancelledCents: number | null;
  feeIfCancelledCents: number;
  refundableCents: number;
}

interface Purchased {
  extension: Extension | null;
  refundPendingCents: number;
  refundCreditCents: number;
}

/** However it was typed. */
export function hasReference(typed: string): SQL {
  return sql`right(${longRentals.id}::text, 8) = ${typed.toLowerCase().replace(/[\s-]/g, '')}`;
}

export async function pageOfBookings(
  { db, clock }: Platform,
  filter: SQL | undefined,
  page: PageQuery,
): Promise<Page<BookingView>> {
  const rows = await db
    .select({ booking: longRentals, point: rentalPoints, riderName: users.name })
    .from(longRentals)
    .innerJoin(rentalPoints, eq(rentalPoints.id, longRentals.pointId))
    .innerJoin(users, eq(users.id, longRentals.userId))
    .where(and(filter, page.cursor ? lt(longRentals.id, page.cursor) : undefined))
    .orderBy(desc(longRentals.id))
    .limit(page.limit + 1);
  const purchasedFor = await readPurchases(
    db,
    rows.map(({ booking }) => booking),
  );
  const views = rows.map(({ booking, point, riderName }) => {
    const feeCents = feeIfCancelledCents(booking, clock.now());
    return {
      ...booking,
      ...purchasedFor(booking),
      reference: referenceOf(booking),
      point,
      pointName: point.name,
      riderName,
      lastPickUpDate: lastPickUpOf(booking),
      freeCancellationUntil: freeCancellationUntil(booking.startsAt),
      refundIfCancelledCents: isCancellable(booking) ? refundableCents(booking) - feeCents : null,
      feeIfCancelledCents: feeCents,
      refundableCents: refundableCents(booking),
    };
  });
  return toPage(views, page);
}

/** With `userId`, another rider's booking is not found. */
export async function viewBooking(
  platform: Platform,
  id: string,
  userId?: string,
): Promise<BookingView> {
  const filter = and(eq(longRentals.id, id), userId ? eq(longRentals.userId, userId) : undefined);
  return found((await pageOfBookings(platform, filter, { limit: 1 })).items[0]);
}

/** Reads the extensions and refunds of a whole page at once. */
async function readPurchases(
  db: Db,
  bookings: Booking[],
): Promise<(booking: Booking) => Purchased> {
  const ids = bookings.map(({ id }) => id);
  const extensions = await db
    .select()
    .from(rentalExtensions)
    .where(and(inArray(rentalExtensions.bookingId, ids), ne(rentalExtensions.status, 'failed')));
  const extensionsOf = ({ id }: Booking): Extension[] =>
    extensions.filter(({ bookingId }) => bookingId === id);
  const billIdsOf = (booking: Booking): string[] =>
    [booking, ...extensionsOf(booking)].map(({ id }) => id);

  const refunded = bookings.filter(({ refundCents }) => refundCents > 0);
  const userIds = refunded.map(({ userId }) => userId);
  const refunds = await refundsOf(db, userIds, refunded.flatMap(billIdsOf));
  return (booking) => {
    const billIds = billIdsOf(booking);
    const own = refunds.filter(({ refId }) => billIds.includes(refId));
    return {
      extension: extensionsOf(booking).find(({ status }) => status === 'open') ?? null,
      refundPendingCents: own.reduce((sum, { outstandingCents }) => sum + outstandingCents, 0),
      refundCreditCents: own.reduce((sum, { creditCents }) => sum + creditCents, 0),
    };
  };
}

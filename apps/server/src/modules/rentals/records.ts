import { and, eq, inArray } from 'drizzle-orm';
import { found, refuse, type Platform, type RiderDataHolder, type Tx } from '../../platform';
import { lockRider, type LockedRider } from '../identity';
import { findPoint } from './stock';
import { longRentals, type Booking, type Point } from './tables';

export const isLive = inArray(longRentals.status, ['requested', 'confirmed', 'active']);

/** A booking under its rider's lock, which makes all changes to it take turns. */
export interface HeldBooking {
  tx: Tx;
  rider: LockedRider;
  booking: Booking;
  point: Point;
}

/** With `userId`, another rider's booking is not found. */
export async function holdBooking(tx: Tx, id: string, userId?: string): Promise<HeldBooking> {
  const read = async (): Promise<Booking> => {
    const theirs = userId === undefined ? undefined : eq(longRentals.userId, userId);
    const [booking] = await tx
      .select()
      .from(longRentals)
      .where(and(eq(longRentals.id, id), theirs));
    return found(booking);
  };
  const rider = await lockRider(tx, userId ?? (await read()).userId);
  const booking = await read();
  return { tx, rider, booking, point: await findPoint(tx, booking.pointId) };
}

export function withBooking<Result>(
  { db }: Platform,
  { id, userId }: { id: string; userId?: string },
  work: (held: HeldBooking) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => work(await holdBooking(tx, id, userId)));
}

/** Changes the held copy too, so that later steps see it. */
export async function amend({ tx, booking }: HeldBooking, change: Partial<Booking>): Promise<void> {
  await tx.update(longRentals).set(change).where(eq(longRentals.id, booking.id));
  Object.assign(booking, change);
}

/** A booking stays as an accounting row, without the words that staff typed. */
export const bookingData: RiderDataHolder = {
  name: 'bookings',
  async checkDeletable(tx, userId) {
    const live = and(eq(longRentals.userId, userId), isLive);
    if ((await tx.$count(longRentals, live)) > 0) throw refuse.booking_live();
  },
  export: (tx, userId) => tx.select().from(longRentals).where(eq(longRentals.userId, userId)),
  async erase(tx, userId) {
    await tx
      .update(longRentals)
      .set({ note: null, pickUpCondition: null, returnCondition: null })
      .where(eq(longRentals.userId, userId));
  },
};

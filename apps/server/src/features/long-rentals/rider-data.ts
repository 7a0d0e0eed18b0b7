import { and, eq, inArray } from 'drizzle-orm';
import type { RiderDataHolder } from '../../platform';
import { refusals } from './refusals';
import { longRentals } from './tables';

export const bookingData: RiderDataHolder = {
  name: 'bookings',
  async checkDeletable(tx, userId) {
    const live = and(
      eq(longRentals.userId, userId),
      inArray(longRentals.status, ['requested', 'confirmed', 'active']),
    );
    if ((await tx.$count(longRentals, live)) > 0) throw refusals.booking_live();
  },
  export: (tx, userId) => tx.select().from(longRentals).where(eq(longRentals.userId, userId)),
  // A booking names nobody, and stays as an accounting row.
  erase: async () => undefined,
};

import type { Platform } from '../../platform';
import { purchaseFailed, purchasePaid, type Billing } from '../billing';
import { callOff } from './booking';
import { addRentalPointRoutes } from './points';
import { bookingData, lockBooking, updateBooking } from './records';
import { addBookingRoutes } from './routes';

export { createPoint, listPoints } from './points';

export interface RentalDesk extends Platform {
  billing: Billing;
}

/** Rental points and their bookings. */
export function startRentals(desk: RentalDesk): void {
  const { events, riderData } = desk;
  addRentalPointRoutes(desk);
  addBookingRoutes(desk);
  riderData.add(bookingData);
  events.on(
    purchasePaid,
    async (tx, { kind, id }) =>
      kind === 'booking' && updateBooking(tx, id, { status: 'confirmed' }),
  );
  events.on(
    purchaseFailed,
    async (tx, { kind, id }) => kind === 'booking' && callOff(tx, await lockBooking(tx, id), 0),
  );
}

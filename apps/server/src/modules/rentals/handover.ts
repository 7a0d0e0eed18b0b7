import { MIN_AGE } from '@scooter/core';
import { Refusal, staffRefusal } from '../../platform';
import { lockRider, requireEligible } from '../identity';
import type { RentalDesk } from '.';
import { lockBooking, updateBooking, viewBooking } from './records';
import { findPoint, releaseStock, todayAt } from './stock';
import type { Booking } from './tables';

function requireStatus({ status }: Booking, needed: Booking['status']): void {
  if (status !== needed)
    throw staffRefusal(409, 'wrong_booking_status', `This booking is ${status}, not ${needed}`);
}

/** Eligibility speaks to the rider, and an agent would read "your account" as their own. */
function retellToStaff(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  const message = `This rider cannot take the vehicle. Tell them: “${error.message}”`;
  throw staffRefusal(error.status, error.code, message);
}

export function pickUp({ db, clock }: RentalDesk, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const rider = await lockRider(tx, (await viewBooking(tx, id, clock.now())).userId);
    const booking = await lockBooking(tx, id);
    requireStatus(booking, 'confirmed');
    const { startDate, endDate, categories } = booking;
    const today = todayAt(await findPoint(tx, booking.pointId), clock.now());
    if (today < startDate || today >= endDate) {
      throw staffRefusal(
        409,
        'outside_booked_days',
        `Pick-up is from ${startDate} and before ${endDate}`,
      );
    }
    await requireEligible(rider, {
      onDate: today,
      validThrough: endDate,
      minAge: MIN_AGE,
      categories,
    }).catch(retellToStaff);
    await updateBooking(tx, id, { status: 'active' });
  });
}

/** An early return frees the remaining days for other riders. */
export function takeBack({ db }: RentalDesk, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const booking = await lockBooking(tx, id);
    requireStatus(booking, 'active');
    await releaseStock(tx, booking);
    await updateBooking(tx, id, { status: 'returned' });
  });
}

import { addDays } from '@scooter/core';
import { claimDue } from '../../platform';
import { closeAlert, raiseAlert } from '../fleet';
import type { RentalDesk } from '.';
import { callOff } from './cancelling';
import { tellRider } from './notices';
import { amend, withBooking, type HeldBooking } from './records';
import { instantAt, isOnHand, todayAt } from './stock';
import { longRentals } from './tables';
import { feeIfCancelledCents, freeCancellationUntil, lastPickUpOf, referenceOf } from './terms';

const CLAIM = { batch: 20, firstWaitSeconds: 60, longestWaitSeconds: 600 };

export async function sweepBookings(desk: RentalDesk): Promise<boolean> {
  const due = await claimDue(desk, longRentals, CLAIM);
  for (const { id } of due) {
    await withBooking(desk, { id }, (held) => reviewDeadlines(desk, held)).catch((err: unknown) =>
      desk.log.error({ err, bookingId: id }, 'a booking could not be reviewed'),
    );
  }
  return due.length > 0;
}

/** Does whatever has fallen due for a booking, and notes when to look again. */
export async function reviewDeadlines(desk: RentalDesk, held: HeldBooking): Promise<void> {
  const { status } = held.booking;
  if (status === 'cancelled' || status === 'returned') return amend(held, { dueAt: null });
  const dueAt = await (status === 'active' ? awaitReturn(desk, held) : awaitPickUp(desk, held));
  await amend(held, { dueAt, attempts: 0 });
}

async function awaitPickUp(desk: RentalDesk, held: HeldBooking): Promise<Date | null> {
  const { tx, booking, point } = held;
  const now = desk.clock.now();
  const isPaid = booking.status === 'confirmed';
  if (isPaid && booking.awaitedFrom === null) {
    // One that was paid late, or stored before there were no-shows, still gets its two days.
    const today = todayAt(point, now);
    await amend(held, { awaitedFrom: today > booking.startDate ? today : booking.startDate });
  }

  const lapsesAt = instantAt(point, addDays(lastPickUpOf(booking), 1), '00:00');
  if (now >= lapsesAt) {
    // Nobody pays for leaving a motorcycle that was not there.
    const feeCents = (await isOnHand(tx, booking)) ? feeIfCancelledCents(booking, now) : 0;
    await callOff(desk, held, 'no_show', feeCents);
    return null;
  }
  if (!isPaid || booking.isReminded) return lapsesAt;

  const dayBefore = freeCancellationUntil(booking.startsAt);
  if (now < dayBefore) return dayBefore;
  await amend(held, { isReminded: true });
  await tellRider(desk, held, 'booking_reminder');
  return lapsesAt;
}

async function awaitReturn(desk: RentalDesk, held: HeldBooking): Promise<Date | null> {
  const { tx, booking, point } = held;
  const now = desk.clock.now();
  const dueBackAt = instantAt(point, booking.endDate, point.closesAt);
  if (now < dueBackAt) {
    await endOverdue(desk, held);
    return dueBackAt;
  }
  if (booking.isOverdue) return null;
  await amend(held, { isOverdue: true });
  const summary = `${referenceOf(booking)}, a ${booking.model} due at ${point.name} on ${booking.endDate}`;
  const subject = { userId: booking.userId, refId: booking.id };
  await raiseAlert(tx, { kind: 'rental_overdue', ...subject, summary }, now);
  await tellRider(desk, held, 'booking_overdue');
  return null;
}

export async function endOverdue({ clock }: RentalDesk, held: HeldBooking): Promise<void> {
  if (!held.booking.isOverdue) return;
  await amend(held, { isOverdue: false });
  await closeAlert(held.tx, { kind: 'rental_overdue', refId: held.booking.id }, clock.now());
}

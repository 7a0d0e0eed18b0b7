import { dayText, instantText, moneyText, noticeText, type Texts } from '../../platform';
import type { RentalDesk } from '.';
import type { HeldBooking } from './records';
import { freeCancellationUntil, lastPickUpOf, referenceOf } from './terms';

type BookingNotice = Extract<keyof Texts['notices'], `booking_${string}`>;

/** Writes to the rider about the booking as it now stands. `refundCents` is what this change sends back. */
export function tellRider(
  { messaging }: RentalDesk,
  { tx, booking, point }: HeldBooking,
  name: BookingNotice,
  refundCents = 0,
): Promise<void> {
  const { currency } = booking;
  const text = noticeText(name, {
    reference: referenceOf(booking),
    model: booking.model,
    place: [point.name, point.address].filter(Boolean).join(', '),
    opensAt: point.opensAt,
    closesAt: point.closesAt,
    start: dayText(booking.startDate),
    end: dayText(booking.endDate),
    lastPickUp: dayText(lastPickUpOf(booking)),
    freeUntil: instantText(freeCancellationUntil(booking.startsAt), point.timeZone),
    price: moneyText(booking.priceCents, currency),
    fee: moneyText(booking.lateCancelFeeCents, currency),
    refund: moneyText(refundCents, currency),
    kept: moneyText(booking.priceCents - booking.refundCents, currency),
    note: booking.note ?? '',
  });
  const push = { screen: 'booking', bookingId: booking.id } as const;
  return messaging.send(tx, booking.userId, { push, message: true, text });
}

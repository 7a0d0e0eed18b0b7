import { lastPickUpDate } from '@scooter/core';
import { addMs, DAY_MS } from '../../platform';
import type { Booking } from './tables';

/** The end of an id is random, where its start is the time. */
export function referenceOf({ id }: Booking): string {
  return `${id.slice(-8, -4)}-${id.slice(-4)}`.toUpperCase();
}

export const freeCancellationUntil = (startsAt: Date): Date => addMs(startsAt, -DAY_MS);

export function lastPickUpOf({ awaitedFrom, startDate, endDate }: Booking): string {
  return lastPickUpDate(awaitedFrom ?? startDate, endDate);
}

export function refundableCents({ status, cancelledAs, priceCents, refundCents }: Booking): number {
  return status === 'requested' || cancelledAs === 'unpaid' ? 0 : priceCents - refundCents;
}

export const isCancellable = ({ status }: Booking): boolean =>
  status === 'requested' || status === 'confirmed';

export function feeIfCancelledCents(booking: Booking, now: Date): number {
  if (!isCancellable(booking) || now <= freeCancellationUntil(booking.startsAt)) return 0;
  return Math.min(booking.lateCancelFeeCents, refundableCents(booking));
}

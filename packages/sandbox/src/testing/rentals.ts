import { randomUUID } from 'node:crypto';
import { addDays } from '@scooter/core';
import type { RequestOf, ResponseOf } from '@scooter/core/api';
import { DateTime } from 'luxon';
import type { Driver, Rider } from './driver';

type PointForm = RequestOf<'POST /ops/rental-points'>['body'];
type Stay = RequestOf<'POST /long-rentals/quote'>['body'];

const OFFER: PointForm['offers'][number] = {
  model: '125cc',
  dayCents: 4000,
  monthCents: 17_900,
  categories: ['A1'],
  stock: 1,
};
const TIME_ZONE = 'Europe/Madrid';

/** A point that has one motorcycle, unless `offer` says otherwise. */
export function pointForm(offer: Partial<typeof OFFER> = {}): PointForm {
  return {
    name: `Quay ${randomUUID().slice(0, 6)}`,
    address: '1 Harbour Road',
    lat: 41.38,
    lng: 2.18,
    timeZone: TIME_ZONE,
    currency: 'EUR',
    opensAt: '09:00',
    closesAt: '20:00',
    lateCancelFeeDays: 1,
    offers: [{ ...OFFER, ...offer }],
  };
}

export interface StayPlan extends Partial<Stay> {
  startsInDays?: number;
  days?: number;
  stock?: number;
}

/** A stay at a new point. By default it lasts four days, and starts in ten. */
export async function newStay(
  driver: Driver,
  { startsInDays = 10, days = 4, stock = 1, ...change }: StayPlan = {},
): Promise<Stay> {
  const body = pointForm({ stock });
  const { id, today } = await (await driver.admin()).call('POST /ops/rental-points', { body });
  const startDate = addDays(today, startsInDays);
  const endDate = addDays(startDate, days);
  return { pointId: id, model: OFFER.model, startDate, endDate, ...change };
}

export interface Booked {
  rider: Rider;
  stay: Stay;
  booking: ResponseOf<'POST /long-rentals'>;
  params: { id: string };
}

export async function booked(driver: Driver, plan?: StayPlan): Promise<Booked> {
  const [rider, stay] = await Promise.all([driver.rider(), newStay(driver, plan)]);
  const booking = await rider.call('POST /long-rentals', { body: stay });
  return { rider, stay, booking, params: { id: booking.id } };
}

/** A booking whose motorcycle has just been handed over. */
export async function pickedUp(driver: Driver, plan?: StayPlan): Promise<Booked> {
  const made = await booked(driver, { startsInDays: 1, ...plan });
  await skipTo(driver, made.stay.startDate, '10:00');
  await (await driver.admin()).call('POST /ops/long-rentals/:id/pick-up', { params: made.params });
  return made;
}

/** Skips to when the point's wall clock shows this. */
export async function skipTo(driver: Driver, date: string, time: string): Promise<void> {
  const atMs = DateTime.fromISO(`${date}T${time}`, { zone: TIME_ZONE }).toMillis();
  await driver.advance(Math.ceil((atMs - (await driver.now()).getTime()) / 1000));
}

export async function isAvailable(rider: Rider, stay: Stay): Promise<boolean> {
  return (await rider.call('POST /long-rentals/quote', { body: stay })).available;
}

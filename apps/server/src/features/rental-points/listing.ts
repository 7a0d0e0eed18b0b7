import { addDays } from '@scooter/core';
import type { RentalPoint } from '@scooter/core/api';
import { between } from 'drizzle-orm';
import type { Db } from '../../platform';
import { todayAt } from './local-time';
import { rentalDays, rentalOffers, rentalPoints } from './tables';

export async function listPoints(db: Db, now: Date): Promise<RentalPoint[]> {
  // A point's own date is within a day of UTC's.
  const utcDate = now.toISOString().slice(0, 10);
  const [points, offers, days] = await Promise.all([
    db.select().from(rentalPoints).orderBy(rentalPoints.name),
    db.select().from(rentalOffers).orderBy(rentalOffers.dayCents, rentalOffers.model),
    db
      .select()
      .from(rentalDays)
      .where(between(rentalDays.day, addDays(utcDate, -1), addDays(utcDate, 1))),
  ]);
  const booked = new Map(days.map((row) => [`${row.pointId} ${row.day} ${row.model}`, row.booked]));
  const listed = new Map<string, RentalPoint>(
    points.map((point) => [
      point.id,
      {
        ...point,
        openingHours: `${point.opensAt}–${point.closesAt}`,
        today: todayAt(point, now),
        models: [],
        offers: [],
      },
    ]),
  );
  for (const offer of offers) {
    const point = listed.get(offer.pointId);
    const out = booked.get(`${offer.pointId} ${point?.today} ${offer.model}`) ?? 0;
    point?.models.push(offer.model);
    point?.offers.push({ ...offer, availableToday: Math.max(0, offer.stock - out) });
  }
  return [...listed.values()];
}

import type { RequestOf } from '@scooter/core/api';
import { and, eq, gte, max } from 'drizzle-orm';
import { newId, staffRefusal, type Db, type Refusal } from '../../platform';
import { timeZoneNamed } from '../cities';
import { todayAt } from './local-time';
import { lockPoint } from './stock';
import { rentalDays, rentalOffers, rentalPoints } from './tables';

export type PointForm = RequestOf<'POST /ops/rental-points'>['body'];

const wrongField = (field: string, message: string): Refusal =>
  staffRefusal(400, 'invalid_input', message, { [field]: message });

function checked(form: PointForm): PointForm {
  const timeZone = timeZoneNamed(form.timeZone);
  if (!timeZone) throw wrongField('timeZone', 'Name a time zone such as Europe/Madrid');
  if (form.closesAt <= form.opensAt)
    throw wrongField('closesAt', 'Closing time must be after opening time');
  const models = form.offers.map(({ model }) => model.toLowerCase());
  const repeated = models.findIndex((model, index) => models.indexOf(model) < index);
  if (repeated >= 0) throw wrongField(`offers.${repeated}.model`, 'This model is listed twice');
  return { ...form, timeZone };
}

export async function createPoint(tx: Db, form: PointForm): Promise<string> {
  const { offers, ...point } = checked(form);
  const id = newId();
  await tx.insert(rentalPoints).values({ id, ...point });
  await replaceOffers(tx, id, offers);
  return id;
}

export async function updatePoint(tx: Db, id: string, form: PointForm, now: Date): Promise<void> {
  const { offers, ...point } = checked(form);
  await requireStockForBookings(tx, id, offers, todayAt(await lockPoint(tx, id), now));
  await tx.update(rentalPoints).set(point).where(eq(rentalPoints.id, id));
  await replaceOffers(tx, id, offers);
}

async function replaceOffers(tx: Db, pointId: string, offers: PointForm['offers']): Promise<void> {
  await tx.delete(rentalOffers).where(eq(rentalOffers.pointId, pointId));
  if (offers.length > 0)
    await tx.insert(rentalOffers).values(offers.map((offer) => ({ ...offer, pointId })));
}

async function requireStockForBookings(
  tx: Db,
  pointId: string,
  offers: PointForm['offers'],
  today: string,
): Promise<void> {
  const peaks = await tx
    .select({ model: rentalDays.model, booked: max(rentalDays.booked) })
    .from(rentalDays)
    .where(and(eq(rentalDays.pointId, pointId), gte(rentalDays.day, today)))
    .groupBy(rentalDays.model);
  for (const { model, booked } of peaks) {
    const stock = offers.find((offer) => offer.model === model)?.stock ?? 0;
    if (stock < (booked ?? 0)) {
      throw staffRefusal(
        409,
        'stock_below_bookings',
        `Riders have booked ${booked} of “${model}” for one day, so keep that model and at least that stock`,
      );
    }
  }
}

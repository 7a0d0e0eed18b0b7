import { checkStay, priceStay, type StayPrice } from '@scooter/core';
import type { Db } from '../../platform';
import {
  findOffer,
  instantAt,
  isInStock,
  todayAt,
  type Offer,
  type Point,
  type Stay,
} from '../rental-points';
import { refusals } from './refusals';

export interface Quote extends StayPrice {
  offer: Offer;
  /** The stay as asked for, with the model spelled as the point spells it. */
  stay: Stay;
  startsAt: Date;
  available: boolean;
}

export async function quoteStay(db: Db, point: Point, asked: Stay, now: Date): Promise<Quote> {
  const { startDate, endDate } = asked;
  const problem = checkStay(startDate, endDate, todayAt(point, now));
  if (problem) throw refusals[problem]();
  if (now >= instantAt(point, startDate, point.closesAt)) throw refusals.closed_for_today();
  const offer = await findOffer(db, asked);
  if (!offer) throw refusals.unknown_model();
  const stay = { pointId: point.id, model: offer.model, startDate, endDate };
  return {
    ...priceStay(startDate, endDate, offer),
    offer,
    stay,
    startsAt: instantAt(point, startDate, point.opensAt),
    available: await isInStock(db, stay, offer),
  };
}

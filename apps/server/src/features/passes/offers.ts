import type { Currency } from '@scooter/core';
import type { Db } from '../../platform';
import { refuse } from './refusals';
import { passOffers } from './tables';

export type PassOffer = typeof passOffers.$inferSelect;

export function allPassOffers(db: Db): Promise<PassOffer[]> {
  return db.select().from(passOffers).orderBy(passOffers.currency, passOffers.durationHours);
}

export async function setPassOffer(db: Db, offer: PassOffer): Promise<PassOffer> {
  await db
    .insert(passOffers)
    .values(offer)
    .onConflictDoUpdate({ target: [passOffers.currency, passOffers.durationHours], set: offer });
  return offer;
}

export async function onSale(db: Db, currency: Currency): Promise<PassOffer[]> {
  return (await allPassOffers(db)).filter((offer) => offer.active && offer.currency === currency);
}

export function priceOf(
  offers: PassOffer[],
  { durationHours, quotedCents }: { durationHours: number; quotedCents?: number },
): number {
  const offer = offers.find((candidate) => candidate.durationHours === durationHours);
  if (!offer) throw refuse.pass_not_on_sale();
  if (quotedCents !== undefined && quotedCents !== offer.priceCents) throw refuse.price_changed();
  return offer.priceCents;
}

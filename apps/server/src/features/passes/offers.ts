import type { Db } from '../../platform';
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

import { MINIMUM_CHARGE_CENTS } from '@scooter/core';
import { eq } from 'drizzle-orm';
import { found, onlyRow, staffRefusal, type Db } from '../../platform';
import { packs } from './tables';

export type Pack = typeof packs.$inferSelect;
export type NewPack = Omit<Pack, 'id' | 'active'>;

export function allPacks(db: Db): Promise<Pack[]> {
  return db.select().from(packs).orderBy(packs.currency, packs.priceCents, packs.id);
}

export async function requirePack(db: Db, id: string): Promise<Pack> {
  const [pack] = await db.select().from(packs).where(eq(packs.id, id));
  return found(pack);
}

export async function createPack(db: Db, pack: NewPack): Promise<Pack> {
  const minimum = MINIMUM_CHARGE_CENTS[pack.currency];
  if (pack.priceCents < minimum) {
    const message = `A card cannot be charged less than ${(minimum / 100).toFixed(2)} ${pack.currency}`;
    throw staffRefusal(400, 'price_too_small', message, { priceCents: message });
  }
  return onlyRow(await db.insert(packs).values(pack).returning());
}

export async function setPackActive(db: Db, id: string, active: boolean): Promise<Pack> {
  const [pack] = await db.update(packs).set({ active }).where(eq(packs.id, id)).returning();
  return found(pack);
}

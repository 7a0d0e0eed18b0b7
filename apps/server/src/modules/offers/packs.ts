import { MINIMUM_CHARGE_CENTS } from '@scooter/core';
import { eq } from 'drizzle-orm';
import { found, onlyRow, refuse, REPEATABLE, wrongField, type Db, type Tx } from '../../platform';
import { purchasePaid, type Billing, type ClosedPurchase } from '../billing';
import { lockRider } from '../identity';
import type { OfferNeeds } from '.';
import { packs } from './tables';

export function addPacks({ http, db, config, events, billing }: OfferNeeds): void {
  events.on(purchasePaid, async (tx, paid) => paid.kind === 'pack' && addCredit(tx, billing, paid));

  http.route('GET /packs', async ({ query: { currency = config.defaultCurrency } }) => ({
    items: (await allPacks(db)).filter((pack) => pack.active && pack.currency === currency),
  }));

  http.route(
    'POST /packs/:id/purchase',
    async ({ userId, params, requestKey }) => {
      const { id: item, currency, priceCents, active } = await requirePack(db, params.id);
      const { payment } = await billing.purchases.sell(
        userId,
        { kind: 'pack', currency, item, requestKey },
        async () => {
          if (!active) throw refuse.pack_withdrawn();
          return priceCents;
        },
      );
      return payment;
    },
    REPEATABLE,
  );

  http.route('GET /ops/packs', async () => ({ items: await allPacks(db) }));
  http.route('POST /ops/packs', ({ body }) => createPack(db, body));
  http.route('PATCH /ops/packs/:id', ({ params, body }) =>
    setPackActive(db, params.id, body.active),
  );
}

async function addCredit(tx: Tx, billing: Billing, purchase: ClosedPurchase): Promise<void> {
  const { priceCents, bonusCents } = await requirePack(tx, purchase.item);
  const amountCents = priceCents + bonusCents;
  await billing.bills.withPurse(
    await lockRider(tx, purchase.userId),
    purchase.currency,
    (purse) => {
      purse.move('packs', 'credit', priceCents, purchase.id);
      purse.move('incentives', 'credit', bonusCents, purchase.id);
      purse.lines.push({ type: 'pack', amountCents, creditCents: amountCents, refId: purchase.id });
    },
  );
}

export type Pack = typeof packs.$inferSelect;
export type NewPack = Omit<Pack, 'id' | 'active'>;

export function allPacks(db: Db): Promise<Pack[]> {
  return db.select().from(packs).orderBy(packs.currency, packs.priceCents, packs.id);
}

async function requirePack(db: Db, id: string): Promise<Pack> {
  const [pack] = await db.select().from(packs).where(eq(packs.id, id));
  return found(pack);
}

export async function createPack(db: Db, pack: NewPack): Promise<Pack> {
  const minimum = MINIMUM_CHARGE_CENTS[pack.currency];
  if (pack.priceCents < minimum) {
    const message = `A card cannot be charged less than ${(minimum / 100).toFixed(2)} ${pack.currency}`;
    throw wrongField(400, 'price_too_small', 'priceCents', message);
  }
  return onlyRow(await db.insert(packs).values(pack).returning());
}

async function setPackActive(db: Db, id: string, active: boolean): Promise<Pack> {
  const [pack] = await db.update(packs).set({ active }).where(eq(packs.id, id)).returning();
  return found(pack);
}

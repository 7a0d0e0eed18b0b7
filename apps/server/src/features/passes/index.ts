import type { Currency } from '@scooter/core';
import { eq } from 'drizzle-orm';
import { defineRefusals, type Db, type Platform } from '../../platform';
import { requireNoDebt } from '../bills';
import { requireCodesCounted } from '../promotions';
import type { Purchases } from '../purchases';
import { issuePass, passesEndingAfter } from './held';
import { allPassOffers, setPassOffer, type PassOffer } from './offers';
import { passes } from './tables';
import type { Passes } from './types';

export type { HeldPass } from './held';
export type { Passes, PassPeriod } from './types';
export { passesEndingAfter, setPassOffer };

const refuse = defineRefusals({
  pass_not_on_sale: {
    en: 'This pass is not on sale',
    es: 'Este pase no está a la venta',
    fr: 'Ce pass n’est pas en vente',
    it: 'Questo pass non è in vendita',
  },
});

export function createPasses(platform: Platform, purchases: Purchases): Passes {
  const { http, db, config, clock, riderData } = platform;
  const till = purchases.define('pass', { onPaid: (tx, paid) => issuePass(tx, paid, clock.now()) });

  http.route('GET /passes', async ({ query }) => ({
    items: await onSale(db, query.currency ?? config.defaultCurrency),
  }));

  http.route(
    'POST /passes',
    ({ userId, requestKey, body: { durationHours, currency = config.defaultCurrency } }) =>
      till.sell({ userId, currency, item: String(durationHours), requestKey }, async (tx) => {
        await requireNoDebt(tx, userId);
        await requireCodesCounted(tx, userId);
        const offer = (await onSale(tx, currency)).find((it) => it.durationHours === durationHours);
        if (!offer) throw refuse.pass_not_on_sale();
        return offer.priceCents;
      }),
    { replay: false },
  );

  http.route('GET /ops/passes', async () => ({ items: await allPassOffers(db) }));
  http.route('PUT /ops/passes', ({ body }) => setPassOffer(db, body));

  riderData.add({
    name: 'passes',
    export: (tx, userId) => tx.select().from(passes).where(eq(passes.userId, userId)),
    // Passes are accounting rows, and hold nothing personal.
    erase: async () => undefined,
  });

  return { covering: passesEndingAfter };
}

async function onSale(db: Db, currency: Currency): Promise<PassOffer[]> {
  return (await allPassOffers(db)).filter((offer) => offer.active && offer.currency === currency);
}

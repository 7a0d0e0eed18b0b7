import { defineRefusals, type Db, type Platform } from '../../platform';
import type { Billing } from '../bills';
import type { Purchase, Purchases } from '../purchases';
import { allPacks, createPack, requirePack, setPackActive } from './catalogue';

export { allPacks, createPack };

const refuse = defineRefusals({
  pack_withdrawn: {
    en: 'This pack is no longer on sale',
    es: 'Este pack ya no está a la venta',
    fr: 'Ce pack n’est plus en vente',
    it: 'Questo pacchetto non è più in vendita',
  },
});

export function addPacks(
  { http, db, config }: Platform,
  { billing, purchases }: { billing: Billing; purchases: Purchases },
): void {
  const till = purchases.define('pack', { onPaid: (tx, paid) => addCredit(tx, billing, paid) });

  http.route('GET /packs', async ({ query: { currency = config.defaultCurrency } }) => ({
    items: (await allPacks(db)).filter((pack) => pack.active && pack.currency === currency),
  }));

  http.route(
    'POST /packs/:id/purchase',
    async ({ userId, params, requestKey }) => {
      const { id: item, currency, priceCents, active } = await requirePack(db, params.id);
      return till.sell({ userId, currency, item, requestKey }, async () => {
        if (!active) throw refuse.pack_withdrawn();
        return priceCents;
      });
    },
    { replay: false },
  );

  http.route('GET /ops/packs', async () => ({ items: await allPacks(db) }));
  http.route('POST /ops/packs', ({ body }) => createPack(db, body));
  http.route('PATCH /ops/packs/:id', ({ params, body }) =>
    setPackActive(db, params.id, body.active),
  );
}

async function addCredit(tx: Db, billing: Billing, purchase: Purchase): Promise<void> {
  const { priceCents, bonusCents } = await requirePack(tx, purchase.item);
  const amountCents = priceCents + bonusCents;
  await billing.withPurse(tx, purchase, (purse) => {
    purse.move('packs', 'credit', priceCents, purchase.id);
    purse.move('incentives', 'credit', bonusCents, purchase.id);
    purse.lines.push({ type: 'pack', amountCents, creditCents: amountCents, refId: purchase.id });
  });
}

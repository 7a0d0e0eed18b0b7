import { eq } from 'drizzle-orm';
import type { Platform } from '../../platform';
import { requireNoDebt } from '../bills';
import { requireCodesCounted } from '../promotions';
import type { Purchases } from '../purchases';
import { issuePass, passesEndingAfter } from './held';
import { allPassOffers, onSale, priceOf, setPassOffer } from './offers';
import { passes } from './tables';
import type { Passes } from './types';

export type { HeldPass } from './held';
export type { Passes, PassPeriod } from './types';
export { passesEndingAfter, setPassOffer };

export function createPasses(platform: Platform, purchases: Purchases): Passes {
  const { http, db, config, clock, riderData } = platform;
  const till = purchases.define('pass', { onPaid: (tx, paid) => issuePass(tx, paid, clock.now()) });

  http.route('GET /passes', async ({ query }) => ({
    items: await onSale(db, query.currency ?? config.defaultCurrency),
  }));

  http.route(
    'POST /passes',
    ({ userId, requestKey, body: { currency = config.defaultCurrency, ...wanted } }) =>
      till.sell(
        { userId, currency, item: String(wanted.durationHours), requestKey },
        async (tx) => {
          await requireNoDebt(tx, userId);
          await requireCodesCounted(tx, userId);
          return priceOf(await onSale(tx, currency), wanted);
        },
      ),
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

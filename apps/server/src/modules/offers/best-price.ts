import { CURRENCIES, type Currency } from '@scooter/core';
import { and, eq, sql } from 'drizzle-orm';
import { prepared, type Db } from '../../platform';
import type { OfferNeeds } from '.';
import { bestPriceOffers, passOffers } from './tables';

const selectCap = prepared('best_price_cap', (db) =>
  db
    .select({ priceCents: passOffers.priceCents })
    .from(passOffers)
    .leftJoin(bestPriceOffers, eq(bestPriceOffers.currency, passOffers.currency))
    .where(
      and(
        eq(passOffers.currency, sql.placeholder('currency')),
        eq(passOffers.durationHours, 24),
        passOffers.active,
        sql`${bestPriceOffers.isOn} is not false`,
      ),
    ),
);

/** The most that a day's fares add up to: the price of the 24-hour pass. Null where that is not on offer. */
export async function bestPriceCapCents(db: Db, currency: Currency): Promise<number | null> {
  const [pass] = await selectCap(db).execute({ currency });
  return pass?.priceCents ?? null;
}

export function addBestPriceRoutes({ http, db }: OfferNeeds): void {
  http.route('GET /ops/best-price', async () => {
    const chosen = new Map(
      (await db.select().from(bestPriceOffers)).map(({ currency, isOn }) => [currency, isOn]),
    );
    return {
      items: CURRENCIES.map((currency) => ({ currency, isOn: chosen.get(currency) ?? true })),
    };
  });

  http.route('PUT /ops/best-price', async ({ body }) => {
    await db
      .insert(bestPriceOffers)
      .values(body)
      .onConflictDoUpdate({ target: bestPriceOffers.currency, set: body });
    return body;
  });
}

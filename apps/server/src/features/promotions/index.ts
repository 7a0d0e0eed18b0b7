import { eq } from 'drizzle-orm';
import { HOUR_MS, type Platform, type RiderDataHolder } from '../../platform';
import type { Notifications } from '../notifications';
import { createPromotion, currentOffers, promotionPage, revisePromotion } from './catalogue';
import { publishPromotion } from './publish';
import { Redemptions, type RedemptionNeeds } from './redemptions';
import { promotions, redemptions as redemptionTable } from './tables';

export { requireCodesCounted } from './redemptions';
export { createPromotion };

/** Keeps unlisted codes from being guessed. */
const REDEEM_LIMIT = { max: 100, windowMs: HOUR_MS };

const promotionData: RiderDataHolder = {
  name: 'promoCodes',
  export: (tx, userId) =>
    tx
      .select({ code: promotions.code })
      .from(redemptionTable)
      .innerJoin(promotions, eq(promotions.id, redemptionTable.promotionId))
      .where(eq(redemptionTable.userId, userId)),
  // Uses must outlive the account, or deleting it would renew every code.
  erase: async () => undefined,
};

export function addPromotions(
  { http, db, clock, limits, riderData }: Platform,
  needs: RedemptionNeeds & { notifications: Notifications },
): void {
  const redemptions = new Redemptions(clock, needs);
  needs.licences.onApproved((tx, userId) => redemptions.countAgainstLicence(tx, userId));
  riderData.add(promotionData);

  http.route('GET /promotions', async () => ({ items: await currentOffers(db, clock.now()) }));
  http.route('POST /promotions/redeem', async ({ userId, body, requestKey }) => {
    await limits.spend(`promo codes ${userId}`, REDEEM_LIMIT);
    const promotion = await db.transaction((tx) =>
      redemptions.redeem(tx, userId, body.code, requestKey),
    );
    await needs.billing.followUp();
    return promotion;
  });

  http.route('GET /ops/promotions', ({ query }) => promotionPage(db, query));
  http.route('POST /ops/promotions', ({ body }) => createPromotion(db, body));
  http.route('PATCH /ops/promotions/:id', ({ params, body }) =>
    db.transaction((tx) => revisePromotion(tx, params.id, () => body)),
  );
  http.route('POST /ops/promotions/:id/publish', ({ params, body }) =>
    db.transaction((tx) =>
      publishPromotion(tx, params.id, clock.now(), body.notify ? needs.notifications : undefined),
    ),
  );
}

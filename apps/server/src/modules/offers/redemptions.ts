import { normaliseCode } from '@scooter/core';
import { and, eq, isNull, or, type Column, type SQL } from 'drizzle-orm';
import { HOUR_MS, refuse, type Tx } from '../../platform';
import type { Purse } from '../billing';
import {
  licenceApproved,
  licenceFingerprintOf,
  lockLiveRider,
  lockRider,
  type LockedRider,
} from '../identity';
import type { OfferNeeds } from '.';
import type { Promotion } from './promotions';
import { promotions, redemptions } from './tables';

/** Keeps unlisted codes from being guessed. */
const REDEEM_LIMIT = { max: 100, windowMs: HOUR_MS };

const uncountedOf = (userId: string) =>
  and(eq(redemptions.userId, userId), isNull(redemptions.licenceFingerprint));

/**
 * Uses count by licence. A rider who has none yet still gets the credit at once, and the use is
 * counted when a licence is approved.
 */
export function addRedemptions(needs: OfferNeeds): void {
  const { http, db, limits, events, riderData } = needs;
  http.route('POST /promotions/redeem', async ({ userId, body, requestKey }) => {
    await limits.spend(`promo codes ${userId}`, REDEEM_LIMIT);
    return db.transaction(async (tx) =>
      redeem(needs, await lockLiveRider(tx, userId), body.code, requestKey),
    );
  });
  events.on(licenceApproved, async (tx, { userId }) =>
    countAgainstLicence(needs, await lockRider(tx, userId)),
  );
  // Uses are not erased, or deleting an account would renew every code.
  riderData.add({
    name: 'promoCodes',
    export: (tx, userId) =>
      tx
        .select({ code: promotions.code })
        .from(redemptions)
        .innerJoin(promotions, eq(promotions.id, redemptions.promotionId))
        .where(eq(redemptions.userId, userId)),
  });
}

async function redeem(
  { clock, billing }: OfferNeeds,
  rider: LockedRider,
  code: string,
  requestKey: string,
): Promise<Promotion> {
  const { tx, id: userId } = rider;
  const [promotion] = await tx
    .select()
    .from(promotions)
    .where(eq(promotions.code, normaliseCode(code)));
  if (!promotion) throw refuse.promo_unknown();
  if (await isRepeat(tx, promotion, requestKey)) return promotion;

  const now = clock.now();
  if (now < promotion.validFrom) throw refuse.promo_not_started();
  if (now >= promotion.validTo) throw refuse.promo_expired();
  const licenceFingerprint = await licenceFingerprintOf(tx, userId);
  const uses = await countUses(tx, promotion, userId, licenceFingerprint);
  if (uses >= promotion.maxUsesPerUser) throw refuse.promo_used();

  const { id: refId, currency, creditCents: amountCents } = promotion;
  await tx
    .insert(redemptions)
    .values({ id: requestKey, promotionId: refId, userId, licenceFingerprint });
  await billing.bills.grant(rider, { currency, type: 'promo', amountCents, refId });
  return promotion;
}

/** Takes back what this licence had already received through an earlier account. */
async function countAgainstLicence({ billing }: OfferNeeds, rider: LockedRider): Promise<void> {
  const { tx, id: userId } = rider;
  const uncounted = await tx
    .select({ id: redemptions.id, promotion: promotions })
    .from(redemptions)
    .innerJoin(promotions, eq(promotions.id, redemptions.promotionId))
    .where(uncountedOf(userId));
  for (const { id, promotion } of uncounted) {
    const licenceFingerprint = await licenceFingerprintOf(tx, userId);
    if ((await countUses(tx, promotion, userId, licenceFingerprint)) <= promotion.maxUsesPerUser) {
      await tx.update(redemptions).set({ licenceFingerprint }).where(eq(redemptions.id, id));
    } else {
      await tx.delete(redemptions).where(eq(redemptions.id, id));
      await billing.bills.withPurse(rider, promotion.currency, (purse) =>
        takeBack(purse, promotion),
      );
    }
  }
}

function takeBack(purse: Purse, { id: refId, creditCents }: Promotion): void {
  const cents = Math.min(creditCents, purse.balances.creditCents);
  purse.move('credit', 'incentives', cents, refId);
  purse.lines.push({ type: 'promo', amountCents: -cents, creditCents: -cents, refId });
}

async function isRepeat(tx: Tx, promotion: Promotion, requestKey: string): Promise<boolean> {
  const [earlier] = await tx.select().from(redemptions).where(eq(redemptions.id, requestKey));
  if (earlier && earlier.promotionId !== promotion.id) throw refuse.idempotency_key_reused();
  return earlier !== undefined;
}

function countUses(
  tx: Tx,
  promotion: Promotion,
  userId: string,
  fingerprint: string | null,
): Promise<number> {
  return tx.$count(redemptions, usesBy(promotion.id, userId, fingerprint));
}

/** Picks the uses that count against a rider: their own, and their licence's in earlier accounts. */
export function usesBy(
  promotionId: string | Column,
  userId: string,
  fingerprint: string | null,
): SQL | undefined {
  const byLicence = fingerprint ? eq(redemptions.licenceFingerprint, fingerprint) : undefined;
  return and(
    eq(redemptions.promotionId, promotionId),
    or(eq(redemptions.userId, userId), byLicence),
  );
}

import { normaliseCode } from '@scooter/core';
import { and, eq, isNull, or } from 'drizzle-orm';
import { commonRefusals, type Clock, type Db } from '../../platform';
import type { Billing } from '../bills';
import type { Licences } from '../licences';
import { lockLiveRider } from '../riders';
import type { Promotion } from './catalogue';
import { refuse } from './refusals';
import { promotions, redemptions } from './tables';

export interface RedemptionNeeds {
  billing: Billing;
  licences: Licences;
}

const uncountedOf = (userId: string) =>
  and(eq(redemptions.userId, userId), isNull(redemptions.licenceFingerprint));

/**
 * Uses count by licence. A rider who has none yet still gets the credit at once, and the use is
 * counted when a licence is approved.
 */
export class Redemptions {
  constructor(
    private readonly clock: Clock,
    private readonly needs: RedemptionNeeds,
  ) {}

  async redeem(tx: Db, userId: string, code: string, requestKey: string): Promise<Promotion> {
    await lockLiveRider(tx, userId);
    const [promotion] = await tx
      .select()
      .from(promotions)
      .where(eq(promotions.code, normaliseCode(code)));
    if (!promotion) throw refuse.promo_unknown();
    if (await isRepeat(tx, promotion, requestKey)) return promotion;

    const now = this.clock.now();
    if (now < promotion.validFrom) throw refuse.promo_not_started();
    if (now >= promotion.validTo) throw refuse.promo_expired();
    const licenceFingerprint = await this.needs.licences.fingerprintOf(tx, userId);
    const uses = await countUses(tx, promotion, userId, licenceFingerprint);
    if (uses >= promotion.maxUsesPerUser) throw refuse.promo_used();

    const { id: refId, currency, creditCents: amountCents } = promotion;
    await tx
      .insert(redemptions)
      .values({ id: requestKey, promotionId: refId, userId, licenceFingerprint });
    await this.needs.billing.grant(tx, { userId, currency, type: 'promo', amountCents, refId });
    return promotion;
  }

  /** Takes back what this licence had already received through an earlier account. */
  async countAgainstLicence(tx: Db, userId: string): Promise<void> {
    const uncounted = await tx
      .select({ id: redemptions.id, promotion: promotions })
      .from(redemptions)
      .innerJoin(promotions, eq(promotions.id, redemptions.promotionId))
      .where(uncountedOf(userId));
    if (uncounted.length === 0) return;

    const licenceFingerprint = await this.needs.licences.fingerprintOf(tx, userId);
    for (const { id, promotion } of uncounted) {
      const uses = await countUses(tx, promotion, userId, licenceFingerprint);
      if (uses > promotion.maxUsesPerUser) await this.takeBack(tx, id, userId, promotion);
      else await tx.update(redemptions).set({ licenceFingerprint }).where(eq(redemptions.id, id));
    }
  }

  private async takeBack(tx: Db, id: string, userId: string, promotion: Promotion): Promise<void> {
    const { id: refId, currency, creditCents } = promotion;
    await tx.delete(redemptions).where(eq(redemptions.id, id));
    await this.needs.billing.withPurse(tx, { userId, currency }, (purse) => {
      const cents = Math.min(creditCents, purse.balances.creditCents);
      purse.move('credit', 'incentives', cents, refId);
      purse.lines.push({ type: 'promo', amountCents: -cents, creditCents: -cents, refId });
    });
  }
}

/** A pass is the one thing that credit buys without a licence, and so before a use is counted. */
export async function requireCodesCounted(tx: Db, userId: string): Promise<void> {
  if ((await tx.$count(redemptions, uncountedOf(userId))) > 0) throw refuse.licence_not_approved();
}

async function isRepeat(tx: Db, promotion: Promotion, requestKey: string): Promise<boolean> {
  const [earlier] = await tx.select().from(redemptions).where(eq(redemptions.id, requestKey));
  if (earlier && earlier.promotionId !== promotion.id)
    throw commonRefusals.idempotency_key_reused();
  return earlier !== undefined;
}

function countUses(
  tx: Db,
  promotion: Promotion,
  userId: string,
  fingerprint: string | null,
): Promise<number> {
  const byLicence = fingerprint ? eq(redemptions.licenceFingerprint, fingerprint) : undefined;
  return tx.$count(
    redemptions,
    and(eq(redemptions.promotionId, promotion.id), or(eq(redemptions.userId, userId), byLicence)),
  );
}

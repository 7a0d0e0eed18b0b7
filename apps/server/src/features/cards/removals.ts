import { eq } from 'drizzle-orm';
import type { StripeGateway } from '../../gateways/stripe';
import type { Platform } from '../../platform';
import { retryDueRows } from '../stripe-work';
import { stripeRemovals } from './tables';

export function sweepRemovals(
  platform: Platform,
  vault: StripeGateway['vault'],
): () => Promise<unknown> {
  const { db } = platform;
  return retryDueRows(platform, 'remove at Stripe', stripeRemovals, async (id) => {
    const [removal] = await db.select().from(stripeRemovals).where(eq(stripeRemovals.id, id));
    if (removal?.kind === 'card') await vault.detach(removal.stripeId);
    if (removal?.kind === 'customer') await vault.deleteCustomer(removal.stripeId);
    await db.delete(stripeRemovals).where(eq(stripeRemovals.id, id));
  });
}

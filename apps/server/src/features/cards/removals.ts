import { eq } from 'drizzle-orm';
import type { StripeGateway } from '../../gateways/stripe';
import type { Platform } from '../../platform';
import { retryDueRows } from '../stripe-work';
import { cardsOf } from './saved-cards';
import { cards, stripeCustomers, stripeRemovals } from './tables';

export function addRemovals(platform: Platform, vault: StripeGateway['vault']): void {
  const { db, clock, riderData } = platform;

  retryDueRows(platform, 'remove at Stripe', stripeRemovals, async (id) => {
    const [removal] = await db.select().from(stripeRemovals).where(eq(stripeRemovals.id, id));
    if (removal?.kind === 'card') await vault.detach(removal.stripeId);
    if (removal?.kind === 'customer') await vault.deleteCustomer(removal.stripeId);
    await db.delete(stripeRemovals).where(eq(stripeRemovals.id, id));
  });

  riderData.add({
    name: 'cards',
    export: async (tx, userId) =>
      (await cardsOf(tx, userId)).map(({ brand, last4, expMonth, expYear }) => ({
        brand,
        last4,
        expMonth,
        expYear,
      })),
    async erase(tx, userId) {
      await tx.delete(cards).where(eq(cards.userId, userId));
      const [customer] = await tx
        .delete(stripeCustomers)
        .where(eq(stripeCustomers.userId, userId))
        .returning();
      if (!customer) return;
      await tx
        .insert(stripeRemovals)
        .values({ kind: 'customer', stripeId: customer.customerId, dueAt: clock.now() });
    },
  });
}

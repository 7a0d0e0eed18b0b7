import { eq } from 'drizzle-orm';
import type { Clock, RiderDataHolder } from '../../platform';
import { cards, stripeCustomers, stripeRemovals } from './tables';

export function cardData(clock: Clock): RiderDataHolder {
  return {
    name: 'cards',
    export(tx, userId) {
      const { brand, last4, expMonth, expYear, removedAt } = cards;
      return tx
        .select({ brand, last4, expMonth, expYear, removedAt })
        .from(cards)
        .where(eq(cards.userId, userId));
    },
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
  };
}

import { eq } from 'drizzle-orm';
import type { RiderDataHolder } from '../../platform';
import { notices, pushTokens } from './tables';

export const notificationRecords: RiderDataHolder = {
  name: 'pushTokens',
  export: (tx, userId) =>
    tx.select({ token: pushTokens.token }).from(pushTokens).where(eq(pushTokens.userId, userId)),
  async erase(tx, userId) {
    await tx.delete(pushTokens).where(eq(pushTokens.userId, userId));
    await tx.delete(notices).where(eq(notices.userId, userId));
  },
};

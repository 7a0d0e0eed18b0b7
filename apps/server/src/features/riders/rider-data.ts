import { eq } from 'drizzle-orm';
import { onlyRow, type Clock, type RiderDataHolder } from '../../platform';
import { consents, users } from './tables';

const NO_PERSONAL_FIELDS = {
  email: null,
  phone: null,
  name: null,
  birthDate: null,
  blockedReason: null,
  notificationsOn: false,
  searchTerms: [],
};

export function riderRecords(clock: Clock): RiderDataHolder {
  return {
    name: 'profile',
    async export(tx, userId) {
      const rider = onlyRow(await tx.select().from(users).where(eq(users.id, userId)));
      const history = await tx
        .select()
        .from(consents)
        .where(eq(consents.userId, userId))
        .orderBy(consents.id);
      return { ...rider, searchTerms: undefined, consents: history };
    },
    async erase(tx, userId) {
      await tx.delete(consents).where(eq(consents.userId, userId));
      await tx
        .update(users)
        .set({ ...NO_PERSONAL_FIELDS, deletedAt: clock.now() })
        .where(eq(users.id, userId));
    },
  };
}

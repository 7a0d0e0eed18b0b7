import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Db, Platform } from '../../platform';
import { trips } from '../trips';
import { addDamageRoutes } from './routes';
import { damageReports } from './tables';

const reportedBy = (tx: Db, userId: string): SQL =>
  inArray(
    damageReports.tripId,
    tx.select({ id: trips.id }).from(trips).where(eq(trips.userId, userId)),
  );

export function openDamageReports(platform: Platform): void {
  addDamageRoutes(platform);
  platform.riderData.add({
    name: 'damageReports',
    export: (tx, userId) => tx.select().from(damageReports).where(reportedBy(tx, userId)),
    // The words go, but the workshop still needs to know which part of which vehicle is damaged.
    async erase(tx, userId) {
      await tx.update(damageReports).set({ description: '' }).where(reportedBy(tx, userId));
    },
  });
}

import { eq } from 'drizzle-orm';
import type { Platform } from '../../platform';
import { performOnRecord } from './record';
import { addAuditRoutes } from './routes';
import { auditEntries } from './tables';

export function startAudit(platform: Platform): void {
  platform.http.wrapStaffActions((action, perform) => performOnRecord(platform, action, perform));
  addAuditRoutes(platform);
  platform.riderData.add({
    name: 'audit',
    // Who did what stays. The words go, since a reason that staff typed may name the rider.
    async erase(tx, userId) {
      await tx.update(auditEntries).set({ details: null }).where(eq(auditEntries.userId, userId));
    },
  });
}

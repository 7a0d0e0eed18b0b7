import { desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { toPage, type Platform } from '../../platform';
import { staffMembers } from '../staff';
import { auditEntries } from './tables';

export function addAuditRoutes({ db, http }: Platform): void {
  http.route('GET /ops/audit', async ({ query }) => {
    const rows = await db
      .select({ ...getTableColumns(auditEntries), staffName: staffMembers.name })
      .from(auditEntries)
      .innerJoin(staffMembers, eq(staffMembers.id, auditEntries.staffId))
      .where(query.cursor ? lt(auditEntries.id, query.cursor) : undefined)
      .orderBy(desc(auditEntries.id))
      .limit(query.limit + 1);
    return toPage(rows, query);
  });
}

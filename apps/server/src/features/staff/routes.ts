import { desc, eq } from 'drizzle-orm';
import { onlyRow, type Platform } from '../../platform';
import type { Staff } from './staff';
import { staffMembers } from './tables';

export function addStaffRoutes({ db, http }: Platform, staff: Staff): void {
  http.route('GET /ops/me', async ({ staffId }) =>
    onlyRow(await db.select().from(staffMembers).where(eq(staffMembers.id, staffId))),
  );
  http.route('GET /ops/staff', async () => ({
    items: await db.select().from(staffMembers).orderBy(desc(staffMembers.id)),
  }));
  http.route('POST /ops/staff', ({ body }) => staff.add(body));
  http.route('PATCH /ops/staff/:id', ({ params, body }) => staff.changeAccess(params.id, body));
}

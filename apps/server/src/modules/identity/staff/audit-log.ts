import type { EndpointKey } from '@scooter/core/api';
import { desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { newId, Refusal, toPage, type Platform, type StaffAction } from '../../../platform';
import { auditEntries, staffMembers } from '../tables';

const AUDITED_READS: EndpointKey[] = [
  'GET /ops/licences/:id/photos/:side',
  'GET /ops/exports/trips',
  'GET /ops/exports/transactions',
];
const TYPED_FIELDS = ['note', 'reason', 'seen'];

type Description = Pick<typeof auditEntries.$inferInsert, 'targetId' | 'userId' | 'details'>;

/**
 * The entry is written before the action, so that no crash can leave a change without one. Success
 * confirms it and a refusal removes it. After a fault it stays, unconfirmed.
 */
async function performOnRecord(
  { db, clock, log }: Platform,
  staffAction: StaffAction,
  perform: () => unknown,
): Promise<unknown> {
  const { staffId, action } = staffAction;
  if (action.startsWith('GET') && !AUDITED_READS.includes(action)) return perform();
  const id = newId();
  const isEntry = eq(auditEntries.id, id);
  await db
    .insert(auditEntries)
    .values({ id, staffId, action, createdAt: clock.now(), ...describe(staffAction) });
  try {
    const answer = await perform();
    await db
      .update(auditEntries)
      .set({ ...describe(staffAction, answer), confirmed: true })
      .where(isEntry)
      .catch((err: unknown) => log.error({ err }, 'an audit entry was left unconfirmed'));
    return answer;
  } catch (error) {
    if (error instanceof Refusal && error.status < 500)
      await db.delete(auditEntries).where(isEntry);
    throw error;
  }
}

/** Of the answer only ids are kept: the rest may be a rider's details or a vehicle's password. */
function describe({ action, params, query, body }: StaffAction, answer?: unknown): Description {
  const { id: pathId, ...otherParams } = params;
  const subject = (answer ?? {}) as { id?: string; userId?: string };
  const userId = action.includes(' /ops/riders/') ? pathId : subject.userId;
  const given = Object.entries({ ...otherParams, ...(query as object), ...(body as object) });
  // Typed words may name a rider, so they are kept only where that rider's deletion can find them.
  const details = given.filter(([field]) => userId || !TYPED_FIELDS.includes(field));
  return {
    targetId: pathId ?? subject.id,
    userId,
    details: details.length > 0 ? Object.fromEntries(details) : null,
  };
}

export function addAuditLog(platform: Platform): void {
  const { db, http, riderData } = platform;
  http.wrapStaffActions((action, perform) => performOnRecord(platform, action, perform));
  riderData.add({
    name: 'audit',
    // Who did what stays. The words go, since a reason that staff typed may name the rider.
    async erase(tx, userId) {
      await tx.update(auditEntries).set({ details: null }).where(eq(auditEntries.userId, userId));
    },
  });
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

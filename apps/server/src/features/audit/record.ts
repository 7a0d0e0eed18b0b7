import type { EndpointKey } from '@scooter/core/api';
import type { Platform, StaffAction } from '../../platform';
import { auditEntries } from './tables';

const AUDITED_READS: EndpointKey[] = [
  'GET /ops/licences/:id/photos/:side',
  'GET /ops/exports/trips',
  'GET /ops/exports/transactions',
];
const TYPED_FIELDS = ['note', 'reason'];

/** Of the answer only ids are kept: the rest may be a rider's details or a vehicle's password. */
export async function recordAction(
  { db, clock }: Platform,
  staffAction: StaffAction,
): Promise<void> {
  const { staffId, action, params, query, body, answer } = staffAction;
  if (action.startsWith('GET') && !AUDITED_READS.includes(action)) return;
  const { id: pathId, ...otherParams } = params;
  const subject = (answer ?? {}) as { id?: string; userId?: string };
  const userId = action.includes(' /ops/riders/') ? pathId : subject.userId;
  const given = Object.entries({ ...otherParams, ...(query as object), ...(body as object) });
  // Typed words may name a rider, so they are kept only where that rider's deletion can find them.
  const details = given.filter(([field]) => userId || !TYPED_FIELDS.includes(field));
  await db.insert(auditEntries).values({
    staffId,
    action,
    targetId: pathId ?? subject.id,
    userId,
    details: details.length > 0 ? Object.fromEntries(details) : null,
    createdAt: clock.now(),
  });
}

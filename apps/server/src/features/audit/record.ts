import type { EndpointKey } from '@scooter/core/api';
import type { Platform, StaffAction } from '../../platform';
import { auditEntries } from './tables';

const AUDITED_READS: EndpointKey[] = [
  'GET /ops/licences/:id/photos/:side',
  'GET /ops/exports/trips',
  'GET /ops/exports/transactions',
];

/** Of the answer only ids are kept: the rest may be a rider's details or a vehicle's password. */
export async function recordAction(
  { db, clock }: Platform,
  staffAction: StaffAction,
): Promise<void> {
  const { staffId, action, params, query, body, answer } = staffAction;
  if (action.startsWith('GET') && !AUDITED_READS.includes(action)) return;
  const { id: pathId, ...otherParams } = params;
  const subject = (answer ?? {}) as { id?: string; userId?: string };
  const details = { ...otherParams, ...(query as object), ...(body as object) };
  await db.insert(auditEntries).values({
    staffId,
    action,
    targetId: pathId ?? subject.id,
    userId: action.includes(' /ops/riders/') ? pathId : subject.userId,
    details: Object.keys(details).length > 0 ? details : null,
    createdAt: clock.now(),
  });
}

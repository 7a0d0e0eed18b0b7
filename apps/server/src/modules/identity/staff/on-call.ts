import { eq } from 'drizzle-orm';
import type { Db } from '../../../platform';
import type { Contact } from '../riders/contact';
import { staffMembers } from '../tables';

/** While nobody is on call, the administrators are. */
export async function onCallContacts(db: Db): Promise<Contact[]> {
  const active = await db.select().from(staffMembers).where(eq(staffMembers.active, true));
  const onCall = active.filter(({ isOnCall }) => isOnCall);
  const members = onCall.length > 0 ? onCall : active.filter(({ role }) => role === 'admin');
  return members.flatMap(({ email, phone }): Contact[] => [
    { kind: 'email', address: email },
    ...(phone ? [{ kind: 'phone', address: phone } as const] : []),
  ]);
}

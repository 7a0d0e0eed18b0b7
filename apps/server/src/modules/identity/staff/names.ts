import { inArray } from 'drizzle-orm';
import type { Db } from '../../../platform';
import { staffMembers } from '../tables';

/** By id. Those who have left are named too. */
export async function staffNames(db: Db, ids: string[]): Promise<Map<string, string>> {
  const { id, name } = staffMembers;
  const members = await db.select({ id, name }).from(staffMembers).where(inArray(id, ids));
  return new Map(members.map((member) => [member.id, member.name]));
}

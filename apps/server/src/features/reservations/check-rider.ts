import { and, eq, isNull, sql } from 'drizzle-orm';
import { commonRefusals, prepared, type Db } from '../../platform';
import { judge, riderStanding, type Requirements } from '../eligibility';
import { users } from '../riders';
import { refuseIfOwing, riderDebt } from '../wallet';

const selectFacts = prepared('check_rider', (db) =>
  db
    .select({ standing: riderStanding, debt: riderDebt })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt))),
);

/**
 * Throws the refusal unless the rider may reserve. It reads the facts in one round trip, and leaves
 * the judging to the features that own the rules.
 */
export async function checkRider(
  db: Db,
  userId: string,
  requirements: Requirements,
): Promise<void> {
  const [rider] = await selectFacts(db).execute({ userId });
  if (!rider) throw commonRefusals.not_signed_in();
  judge(rider.standing, requirements);
  refuseIfOwing(rider.debt);
}

import { and, eq, isNull, sql } from 'drizzle-orm';
import { commonRefusals, type Db } from '../../platform';
import { judge, riderStanding, type Requirements } from '../eligibility';
import { users } from '../riders';
import { refuseIfOwing, riderDebt } from '../wallet';

/** Throws the refusal unless the rider may reserve. */
export type CheckRider = (userId: string, requirements: Requirements) => Promise<void>;

/** Reads the facts in one round trip, and leaves the judging to the features that own the rules. */
export function prepareCheckRider(db: Db): CheckRider {
  const statement = db
    .select({ standing: riderStanding, debt: riderDebt })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt)))
    .prepare('check_rider');

  return async (userId, requirements) => {
    const [rider] = await statement.execute({ userId });
    if (!rider) throw commonRefusals.not_signed_in();
    judge(rider.standing, requirements);
    refuseIfOwing(rider.debt);
  };
}

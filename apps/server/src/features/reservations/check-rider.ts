import { and, isNull, sql } from 'drizzle-orm';
import { commonRefusals, prepared, type Db } from '../../platform';
import { judge, riderStanding, type Requirements } from '../eligibility';
import { users } from '../riders';
import { refuseIfOwing, riderDebt } from '../wallet';
import { batched } from './batched';

/** Throws the refusal unless the rider may reserve. */
export type CheckRider = (userId: string, requirements: Requirements) => Promise<void>;

const selectFacts = prepared('check_riders', (db) =>
  db
    .select({ id: users.id, standing: riderStanding, debt: riderDebt })
    .from(users)
    .where(and(sql`${users.id} = any(${sql.placeholder('userIds')})`, isNull(users.deletedAt))),
);

/**
 * Reads the facts of all riders who ask in one turn of the event loop in one round trip, and leaves
 * the judging to the features that own the rules.
 */
export function createCheckRider(db: Db): CheckRider {
  const factsOf = batched(async (userIds: readonly string[]) => {
    const riders = await selectFacts(db).execute({ userIds });
    return userIds.map((userId) => riders.find(({ id }) => id === userId));
  });
  return async (userId, requirements) => {
    const rider = await factsOf(userId);
    if (!rider) throw commonRefusals.not_signed_in();
    judge(rider.standing, requirements);
    refuseIfOwing(rider.debt);
  };
}

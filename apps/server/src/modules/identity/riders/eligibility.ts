import {
  findObstacle,
  type Debt,
  type Obstacle,
  type Requirements,
  type Standing,
} from '@scooter/core';
import { sql } from 'drizzle-orm';
import {
  found,
  moneyText,
  onlyRow,
  prepared,
  refuse,
  type Db,
  type Refusal,
} from '../../../platform';
import { licences, type Rider } from '../tables';
import { currentTermsVersion } from '../terms';
import type { LockedRider } from './lock';

/** A column for a query on `users`. Every reservation reads it, so it goes by index alone. */
const selectStanding = prepared('standing', (db) =>
  db
    .select({
      standing: sql<Pick<Standing, 'currentTermsVersion' | 'licences'>>`json_build_object(
    'currentTermsVersion', ${currentTermsVersion},
    'licences', array(
      select json_build_object(
        'status', status, 'expiry', expiry, 'categories', categories, 'reviewedBirthDate', reviewed_birth_date
      )
      from ${licences} where user_id = ${sql.placeholder('userId')}
    ))`,
    })
    .from(sql`(select) as nothing`),
);

/** Why the rider may not ride, for telling them ahead. Only `requireEligible` decides. */
export async function findRefusal(
  db: Db,
  rider: Rider,
  requirements: Requirements,
  debts: Debt[],
): Promise<Refusal | undefined> {
  const { standing } = onlyRow(await selectStanding(db).execute({ userId: rider.id }));
  const account = {
    ...rider,
    hasName: rider.name !== null,
    isBlocked: rider.blockedReason !== null,
  };
  const obstacle = findObstacle({ ...account, ...standing, debts }, requirements);
  return obstacle && refusalFor(obstacle);
}

/** Throws the 409 unless the rider may ride. Gives the version of the terms that they accepted. */
export async function requireEligible(
  rider: LockedRider,
  requirements: Requirements,
  debts: Debt[] = [],
): Promise<number> {
  const refusal = await findRefusal(rider.tx, rider, requirements, debts);
  if (refusal) throw refusal;
  return found(rider.acceptedTermsVersion);
}

export function refusalFor(obstacle: Obstacle): Refusal {
  switch (obstacle.code) {
    case 'too_young':
      return refuse.too_young({ age: obstacle.minAge });
    case 'licence_category':
      return refuse.licence_category({ categories: obstacle.categories.join(', ') });
    case 'debt':
      return refuse.debt({ amount: moneyText(obstacle.debtCents, obstacle.currency) });
    default:
      return refuse[obstacle.code]();
  }
}

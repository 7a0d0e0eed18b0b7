import type { LicenceCategory } from '@scooter/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { commonRefusals, prepared, type Db } from '../../platform';
import { licences } from '../licences';
import { users } from '../riders';
import { currentTermsVersion } from '../terms';

export type Standing = {
  hasName: boolean;
  birthDate: string | null;
  isBlocked: boolean;
  acceptedTermsVersion: number | null;
  currentTermsVersion: number;
  licences: {
    status: 'pending' | 'approved' | 'rejected';
    expiry: string;
    categories: LicenceCategory[];
    reviewedBirthDate: string | null;
  }[];
};

/** A column for a query on `users`. Every reservation reads it, so it goes by index alone. */
export const riderStanding = sql<Standing>`json_build_object(
  'hasName', users.name is not null,
  'birthDate', users.birth_date,
  'isBlocked', users.blocked_reason is not null,
  'acceptedTermsVersion', users.accepted_terms_version,
  'currentTermsVersion', ${currentTermsVersion},
  'licences', array(
    select json_build_object(
      'status', status, 'expiry', expiry, 'categories', categories, 'reviewedBirthDate', reviewed_birth_date
    )
    from ${licences} where licences.user_id = users.id
  )
)`;

const selectForUpdate = prepared('lock_standing', (db) =>
  db
    .select({ standing: riderStanding })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt)))
    .for('no key update'),
);

export async function lockStanding(tx: Db, userId: string): Promise<Standing> {
  const [rider] = await selectForUpdate(tx).execute({ userId });
  if (!rider) throw commonRefusals.not_signed_in();
  return rider.standing;
}

import type { LicenceCategory } from '@scooter/core';
import { sql } from 'drizzle-orm';
import { commonRefusals, type Db } from '../../platform';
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

/** Every reservation runs this, so it is one statement that reads by index alone. */
export async function lockStanding(tx: Db, userId: string): Promise<Standing> {
  const { rows } = await tx.execute<{ standing: Standing }>(sql`
    select json_build_object(
      'hasName', name is not null,
      'birthDate', birth_date,
      'isBlocked', blocked_reason is not null,
      'acceptedTermsVersion', accepted_terms_version,
      'currentTermsVersion', ${currentTermsVersion},
      'licences', array(
        select json_build_object(
          'status', status, 'expiry', expiry, 'categories', categories, 'reviewedBirthDate', reviewed_birth_date
        )
        from ${licences} where user_id = users.id
      )
    ) as standing
    from ${users} where id = ${userId} and deleted_at is null
    for no key update`);
  if (!rows[0]) throw commonRefusals.not_signed_in();
  return rows[0].standing;
}

import { ageOn, isLicenceValidOn, MIN_AGE, type LicenceCategory } from '@scooter/core';
import { sql } from 'drizzle-orm';
import { onlyRow, prepared, refuse } from '../../../platform';
import { licences } from '../tables';
import { currentTermsVersion } from '../terms';
import type { LockedRider } from './lock';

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

/** Throws the 409 unless the rider may ride. Gives the version of the terms that they accepted. */
export async function requireEligible(
  rider: LockedRider,
  requirements: Requirements,
): Promise<number> {
  const { standing } = onlyRow(await selectStanding(rider.tx).execute({ userId: rider.id }));
  return judge(
    {
      ...rider,
      ...standing,
      hasName: rider.name !== null,
      isBlocked: rider.blockedReason !== null,
    },
    requirements,
  );
}

/** Dates are `YYYY-MM-DD`, in the time zone of the city or rental point. */
export interface Requirements {
  onDate: string;
  /** The last day that the licence must cover, if later than `onDate`. */
  validThrough?: string;
  minAge: number;
  /** The licence must hold one of these. */
  categories?: readonly LicenceCategory[];
  /** False for a rider who already holds a reservation, made under the terms before. True by default. */
  needsCurrentTerms?: boolean;
}

type Licence = Standing['licences'][number];

/** Gives the accepted terms' version, or throws the first thing that the rider has to put right. */
export function judge(standing: Standing, requirements: Requirements): number {
  const { birthDate, acceptedTermsVersion, currentTermsVersion } = standing;
  const { onDate, needsCurrentTerms = true } = requirements;
  if (standing.isBlocked) throw refuse.account_blocked();
  if (!standing.hasName || !birthDate) throw refuse.profile_incomplete();
  if (
    acceptedTermsVersion === null ||
    (needsCurrentTerms && acceptedTermsVersion < currentTermsVersion)
  ) {
    throw refuse.terms_not_accepted();
  }
  const licence = licenceInForce(standing.licences, onDate);
  checkCover(licence, requirements);
  const minAge = Math.max(MIN_AGE, requirements.minAge);
  const birthDates = [birthDate, licence.reviewedBirthDate ?? birthDate];
  if (birthDates.some((date) => ageOn(date, onDate) < minAge))
    throw refuse.too_young({ age: minAge });
  return acceptedTermsVersion;
}

function licenceInForce(licences: Licence[], onDate: string): Licence {
  const withStatus = (status: Licence['status']) =>
    licences.find((licence) => licence.status === status);
  const approved = withStatus('approved');
  if (approved && isLicenceValidOn(approved.expiry, onDate)) return approved;
  if (withStatus('pending')) throw refuse.licence_pending();
  if (withStatus('rejected')) throw refuse.licence_rejected();
  throw approved ? refuse.licence_expired() : refuse.licence_missing();
}

function checkCover(licence: Licence, { validThrough, categories }: Requirements): void {
  if (validThrough && !isLicenceValidOn(licence.expiry, validThrough))
    throw refuse.licence_expires_too_soon();
  if (categories && !categories.some((category) => licence.categories.includes(category))) {
    throw refuse.licence_category({ categories: categories.join(', ') });
  }
}

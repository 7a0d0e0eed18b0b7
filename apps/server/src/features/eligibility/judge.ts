import { ageOn, isLicenceValidOn, MIN_AGE, type LicenceCategory } from '@scooter/core';
import { refuse } from './refusals';
import type { Standing } from './standing';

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

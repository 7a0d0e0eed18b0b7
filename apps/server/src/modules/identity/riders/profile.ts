import {
  checkBirthDate,
  isPersonName,
  MIN_AGE,
  normaliseName,
  utcDateOf,
  type Language,
} from '@scooter/core';
import type { user } from '@scooter/core/api';
import type { z } from 'zod';
import { refuse, type Db, type Tx } from '../../../platform';
import { askForDetails } from '../licences/new-details';
import { readLicences } from '../licences/view';
import { consents, type Rider } from '../tables';
import { readTermsVersion, requireCurrentTerms } from '../terms';
import type { LockedRider } from './lock';
import { chooseReferrer } from './referrer';
import { saveRider } from './save';

const SWITCH_CONSENTS = [
  ['notificationsOn', 'notifications'],
  ['tripAlertsOn', 'trip_alerts'],
] as const;

export interface RiderChanges {
  name?: string;
  birthDate?: string;
  language?: Language;
  notificationsOn?: boolean;
  tripAlertsOn?: boolean;
  /** True accepts the current version. False withdraws nothing. */
  acceptTerms?: boolean;
  termsVersion?: number;
  referredByCode?: string;
}

/** What `changes` leaves out stays as it is. */
export async function updateRider(
  rider: LockedRider,
  changes: RiderChanges,
  now: Date,
): Promise<Rider> {
  const { tx } = rider;
  const { language, notificationsOn, tripAlertsOn, referredByCode } = changes;
  const typed = {
    name: changes.name && readName(changes.name),
    birthDate: changes.birthDate && readBirthDate(changes.birthDate, now),
  };
  const updated = await saveRider(rider, {
    ...(await askForDetails(rider, typed, now)),
    ...(language && { language, hasChosenLanguage: true }),
    notificationsOn,
    tripAlertsOn,
    acceptedTermsVersion: changes.acceptTerms
      ? await requireCurrentTerms(tx, changes.termsVersion)
      : undefined,
    referredBy: referredByCode && (await chooseReferrer(rider, referredByCode)),
  });
  await recordConsents(tx, rider, updated, now);
  return updated;
}

/** All of a rider's own profile but their credit. */
export async function describeRider(
  db: Db,
  rider: Rider,
  today: string,
): Promise<Omit<z.output<typeof user>, 'creditCents'>> {
  return {
    ...rider,
    ...(await readLicences(db, rider.id, today, 'rider')),
    // English is also what an account gets when nothing is known, so it counts only if it was chosen.
    hasOwnLanguage: rider.hasChosenLanguage || rider.language !== 'en',
    // Sign-in is our own, so there is no other identity to point at.
    authId: rider.id,
    currentTermsVersion: await readTermsVersion(db),
  };
}

function readName(typed: string): string {
  if (!isPersonName(typed)) throw refuse.bad_name();
  return normaliseName(typed);
}

function readBirthDate(birthDate: string, now: Date): string {
  const verdict = checkBirthDate(birthDate, utcDateOf(now));
  if (verdict === 'implausible') throw refuse.bad_birth_date();
  if (verdict === 'too_young') throw refuse.under_age({ age: MIN_AGE });
  return birthDate;
}

async function recordConsents(tx: Tx, before: Rider, after: Rider, createdAt: Date): Promise<void> {
  const entry = { userId: after.id, createdAt };
  if (after.acceptedTermsVersion !== before.acceptedTermsVersion) {
    await tx.insert(consents).values({
      ...entry,
      subject: 'terms',
      termsVersion: after.acceptedTermsVersion,
      given: true,
    });
  }
  for (const [setting, subject] of SWITCH_CONSENTS) {
    if (after[setting] !== before[setting])
      await tx.insert(consents).values({ ...entry, subject, given: after[setting] });
  }
}

import {
  checkBirthDate,
  isPersonName,
  MIN_AGE,
  normaliseName,
  utcDateOf,
  type Language,
} from '@scooter/core';
import type { user } from '@scooter/core/api';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { onlyRow, refuse, type Platform, type Tx } from '../../../platform';
import { readLicences } from '../licences/view';
import { consents, users, type Rider } from '../tables';
import { currentTermsVersion, readTermsVersion } from '../terms';
import type { LockedRider } from './lock';
import { chooseReferrer } from './referrer';
import { searchTermsOf } from './search';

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
  const acceptedTermsVersion = changes.acceptTerms ? currentTermsVersion : undefined;
  const name = changes.name ? readName(changes.name) : rider.name;
  const birthDate = changes.birthDate && readBirthDate(changes.birthDate, now);
  const referredBy = referredByCode && (await chooseReferrer(rider, referredByCode));
  const searchTerms = searchTermsOf({ ...rider, name });
  const updated = onlyRow(
    await tx
      .update(users)
      .set({
        name,
        birthDate,
        language,
        notificationsOn,
        tripAlertsOn,
        acceptedTermsVersion,
        referredBy,
        searchTerms,
      })
      .where(eq(users.id, rider.id))
      .returning(),
  );
  await recordConsents(tx, rider, updated, now);
  return updated;
}

/** All of a rider's own profile but their credit. */
export async function describeRider(
  platform: Platform,
  rider: Rider,
): Promise<Omit<z.output<typeof user>, 'creditCents'>> {
  return {
    ...rider,
    ...(await readLicences(platform, rider.id, 'rider')),
    // Sign-in is our own, so there is no other identity to point at.
    authId: rider.id,
    currentTermsVersion: await readTermsVersion(platform.db),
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

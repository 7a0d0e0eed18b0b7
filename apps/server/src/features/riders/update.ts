import {
  checkBirthDate,
  isPersonName,
  MIN_AGE,
  normaliseName,
  utcDateOf,
  type Language,
} from '@scooter/core';
import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform';
import { currentTermsVersion } from '../terms';
import { chooseReferrer } from './referrer';
import { refuse } from './refusals';
import { searchTermsOf } from './search';
import { consents, users, type Rider } from './tables';

export interface RiderChanges {
  name?: string;
  birthDate?: string;
  language?: Language;
  notificationsOn?: boolean;
  /** True accepts the current version. False withdraws nothing. */
  acceptTerms?: boolean;
  referredByCode?: string;
}

/** `rider` must be locked. What `changes` leaves out stays as it is. */
export async function updateRider(
  tx: Db,
  rider: Rider,
  changes: RiderChanges,
  now: Date,
): Promise<Rider> {
  const { language, notificationsOn, referredByCode } = changes;
  const acceptedTermsVersion = changes.acceptTerms ? currentTermsVersion : undefined;
  const name = changes.name ? readName(changes.name) : rider.name;
  const birthDate = changes.birthDate && readBirthDate(changes.birthDate, now);
  const referredBy = referredByCode && (await chooseReferrer(tx, rider, referredByCode));
  const searchTerms = searchTermsOf({ ...rider, name });
  const updated = onlyRow(
    await tx
      .update(users)
      .set({
        name,
        birthDate,
        language,
        notificationsOn,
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

async function recordConsents(tx: Db, before: Rider, after: Rider, createdAt: Date): Promise<void> {
  const entry = { userId: after.id, createdAt };
  if (after.acceptedTermsVersion !== before.acceptedTermsVersion) {
    await tx.insert(consents).values({
      ...entry,
      subject: 'terms',
      termsVersion: after.acceptedTermsVersion,
      given: true,
    });
  }
  if (after.notificationsOn !== before.notificationsOn) {
    await tx
      .insert(consents)
      .values({ ...entry, subject: 'notifications', given: after.notificationsOn });
  }
}

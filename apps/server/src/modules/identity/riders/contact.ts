import { compactPhone, isEmail, isPhoneLike, normaliseEmail } from '@scooter/core';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { refuse } from '../../../platform';

/** A lower-case email, or a phone number in E.164. */
export interface Contact {
  kind: 'email' | 'phone';
  address: string;
}

export function readContact({ email, phone }: { email?: string; phone?: string }): Contact {
  if (email && !phone) return { kind: 'email', address: readEmail(email) };
  if (phone && !email) return { kind: 'phone', address: readPhone(phone) };
  throw refuse.one_contact_needed();
}

export function readEmail(typed: string): string {
  if (!isEmail(typed)) throw refuse.bad_email();
  return normaliseEmail(typed);
}

export function readPhone(typed: string): string {
  const phone = isPhoneLike(typed) ? parsePhoneNumberFromString(compactPhone(typed)) : undefined;
  // Lengths only: a list of valid ranges would turn away every number newer than the library.
  if (!phone?.isPossible()) throw refuse.bad_phone();
  return phone.number;
}

/** Undefined for a deleted rider. */
export function contactOf({
  email,
  phone,
}: {
  email: string | null;
  phone: string | null;
}): Contact | undefined {
  if (email) return { kind: 'email', address: email };
  return phone ? { kind: 'phone', address: phone } : undefined;
}

import {
  isLicenceNumber,
  isLicenceValidOn,
  LICENCE_CATEGORIES,
  normaliseLicenceNumber,
  type LicenceCategory,
} from '@scooter/core';
import { calendarDate, MAX_PHOTO_BYTES } from '@scooter/core/api';
import type { FastifyRequest } from 'fastify';
import { readForm, refuse } from '../../../platform';

export interface LicenceForm {
  front: Buffer;
  back: Buffer;
  number: string;
  expiry: string;
  categories: LicenceCategory[];
}

const TWO_PHOTOS = { maxFiles: 2, maxFileBytes: MAX_PHOTO_BYTES };

export async function readLicenceForm(
  request: FastifyRequest,
  today: string,
): Promise<LicenceForm> {
  const { files, fields } = await readForm(request, TWO_PHOTOS);
  const front = files.get('front');
  if (!front) throw refuse.front_photo_missing();
  const back = files.get('back');
  if (!back) throw refuse.back_photo_missing();
  return {
    front,
    back,
    number: readNumber(fields.get('number') ?? ''),
    expiry: readExpiry(fields.get('expiry') ?? '', today),
    categories: readCategories(fields.getAll('categories').join()),
  };
}

function readNumber(typed: string): string {
  if (!isLicenceNumber(typed)) throw refuse.bad_licence_number();
  return normaliseLicenceNumber(typed);
}

function readExpiry(typed: string, today: string): string {
  const { data: expiry } = calendarDate.safeParse(typed.trim());
  if (!expiry) throw refuse.bad_expiry();
  if (!isLicenceValidOn(expiry, today)) throw refuse.expiry_passed();
  return expiry;
}

function readCategories(typed: string): LicenceCategory[] {
  const named = new Set(typed.toUpperCase().match(/[^\s,;]+/g));
  const categories = LICENCE_CATEGORIES.filter((category) => named.has(category));
  if (named.size === 0 || categories.length < named.size) {
    throw refuse.bad_categories({ categories: LICENCE_CATEGORIES.join(', ') });
  }
  return categories;
}

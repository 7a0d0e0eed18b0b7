import {
  isLicenceNumber,
  isLicenceValidOn,
  LICENCE_CATEGORIES,
  normaliseLicenceNumber,
  type LicenceCategory,
} from '@scooter/core';
import { calendarDate, MAX_PHOTO_BYTES } from '@scooter/core/api';
import type { FastifyRequest } from 'fastify';
import { commonRefusals, tooLarge } from '../../platform';
import { refuse } from './refusals';

export interface LicenceForm {
  front: Buffer;
  back: Buffer;
  number: string;
  expiry: string;
  categories: LicenceCategory[];
}

const LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 2, fields: 20, fieldSize: 200 };
const MAX_FORM_BYTES = LIMITS.files * MAX_PHOTO_BYTES + 64 * 1024;

export async function readLicenceForm(
  request: FastifyRequest,
  today: string,
): Promise<LicenceForm> {
  // The parser would read an oversized photo to its end before saying so.
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) {
    throw tooLarge(MAX_PHOTO_BYTES);
  }
  const { files, fields } = await readParts(request).catch(blameSender);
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

async function readParts(
  request: FastifyRequest,
): Promise<{ files: Map<string, Buffer>; fields: URLSearchParams }> {
  const files = new Map<string, Buffer>();
  const fields = new URLSearchParams();
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'file') files.set(part.fieldname, await part.toBuffer());
    else fields.append(part.fieldname, String(part.value));
  }
  return { files, fields };
}

/** The parser's errors for a broken body carry no status, and would pass for faults of ours. */
function blameSender(error: { code?: string }): never {
  throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? error : commonRefusals.bad_request();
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

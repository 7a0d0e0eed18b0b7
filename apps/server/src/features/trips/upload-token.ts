import { createHmac, timingSafeEqual } from 'node:crypto';

/** Lets its bearer upload one trip's parking photo and do nothing else, so it may outlive a sign-in. */
export function uploadTokenFor(secretKey: string, tripId: string): string {
  return createHmac('sha256', secretKey).update(`parking photo ${tripId}`).digest('base64url');
}

export function isUploadTokenFor(secretKey: string, tripId: string, token: string): boolean {
  const expected = Buffer.from(uploadTokenFor(secretKey, tripId));
  const given = Buffer.from(token);
  return given.length === expected.length && timingSafeEqual(given, expected);
}

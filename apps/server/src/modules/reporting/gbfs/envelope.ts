import type { RawJson } from '../../../platform';

export const GBFS_VERSION = '3.0';
export const FEED_LANGUAGE = 'en';

export function envelope(data: object, now: Date, ttlSeconds: number): string {
  return `${opening(now, ttlSeconds)}${JSON.stringify(data)}}`;
}

/** For data that is already serialised. */
export function envelopeBytes({ json }: RawJson, now: Date, ttlSeconds: number): Buffer {
  return Buffer.concat([opening(now, ttlSeconds), json, '}'].map((part) => Buffer.from(part)));
}

function opening(now: Date, ttlSeconds: number): string {
  return `{"last_updated":"${now.toISOString()}","ttl":${ttlSeconds},"version":"${GBFS_VERSION}","data":`;
}

export function localised(text: string): { text: string; language: string }[] {
  return [{ text, language: FEED_LANGUAGE }];
}

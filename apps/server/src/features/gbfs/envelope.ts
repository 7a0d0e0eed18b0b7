export const GBFS_VERSION = '3.0';
export const FEED_LANGUAGE = 'en';

export function envelope(data: object, now: Date, ttlSeconds: number): string {
  return JSON.stringify({
    last_updated: now.toISOString(),
    ttl: ttlSeconds,
    version: GBFS_VERSION,
    data,
  });
}

export function localised(text: string): { text: string; language: string }[] {
  return [{ text, language: FEED_LANGUAGE }];
}

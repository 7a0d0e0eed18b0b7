/** The reads that stay on the phone for use with no connection, by the first item of their query key. */
export const PERSISTED_KEYS: readonly unknown[] = [
  'app-config',
  'cities',
  'me',
  'terms',
  'ride',
  'trip',
  'trips',
  'wallet',
  'promotions',
  'rental-points',
];

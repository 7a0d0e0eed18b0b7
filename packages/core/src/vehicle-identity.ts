// What tells one vehicle from another, however it was typed or pasted.

/** No two vehicles in service share one of these. */
export const IDENTIFIERS = ['plate', 'vin', 'imei'] as const;
export type Identifier = (typeof IDENTIFIERS)[number];

export const IDENTIFIER_NAMES: Record<Identifier, string> = {
  plate: 'plate',
  vin: 'VIN',
  imei: 'IMEI',
};

export const MAX_PLATE_LENGTH = 40;
export const MAX_MODEL_LENGTH = 60;

/** Without the invisible marks and odd spaces that pasting brings along. */
export const tidyText = (text: string): string =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

/** Plates, VINs and IMEIs that differ only in case, spaces, dots or dashes are the same. */
export const plateKey = (text: string): string =>
  tidyText(text)
    .toUpperCase()
    .replace(/[ .·‐‑–—-]/g, '');

/**
 * A bike's frame number is shorter than a moped's 17 characters. It must have a digit, or a word
 * such as "unknown" would make two vehicles one.
 */
export const isVin = (key: string): boolean => /^(?=.*\d)[A-Z\d]{4,30}$/.test(key);

export const isImei = (key: string): boolean => /^\d{15}$/.test(key);

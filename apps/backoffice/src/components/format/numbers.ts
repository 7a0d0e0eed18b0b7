const LOCALE = 'en-GB';

export function formatMoney(
  cents: number,
  currency: string,
  options?: { signed: boolean },
): string {
  return (cents / 100).toLocaleString(LOCALE, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    signDisplay: options?.signed ? 'exceptZero' : 'auto',
  });
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString(LOCALE, { maximumFractionDigits });
}

export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/**
 * Reads major units with a comma or a point, or gives NaN. "1,000" is refused, since it is a
 * thousand to some and one to others.
 */
export function parseCents(text: string): number {
  const match = /^(?=.*\d)(\d{0,9})(?:[.,](\d{0,2}))?$/.exec(text.trim());
  if (!match) return NaN;
  const [, major = '', minor = ''] = match;
  return Number(major) * 100 + Number(minor.padEnd(2, '0'));
}

export function parseWhole(text: string): number {
  return /^\d{1,9}$/.test(text.trim()) ? Number(text) : NaN;
}

export function parseDecimal(text: string): number {
  return /^-?\d+([.,]\d+)?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

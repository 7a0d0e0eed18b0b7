export const MAX_NAME_LENGTH = 100;

export function normaliseName(typed: string): string {
  return typed.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Any script and any punctuation will do, as long as there is something to read. */
export function isPersonName(typed: string): boolean {
  const name = normaliseName(typed);
  return name.length <= MAX_NAME_LENGTH && /\p{L}/u.test(name) && !/\p{Cc}/u.test(name);
}

import type { Language } from '@scooter/core';

/** Each in its own language, so that riders find theirs whichever one is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
};

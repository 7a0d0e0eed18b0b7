import { inEveryLanguage, type Translated } from '.';

export const moneyText = (cents: number, currency: string): Translated =>
  inEveryLanguage((language) =>
    (cents / 100).toLocaleString(language, { style: 'currency', currency }),
  );

/** A `YYYY-MM-DD` day, which is the same in every time zone. */
export const dayText = (date: string): Translated =>
  inEveryLanguage((language) =>
    new Date(date).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' }),
  );

export const instantText = (instant: Date, timeZone: string): Translated =>
  inEveryLanguage((language) =>
    instant.toLocaleString(language, { dateStyle: 'long', timeStyle: 'short', timeZone }),
  );

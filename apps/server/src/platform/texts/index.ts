import { BRAND_NAME, LANGUAGES, type Language } from '@scooter/core';
import en from './en.json' with { type: 'json' };
import es from './es.json' with { type: 'json' };
import fr from './fr.json' with { type: 'json' };
import it from './it.json' with { type: 'json' };

export type Texts = typeof en;
export type Translated<Value = string> = Record<Language, Value>;
/** What goes into a text's `{name}` gaps. */
export type Gaps = Record<string, string | number | Translated>;
export type NoticeText = Translated<{ title: string; body: string }>;

/** All that the server says to riders. A catalogue that lacks one of English's keys does not compile. */
export const TEXTS: Translated<Texts> = { en, es, fr, it };

export const inEveryLanguage = <Value>(write: (language: Language) => Value): Translated<Value> =>
  Object.fromEntries(LANGUAGES.map((language) => [language, write(language)])) as Translated<Value>;

export function fillGaps(text: string, gaps: Gaps, language: Language): string {
  return text.replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = name === 'brand' ? BRAND_NAME : gaps[name];
    return String(typeof value === 'object' ? value[language] : value);
  });
}

export function noticeText(name: keyof Texts['notices'], gaps: Gaps = {}): NoticeText {
  return inEveryLanguage((language) => {
    const { title, body } = TEXTS[language].notices[name];
    return { title: fillGaps(title, gaps, language), body: fillGaps(body, gaps, language) };
  });
}

import type { Language } from './vocabulary';

/** The app turns these words into a link to Help, in its own texts and in the server's. */
const CONTACT_SUPPORT: Record<Language, RegExp> = {
  en: /contact support/i,
  es: /contactar? con soporte/i,
  fr: /contacte[rz] l’assistance/i,
  it: /contatta l’assistenza/i,
};

/** A text cut around its words "contact support", in whichever language. Undefined if it has none. */
export function splitAtSupport(
  text: string,
): { before: string; words: string; after: string } | undefined {
  for (const pattern of Object.values(CONTACT_SUPPORT)) {
    const match = pattern.exec(text);
    if (!match) continue;
    const { 0: words, index } = match;
    return { before: text.slice(0, index), words, after: text.slice(index + words.length) };
  }
  return undefined;
}

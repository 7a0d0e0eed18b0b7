import type { Language } from '@scooter/core';
import type { Translated } from '../../platform';
import { html, type Html, type PublicPage } from '../public-page';
import type { Terms } from './tables';

const WORDS: Translated<{ title: string; version: string }> = {
  en: { title: 'Terms of use', version: 'Version' },
  es: { title: 'Condiciones de uso', version: 'Versión' },
  fr: { title: 'Conditions d’utilisation', version: 'Version' },
  it: { title: 'Condizioni d’uso', version: 'Versione' },
};

export function termsPage({ version, publishedAt, texts }: Terms, language: Language): PublicPage {
  const words = WORDS[language];
  // Bare English would put the month first.
  const locale = language === 'en' ? 'en-GB' : language;
  const date = publishedAt.toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const lines = texts[language].split(/[\r\n]+/).filter((line) => line.trim());
  return {
    language,
    title: words.title,
    content: html`<p class="muted">${words.version} ${String(version)} · ${date}</p>
      ${lines.map(toBlock)}`,
  };
}

function toBlock(line: string): Html {
  const heading = /^#+ (.*)/.exec(line)?.[1];
  return heading ? html`<h2>${heading}</h2>` : html`<p>${line}</p>`;
}

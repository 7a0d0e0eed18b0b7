import { createRequire } from 'node:module';
import { test } from '@playwright/test';
import { LANGUAGES, type Language } from '@scooter/core';

// The app's files load as CommonJS here, whose names an import cannot see.
const require = createRequire(import.meta.url);
const { formatsFor } = require('../../apps/mobile/src/contexts/language/formats');
const { DEFAULT_LANGUAGE, i18n } = require('../../apps/mobile/src/contexts/language/i18n');
require('../../apps/mobile/src/contexts/sandbox/texts').addSandboxTexts();

const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES', fr: 'fr-FR', it: 'it-IT' };

/** The app's own words, in the language of the test that is running. */
export const t = i18n.t;

/** Declares the same tests once for each language, on a phone that is set to it. */
export function inEachLanguage(declareTests: (language: Language) => void) {
  for (const language of LANGUAGES)
    test.describe(`in ${language}`, () => {
      test.use({ locale: LOCALES[language] });
      test.beforeEach(() => i18n.changeLanguage(language));
      test.afterEach(() => i18n.changeLanguage(DEFAULT_LANGUAGE));
      declareTests(language);
    });
}

/** Amounts, dates and distances as the app writes them in the test that is running. */
export const formats = () => formatsFor(LOCALES[i18n.language as Language]);

/** The server's words for a refusal, in the language of the test that is running. */
export const refusalText = (name: string): string =>
  require(`../../apps/server/src/platform/texts/${i18n.language}.json`).refusals[name];

import { LANGUAGES, type Language } from '@scooter/core';
import { useLocales } from 'expo-localization';
import { createContext, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import type { ProviderProps } from '../../types/ui';
import { useStoredText } from '../useStoredText';
import { DEFAULT_LANGUAGE, i18n } from './i18n';

export interface LanguageChoice {
  language: Language;
  /** For numbers and dates: the phone's own region where it speaks this language. */
  locale: string;
  /** True from a choice on this phone until an account has taken it. */
  isUnsent: boolean;
  choose: (language: Language) => void;
  /** Goes by an account's language. */
  follow: (language: Language) => void;
}

const HOME_REGIONS: Record<Language, string> = { en: 'GB', es: 'ES', fr: 'FR', it: 'IT' };

const isLanguage = (code: unknown): code is Language => LANGUAGES.some((known) => known === code);

export const LanguageContext = createContext<LanguageChoice | undefined>(undefined);

export function LanguageProvider({ children }: ProviderProps): ReactNode {
  const [chosen, setChosen] = useStoredText('lampo.language');
  const [unsent, setUnsent] = useStoredText('lampo.language-unsent');
  const phoneLocales = useLocales();

  const preferences = [chosen, ...phoneLocales.map(({ languageCode }) => languageCode)];
  const language = preferences.find(isLanguage) ?? DEFAULT_LANGUAGE;
  const region = phoneLocales.find(({ languageCode }) => languageCode === language)?.regionCode;
  const locale = `${language}-${region ?? HOME_REGIONS[language]}`;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  const choice = useMemo(() => {
    const setter = (isUnsent: boolean) => (next: Language) => {
      setChosen(next);
      setUnsent(String(isUnsent));
    };
    const isUnsent = unsent === 'true';
    return { language, locale, isUnsent, choose: setter(true), follow: setter(false) };
  }, [language, locale, unsent, setChosen, setUnsent]);
  if (chosen === undefined || unsent === undefined) return null;
  return (
    <LanguageContext value={choice}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

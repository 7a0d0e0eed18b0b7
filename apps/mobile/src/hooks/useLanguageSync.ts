import { useEffect } from 'react';
import { useHasConnection } from './useHasConnection';
import { useLanguage } from './useLanguage';
import { useMe, useUpdateMe } from './useMe';

/** Keeps the account's language, which emails and pushes use, the same as the app's. */
export function useLanguageSync(): void {
  const { language } = useLanguage();
  const accountLanguage = useMe().data?.language;
  const hasConnection = useHasConnection();
  const { mutate } = useUpdateMe();

  useEffect(() => {
    if (hasConnection && accountLanguage && accountLanguage !== language) mutate({ language });
  }, [hasConnection, accountLanguage, language, mutate]);
}

import { useEffect } from 'react';
import { useIsOnline } from './useIsOnline';
import { useLanguage } from './useLanguage';
import { useMe, useUpdateMe } from './useMe';

/** Keeps the account's language, which emails and pushes use, the same as the app's. */
export function useLanguageSync(): void {
  const { language } = useLanguage();
  const accountLanguage = useMe().data?.language;
  const isOnline = useIsOnline();
  const { mutate } = useUpdateMe();

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) mutate({ language });
  }, [isOnline, accountLanguage, language, mutate]);
}

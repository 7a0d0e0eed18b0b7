import { useEffect } from 'react';
import { useHasConnection } from './useHasConnection';
import { useLanguage } from './useLanguage';
import { useMe, useUpdateMe } from './useMe';

/**
 * Keeps the app in the account's language, which emails and pushes use too. The phone's wins only
 * if the rider has just chosen it, or the account has none of its own.
 */
export function useLanguageSync(): void {
  const { language, isUnsent, follow } = useLanguage();
  const { data: rider } = useMe();
  const hasConnection = useHasConnection();
  const { mutate, isPending } = useUpdateMe();
  const accountLanguage = rider?.language;
  const own = rider?.hasOwnLanguage ? accountLanguage : undefined;
  const mustSend = isUnsent ? own !== language : !own && accountLanguage !== language;

  useEffect(() => {
    if (hasConnection && accountLanguage && mustSend) mutate({ language });
  }, [hasConnection, accountLanguage, mustSend, language, mutate]);

  useEffect(() => {
    if (own && !mustSend && !isPending && (isUnsent || own !== language)) follow(own);
  }, [own, mustSend, isPending, isUnsent, language, follow]);
}

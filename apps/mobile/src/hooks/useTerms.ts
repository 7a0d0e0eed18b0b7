import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { toApiError } from '../contexts/api/failures';
import { useApi } from './useApi';
import { useLanguage } from './useLanguage';
import { useMe, useUpdateMe, type ProfileChanges } from './useMe';

/** The page also stands alone on the web. In the app, the screen's header already names it. */
const HIDE_MASTHEAD = '<style>.brand, h1 { display: none } main { padding-top: 8px }</style>';

/** One version of the terms, as a page of HTML. */
export function useTerms(version: number | undefined): UseQueryResult<string> {
  const api = useApi();
  const { language } = useLanguage();
  return useQuery({
    queryKey: ['terms', language, version],
    queryFn: async () => String(await api.call('GET /terms', { query: { language, version } })),
    select: (html) => html + HIDE_MASTHEAD,
  });
}

interface TermsOnOffer {
  version: number | undefined;
  /** Accepts that version, with any other changes. If it is outdated this fails, and the new one is on offer. */
  accept: (changes?: ProfileChanges, onOutdated?: () => void) => Promise<unknown>;
}

/** The version that a screen asks the rider to accept. It does not change while they read. */
export function useTermsOnOffer(): TermsOnOffer {
  const me = useMe();
  const updateMe = useUpdateMe();
  const [held, hold] = useState<number>();
  const version = held ?? me.data?.currentTermsVersion;
  if (held !== version && me.isFetchedAfterMount) hold(version);

  return {
    version,
    async accept(changes, onOutdated) {
      try {
        return await updateMe.mutateAsync({ ...changes, acceptTerms: true, termsVersion: version });
      } catch (error) {
        if (toApiError(error).code === 'terms_changed') {
          onOutdated?.();
          hold((await me.refetch()).data?.currentTermsVersion);
        }
        throw error;
      }
    },
  };
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useLanguage } from './useLanguage';

/** The current terms, as a page of HTML. */
export function useTerms(): UseQueryResult<string> {
  const api = useApi();
  const { language } = useLanguage();
  return useQuery({
    queryKey: ['terms', language],
    queryFn: async () => String(await api.call('GET /terms', { query: { language } })),
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useLanguage } from './useLanguage';

/** The page also stands alone on the web. In the app, the screen's header already names it. */
const HIDE_MASTHEAD = '<style>.brand, h1 { display: none } main { padding-top: 8px }</style>';

/** The current terms, as a page of HTML. */
export function useTerms(): UseQueryResult<string> {
  const api = useApi();
  const { language } = useLanguage();
  return useQuery({
    queryKey: ['terms', language],
    queryFn: async () => String(await api.call('GET /terms', { query: { language } })),
    select: (html) => html + HIDE_MASTHEAD,
  });
}

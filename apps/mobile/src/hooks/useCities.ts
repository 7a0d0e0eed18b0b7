import type { Currency } from '@scooter/core';
import type { City } from '@scooter/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './useApi';

/** Prices come with the city, so a change reaches an open app within this time. */
const REFRESH_MS = 60_000;

export function useCities(): UseQueryResult<City[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['cities'],
    queryFn: async () => (await api.call('GET /cities')).items,
    refetchInterval: REFRESH_MS,
  });
}

export function useCurrencies(): Currency[] {
  return [...new Set(useCities().data?.map(({ currency }) => currency))];
}

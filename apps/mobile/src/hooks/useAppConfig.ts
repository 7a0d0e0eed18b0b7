import type { AppConfig } from '@scooter/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './useApi';

const FRESH_MS = 60_000;

export function useAppConfig(): UseQueryResult<AppConfig> {
  const api = useApi();
  return useQuery({
    queryKey: ['app-config'],
    queryFn: () => api.call('GET /app-config'),
    staleTime: FRESH_MS,
  });
}

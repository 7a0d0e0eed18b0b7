import type { Currency } from '@scooter/core';
import type { Wallet } from '@scooter/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { WALLET_KEY } from '../contexts/query/rideCache';
import { useApi } from './useApi';

export function useWallet(currency: Currency | undefined): UseQueryResult<Wallet> {
  const api = useApi();
  return useQuery({
    queryKey: [...WALLET_KEY, currency],
    queryFn: () => api.call('GET /wallet', { query: { currency } }),
    enabled: currency !== undefined,
  });
}

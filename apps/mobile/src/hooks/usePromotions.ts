import type { Currency } from '@scooter/core';
import type { Promotion, ResponseOf } from '@scooter/core/api';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './useApi';
import { useIntent } from './useIntent';
import { useRefreshWallet } from './useWallet';

export type Referral = ResponseOf<'GET /referrals'>;

export function usePromotions(
  currency: Currency | undefined,
): UseQueryResult<{ offers: Promotion[]; referral: Referral }> {
  const api = useApi();
  return useQuery({
    queryKey: ['promotions', currency],
    async queryFn() {
      const [offers, referral] = await Promise.all([
        api.call('GET /promotions'),
        api.call('GET /referrals', { query: { currency } }),
      ]);
      return { offers: offers.items, referral };
    },
  });
}

export function useRedeem(): UseMutationResult<
  ResponseOf<'POST /promotions/redeem'>,
  Error,
  string
> {
  const api = useApi();
  const intent = useIntent();
  return useMutation({
    mutationFn: (code: string) =>
      api.call('POST /promotions/redeem', { body: { code } }, { intent }),
    onSuccess: useRefreshWallet(),
  });
}

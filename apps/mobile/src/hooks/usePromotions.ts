import type { Currency } from '@scooter/core';
import type { Promotion, ResponseOf } from '@scooter/core/api';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './useApi';
import { useIntent } from './useIntent';
import { useLanguage } from './useLanguage';
import { useRefreshWallet } from './useWallet';

export type Referral = ResponseOf<'GET /referrals'>;

export function usePromotions(
  currency: Currency | undefined,
): UseQueryResult<{ offers: Promotion[]; referral: Referral }> {
  const api = useApi();
  const { language } = useLanguage();
  return useQuery({
    queryKey: ['promotions', currency, language],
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
  const queryClient = useQueryClient();
  const refreshWallet = useRefreshWallet();
  return useMutation({
    mutationFn: (code: string) =>
      api.call('POST /promotions/redeem', { body: { code } }, { intent }),
    onSuccess: () => refreshWallet(),
    // The offer is now used, or the refusal may mean that it has ended.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['promotions'] }),
  });
}

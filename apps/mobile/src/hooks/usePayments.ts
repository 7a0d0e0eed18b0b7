import type { Currency } from '@scooter/core';
import type { Pack, PassOffer, PaymentOutcome } from '@scooter/core/api';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { WALLET_KEY } from '../contexts/query/rideCache';
import { useApi } from './useApi';
import { usePurchase } from './usePurchases';

export type Product = ({ kind: 'pack' } & Pack) | ({ kind: 'pass' } & PassOffer);
export type Payable = Product | { kind: 'debt'; currency: Currency } | { kind: 'open'; id: string };

export function useShop(
  currency: Currency,
): UseQueryResult<{ packs: Pack[]; passes: PassOffer[] }> {
  const api = useApi();
  return useQuery({
    // Under the wallet's key, so that a refusal for a changed price brings the new one.
    queryKey: [...WALLET_KEY, 'shop', currency],
    async queryFn() {
      const request = { query: { currency } };
      const [packs, passes] = await Promise.all([
        api.call('GET /packs', request),
        api.call('GET /passes', request),
      ]);
      return { packs: packs.items, passes: passes.items };
    },
  });
}

export function usePay(): UseMutationResult<PaymentOutcome, Error, Payable> {
  const api = useApi();
  return usePurchase((payable: Payable, options) => {
    switch (payable.kind) {
      case 'pack':
        return api.call('POST /packs/:id/purchase', { params: { id: payable.id } }, options);
      case 'pass': {
        const { durationHours, currency, priceCents: quotedCents } = payable;
        return api.call(
          'POST /passes',
          { body: { durationHours, currency, quotedCents } },
          options,
        );
      }
      // These cannot be paid twice, and an old key would answer for an old debt.
      case 'debt':
        return api.call('POST /wallet/debt/pay', { body: { currency: payable.currency } });
      case 'open':
        return api.call('POST /payments/:id/retry', { params: { id: payable.id } });
    }
  });
}

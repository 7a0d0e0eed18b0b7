import type { Currency } from '@scooter/core';
import type { Pack, PassOffer, PaymentOutcome } from '@scooter/core/api';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { warnIfUnanswered } from '../contexts/api/failures';
import { useApi } from './useApi';
import { useCardGateway } from './useCardGateway';
import { useIntent } from './useIntent';
import { useRefreshWallet } from './useWallet';

export type Product = ({ kind: 'pack' } & Pack) | ({ kind: 'pass' } & PassOffer);
export type Payable = Product | { kind: 'debt'; currency: Currency } | { kind: 'open'; id: string };

export function useShop(
  currency: Currency,
): UseQueryResult<{ packs: Pack[]; passes: PassOffer[] }> {
  const api = useApi();
  return useQuery({
    queryKey: ['shop', currency],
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

/** Takes the rider through 3-D Secure if the bank asks. Backing out leaves the payment open. */
export function useBankConfirmation(): (outcome: PaymentOutcome) => Promise<PaymentOutcome> {
  const api = useApi();
  const openGateway = useCardGateway();
  return async (outcome) => {
    const { action, paymentId } = outcome;
    if (!action || !paymentId || !(await (await openGateway()).confirmPayment(action)))
      return outcome;
    return api.call('POST /payments/:id/retry', { params: { id: paymentId } });
  };
}

export function usePay(): UseMutationResult<PaymentOutcome, Error, Payable> {
  const api = useApi();
  const options = { intent: useIntent() };
  const confirmWithBank = useBankConfirmation();

  function begin(payable: Payable): Promise<PaymentOutcome> {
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
      case 'debt':
        return api.call('POST /wallet/debt/pay', { body: { currency: payable.currency } }, options);
      case 'open':
        return api.call('POST /payments/:id/retry', { params: { id: payable.id } });
    }
  }

  return useMutation({
    mutationFn: async (payable: Payable) =>
      confirmWithBank(await begin(payable).catch(warnIfUnanswered)),
    onSettled: useRefreshWallet(),
  });
}

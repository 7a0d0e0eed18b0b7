import type { PaymentOutcome, Purchase } from '@scooter/core/api';
import { Intent, type ApiError, type CallOptions } from '@scooter/core/client';
import {
  useIsMutating,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { warnIfUnanswered } from '../contexts/api/failures';
import { PURCHASE_INTENT_KEY, WALLET_KEY } from '../contexts/query/rideCache';
import { useApi } from './useApi';
import { useCardGateway } from './useCardGateway';
import { PENDING_POLL_MS, useRefreshWallet } from './useWallet';

export type OpenPurchase = Purchase & { status: 'pending' | 'requires_action' };
export type EndedPurchase = Purchase & {
  status: Exclude<Purchase['status'], OpenPurchase['status']>;
};

const PURCHASES_KEY = [...WALLET_KEY, 'purchases'];
const PAYING_KEY = ['paying'];
const SEEN_KEY = ['purchase-seen'];

const isOpen = (purchase: Purchase): purchase is OpenPurchase =>
  purchase.status === 'pending' || purchase.status === 'requires_action';
const hasEnded = (purchase: Purchase): purchase is EndedPurchase => !isOpen(purchase);
const newsOf = ({ id, returnedCents }: Purchase): string => `${id} ${returnedCents}`;

function usePurchases(): Purchase[] {
  const api = useApi();
  const { data = [] } = useQuery({
    queryKey: PURCHASES_KEY,
    queryFn: async () => (await api.call('GET /purchases')).items,
    refetchInterval: ({ state }) => state.data?.some(isOpen) === true && PENDING_POLL_MS,
  });
  return data;
}

export function useOpenPurchases(): OpenPurchase[] {
  return usePurchases().filter(isOpen);
}

export function useIsPaying(): boolean {
  return useIsMutating({ mutationKey: PAYING_KEY }) > 0;
}

/** The oldest ending that the rider has not been told. A payment under way tells its own failure. */
export function usePurchaseNews(): { news?: EndedPurchase; markSeen: (news: Purchase) => void } {
  const api = useApi();
  const queryClient = useQueryClient();
  const ended = usePurchases().filter(hasEnded);
  const isPaying = useIsPaying();
  const seen = useMutationState({
    filters: { mutationKey: SEEN_KEY },
    select: ({ state }) => newsOf(state.variables as Purchase),
  });
  const { mutate: markSeen } = useMutation({
    mutationKey: SEEN_KEY,
    mutationFn({ id }: Purchase) {
      queryClient.removeQueries({ queryKey: PURCHASE_INTENT_KEY });
      return api.call('POST /purchases/:id/seen', { params: { id } });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PURCHASES_KEY }),
  });
  const news = ended.filter((purchase) => !seen.includes(newsOf(purchase))).pop();
  return { news: isPaying ? undefined : news, markSeen };
}

/**
 * Runs `begin`, and takes the rider through 3-D Secure if the bank asks. Backing out leaves the
 * payment open, and a decline is the error. Under `options`, a repeat after a lost answer acts once.
 */
export function usePurchase<Input>(
  begin: (input: Input, options: CallOptions) => Promise<PaymentOutcome>,
): UseMutationResult<PaymentOutcome, ApiError, Input> {
  const api = useApi();
  const queryClient = useQueryClient();
  const openGateway = useCardGateway();

  async function confirmWithBank(outcome: PaymentOutcome): Promise<PaymentOutcome> {
    const { action, paymentId: id } = outcome;
    if (!action || !id) return outcome;
    const lookAgain = (): Promise<PaymentOutcome> =>
      api.call('POST /payments/:id/retry', { params: { id } }).catch(warnIfUnanswered);
    const gateway = await openGateway();
    return gateway.confirmPayment(action).then(
      (isConfirmed) => (isConfirmed ? lookAgain() : outcome),
      async (error: unknown) => {
        // The bank's page can also fail after the payment has been decided either way.
        const latest = await lookAgain();
        if (latest.status !== 'succeeded') throw error;
        return latest;
      },
    );
  }

  return useMutation({
    mutationKey: PAYING_KEY,
    async mutationFn(input: Input) {
      const intent = await queryClient.ensureQueryData({
        queryKey: PURCHASE_INTENT_KEY,
        queryFn: () => new Intent({ outlastsOtherRequests: true }),
        networkMode: 'always',
      });
      return confirmWithBank(await begin(input, { intent }).catch(warnIfUnanswered));
    },
    onSettled: useRefreshWallet(),
  });
}

export function useCancelPurchase(): UseMutationResult<Purchase, Error, string> {
  const api = useApi();
  return useMutation({
    mutationKey: PAYING_KEY,
    mutationFn: (id: string) => api.call('POST /purchases/:id/cancel', { params: { id } }),
    onSettled: useRefreshWallet(),
  });
}

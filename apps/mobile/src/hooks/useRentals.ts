import type {
  ExtensionQuote,
  PaymentOutcome,
  RentalPoint,
  RentalQuote,
  RequestOf,
} from '@scooter/core/api';
import type { ApiError } from '@scooter/core/client';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ME_KEY, WALLET_KEY } from '../contexts/query/rideCache';
import { useApi } from './useApi';
import { usePurchase } from './usePurchases';

type Stay = RequestOf<'POST /long-rentals/quote'>['body'];
type BookingOrder = RequestOf<'POST /long-rentals'>['body'];
type ExtensionOrder = RequestOf<'POST /long-rentals/:id/extend'>['body'];

const POINTS_KEY = ['rental-points'];
const QUOTE_POLL_MS = 30_000;

export function useRentalPoints(): UseQueryResult<RentalPoint[]> {
  const api = useApi();
  return useQuery({
    queryKey: POINTS_KEY,
    queryFn: async () => (await api.call('GET /rental-points')).items,
  });
}

/** Rereads with each quote whatever is shown beside it, so that the two agree. */
function useFreshQuote<Quote extends ExtensionQuote>(
  subject: unknown,
  fetchQuote: (() => Promise<Quote>) | undefined,
): UseQueryResult<Quote> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['quote', subject],
    queryFn: fetchQuote
      ? async () => {
          const quote = await fetchQuote();
          const outdated = quote.refusal ? [POINTS_KEY, ME_KEY, WALLET_KEY] : [POINTS_KEY];
          for (const queryKey of outdated) void queryClient.invalidateQueries({ queryKey });
          return quote;
        }
      : skipToken,
    gcTime: 0,
    refetchInterval: QUOTE_POLL_MS,
  });
}

export function useQuote(stay: Stay | undefined): UseQueryResult<RentalQuote> {
  const api = useApi();
  return useFreshQuote(stay, stay && (() => api.call('POST /long-rentals/quote', { body: stay })));
}

export function useExtensionQuote(
  id: string,
  endDate: string | undefined,
): UseQueryResult<ExtensionQuote> {
  const api = useApi();
  const route = 'POST /long-rentals/:id/extend/quote';
  return useFreshQuote(
    [id, endDate],
    endDate ? () => api.call(route, { params: { id }, body: { endDate } }) : undefined,
  );
}

export function useBook(): UseMutationResult<PaymentOutcome, ApiError, BookingOrder> {
  const api = useApi();
  return usePurchase(
    async (body, options) => (await api.call('POST /long-rentals', { body }, options)).payment,
  );
}

export function useExtend(id: string): UseMutationResult<PaymentOutcome, ApiError, ExtensionOrder> {
  const api = useApi();
  return usePurchase(
    async (body, options) =>
      (await api.call('POST /long-rentals/:id/extend', { params: { id }, body }, options)).payment,
  );
}

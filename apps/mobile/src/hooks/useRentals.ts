import type {
  LongRental,
  PaymentOutcome,
  RentalPoint,
  RentalQuote,
  RequestOf,
} from '@scooter/core/api';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { WALLET_KEY } from '../contexts/query/rideCache';
import { useApi } from './useApi';
import { usePagedList, type PagedList } from './usePagedList';
import { usePurchase } from './usePurchases';
import { useRefreshWallet } from './useWallet';

type Stay = RequestOf<'POST /long-rentals/quote'>['body'];

export function useRentalPoints(): UseQueryResult<RentalPoint[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['rental-points'],
    queryFn: async () => (await api.call('GET /rental-points')).items,
  });
}

export function useQuote(stay: Stay | undefined): UseQueryResult<RentalQuote> {
  const api = useApi();
  return useQuery({
    queryKey: ['quote', stay],
    queryFn: stay ? () => api.call('POST /long-rentals/quote', { body: stay }) : skipToken,
    gcTime: 0,
  });
}

export function useBook(): UseMutationResult<
  PaymentOutcome,
  Error,
  RequestOf<'POST /long-rentals'>['body']
> {
  const api = useApi();
  return usePurchase(
    async (body, options) => (await api.call('POST /long-rentals', { body }, options)).payment,
  );
}

/** Under the wallet's key, since a payment is what confirms a booking. */
export function useBookings(): PagedList<LongRental> {
  const api = useApi();
  return usePagedList([...WALLET_KEY, 'bookings'], (query) =>
    api.call('GET /long-rentals', { query }),
  );
}

export function useCancelBooking(): UseMutationResult<LongRental, Error, LongRental> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, refundIfCancelledCents }: LongRental) =>
      api.call('POST /long-rentals/:id/cancel', {
        params: { id },
        body: { expectedRefundCents: refundIfCancelledCents ?? 0 },
      }),
    onSettled: useRefreshWallet(),
  });
}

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
import { warnIfUnanswered } from '../contexts/api/failures';
import { WALLET_KEY } from '../contexts/query/rideCache';
import { useApi } from './useApi';
import { useIntent } from './useIntent';
import { usePagedList, type PagedList } from './usePagedList';
import { useBankConfirmation } from './usePayments';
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
  const intent = useIntent();
  const confirmWithBank = useBankConfirmation();
  return useMutation({
    async mutationFn(body) {
      const { payment } = await api
        .call('POST /long-rentals', { body }, { intent })
        .catch(warnIfUnanswered);
      // The booking now exists and holds its stock. Bookings offers the bank's step again.
      return confirmWithBank(payment).catch(() => payment);
    },
    onSettled: useRefreshWallet(),
  });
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

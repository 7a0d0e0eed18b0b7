import type { LongRental } from '@scooter/core/api';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { WALLET_KEY } from '../contexts/query/rideCache';
import { useApi } from './useApi';
import { usePagedList, type PagedList } from './usePagedList';
import { useRefreshWallet } from './useWallet';

// Under the wallet's key, since a payment is what confirms a booking.
const LIVE_KEY = [...WALLET_KEY, 'live-bookings'];
const UNSETTLED_POLL_MS = 5000;

export function useBookings(): PagedList<LongRental> {
  const api = useApi();
  return usePagedList([...WALLET_KEY, 'bookings'], (query) =>
    api.call('GET /long-rentals', { query }),
  );
}

/** A live booking can be older than a page of later ones. */
export function useLiveBookings(): UseQueryResult<LongRental[]> {
  const api = useApi();
  const query = { only: 'live', limit: 100 } as const;
  return useQuery({
    queryKey: LIVE_KEY,
    queryFn: async () => (await api.call('GET /long-rentals', { query })).items,
  });
}

const isUnsettled = ({ status, extension, refundPendingCents }: LongRental): boolean =>
  status === 'requested' || extension !== null || refundPendingCents > 0;

export function useBooking(id: string): UseQueryResult<LongRental> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...WALLET_KEY, 'booking', id],
    queryFn: () => api.call('GET /long-rentals/:id', { params: { id } }),
    // So that its reference and address open at the counter with no connection.
    initialData: () =>
      queryClient.getQueryData<LongRental[]>(LIVE_KEY)?.find((booking) => booking.id === id),
    refetchInterval: ({ state }) =>
      state.data !== undefined && isUnsettled(state.data) && UNSETTLED_POLL_MS,
  });
}

export function useCancelBooking(): UseMutationResult<LongRental, Error, LongRental> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, feeIfCancelledCents }: LongRental) =>
      api.call('POST /long-rentals/:id/cancel', {
        params: { id },
        body: { expectedFeeCents: feeIfCancelledCents },
      }),
    onSettled: useRefreshWallet(),
  });
}

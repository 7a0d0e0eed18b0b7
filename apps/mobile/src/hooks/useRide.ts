import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { RIDE_KEY, type Ride } from '../contexts/query/rideCache';
import { useApi } from './useApi';

/** The server too expires reservations, and pauses and ends trips. */
const LIVE_POLL_MS = 2000;

export function isUnderWay(ride: Ride | undefined): boolean {
  return Boolean(ride?.reservation ?? ride?.trip);
}

/** The rider's live reservation or trip. */
export function useRide({ isWatched = false } = {}): UseQueryResult<Ride> {
  const api = useApi();
  return useQuery({
    queryKey: RIDE_KEY,
    queryFn: () => api.call('GET /me/ride'),
    refetchInterval: ({ state }) => isWatched && isUnderWay(state.data) && LIVE_POLL_MS,
  });
}

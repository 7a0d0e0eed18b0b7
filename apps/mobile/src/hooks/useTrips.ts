import { isLiveTrip } from '@scooter/core';
import type { LatLng, Trip, TripSummary } from '@scooter/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { tripKey, TRIPS_KEY } from '../contexts/query/rideCache';
import { useApi } from './useApi';
import { useIntent } from './useIntent';
import { usePagedList, type PagedList } from './usePagedList';
import { useTripAction, type TripAction } from './useTripActions';

const UNSETTLED_POLL_MS = 3000;

function isUnsettled(trip: Trip | undefined): boolean {
  if (!trip) return false;
  const status = trip.payment?.status;
  return isLiveTrip(trip.state) || status === 'pending' || status === 'debt';
}

export function useTrip(id: string): UseQueryResult<Trip> {
  const api = useApi();
  return useQuery({
    queryKey: tripKey(id),
    queryFn: () => api.call('GET /trips/:id', { params: { id } }),
    refetchInterval: ({ state }) => isUnsettled(state.data) && UNSETTLED_POLL_MS,
  });
}

export function useTripHistory(): PagedList<TripSummary> {
  const api = useApi();
  return usePagedList(TRIPS_KEY, (query) => api.call('GET /trips', { query }));
}

export function useDispute(id: string): TripAction<string> {
  const api = useApi();
  const intent = useIntent();
  return useTripAction((reason) =>
    api.call('POST /trips/:id/dispute', { params: { id }, body: { reason } }, { intent }),
  );
}

/** Too long to be kept on the phone, so a receipt read with no connection goes without it. */
export function useTripRoute(id: string): LatLng[] | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['trip-route', id],
    queryFn: async () => (await api.call('GET /trips/:id/route', { params: { id } })).points,
    gcTime: 0,
  }).data;
}

import { distanceM, START_RADIUS_M } from '@scooter/core';
import type { LatLng, Reservation, ResponseOf } from '@scooter/core/api';
import type { ApiError } from '@scooter/core/client';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { NO_RIDE, RIDE_KEY, storeRide, WALLET_KEY } from '../contexts/query/rideCache';
import { useApi } from './useApi';
import { useAppConfig } from './useAppConfig';
import { useHasConnection } from './useHasConnection';
import { useIntent } from './useIntent';
import { ME_KEY } from './useMe';
import { useServerClock } from './useServerClock';

/** A new route is asked for only after about 100 m, since each one is paid for. */
const ROUTE_KEY_DECIMALS = 3;
const LONGEST_WALK_M = 5000;

export type WalkingRoute = NonNullable<ResponseOf<'GET /reservations/:id/route'>['route']>;

export function useReserve(): UseMutationResult<Reservation, ApiError, string> {
  const api = useApi();
  const intent = useIntent();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (vehicleId) => api.call('POST /reservations', { body: { vehicleId } }, { intent }),
    onSuccess: (reservation) => storeRide(queryClient, { reservation, trip: null }),
    // A refusal may rest on something that this phone has not heard of yet.
    onError: () => {
      for (const queryKey of [ME_KEY, WALLET_KEY, RIDE_KEY]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

export function useCancelReservation(
  id: string,
  onCancelled: () => void,
): UseMutationResult<Reservation, ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.call('DELETE /reservations/:id', { params: { id } }),
    onSuccess: async () => {
      await storeRide(queryClient, NO_RIDE);
      onCancelled();
    },
  });
}

/** A reservation that is no longer the live one, to learn how it ended. */
export function usePastReservation(
  id: string,
): UseQueryResult<ResponseOf<'GET /reservations/:id'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['reservation', id],
    queryFn: () => api.call('GET /reservations/:id', { params: { id } }),
    gcTime: 0,
  });
}

/** With no connection the server cannot say that a reservation has run out, but its clock can. */
export function useExpiryOffline(reservation: Reservation | null): void {
  const queryClient = useQueryClient();
  const clock = useServerClock();
  const hasConnection = useHasConnection();
  const expiresAt = reservation?.expiresAt;
  useEffect(() => {
    if (hasConnection || !expiresAt) return;
    const leftMs = Math.max(0, Date.parse(expiresAt) - clock.now());
    const timer = setTimeout(() => void storeRide(queryClient, NO_RIDE), leftMs);
    return () => clearTimeout(timer);
  }, [hasConnection, expiresAt, clock, queryClient]);
}

export function useHorn(id: string): UseMutationResult<unknown, ApiError, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.call('POST /reservations/:id/horn', { params: { id } }),
  });
}

/** The walk to the vehicle, or null where a straight line must do. */
export function useWalkingRoute(
  { id, vehicle }: Reservation,
  from: LatLng | null,
): WalkingRoute | null {
  const api = useApi();
  const { data: config } = useAppConfig();
  // Google's routes may be drawn only on Google's map. The sandbox's are our own.
  const mayDraw = Platform.OS !== 'web' || (config?.simulated === true && !config.mapStyleUrl);
  const awayM = from ? distanceM(from, vehicle) : Infinity;
  const isWanted = mayDraw && awayM > START_RADIUS_M && awayM < LONGEST_WALK_M;
  const query = from && isWanted ? { lat: from.lat, lng: from.lng } : null;

  const { data } = useQuery({
    queryKey: [
      'route',
      id,
      ...[query?.lat, query?.lng].map((degrees) => degrees?.toFixed(ROUTE_KEY_DECIMALS)),
    ],
    queryFn: query
      ? () => api.call('GET /reservations/:id/route', { params: { id }, query })
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  return (isWanted && data?.route) || null;
}

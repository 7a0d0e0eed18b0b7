import { isLiveTrip } from '@scooter/core';
import type { ResponseOf, Trip } from '@scooter/core/api';
import type { QueryClient } from '@tanstack/react-query';

export type Ride = ResponseOf<'GET /me/ride'>;

export const ME_KEY = ['me'];
export const RIDE_KEY = ['ride'];
export const TRIPS_KEY = ['trips'];
export const WALLET_KEY = ['wallet'];
/** One for the whole app. A lost answer keeps its key until the rider is told how a purchase ended. */
export const PURCHASE_INTENT_KEY = ['purchase-intent'];
export const NO_RIDE: Ride = { reservation: null, trip: null };

export const tripKey = (tripId: string): string[] => ['trip', tripId];

export function cachedTrip(queryClient: QueryClient): Trip | undefined {
  return queryClient.getQueryData<Ride>(RIDE_KEY)?.trip ?? undefined;
}

export async function storeRide(queryClient: QueryClient, ride: Ride): Promise<void> {
  // A poll that began before the change must not undo it.
  await queryClient.cancelQueries({ queryKey: RIDE_KEY });
  queryClient.setQueryData(RIDE_KEY, ride);
}

/** Shows a trip that the server has just changed, wherever it appears. */
export async function storeTrip(queryClient: QueryClient, trip: Trip): Promise<void> {
  if (isLiveTrip(trip.state)) return storeRide(queryClient, { reservation: null, trip });
  await queryClient.cancelQueries({ queryKey: tripKey(trip.id) });
  queryClient.setQueryData(tripKey(trip.id), trip);
  if (cachedTrip(queryClient)?.id === trip.id) {
    await storeRide(queryClient, NO_RIDE);
  }
  void queryClient.invalidateQueries({ queryKey: TRIPS_KEY });
  void queryClient.invalidateQueries({ queryKey: WALLET_KEY });
}

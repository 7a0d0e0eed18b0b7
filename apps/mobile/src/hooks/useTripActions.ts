import type { Position, Trip } from '@scooter/core/api';
import type { ApiError } from '@scooter/core/client';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { askVehicle } from '../contexts/api/askVehicle';
import { RIDE_KEY, storeTrip } from '../contexts/query/rideCache';
import { useSimulatedVehicle } from './sandbox/useSimulatedVehicle';
import { useApi } from './useApi';
import { useIntent } from './useIntent';
import { useLostConnection } from './useLostConnection';

export type TripAction<Input = void> = UseMutationResult<Trip, ApiError, Input>;
export type TopCaseAction = UseMutationResult<unknown, ApiError, void>;

/** Any call that answers with the changed trip. */
export function useTripAction<Input = void>(
  call: (input: Input) => Promise<Trip>,
): TripAction<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: call,
    onSuccess: (trip) => storeTrip(queryClient, trip),
    // A failure can change the trip too: a second unanswered unlock ends it.
    onError: () => void queryClient.invalidateQueries({ queryKey: RIDE_KEY }),
  });
}

export function useBeginTrip(reservationId: string): TripAction<Position> {
  const api = useApi();
  const intent = useIntent();
  return useTripAction((position) =>
    api.call('POST /trips', { body: { reservationId, position } }, { intent }),
  );
}

export function useCancelTrip(id: string): TripAction {
  const api = useApi();
  return useTripAction(() => api.call('POST /trips/:id/cancel', { params: { id } }));
}

export function useVehicleCommand(id: string): TripAction<'start' | 'pause' | 'resume'> {
  const api = useApi();
  const lostConnection = useLostConnection();
  const params = { id };
  return useTripAction((command) =>
    command === 'pause'
      ? lostConnection.tell(id, (offline) =>
          askVehicle(() => api.call('POST /trips/:id/pause', { params, body: offline })),
        )
      : askVehicle(() => api.call(`POST /trips/:id/${command}`, { params })),
  );
}

export function usePark(trip: Trip): TripAction<Position | null> {
  const api = useApi();
  const lostConnection = useLostConnection();
  const vehicle = useSimulatedVehicle(trip);
  return useTripAction(async (position) => {
    await vehicle.bringTo(position);
    return lostConnection.tell(trip.id, (offline) => {
      const body = { position: position ?? undefined, ...offline };
      return api.call('POST /trips/:id/park', { params: { id: trip.id }, body });
    });
  });
}

export function useTopCase(id: string): TopCaseAction {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.call('POST /trips/:id/top-case', { params: { id } }),
  });
}

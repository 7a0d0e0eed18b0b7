import type { Trip } from '@scooter/core/api';
import { useQueryClient } from '@tanstack/react-query';
import { NO_RIDE, tripKey } from '../contexts/query/rideCache';
import type { HelpSubject } from '../types/help';
import { useRide } from './useRide';

/** The trip whose screen the rider came from, or else their live ride. */
export function useHelpSubject(tripId: string | undefined): HelpSubject | undefined {
  const queryClient = useQueryClient();
  const { data: { reservation, trip: liveTrip } = NO_RIDE } = useRide();
  const trip = (tripId ? queryClient.getQueryData<Trip>(tripKey(tripId)) : undefined) ?? liveTrip;
  if (trip)
    return { kind: 'trip', id: trip.id, plate: trip.plate, at: trip.startAt ?? trip.createdAt };
  if (!reservation) return undefined;
  const { id, vehicle, createdAt } = reservation;
  return { kind: 'reservation', id, plate: vehicle.plate, at: createdAt };
}

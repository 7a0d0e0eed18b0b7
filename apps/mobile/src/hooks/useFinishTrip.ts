import type { Position, Trip } from '@scooter/core/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSimulatedVehicle } from './sandbox/useSimulatedVehicle';
import { useFinishes } from './useFinishes';
import { usePhotoQueue } from './usePhotoQueue';

interface ParkingPhoto {
  uri: string;
  takenAt: number;
  position: Position | null;
  helmetStored: boolean;
}

/** Stores the photo and the finish, which then send themselves. It fails only if storing does. */
export function useFinishTrip(trip: Trip): UseMutationResult<void, Error, ParkingPhoto> {
  const photos = usePhotoQueue();
  const finishes = useFinishes();
  const vehicle = useSimulatedVehicle(trip);
  return useMutation({
    async mutationFn({ uri, takenAt, position, helmetStored }) {
      const photoTakenAt = new Date(takenAt).toISOString();
      await photos.add(
        { tripId: trip.id, uploadToken: trip.photoUploadToken, takenAt: photoTakenAt },
        uri,
      );
      await vehicle.bringTo(position);
      await finishes.send({
        tripId: trip.id,
        photoTakenAt,
        helmetStored,
        position: position ?? undefined,
      });
    },
  });
}

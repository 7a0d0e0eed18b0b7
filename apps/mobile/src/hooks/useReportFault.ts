import type { DamageReport } from '@scooter/core/api';
import { ApiError } from '@scooter/core/client';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deviceFiles } from '../contexts/files/deviceFiles';
import {
  NO_RIDE,
  RIDE_KEY,
  storeRide,
  tripKey,
  TRIPS_KEY,
  WALLET_KEY,
} from '../contexts/query/rideCache';
import type { FaultSubject, FaultValues } from '../types/fault';
import { useApi } from './useApi';
import { useIntent } from './useIntent';
import { usePhotoQueue } from './usePhotoQueue';

/** A report before the unlock ends the reservation or the trip. */
export const cancelsRide = ({ from }: FaultSubject): boolean =>
  from === 'reservation' || from === 'checklist';

/** Sends the report, and leaves its photo with the queue, which delivers it whatever happens next. */
export function useReportFault(
  subject: FaultSubject,
): UseMutationResult<DamageReport, ApiError, FaultValues> {
  const { t } = useTranslation();
  const api = useApi();
  const intent = useIntent();
  const photos = usePhotoQueue();
  const queryClient = useQueryClient();
  const { from, id } = subject;
  const key = from === 'reservation' ? 'POST /reservations/:id/damage' : 'POST /trips/:id/damage';

  async function queuePhoto(reportId: string, uri: string): Promise<void> {
    try {
      await photos.add({ reportId }, uri);
    } catch {
      // The form stays open with its photo, and the server takes a repeat for the same report.
      throw ApiError.unanswered(t('ride.camera.failed'));
    }
    deviceFiles.discard(uri);
  }

  return useMutation({
    async mutationFn({ part, description, photoUri }) {
      const body = { part, description: description || undefined };
      const report = await api.call(key, { params: { id }, body }, { intent });
      if (photoUri) await queuePhoto(report.id, photoUri);
      return report;
    },
    async onSuccess() {
      if (cancelsRide(subject)) await storeRide(queryClient, NO_RIDE);
      for (const queryKey of [RIDE_KEY, tripKey(id), TRIPS_KEY, WALLET_KEY])
        void queryClient.invalidateQueries({ queryKey });
    },
  });
}

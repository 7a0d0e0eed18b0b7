import type { ApiClient } from '@scooter/core/client';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import type { ProviderProps } from '../../types/ui';
import { ApiContext } from '../api/ApiContext';
import { ConnectionContext } from '../connection/ConnectionContext';
import { useRequired } from '../useRequired';
import { DurableQueue, isFinalRefusal } from './DurableQueue';
import { photoStore } from './photoStore';

interface QueuedPhoto {
  tripId: string;
  /** Good for this trip's photo alone, so the upload needs no sign-in. */
  uploadToken: string | null;
  name: string;
}

export interface PhotoQueue {
  waitingTripIds: string[];
  /** Resolves once the photo is safe on this device. */
  add: (trip: Omit<QueuedPhoto, 'name'>, cameraUri: string) => Promise<void>;
  clear: () => Promise<void>;
}

export const PhotoQueueContext = createContext<PhotoQueue | undefined>(undefined);

async function upload(api: ApiClient, { tripId, uploadToken, name }: QueuedPhoto): Promise<void> {
  const body = await photoStore.read(name);
  if (!body) return;
  const options = { token: uploadToken ?? undefined, contentType: 'image/jpeg' };
  try {
    await api.call('PUT /trips/:id/photo', { params: { id: tripId }, body }, options);
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
  }
  await photoStore.remove(name);
}

async function discard(photos: readonly QueuedPhoto[]): Promise<void> {
  await Promise.all(photos.map(({ name }) => photoStore.remove(name)));
}

/** Parking photos on their way to the server. They outlive a restart and a sign-out. */
export function PhotoQueueProvider({ children }: ProviderProps): ReactElement {
  const api = useRequired(ApiContext);
  const hasConnection = useRequired(ConnectionContext);
  const [queue] = useState(() => new DurableQueue<QueuedPhoto>('lampo.photoQueue'));
  const photos = useSyncExternalStore(queue.subscribe, queue.getJobs);

  useEffect(() => {
    if (hasConnection) return queue.run((photo) => upload(api, photo));
  }, [queue, api, hasConnection]);

  const photoQueue = useMemo<PhotoQueue>(
    () => ({
      waitingTripIds: photos.map(({ tripId }) => tripId),
      async add(trip, cameraUri) {
        const replaced = photos.filter(({ tripId }) => tripId === trip.tripId);
        const name = `parking-${trip.tripId}-${Date.now()}.jpg`;
        await photoStore.save(name, cameraUri);
        await queue.add({ ...trip, name });
        await discard(replaced);
      },
      async clear() {
        await queue.clear();
        await discard(photos);
      },
    }),
    [queue, photos],
  );
  return <PhotoQueueContext value={photoQueue}>{children}</PhotoQueueContext>;
}

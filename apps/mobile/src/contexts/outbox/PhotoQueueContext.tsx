import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import type { ProviderProps } from '../../types/ui';
import { ApiContext } from '../api/ApiContext';
import { ConnectionContext } from '../connection/ConnectionContext';
import { SessionContext } from '../session/SessionContext';
import { useRequired } from '../useRequired';
import { DurableQueue } from './DurableQueue';
import { photoStore } from './photoStore';
import { sendPhoto, subjectId, type PhotoSubject, type QueuedPhoto } from './sendPhoto';

export interface PhotoQueue {
  /** The trips and reports whose photo has not arrived yet. */
  waitingIds: string[];
  /** Resolves once the photo is safe on this device. */
  add: (subject: PhotoSubject, cameraUri: string) => Promise<void>;
  drop: (id: string) => Promise<void>;
  clear: () => Promise<void>;
}

export const PhotoQueueContext = createContext<PhotoQueue | undefined>(undefined);

async function discard(photos: readonly QueuedPhoto[]): Promise<void> {
  await Promise.all(photos.map(({ name }) => photoStore.remove(name)));
}

/** Photos on their way to the server. They outlive a restart and a sign-out. */
export function PhotoQueueProvider({ children }: ProviderProps): ReactElement {
  const api = useRequired(ApiContext);
  const hasConnection = useRequired(ConnectionContext);
  const isSignedIn = Boolean(useRequired(SessionContext).token);
  const [queue] = useState(() => new DurableQueue<QueuedPhoto>('lampo.photoQueue', subjectId));
  const photos = useSyncExternalStore(queue.subscribe, queue.getJobs);

  useEffect(() => {
    if (hasConnection) return queue.run((photo) => sendPhoto(api, photo, isSignedIn));
  }, [queue, api, hasConnection, isSignedIn]);

  const drop = useCallback(
    async (id: string) => {
      const dropped = queue.getJobs().filter((photo) => subjectId(photo) === id);
      await queue.remove(id);
      await discard(dropped);
    },
    [queue],
  );

  const photoQueue = useMemo<PhotoQueue>(
    () => ({
      waitingIds: photos.map(subjectId),
      async add(subject, cameraUri) {
        const id = subjectId(subject);
        const replaced = photos.filter((photo) => subjectId(photo) === id);
        const name = `photo-${id}-${Date.now()}.jpg`;
        await photoStore.save(name, cameraUri);
        await queue.add({ ...subject, name });
        await discard(replaced);
      },
      drop,
      async clear() {
        await queue.clear();
        await discard(photos);
      },
    }),
    [queue, photos, drop],
  );
  return <PhotoQueueContext value={photoQueue}>{children}</PhotoQueueContext>;
}

import { PhotoQueueContext, type PhotoQueue } from '../contexts/outbox/PhotoQueueContext';
import { useRequired } from '../contexts/useRequired';

export function usePhotoQueue(): PhotoQueue {
  return useRequired(PhotoQueueContext);
}

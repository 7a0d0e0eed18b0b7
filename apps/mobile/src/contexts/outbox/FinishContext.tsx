import type { Position, Trip } from '@scooter/core/api';
import type { ApiClient, ApiError } from '@scooter/core/client';
import { useQueryClient } from '@tanstack/react-query';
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
import { askVehicle, isVehicleSilent } from '../api/askVehicle';
import { isOutage } from '../api/failures';
import { ConnectionContext } from '../connection/ConnectionContext';
import type { TimeOffline } from '../connection/LostConnection';
import { LostConnectionContext } from '../connection/LostConnectionContext';
import { cachedTrip, RIDE_KEY, storeTrip } from '../query/rideCache';
import { SessionContext } from '../session/SessionContext';
import { useRequired } from '../useRequired';
import { DurableQueue, isFinalRefusal } from './DurableQueue';
import { hasGoneOnSince } from './hasGoneOnSince';
import { PhotoQueueContext } from './PhotoQueueContext';

/** How long a finish waits for its own rider to sign in again on this phone. */
const OTHER_RIDER_GRACE_MS = 24 * 60 * 60 * 1000;

export interface KeptFinish {
  tripId: string;
  photoTakenAt: string;
  position?: Position;
  /** Missing from what the first release queued, which always asked for them. */
  helmetStored?: boolean;
}

export interface RefusedFinish {
  tripId: string;
  error: ApiError;
  submittedAt: number;
}

export interface Finishes {
  kept: readonly KeptFinish[];
  /** The last one, if the server turned it down. */
  refusal?: RefusedFinish;
  /** The last try met an outage of ours. */
  isHeldUp: boolean;
  forgetRefusal: () => void;
  send: (finish: KeptFinish) => Promise<void>;
}

export const FinishContext = createContext<Finishes | undefined>(undefined);

async function finishTrip(
  api: ApiClient,
  { tripId, helmetStored = true, ...rest }: KeptFinish,
  offline: TimeOffline,
): Promise<Trip> {
  const params = { id: tripId };
  const body = { ...rest, helmetStored, ...offline };
  try {
    return await askVehicle(() => api.call('POST /trips/:id/finish', { params, body }));
  } catch (error) {
    if (!isVehicleSilent(error)) throw error;
    // After a second unanswered lock the server ends the trip anyway, and its receipt says so.
    return api.call('GET /trips/:id', { params });
  }
}

/**
 * A finish is stored before it is sent. If the network then fails, the trip has ended on this
 * phone, and the server later bills it only to the time of the photo.
 */
export function FinishProvider({ children }: ProviderProps): ReactElement {
  const api = useRequired(ApiContext);
  const hasConnection = useRequired(ConnectionContext);
  const { token } = useRequired(SessionContext);
  const lostConnection = useRequired(LostConnectionContext);
  const { drop: dropPhoto } = useRequired(PhotoQueueContext);
  const queryClient = useQueryClient();
  const [queue] = useState(
    () => new DurableQueue<KeptFinish>('lampo.finishes', ({ tripId }) => tripId),
  );
  const kept = useSyncExternalStore(queue.subscribe, queue.getJobs);
  const [refusal, setRefusal] = useState<RefusedFinish>();
  const [isHeldUp, setHeldUp] = useState(false);

  useEffect(() => {
    if (!hasConnection || !token) return;
    return queue.run(async (finish) => {
      const { tripId, photoTakenAt } = finish;
      const known = cachedTrip(queryClient);
      if (known?.id === tripId && hasGoneOnSince(known, photoTakenAt)) return dropPhoto(tripId);
      try {
        const trip = await lostConnection.tell(tripId, (since) => finishTrip(api, finish, since));
        await storeTrip(queryClient, trip);
      } catch (error) {
        setHeldUp(isOutage(error));
        if (!isFinalRefusal(error)) throw error;
        if (error.code === 'finish_outdated') await dropPhoto(tripId);
        else if (error.status !== 404) setRefusal({ tripId, error, submittedAt: Date.now() });
        else if (Date.now() - Date.parse(photoTakenAt) < OTHER_RIDER_GRACE_MS) throw error;
        await queryClient.invalidateQueries({ queryKey: RIDE_KEY });
      }
    });
  }, [queue, api, queryClient, hasConnection, token, lostConnection, dropPhoto]);

  const finishes = useMemo<Finishes>(
    () => ({
      kept,
      refusal,
      isHeldUp,
      forgetRefusal: () => setRefusal(undefined),
      send(finish) {
        setRefusal(undefined);
        setHeldUp(false);
        return queue.add(finish);
      },
    }),
    [queue, kept, refusal, isHeldUp],
  );
  return <FinishContext value={finishes}>{children}</FinishContext>;
}

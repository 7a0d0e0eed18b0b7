import type { Position, Trip } from '@scooter/core/api';
import type { ApiClient } from '@scooter/core/client';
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
import { ConnectionContext } from '../connection/ConnectionContext';
import { RIDE_KEY, storeTrip } from '../query/rideCache';
import { SessionContext } from '../session/SessionContext';
import { useRequired } from '../useRequired';
import { DurableQueue, isFinalRefusal } from './DurableQueue';

/** How long a finish waits for its own rider to sign in again on this phone. */
const OTHER_RIDER_GRACE_MS = 24 * 60 * 60 * 1000;

export interface KeptFinish {
  tripId: string;
  photoTakenAt: string;
  position?: Position;
}

export interface Finishes {
  kept: readonly KeptFinish[];
  /** Why the server turned the last one down. */
  refusal?: string;
  forgetRefusal: () => void;
  send: (finish: KeptFinish) => Promise<void>;
}

export const FinishContext = createContext<Finishes | undefined>(undefined);

async function finishTrip(api: ApiClient, { tripId, ...rest }: KeptFinish): Promise<Trip> {
  const params = { id: tripId };
  const body = { ...rest, helmetStored: true };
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
  const queryClient = useQueryClient();
  const [queue] = useState(() => new DurableQueue<KeptFinish>('lampo.finishes'));
  const kept = useSyncExternalStore(queue.subscribe, queue.getJobs);
  const [refusal, setRefusal] = useState<string>();

  useEffect(() => {
    if (!hasConnection || !token) return;
    return queue.run(async (finish) => {
      try {
        await storeTrip(queryClient, await finishTrip(api, finish));
      } catch (error) {
        if (!isFinalRefusal(error)) throw error;
        if (error.status !== 404) setRefusal(error.message);
        else if (Date.now() - Date.parse(finish.photoTakenAt) < OTHER_RIDER_GRACE_MS) throw error;
        await queryClient.invalidateQueries({ queryKey: RIDE_KEY });
      }
    });
  }, [queue, api, queryClient, hasConnection, token]);

  const finishes = useMemo<Finishes>(
    () => ({
      kept,
      refusal,
      forgetRefusal: () => setRefusal(undefined),
      send(finish) {
        setRefusal(undefined);
        return queue.add(finish);
      },
    }),
    [queue, kept, refusal],
  );
  return <FinishContext value={finishes}>{children}</FinishContext>;
}

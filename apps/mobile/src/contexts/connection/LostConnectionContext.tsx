import { matchQuery, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactElement } from 'react';
import type { ProviderProps } from '../../types/ui';
import { ClockContext } from '../api/ApiContext';
import { cachedTrip, RIDE_KEY } from '../query/rideCache';
import { useRequired } from '../useRequired';
import { ConnectionContext } from './ConnectionContext';
import { LostConnection } from './LostConnection';

export const LostConnectionContext = createContext<LostConnection | undefined>(undefined);

export function LostConnectionProvider({ children }: ProviderProps): ReactElement {
  const clock = useRequired(ClockContext);
  const hasConnection = useRequired(ConnectionContext);
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const [lostConnection] = useState(() => new LostConnection());

  useEffect(() => {
    if (hasConnection || isRestoring) return;
    const trip = cachedTrip(queryClient);
    if (trip?.startAt) lostConnection.begin(trip.id, clock.now());
  }, [hasConnection, isRestoring, queryClient, lostConnection, clock]);

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        // A trip that was only read back from storage says nothing of what happened since.
        const isAnswer = event.type === 'updated' && event.action.type === 'success';
        if (!isAnswer || !matchQuery({ queryKey: RIDE_KEY }, event.query)) return;
        const trip = cachedTrip(queryClient);
        if (trip) lostConnection.follow(trip, clock.now());
      }),
    [queryClient, lostConnection, clock],
  );

  return <LostConnectionContext value={lostConnection}>{children}</LostConnectionContext>;
}

import { createContext, useEffect, useMemo, useState, type ReactElement } from 'react';
import type { ProviderProps } from '../../types/ui';
import { ConnectionContext } from '../connection/ConnectionContext';
import { useReconnection } from '../connection/useReconnection';
import { revokeEndedToken } from '../session/revocation';
import { SessionContext } from '../session/SessionContext';
import { useRequired } from '../useRequired';
import { ApiClient } from './ApiClient';
import { ServerClock } from './ServerClock';
import { serverSettings } from './serverSettings';

export const ApiContext = createContext<ApiClient | undefined>(undefined);
export const ClockContext = createContext<ServerClock | undefined>(undefined);

export function ApiProvider({ children }: ProviderProps): ReactElement {
  const { token, expire } = useRequired(SessionContext);
  const [clock] = useState(() => new ServerClock());
  const [isOnline, setIsOnline] = useState(true);

  const api = useMemo(
    () =>
      new ApiClient({
        ...serverSettings,
        token,
        clock,
        onReachability: setIsOnline,
        onTokenRefused: expire,
      }),
    [token, clock, expire],
  );

  useEffect(() => void clock.restore(), [clock]);
  useReconnection(api, isOnline, setIsOnline);
  // A sign-out brings a new client, so this also runs straight after one.
  useEffect(() => {
    if (isOnline) revokeEndedToken(api).catch(() => undefined);
  }, [api, isOnline]);

  return (
    <ApiContext value={api}>
      <ClockContext value={clock}>
        <ConnectionContext value={isOnline}>{children}</ConnectionContext>
      </ClockContext>
    </ApiContext>
  );
}

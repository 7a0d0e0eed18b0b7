import type { ApiClient } from '@scooter/core/client';
import { createContext, useEffect, useMemo, useState, type ReactElement } from 'react';
import type { ProviderProps } from '../../types/ui';
import { ConnectionContext } from '../connection/ConnectionContext';
import { useReconnection } from '../connection/useReconnection';
import { revokeEndedToken } from '../session/revocation';
import { SessionContext } from '../session/SessionContext';
import { useRequired } from '../useRequired';
import { createApiClient } from './createApiClient';
import { ServerClock } from './ServerClock';
import { serverSettings } from './serverSettings';

export const ApiContext = createContext<ApiClient | undefined>(undefined);
export const ClockContext = createContext<ServerClock | undefined>(undefined);

export function ApiProvider({ children }: ProviderProps): ReactElement {
  const { token, expire } = useRequired(SessionContext);
  const [clock] = useState(() => new ServerClock());
  const [hasConnection, setHasConnection] = useState(true);

  const api = useMemo(
    () =>
      createApiClient({
        ...serverSettings,
        token,
        clock,
        onReachability: setHasConnection,
        onTokenRefused: expire,
      }),
    [token, clock, expire],
  );

  useEffect(() => void clock.restore(), [clock]);
  useReconnection(api, hasConnection, setHasConnection);
  // A sign-out brings a new client, so this also runs straight after one.
  useEffect(() => {
    if (hasConnection) revokeEndedToken(api).catch(() => undefined);
  }, [api, hasConnection]);

  return (
    <ApiContext value={api}>
      <ClockContext value={clock}>
        <ConnectionContext value={hasConnection}>{children}</ConnectionContext>
      </ClockContext>
    </ApiContext>
  );
}

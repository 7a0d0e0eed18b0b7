import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import type { ProviderProps } from '../../types/ui';
import { SessionContext } from '../session/SessionContext';
import { useRequired } from '../useRequired';
import { createAccountCache, createQueryClient, eraseAccountCache } from './accountCache';

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

// The connection state decides this, not the browser's own events.
onlineManager.setEventListener(() => undefined);

/** Each sign-in has a cache of its own, and everything below starts afresh with it. */
export function QueryProvider({ children }: ProviderProps): ReactElement {
  const { token } = useRequired(SessionContext);
  return token ? (
    <RiderCache key={token} token={token}>
      {children}
    </RiderCache>
  ) : (
    <GuestCache>{children}</GuestCache>
  );
}

function RiderCache({ token, children }: ProviderProps & { token: string }): ReactElement {
  const [cache] = useState(() => createAccountCache(token));
  useEffect(() => cache.open(), [cache]);
  return (
    <PersistQueryClientProvider client={cache.client} persistOptions={cache.persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}

function GuestCache({ children }: ProviderProps): ReactElement {
  const [client] = useState(createQueryClient);
  useEffect(() => void eraseAccountCache(), []);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

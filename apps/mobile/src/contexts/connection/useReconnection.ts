import NetInfo from '@react-native-community/netinfo';
import type { ApiClient } from '@scooter/core/client';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

const PROBE_EVERY_MS = 1_500;

// Only our own server matters, so NetInfo need not call an outside host to test the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The phone can say that the network is gone. Only an answer from the server brings it back. */
export function useReconnection(
  api: ApiClient,
  hasConnection: boolean,
  setHasConnection: (hasConnection: boolean) => void,
): void {
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) setHasConnection(false);
      }),
    [setHasConnection],
  );

  useEffect(() => {
    onlineManager.setOnline(hasConnection);
    if (hasConnection) return;

    const probes = new AbortController();
    const timer = setInterval(() => {
      // The client reports the outcome, and a failure only means that there is still no connection.
      api.call('GET /health', {}, { signal: probes.signal }).catch(() => undefined);
    }, PROBE_EVERY_MS);
    return () => {
      clearInterval(timer);
      probes.abort();
    };
  }, [api, hasConnection]);
}

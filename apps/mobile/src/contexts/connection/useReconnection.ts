import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiClient } from '../api/ApiClient';

const PROBE_EVERY_MS = 1_500;

// Only our own server matters, so NetInfo need not call an outside host to test the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The phone can say that the network is gone. Only an answer from the server brings it back. */
export function useReconnection(
  api: ApiClient,
  isOnline: boolean,
  setIsOnline: (isOnline: boolean) => void,
): void {
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) setIsOnline(false);
      }),
    [setIsOnline],
  );

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    if (isOnline) return;

    const probes = new AbortController();
    const timer = setInterval(() => {
      // The client reports the outcome, and a failure only means that we are still offline.
      api.call('GET /health', {}, { signal: probes.signal }).catch(() => undefined);
    }, PROBE_EVERY_MS);
    return () => {
      clearInterval(timer);
      probes.abort();
    };
  }, [api, isOnline]);
}

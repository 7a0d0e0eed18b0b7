import { ApiError } from '@scooter/core/client';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { PASSING_REFUSAL_MS, REFUSAL_CAUSES, type Cause } from '../contexts/query/refusalCauses';
import { useHasConnection } from './useHasConnection';
import { useOnLeave } from './useOnLeave';

/** True from the moment that a cause, seen while this error stood, is no longer the same. */
function useHasChanged(error: Error | null | undefined, cause: Cause): boolean {
  const [first, setFirst] = useState({ error, cause });
  const isCurrent = first.error === error;
  if (!isCurrent || (!first.cause && cause)) setFirst({ error, cause });
  return isCurrent && Boolean(first.cause) && first.cause !== cause;
}

/**
 * A failed action's error, until its cause has gone or the rider leaves the screen. Most causes
 * follow from the error's code. `ownCause` adds one that only the caller knows.
 */
export function useRefusal<Failure extends Error>(
  error: Failure | null | undefined,
  ownCause?: Cause,
): Failure | undefined {
  const client = useQueryClient();
  const hasConnection = useHasConnection();
  const [gone, setGone] = useState<Failure | null>();
  const standing = error && error !== gone ? error : undefined;
  const code = standing instanceof ApiError ? standing.code : '';
  const reader = REFUSAL_CAUSES[code];
  const passesInMs = PASSING_REFUSAL_MS[code];

  const subscribe = useCallback(
    // The cache also tells of reads that are made during a render, which must not start another.
    (onChange: () => void) =>
      client.getQueryCache().subscribe(({ type }) => type === 'updated' && onChange()),
    [client],
  );
  const knownCause = useSyncExternalStore(subscribe, () => reader?.read(client));
  const changes = [useHasChanged(error, knownCause), useHasChanged(error, ownCause)];
  if (standing && changes.includes(true)) setGone(error);
  useOnLeave(() => setGone(error));

  // The phone may not have heard of the cause yet, and must see it in order to see it go.
  useEffect(() => {
    if (reader)
      void client.invalidateQueries({ queryKey: reader.queryKey }, { cancelRefetch: false });
  }, [client, reader, standing]);

  useEffect(() => {
    if (!passesInMs || !hasConnection) return;
    const timer = setTimeout(() => setGone(standing), passesInMs);
    return () => clearTimeout(timer);
  }, [standing, passesInMs, hasConnection]);

  return standing;
}

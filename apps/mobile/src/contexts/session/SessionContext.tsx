import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import type { ProviderProps } from '../../types/ui';
import { tokenStore, watchToken } from './tokenStore';

export type SignOutReason = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  token: string | null;
  /** Why the last session ended, for Welcome to say. */
  endedBy?: SignOutReason;
}

export interface Session extends SessionState {
  begin: (token: string) => Promise<void>;
  end: (reason: SignOutReason) => void;
  /** Ends the session only if this is its token: a late 401 must not end the next one. */
  expire: (token: string) => void;
}

export const SessionContext = createContext<Session | undefined>(undefined);

export function SessionProvider({ children }: ProviderProps): ReactNode {
  const [state, setState] = useState<SessionState>();

  useEffect(() => {
    tokenStore.read().then(
      (token) => setState({ token }),
      () => setState({ token: null }),
    );
    return watchToken((token) => setState({ token }));
  }, []);

  useEffect(() => {
    if (state?.endedBy) void tokenStore.clear();
  }, [state]);

  const begin = useCallback(async (token: string) => {
    await tokenStore.write(token);
    setState({ token });
  }, []);
  const end = useCallback((endedBy: SignOutReason) => setState({ token: null, endedBy }), []);
  const expire = useCallback((refused: string) => {
    setState((now) => (now?.token === refused ? { token: null, endedBy: 'expired' } : now));
  }, []);

  const session = useMemo(
    () => state && { ...state, begin, end, expire },
    [state, begin, end, expire],
  );
  return session && <SessionContext value={session}>{children}</SessionContext>;
}

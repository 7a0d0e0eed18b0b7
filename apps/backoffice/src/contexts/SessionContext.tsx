import { useLocalStorage } from '@mantine/hooks';
import { isRefusal } from '@scooter/core/client';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useMemo, type ReactNode } from 'react';
import { connect, type Connection } from './connect';

const MAX_RETRIES = 2;

export interface Session extends Connection {
  isSignedIn: boolean;
  signIn: (token: string) => void;
  forgetToken: () => void;
}

export const SessionContext = createContext<Session | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // With no connection, a request fails and says so. By default it would wait in silence.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => !isRefusal(error) && failures < MAX_RETRIES,
      },
    },
  });
}

/** Each sign-in has its own cache, so nothing is left for the next person at the desk. */
function Cache({ children }: { children: ReactNode }): ReactNode {
  const client = useMemo(() => createQueryClient(), []);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [token, setToken] = useLocalStorage<string | null>({
    key: 'office.token',
    defaultValue: null,
    getInitialValueInEffect: false,
  });
  const session = useMemo<Session>(() => {
    const forgetToken = (): void => setToken(null);
    const connection = connect(token, forgetToken);
    return { ...connection, isSignedIn: Boolean(token), signIn: setToken, forgetToken };
  }, [token, setToken]);

  return (
    <SessionContext value={session}>
      <Cache key={token}>{children}</Cache>
    </SessionContext>
  );
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { PERSISTED_KEYS } from './persistedKeys';
import { upgradeCache } from './upgradeCache';

const STORAGE_KEY = 'lampo.cache';
const KEEP_MS = 7 * 24 * 60 * 60 * 1000;
/** Enough of a token to tell two sign-ins apart, and far too little to use. */
const TOKEN_TAG_LENGTH = 6;

export interface AccountCache {
  client: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Starts saving. The function that it returns stops, so that no late write follows a sign-out. */
  open(): () => void;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: KEEP_MS,
        // An unanswered read counts as a lost connection, and its retry waits for the server's return.
        retry: (failures, error) => error.isUnanswered && failures < 2,
        refetchOnReconnect: 'always',
      },
      // A paused mutation would fire on reconnection, and could unlock an unattended moped.
      mutations: { networkMode: 'always', retry: false },
    },
  });
}

export function createAccountCache(token: string): AccountCache {
  const release = String(Constants.expoConfig?.version);
  let isOpen = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeLastGoodData,
    deserialize: (saved) => upgradeCache(JSON.parse(saved) as PersistedClient, release),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => (isOpen ? AsyncStorage.setItem(key, value) : undefined),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });

  return {
    client: createQueryClient(),
    persistOptions: {
      persister: skipUnchanged(persister),
      maxAge: KEEP_MS,
      // What another sign-in saved is thrown away, as is another release's unless it was upgraded.
      buster: `${release} ${token.slice(-TOKEN_TAG_LENGTH)}`,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) =>
          state.data !== undefined && PERSISTED_KEYS.includes(queryKey[0]),
        shouldDehydrateMutation: () => false,
      },
    },
    open() {
      isOpen = true;
      return () => {
        isOpen = false;
      };
    },
  };
}

export function eraseAccountCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** The map polls often, and each poll asks for a save whether or not it brought news. */
function skipUnchanged(persister: Persister): Persister {
  let saved: unknown[] = [];
  return {
    ...persister,
    persistClient(client) {
      // A refetch that changes nothing keeps the same object.
      const latest = client.clientState.queries.map(({ state }) => state.data);
      if (latest.length === saved.length && latest.every((data, at) => data === saved[at])) return;
      saved = latest;
      return persister.persistClient(client);
    },
  };
}

/** A read whose refresh failed is still worth keeping, but its error is not. */
function serializeLastGoodData({ clientState, ...rest }: PersistedClient): string {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...rest, clientState: { ...clientState, queries } });
}

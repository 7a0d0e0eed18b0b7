import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '../../types/tokenStore';

const TOKEN_KEY = 'lampo.token';

export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(TOKEN_KEY),
  write: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  clear: () => AsyncStorage.removeItem(TOKEN_KEY),
};

/** Hears of another tab's sign-in or sign-out. Returns a function that stops listening. */
export function watchToken(listener: (token: string | null) => void): () => void {
  const hear = ({ key, newValue }: StorageEvent): void => {
    if (key === TOKEN_KEY) listener(newValue);
  };
  addEventListener('storage', hear);
  return () => removeEventListener('storage', hear);
}

let endedToken: string | null = null;

/** Only in memory, since the browser's next user could read its storage. */
export const endedTokenStore: TokenStore = {
  read: async () => endedToken,
  write: async (token) => void (endedToken = token),
  clear: async () => void (endedToken = null),
};

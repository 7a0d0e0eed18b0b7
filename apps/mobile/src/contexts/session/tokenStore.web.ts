import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '../../types/tokenStore';

const TOKEN_KEY = 'lampo.token';

export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(TOKEN_KEY),
  write: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  clear: () => AsyncStorage.removeItem(TOKEN_KEY),
};

let endedToken: string | null = null;

/** Only in memory, since the browser's next user could read its storage. */
export const endedTokenStore: TokenStore = {
  read: async () => endedToken,
  write: async (token) => void (endedToken = token),
  clear: async () => void (endedToken = null),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../../types/tokenStore';

const TOKEN_KEY = 'lampo.token';
const ENDED_TOKEN_KEY = 'lampo.endedToken';
/** The iOS keychain outlives an uninstall and this flag does not, so a new install starts clean. */
const SIGNED_IN_KEY = 'lampo.signedIn';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  async read() {
    if (await AsyncStorage.getItem(SIGNED_IN_KEY))
      return SecureStore.getItemAsync(TOKEN_KEY, options);
    await SecureStore.deleteItemAsync(TOKEN_KEY, options);
    return null;
  },
  async write(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, options);
    await AsyncStorage.setItem(SIGNED_IN_KEY, 'true');
  },
  async clear() {
    await AsyncStorage.removeItem(SIGNED_IN_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY, options);
  },
};

/** A phone runs one copy of the app, so nothing else changes its token. */
export function watchToken(_listener: (token: string | null) => void): () => void {
  return () => undefined;
}

/** A token that the rider has signed out of, until the server has been told. */
export const endedTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(ENDED_TOKEN_KEY, options),
  write: (token) => SecureStore.setItemAsync(ENDED_TOKEN_KEY, token, options),
  clear: () => SecureStore.deleteItemAsync(ENDED_TOKEN_KEY, options),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '../../types/tokenStore';

const TOKEN_KEY = 'lampo.token';

export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(TOKEN_KEY),
  write: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  clear: () => AsyncStorage.removeItem(TOKEN_KEY),
};

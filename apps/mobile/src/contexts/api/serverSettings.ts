import Constants from 'expo-constants';
import type { ServerSettings } from '../../types/serverSettings';

const extra = Constants.expoConfig?.extra as Partial<ServerSettings> | undefined;

export const serverSettings: ServerSettings = {
  apiUrl: extra?.apiUrl ?? '',
};

import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Lampo',
  slug: 'lampo',
  version: '1.0.0',
  scheme: 'lampo',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;

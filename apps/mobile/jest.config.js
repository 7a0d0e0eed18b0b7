const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [packagesToSkip, ...pluginsToSkip] = transformIgnorePatterns;
const UNTRANSPILED = ['@fortawesome', '@gorhom', '@shopify', 'supercluster', 'kdbush'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [
    packagesToSkip.replace('(?!(', `(?!(${UNTRANSPILED.join('|')}|`),
    ...pluginsToSkip,
  ],
  moduleNameMapper: {
    // Its React Native build needs a phone's XMLHttpRequest. Node's build makes real requests.
    '^axios$': require.resolve('axios'),
    // Metro picks an image's density by itself.
    '^(\\./(?:scooter|bike|cluster|selection|place)\\w*)\\.png$': '$1@3x.png',
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.tsx'],
});

// Leaves Node's fetch in place for the tests' own calls to the server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/startSandbox.ts',
  globalTeardown: '<rootDir>/test/support/stopSandbox.ts',
  // The tests share one server, and skip its clock.
  maxWorkers: 1,
  testTimeout: 300_000,
};

import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

const dataSpecs = '**/*.data.spec.ts';
const servicesSpecs = '**/*.services.spec.ts';
const installSpecs = '**/*.install.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  // Runs side by side would otherwise empty one another's folder.
  outputDir: `test-results/${(process.env.E2E_RUN ??= String(process.pid))}`,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // Software WebGL can starve a small CI machine. A test that needed a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    ...PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    launchOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testIgnore: [dataSpecs, servicesSpecs, installSpecs] },
    // These start PostgreSQL and Mosquitto.
    { name: 'services', testMatch: servicesSpecs },
    { name: 'install', testMatch: installSpecs },
    // These read real operators' files, which are not part of the project.
    { name: 'data', testMatch: dataSpecs },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.shots.ts',
      timeout: 600_000,
      use: { reducedMotion: 'reduce' },
    },
  ],
});

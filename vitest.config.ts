import { defineConfig } from 'vitest/config';

const roots = '{apps/server,apps/backoffice,packages,cli,scripts,reliability,upgrades}';
const dataTests = `${roots}/**/*.data.test.ts`;
const servicesTests = `${roots}/**/*.services.test.ts`;
const timeouts = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'node',
          include: [`${roots}/**/*.test.ts`],
          exclude: [dataTests, servicesTests, '**/node_modules/**'],
          // Each file has its own sandbox. Loading and compiling everything anew would double the time.
          isolate: false,
          ...timeouts,
        },
      },
      // These read real operators' files, which are not part of the project.
      { test: { name: 'data', include: [dataTests], ...timeouts } },
      // These start PostgreSQL, Mosquitto and several servers each, so they take turns.
      {
        test: {
          name: 'services',
          include: [servicesTests],
          fileParallelism: false,
          ...timeouts,
          testTimeout: 300_000,
        },
      },
    ],
  },
});

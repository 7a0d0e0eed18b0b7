import { test as base, expect } from '@playwright/test';
import { addInsets } from './browser';
import { spawnSandbox } from './sandbox-process';

// Chromium itself logs each refused or cut request, which some tests cause on purpose.
const BROWSER_NETWORK_NOTE =
  /^Failed to load resource: (net::ERR_|the server responded with a status of (4\d\d|50[34]))/;

export const test = base.extend<
  { cleanConsole: void },
  { sandboxFlags: string[]; sandbox: Awaited<ReturnType<typeof spawnSandbox>> }
>({
  /** More flags for the command: `test.use({ sandboxFlags: ['--city', folder] })`. */
  sandboxFlags: [[], { scope: 'worker', option: true }],

  /** The real server, shared by a worker's tests. Its clock runs, and skipped time stays skipped. */
  sandbox: [
    async ({ sandboxFlags }, provide) => {
      const sandbox = await spawnSandbox(sandboxFlags);
      await provide(sandbox);
      await sandbox.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ sandbox }, provide) => provide(sandbox.url),

  page: async ({ page }, provide) => {
    await addInsets(page);
    await provide(page);
  },

  /** Fails any test in which a page logs an error or calls an outside host. */
  cleanConsole: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !BROWSER_NETWORK_NOTE.test(message.text()))
          faults.push(message.text());
      });
      context.on('request', (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()))
          faults.push(`Outside call to ${request.url()}`);
      });
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** Flags that only repeat the default. Each list of them gets a server of its own. */
export const ownServer = () => ['--host', '127.0.0.1'];

export { expect };

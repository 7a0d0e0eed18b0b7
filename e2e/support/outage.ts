import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beginRide, type Ride } from '@scooter/sandbox/testing/ride';
import { test as base } from './sandbox';
import { spawnSandbox } from './sandbox-process';

const OUTAGE_MS = 7 * 3_600_000;

/** A sandbox that was away for seven hours, ten minutes into some trips, whose fares are now held. */
export async function sandboxAfterOutage(flags: string[], tripCount: number) {
  const dataDir = await mkdtemp(join(tmpdir(), 'scooter-sharing-e2e-'));
  const start = () => spawnSandbox([...flags, '--data', dataDir]);
  const rides: Ride[] = [];
  const before = await start();
  try {
    while (rides.length < tripCount) rides.push(await beginRide(before));
    await before.advance(600);
  } finally {
    await before.stop();
  }

  const clockFile = join(dataDir, 'skipped-ms');
  await writeFile(clockFile, String(Number(await readFile(clockFile, 'utf8')) + OUTAGE_MS));
  const sandbox = await start();
  await sandbox.advance(10);
  async function stop() {
    await sandbox.stop();
    await rm(dataDir, { recursive: true, force: true, maxRetries: 3 });
  }
  return { sandbox, rides, stop };
}

/** Runs on such a sandbox. Each test takes a ride of its own. */
export const test = base.extend<object, { outage: Awaited<ReturnType<typeof sandboxAfterOutage>> }>(
  {
    outage: [
      async ({ sandboxFlags }, provide) => {
        const outage = await sandboxAfterOutage(sandboxFlags, 4);
        await provide(outage);
        await outage.stop();
      },
      { scope: 'worker', timeout: 240_000 },
    ],
    sandbox: [({ outage }, provide) => provide(outage.sandbox), { scope: 'worker' }],
  },
);

import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Trip } from '@scooter/core/api';
import { beginRide } from '@scooter/sandbox/testing/ride';
import { spawnSandbox } from './sandbox-process';

const OUTAGE_MS = 7 * 3_600_000;

/** A sandbox that was away for seven hours, ten minutes into some trips, whose fares are now held. */
export async function sandboxAfterOutage(flags: string[], tripCount: number) {
  const dataDir = await mkdtemp(join(tmpdir(), 'scooter-sharing-e2e-'));
  const start = () => spawnSandbox([...flags, '--data', dataDir]);
  const trips: Trip[] = [];
  const before = await start();
  try {
    while (trips.length < tripCount) trips.push((await beginRide(before)).trip);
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
  return { sandbox, trips, stop };
}

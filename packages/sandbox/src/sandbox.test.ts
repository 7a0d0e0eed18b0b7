import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startSandbox } from '.';
import { Driver, Rider } from './testing/driver';
import { wholeRide } from './testing/ride';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'scooter-sharing-'));
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

async function running(options, use) {
  const sandbox = await startSandbox({ dataDir, ...options });
  try {
    return await use(new Driver(sandbox.url), sandbox);
  } finally {
    await sandbox.close();
  }
}

describe('a data folder', () => {
  test('keeps riders, trips, cards and skipped time between runs', async () => {
    const { rider, trip } = await running({}, async (driver) => {
      await driver.advance(86_400);
      return wholeRide(driver);
    });
    await running({}, async (driver) => {
      const again = new Rider(driver.url, rider.token, rider.userId);
      expect((await again.call('GET /trips/:id', { params: { id: trip.id } })).costCents).toBe(
        trip.costCents,
      );
      expect((await driver.now()).getTime()).toBeGreaterThan(Date.now() + 86_000_000);
      expect((await driver.call('GET /cities')).items).toHaveLength(2);
      expect((await wholeRide(driver, { rider: again })).trip.payment.status).toBe('paid');
    });
  });

  test('is refused to a second sandbox, and each commit reaches the disk', () =>
    running({}, async (driver) => {
      await expect(startSandbox({ dataDir })).rejects.toThrow('is in use by another process');
      const rider = await driver.rider();
      const fsync = vi.spyOn(fs, 'fsyncSync');
      for (const name of ['One', 'Two', 'Three']) await rider.call('PATCH /me', { body: { name } });
      expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(3);
      fsync.mockRestore();
    }));
});

test('another site’s page cannot call the sandbox', () =>
  running({}, async (driver) => {
    expect(
      (await driver.request('POST', '/sandbox/staff', {}, { origin: 'https://example.com' }))
        .status,
    ).toBe(403);
  }));

test('beyond loopback, sandbox routes need the secret and the API does not', () =>
  running({ host: '0.0.0.0' }, async (driver, { secret }) => {
    const statusWith = async (headers) =>
      (await driver.request('POST', '/sandbox/staff', {}, headers)).status;
    expect(await statusWith({})).toBe(401);
    expect(await statusWith({ 'x-sandbox-secret': 'guess' })).toBe(401);
    expect(await statusWith({ 'x-sandbox-secret': secret })).toBe(200);
    expect(await statusWith({ cookie: `sandbox-secret=${secret}` })).toBe(200);
    expect((await driver.send('GET /cities')).status).toBe(200);
  }));

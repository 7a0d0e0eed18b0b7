import { endpoints } from '@scooter/core/api';
import { startTestSandbox } from '@scooter/sandbox/testing';
import { checkBooks } from '@scooter/sandbox/testing/books';
import { publishAs } from '@scooter/sandbox/testing/fleet';
import { damaged, fuzzEveryRoute, mostly, valuesOf } from '@scooter/sandbox/testing/fuzz';
import { beginRide, slideToStart } from '@scooter/sandbox/testing/ride';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { reportMessage } from './gateways/vehicles/protocol';

// FUZZ_SEEDS=20 runs seeds 1 to 20.
const seeds = Array.from({ length: Number(process.env.FUZZ_SEEDS ?? 1) }, (_, index) => index + 1);
const REQUESTS_PER_ROUTE = 24;
const MESSAGES_PER_VEHICLE = 300;
const DAY_SECONDS = 86_400;

/** Jobs and report handlers answer nobody, so their faults show only in the log. */
async function startWatchedSandbox() {
  const sandbox = await startTestSandbox({ settings: { VEHICLE_TIMEOUT_MS: '20000' } });
  onTestFinished(sandbox.close);
  return { sandbox, errors: vi.spyOn(sandbox.server.platform.log, 'error').mock.calls };
}

/** Mostly fresh and in order, so that they get past the timing checks to the code behind. */
function vehicleMessages(nowMs, seed) {
  const shaped = valuesOf(z.toJSONSchema(reportMessage), () => []);
  const fresh = shaped.map((report) => ({ ...report, sentAt: nowMs }));
  const texts = mostly(fresh, shaped, 5).map((report) => JSON.stringify(report));
  const broken = texts.chain((text) => damaged(Buffer.from(text))).map(String);
  return fc.sample(mostly(texts, broken, 5), { seed, numRuns: MESSAGES_PER_VEHICLE });
}

describe.each(seeds)('with seed %i', { timeout: 600_000 }, (seed) => {
  it('no request to any route is answered with a fault', async () => {
    const { sandbox, errors } = await startWatchedSandbox();
    const exchanges = await fuzzEveryRoute(sandbox, seed, REQUESTS_PER_ROUTE);
    await sandbox.advance(40 * DAY_SECONDS);

    const faults = exchanges
      .filter(({ status }) => status >= 500)
      .map(({ status, request: { method, path, body } }) =>
        `${status} ${method} ${path} ${Buffer.from(body ?? '')}`.slice(0, 500),
      );
    expect(faults).toEqual([]);
    expect(errors).toEqual([]);
    await checkBooks(sandbox);
    // A fuzzer that got no further than the input checks would prove little.
    const succeeded = new Set(exchanges.filter(({ status }) => status < 300).map(({ key }) => key));
    expect(succeeded.size / Object.keys(endpoints).length).toBeGreaterThan(0.7);
  });

  it('no vehicle message causes a fault, or spoils a trip or the map', async () => {
    const { sandbox, errors } = await startWatchedSandbox();
    const rides = [await slideToStart(sandbox), await beginRide(sandbox), await beginRide(sandbox)];
    await rides[2].rider.call('POST /trips/:id/pause', { params: rides[2].params });
    const { rider, vehicle } = rides[0];
    const query = { cityId: vehicle.cityId };
    const [parked] = (await rider.call('GET /vehicles', { query })).items;

    const nowMs = (await sandbox.now()).getTime();
    const ids = [...rides.map((ride) => ride.vehicle.id), parked.id, 'nobody'];
    for (const [index, id] of ids.entries())
      await publishAs(sandbox, id, vehicleMessages(nowMs, seed * 100 + index));

    const admin = await sandbox.admin();
    for (const seconds of [0, 60, DAY_SECONDS, DAY_SECONDS]) {
      for (const { params } of rides) await admin.call('GET /ops/trips/:id', { params });
      await admin.call('GET /ops/vehicles/:id', { params: { id: parked.id } });
      await rider.call('GET /vehicles', { query: { ...query, lat: 0, lng: 0, limit: 5 } });
      await sandbox.advance(seconds);
    }
    expect(errors).toEqual([]);
    await checkBooks(sandbox);
  });
});

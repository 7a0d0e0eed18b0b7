import { once } from 'node:events';
import { inThrowawayFolder, run, ServeProcess, startCluster } from '@scooter/sandbox/services';
import { beginRide, reserve, slideToStart } from '@scooter/sandbox/testing/ride';
import { createTestDatabase } from '@scooter/sandbox/testing/test-sandbox';
import { ALL_COMMANDS } from '@scooter/server/vehicles';
import mqtt from 'mqtt';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

const POOL_SIZE = 4;

const cluster = await startCluster({
  processes: 1,
  settings: { LOG_LEVEL: 'debug', DATABASE_POOL_SIZE: String(POOL_SIZE) },
});
afterAll(cluster.close);
const [serve] = cluster.processes;
const { cityId, vehicles } = await cluster.openCity(10);

const anyone = serve.as();
const health = async () => (await anyone.send('GET /health')).status;
const newRide = async () => ({ rider: await cluster.rider(), vehicle: vehicles.pop() });

async function lockRider({ userId }) {
  const holder = new pg.Client(cluster.postgres.url);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query('begin');
  await holder.query('select from users where id = $1 for update', [userId]);
  return holder;
}

it('reserves for others while one rider’s row is locked, and for that rider afterwards', async () => {
  const [held, other] = [await newRide(), await newRide()];
  const holder = await lockRider(held.rider);

  const waiting = reserve(held.rider, held.vehicle);
  expect(await reserve(other.rider, other.vehicle)).toMatchObject({ status: 'active' });
  await holder.query('commit');

  expect(await waiting).toMatchObject({ status: 'active' });
});

it('gives up on a row that stays locked, instead of waiting for ever', async () => {
  const rider = await cluster.rider();
  await lockRider(rider);

  expect((await rider.send('PATCH /me', { body: { name: 'Ana' } })).status).toBe(503);
});

it('lets four processes start together on an empty database', async () => {
  const { settings } = await createTestDatabase(cluster.postgres.url);
  const started = await inThrowawayFolder(async (folder, onClose) => {
    const start = async () => {
      const each = await ServeProcess.create(cluster.cli, folder, {
        ...cluster.settings,
        ...settings,
      });
      onClose(() => each.kill());
      await each.start();
      return each;
    };
    return { processes: await Promise.all([start(), start(), start(), start()]) };
  });
  onTestFinished(started.close);
  for (const each of started.processes)
    expect((await each.as().send('GET /terms')).status).toBe(200);
});

it('has no sandbox route or page', async () => {
  for (const route of ['GET /', 'GET /sandbox/inbox', 'POST /sandbox/staff', 'POST /sandbox/clock'])
    expect((await anyone.request(...route.split(' '))).status).toBe(404);
  expect((await anyone.call('GET /app-config')).simulated).toBe(false);
});

it('lets an administrator made by create-admin sign in', async () => {
  const args = [cluster.cli, 'create-admin', 'Ana@Example.com', 'Ana Ruiz'];
  const { stdout } = await run(process.execPath, args, { env: cluster.settings });
  expect(stdout).toContain('/office/ as ana@example.com');

  const email = 'ana@example.com';
  await anyone.call('POST /ops/auth/otp', { body: { email } });
  const sentCode = () => cluster.messages.inbox.read(email).code;
  await expect.poll(sentCode).not.toBeNull();
  const signedIn = await anyone.call('POST /ops/auth/verify', {
    body: { email, code: sentCode() },
  });
  expect(await serve.as(signedIn).call('GET /ops/me')).toMatchObject({ role: 'admin' });
});

it('logs each request as JSON, without ids, positions, contacts or tokens', async () => {
  const { rider, vehicle, trip } = await beginRide(null, await newRide());
  await rider.call('GET /vehicles', { query: { cityId, lat: 45.123456, lng: 9.654321 } });
  await anyone.call('POST /auth/otp', { body: { email: 'private@example.com' } });
  await anyone.request('GET', '/private@example.com');

  await expect
    .poll(() => serve.output())
    .toMatch(/"POST \/auth\/otp".*"route":"other","status":404.*\n/s);
  // A line that is still being written is left out.
  const lines = serve
    .output()
    .split('\n')
    .slice(0, -1)
    .filter((line) => line.startsWith('{'));
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: 'POST /trips/:id/start', status: 200, level: 30 }),
  );
  const secrets = [rider.token, rider.userId, trip.id, vehicle.lng, '45.123456', '@example.com'];
  expect(secrets.filter((secret) => serve.output().includes(secret))).toEqual([]);
});

it('serves metrics on the private port alone', async () => {
  const metrics = await (await fetch(serve.metricsUrl)).text();
  for (const line of [
    'process_resident_memory_bytes',
    'http_request_duration_seconds_count{route="GET /health",status="200"}',
    'job_duration_seconds_count{name="poll changes",outcome="done"}',
    'vehicle_reports_dropped_total',
  ]) {
    expect(metrics).toContain(line);
  }
  expect((await anyone.request('GET', '/metrics')).status).toBe(404);
});

it('finishes a request that is waiting for a vehicle before it stops', async () => {
  const { rider, params, vehicle } = await slideToStart(null, await newRide());
  const twin = cluster.simulator.get(vehicle.id);
  cluster.simulator.adjust(twin, { fault: 'deaf' });
  const eavesdropper = await mqtt.connectAsync(cluster.mosquitto.fleetUrl);
  onTestFinished(() => eavesdropper.endAsync(true));
  await eavesdropper.subscribeAsync(ALL_COMMANDS);

  const starting = rider.call('POST /trips/:id/start', { params });
  const [, command] = await once(eavesdropper, 'message');
  const stopped = serve.stop();
  await expect.poll(() => health().catch(() => 'closed')).toBe('closed');
  cluster.simulator.report(twin, twin.obey(JSON.parse(command)));

  expect((await starting).state).toBe('riding');
  expect(await stopped).toBe(0);
  await serve.start();
});

// Riders are made on connections of the test's own, which an outage breaks too.
describe('without its database', () => {
  let rides;
  beforeAll(async () => {
    rides = [await newRide(), await newRide()];
  });

  /** More requests than the pool has connections: reads, transactions and a health check. */
  async function expectRefusals(rider) {
    const replies = await Promise.all(
      Array.from({ length: 2 * POOL_SIZE }).flatMap(() => [
        rider.send('GET /me'),
        rider.send('PATCH /me', { body: { name: 'Ana' } }),
        anyone.send('GET /health'),
      ]),
    );

    expect(new Set(replies.map(({ status, body }) => `${status} ${body.code}`))).toEqual(
      new Set(['503 unavailable']),
    );
  }

  async function expectService({ rider, vehicle }, pid) {
    await expect.poll(health, { interval: 10 }).toBe(200);

    expect((await reserve(rider, vehicle)).status).toBe('active');
    expect(serve.pid).toBe(pid);
  }

  it('answers 503 while it is down, and returns by itself', async () => {
    const [ride, { pid }] = [rides.pop(), serve];
    await ride.rider.call('GET /me');
    await cluster.postgres.daemon.kill();
    await expectRefusals(ride.rider);
    await cluster.postgres.daemon.start();
    await expectService(ride, pid);
  });

  it('answers 503 when it hangs, also to requests that were waiting, and returns by itself', async () => {
    const [ride, { pid }] = [rides.pop(), serve];
    await ride.rider.call('GET /me');
    const thaw = await cluster.postgres.freeze();
    onTestFinished(thaw);
    await expectRefusals(ride.rider);
    await expectRefusals(ride.rider);
    thaw();
    await expectService(ride, pid);
  });
});

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { commandTopic, connectToBroker } from '@scooter/server/vehicles';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSandbox } from '../sandbox';
import { TEST_START, TestSandbox, useSandbox } from '../testing';
import { openFleet, openFleetOfOne } from '../testing/fleet';
import { pointAt } from '../testing/zones';

const sandbox = await useSandbox({ demo: false, settings: { VEHICLE_TIMEOUT_MS: '20000' } });
const { fleet, platform } = sandbox.server;

/** In maintenance, the server leaves the lock as it finds it. */
const inWorkshop = { state: 'maintenance' } as const;

async function sendUnlock(id: string, expiresInMs = 20_000): Promise<void> {
  const client = connectToBroker(platform.config.mqttUrl);
  const command = {
    id: 'c1',
    action: 'unlock',
    expiresAt: platform.clock.now().getTime() + expiresInMs,
  };
  await client.publishAsync(commandTopic(id), JSON.stringify(command), { qos: 1 });
  await client.endAsync();
  await sandbox.advance(0);
}

describe('a simulated vehicle', () => {
  it('uses its battery by distance only while unlocked, and stands still after a move', async () => {
    const { id } = await openFleetOfOne(sandbox, { ...inWorkshop, fullRangeKm: 50 });
    await sandbox.setVehicle(id, { ...pointAt(0, 1000), locked: false, speedKmh: 20 });
    expect(fleet.get(id)?.report).toMatchObject({ batteryPct: 100, speedKmh: 20 });
    await sandbox.setVehicle(id, pointAt(0, 5900));
    expect(fleet.get(id)?.report).toMatchObject({
      ...pointAt(0, 5900),
      batteryPct: 90,
      speedKmh: 0,
    });
  });

  it('obeys after 25 seconds when late', async () => {
    const { id } = await openFleetOfOne(sandbox, inWorkshop);
    await sandbox.setVehicle(id, { fault: 'late' });
    await sendUnlock(id);
    await sandbox.advance(24);
    expect(fleet.get(id)?.report?.locked).toBe(true);
    await sandbox.advance(1);
    expect(fleet.get(id)?.report?.locked).toBe(false);
  });

  it('forgets a late unlock once it has been told to lock', async () => {
    const { id } = await openFleetOfOne(sandbox, inWorkshop);
    await sandbox.setVehicle(id, { fault: 'late' });
    await sendUnlock(id);
    await sandbox.setVehicle(id, { fault: 'twice' });
    expect(await fleet.command(id, 'lock')).toBe('confirmed');
    await sandbox.advance(30);
    expect(fleet.get(id)?.report?.locked).toBe(true);
  });

  it('ignores a command that has expired', async () => {
    const { id } = await openFleetOfOne(sandbox, inWorkshop);
    await sendUnlock(id, -1);
    expect(fleet.get(id)?.report?.locked).toBe(true);
  });

  it('refuses a change that makes no sense', async () => {
    const { id } = await openFleetOfOne(sandbox);
    expect((await sandbox.request('POST', `/sandbox/vehicles/${id}`, { lat: 91 })).status).toBe(
      400,
    );
    expect((await sandbox.request('POST', `/sandbox/vehicles/${randomUUID()}`, {})).status).toBe(
      404,
    );
  });
});

it('has the whole fleet report before a skip of the clock answers', async () => {
  const { cityId } = await openFleet(
    sandbox,
    Array.from({ length: 1200 }, () => ({})),
  );
  const now = await sandbox.advance(3600);
  const heardAt = new Set(fleet.inCity(cityId).map(({ report }) => report?.reportedAtMs));
  expect(heardAt).toEqual(new Set([now.getTime()]));
});

it('has the whole fleet report though the broker drops its connections halfway', async () => {
  const { broker, simulator } = sandbox.standIns.fleet;
  simulator.once('reported', () => {
    broker.setDown(true);
    broker.setDown(false);
  });
  const { ids } = await openFleet(
    sandbox,
    Array.from({ length: 600 }, () => ({})),
  );
  expect(ids.filter((id) => !fleet.isRentable(id))).toEqual([]);
});

it('keeps position, battery and lock across a restart, as does the server for a silent vehicle', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'scooter-sharing-'));
  const start = async (): Promise<TestSandbox> => {
    const started = await startSandbox({ dataDir, demo: false, frozenAt: TEST_START });
    return new TestSandbox(started, dataDir, () => started.close());
  };
  let running = await start();
  onTestFinished(async () => {
    await running.close();
    await rm(dataDir, { recursive: true });
  });
  const [open = '', quiet = ''] = (await openFleet(running, [inWorkshop, {}])).ids;
  await running.setVehicle(open, { ...pointAt(5, 5), batteryPct: 42, locked: false });
  await running.setVehicle(quiet, { ...pointAt(7, 7), fault: 'silent' });
  await running.close();

  running = await start();
  expect(running.standIns.fleet.simulator.get(open)?.condition).toMatchObject({
    ...pointAt(5, 5),
    batteryPct: 42,
    locked: false,
  });
  expect(running.server.fleet.get(quiet)?.report).toMatchObject(pointAt(7, 7));
  expect(running.server.fleet.isRentable(quiet)).toBe(true);
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { followVehicle, type Track } from '@scooter/core';
import { commandTopic, connectToBroker, type ReportMessage } from '@scooter/server/vehicles';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSandbox } from '../sandbox';
import { TEST_START, TestSandbox, useSandbox } from '../testing';
import { openFleet, openFleetOfOne } from '../testing/fleet';
import { pointAt } from '../testing/zones';

const sandbox = await useSandbox({ demo: false, settings: { VEHICLE_TIMEOUT_MS: '20000' } });
const { fleet, platform } = sandbox.server;
const { simulator } = sandbox.standIns.fleet;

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
    expect(await fleet.command(id, 'lock', { by: 'server' })).toBe('confirmed');
    await sandbox.advance(30);
    expect(fleet.get(id)?.report?.locked).toBe(true);
  });

  it('ignores a command that has expired', async () => {
    const { id } = await openFleetOfOne(sandbox, inWorkshop);
    await sendUnlock(id, -1);
    expect(fleet.get(id)?.report?.locked).toBe(true);
  });

  it('stamps reports and judges expiry by its own clock', async () => {
    const { id } = await openFleetOfOne(sandbox, inWorkshop);
    const reported = once(simulator, 'reported');
    await sandbox.setVehicle(id, { clockSkewSeconds: 25 });
    expect((await reported)[1].sentAt).toBe(platform.clock.now().getTime() + 25_000);
    await sendUnlock(id, 20_000);
    expect(simulator.get(id)?.condition.locked).toBe(true);
    await sendUnlock(id, 26_000);
    expect(simulator.get(id)?.condition.locked).toBe(false);
  });

  it.each(['no_fix', 'frozen_fix'] as const)('opens its top case with %s', async (fault) => {
    const { id } = await openFleetOfOne(sandbox, inWorkshop);
    await sandbox.setVehicle(id, { fault });
    expect(await fleet.command(id, 'open_top_case', { by: 'server' })).toBe('confirmed');
    expect(await sandbox.sandbox(`vehicles/${id}`, {})).toMatchObject({ topCaseOpenings: 1 });
  });

  it('reports enough to show that it was carried, however new it is', async () => {
    let track = null as Track | null;
    const { id } = await openFleetOfOne(sandbox, inWorkshop);
    const followOne = (vehicleId: string, report: ReportMessage): void => {
      const fix = { lat: report.lat!, lng: report.lng! };
      if (vehicleId === id) track = followVehicle(track, { ...report, at: report.sentAt, fix });
    };
    simulator.on('reported', followOne);
    onTestFinished(() => void simulator.off('reported', followOne));
    await sandbox.setVehicle(id, {});
    await sandbox.setVehicle(id, pointAt(0, 900));
    expect(track).toMatchObject({ motion: 'carried', place: pointAt(0, 900), distanceM: 0 });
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
  const { broker } = sandbox.standIns.fleet;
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
  // The file is cut down to what version 1.0 wrote.
  const file = join(dataDir, 'vehicles.json');
  const oldFields = ['lat', 'lng', 'batteryPct', 'locked', 'speedKmh', 'fault', 'seq'];
  await writeFile(file, JSON.stringify(JSON.parse(await readFile(file, 'utf8')), oldFields));

  running = await start();
  expect(running.standIns.fleet.simulator.get(open)?.condition).toMatchObject({
    ...pointAt(5, 5),
    batteryPct: 42,
    locked: false,
    odometerM: 0,
    street: false,
  });
  expect(running.server.fleet.get(quiet)?.report).toMatchObject(pointAt(7, 7));
  expect(running.server.fleet.isRentable(quiet)).toBe(true);
});

import { useSandbox } from '@scooter/sandbox/testing';
import { forceState, openFleetOfOne, setBrokerDown } from '@scooter/sandbox/testing/fleet';
import { describe, expect, it, onTestFinished } from 'vitest';
import { BY_SERVER } from './history';

// A late answer and a broker's outage must each land within a wait, even on a machine that stalls.
const sandbox = await useSandbox({ demo: false, settings: { VEHICLE_TIMEOUT_MS: '4000' } });
const { fleet, platform } = sandbox.server;

async function move(
  id: string,
  ...[from, to]: ['available', 'in_trip'] | ['in_trip', 'available' | 'offline']
): Promise<void> {
  expect(await forceState(sandbox, id, from, to)).toBe(true);
  await platform.changes.catchUp();
}

async function ridden(): Promise<string> {
  const { id } = await openFleetOfOne(sandbox);
  await move(id, 'available', 'in_trip');
  expect(await fleet.command(id, 'unlock', BY_SERVER)).toBe('confirmed');
  return id;
}

const isLocked = (id: string): boolean | undefined => fleet.get(id)?.report?.locked;

describe('a command', () => {
  it('is confirmed once the vehicle’s new state is known', async () => {
    expect(isLocked(await ridden())).toBe(false);
  });

  it('to lock is refused while the vehicle moves', async () => {
    const id = await ridden();
    await sandbox.setVehicle(id, { speedKmh: 20 });
    expect(await fleet.command(id, 'lock', BY_SERVER)).toBe('moving');
    expect(isLocked(id)).toBe(false);
  });

  it('goes unanswered by a deaf vehicle, whatever else it reports', async () => {
    const { id } = await openFleetOfOne(sandbox);
    await sandbox.setVehicle(id, { fault: 'deaf' });
    const outcome = fleet.command(id, 'lock', BY_SERVER);
    await sandbox.setVehicle(id, { batteryPct: 70 });
    expect(await outcome).toBe('no_answer');
  });

  it('is confirmed by a late answer to the try before it', async () => {
    const id = await ridden();
    await sandbox.setVehicle(id, { fault: 'late' });
    expect(await fleet.command(id, 'lock', BY_SERVER)).toBe('no_answer');
    expect(await fleet.command(id, 'lock', BY_SERVER)).toBe('confirmed');
  });

  it('does not blame the vehicle when the broker fails, and works again after', async () => {
    const id = await ridden();
    await sandbox.setVehicle(id, { fault: 'deaf' });
    const interrupted = fleet.command(id, 'horn', BY_SERVER);
    onTestFinished(() => setBrokerDown(sandbox, false));
    await setBrokerDown(sandbox, true);
    expect(await fleet.command(id, 'horn', BY_SERVER)).toBe('broker_down');
    await setBrokerDown(sandbox, false);
    expect(await interrupted).toBe('broker_down');

    await sandbox.setVehicle(id, { fault: 'none' });
    expect(await fleet.command(id, 'lock', BY_SERVER)).toBe('confirmed');
  });
});

describe('a vehicle that nobody rides', () => {
  it('is locked when it turns out to be unlocked, but not at a red light', async () => {
    const { id } = await openFleetOfOne(sandbox);
    await sandbox.setVehicle(id, { speedKmh: 15 });
    await fleet.command(id, 'unlock', { by: 'server' });
    expect([isLocked(id), fleet.isRentable(id)]).toEqual([false, false]);
    await sandbox.setVehicle(id, { speedKmh: 0 });
    await sandbox.advance(179);
    expect(isLocked(id)).toBe(false);
    await sandbox.advance(1);
    expect([isLocked(id), fleet.isRentable(id)]).toEqual([true, true]);
  });

  it('is locked at once if its wheels have not turned since the unlock', async () => {
    const { id } = await openFleetOfOne(sandbox);
    await sandbox.setVehicle(id, { locked: false });
    expect(isLocked(id)).toBe(true);
  });

  it('is left unlocked in maintenance', async () => {
    const { id } = await openFleetOfOne(sandbox, { state: 'maintenance' });
    await sandbox.setVehicle(id, { locked: false });
    expect(isLocked(id)).toBe(false);
  });

  it('stays off the map, once held, until it answers a lock', async () => {
    const id = await ridden();
    await sandbox.setVehicle(id, { fault: 'deaf', locked: true });
    await move(id, 'in_trip', 'offline');
    await sandbox.advance(600);
    expect(fleet.isRentable(id)).toBe(false);
    await sandbox.setVehicle(id, { fault: 'none' });
    expect(fleet.isRentable(id)).toBe(true);
  });
});

describe('a change of state', () => {
  it('has one winner', async () => {
    const { id } = await openFleetOfOne(sandbox);
    const tries = Array.from({ length: 20 }, () =>
      forceState(sandbox, id, 'available', 'reserved'),
    );
    expect((await Promise.all(tries)).filter(Boolean)).toHaveLength(1);
  });

  it('renews the public id after a trip, and only then', async () => {
    const { id } = await openFleetOfOne(sandbox);
    const before = fleet.get(id)?.publicId;
    await move(id, 'available', 'in_trip');
    expect(fleet.get(id)?.publicId).toBe(before);
    await move(id, 'in_trip', 'available');
    expect(fleet.get(id)?.publicId).not.toBe(before);
  });
});

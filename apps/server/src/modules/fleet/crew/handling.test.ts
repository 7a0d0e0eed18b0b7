import { useSandbox } from '@scooter/sandbox/testing';
import { forceState, openFleetOfOne } from '@scooter/sandbox/testing/fleet';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

const sandbox = await useSandbox({ demo: false });
const { fleet, platform } = sandbox.server;
const staffId = randomUUID();

const take = (id: string, by: string = staffId) =>
  platform.db.transaction((tx) =>
    fleet.handling.take(tx, id, by, { forMs: 600_000, unlockedForMs: 60_000 }),
  );
const handBack = (id: string) =>
  platform.db.transaction((tx) => fleet.handling.handBack(tx, id, staffId));
const unlock = (id: string) => fleet.command(id, 'unlock', { by: 'staff', staffId });
const isLocked = (id: string) => fleet.require(id).report?.locked;

it('keeps a vehicle in hand from riders and colleagues, even if staff release it', async () => {
  const { id } = await openFleetOfOne(sandbox);
  await take(id);
  await expect(take(id, randomUUID())).rejects.toMatchObject({ code: 'job_taken' });
  await platform.db.transaction((tx) => fleet.release(tx, id, { by: 'staff', staffId }));
  expect(fleet.isRentable(id)).toBe(false);
  await handBack(id);
  expect(fleet.isRentable(id)).toBe(true);
});

it.each(['reserved', 'in_trip'] as const)('refuses one that is %s', async (state) => {
  const { id } = await openFleetOfOne(sandbox);
  await forceState(sandbox, id, 'available', state);
  await expect(take(id)).rejects.toMatchObject({ code: 'vehicle_held' });
});

it('leaves it unlocked for as long as was asked, and no longer', async () => {
  const { id } = await openFleetOfOne(sandbox);
  await take(id);
  await unlock(id);
  await sandbox.advance(50);
  expect(isLocked(id)).toBe(false);
  await sandbox.advance(20);
  expect(isLocked(id)).toBe(true);
  expect(fleet.isRentable(id)).toBe(false);
  await sandbox.advance(600);
  expect(fleet.isRentable(id)).toBe(true);
});

it('locks one that is handed back unlocked, and leaves it in maintenance if it was there', async () => {
  const { id } = await openFleetOfOne(sandbox, { state: 'maintenance' });
  await take(id);
  await unlock(id);
  await handBack(id);
  await sandbox.advance(5);
  expect(fleet.require(id)).toMatchObject({ state: 'maintenance', report: { locked: true } });
});

import { useSandbox } from '@scooter/sandbox/testing';
import { forceState, openFleet, openFleetOfOne, rowAt } from '@scooter/sandbox/testing/fleet';
import { pointAt } from '@scooter/sandbox/testing/zones';
import { expect, it } from 'vitest';
import { vehicleImportBatches } from '../tables';

const sandbox = await useSandbox({ demo: false });
const { fleet, platform } = sandbox.server;
const elsewhere = pointAt(900, 900);

it('adds vehicles that are on the map and obey by the time it answers', async () => {
  const { id } = await openFleetOfOne(sandbox);
  expect(fleet.isRentable(id)).toBe(true);
  expect(await fleet.command(id, 'horn')).toBe('confirmed');
});

it('updates a known plate, keeping what the row leaves out', async () => {
  const { cityId, id } = await openFleetOfOne(sandbox, {
    plate: 'A',
    batteryPct: 40,
    fullRangeKm: 120,
    state: 'maintenance',
  });
  const counts = await fleet.importer.run(cityId, [rowAt('A', elsewhere), rowAt('B', elsewhere)]);
  expect(counts).toMatchObject({ added: 1, updated: 1, skipped: 0 });
  expect(fleet.get(id)).toMatchObject({
    ...elsewhere,
    batteryPct: 40,
    fullRangeKm: 120,
    state: 'maintenance',
  });
});

it('neither moves nor frees a vehicle that is held', async () => {
  const { cityId, id } = await openFleetOfOne(sandbox, { plate: 'HELD' });
  await forceState(sandbox, id, 'available', 'reserved');
  const rows = [rowAt('HELD', elsewhere, { type: 'bike', state: 'available' })];
  expect(await fleet.importer.run(cityId, rows)).toMatchObject({
    added: 0,
    updated: 0,
    skipped: 1,
  });
  expect(fleet.get(id)).toMatchObject({ ...pointAt(0, 0), type: 'scooter', state: 'reserved' });
});

it('counts a dry run and changes nothing', async () => {
  const { cityId } = await openFleetOfOne(sandbox, { plate: 'D1' });
  const rows = ['D1', 'D2', 'D3'].map((plate) => rowAt(plate, elsewhere));
  expect(await fleet.importer.run(cityId, rows, { dryRun: true })).toMatchObject({
    added: 2,
    updated: 1,
    skipped: 0,
  });
  expect(fleet.inCity(cityId)).toMatchObject([pointAt(0, 0)]);
});

it('keeps nothing when a late row fails', async () => {
  const { cityId } = await openFleet(sandbox, []);
  const rows = Array.from({ length: 1500 }, (_, index) => rowAt(`P${index}`, elsewhere));
  await expect(
    fleet.importer.run(cityId, [...rows, rowAt('bad', { lat: NaN, lng: 0 })]),
  ).rejects.toThrow();
  expect(await fleet.importer.run(cityId, rows, { dryRun: true })).toMatchObject({
    added: 1500,
    updated: 0,
    skipped: 0,
  });
});

it('adds a plate once when two imports race, whatever its case', async () => {
  const { cityId } = await openFleet(sandbox, []);
  await Promise.all(
    ['ab1', 'AB1'].map((plate) => fleet.importer.run(cityId, [rowAt(plate, elsewhere)])),
  );
  expect(fleet.inCity(cityId)).toHaveLength(1);
});

it('finishes an import that a dead process had accepted', async () => {
  const { cityId } = await openFleet(sandbox, []);
  await platform.db
    .insert(vehicleImportBatches)
    .values({ cityId, rows: [rowAt('LEFT', elsewhere)] });
  await sandbox.advance(0);
  expect(fleet.inCity(cityId)).toMatchObject([{ plate: 'LEFT', report: elsewhere }]);
});

import { useSandbox } from '@scooter/sandbox/testing';
import { openFleet, openFleetOfOne } from '@scooter/sandbox/testing/fleet';
import { beginRide, finishRide, reserve } from '@scooter/sandbox/testing/ride';
import { box, polygon } from '@scooter/sandbox/testing/zones';
import { expect, it } from 'vitest';

const HOUR_SECONDS = 3600;
const sandbox = await useSandbox({ demo: false });
const { fleet } = sandbox.server;
const admin = await sandbox.admin();

const pageOf = (id) => admin.call('GET /ops/vehicles/:id', { params: { id } });
const plates = async (query) =>
  (await admin.call('GET /ops/vehicles', { query })).items.map(({ plate }) => plate);

async function rideOn(id) {
  const vehicle = await pageOf(id);
  const body = polygon(box(-500, -500, 500, 500));
  await admin.call('POST /ops/cities/:id/zones', { params: { id: vehicle.cityId }, body });
  return beginRide(sandbox, { vehicle });
}

it('searches every city, however the plate is typed, and by the end of a VIN or IMEI', async () => {
  await openFleet(sandbox, [{ plate: '1004 VLC' }, { plate: 'X', vin: 'ZEH00000000771004' }]);
  await openFleet(sandbox, [{ plate: '1004-BCN', imei: '356307042441013', profile: 'askoll' }]);
  expect(await plates({ search: '1004VLC' })).toEqual(['1004 VLC']);
  expect(await plates({ search: '1004 b.c.n' })).toEqual(['1004-BCN']);
  expect(await plates({ search: '1004' })).toEqual(['1004 VLC', '1004-BCN']);
  expect(await plates({ search: '771004' })).toEqual(['X']);
  expect(await plates({ search: '356307042441013' })).toEqual(['1004-BCN']);
  expect(await plates({ search: '-' })).toEqual([]);
});

it('pages past two vehicles with one plate', async () => {
  const { id } = await openFleetOfOne(sandbox, { plate: 'AGAIN' });
  await admin.call('POST /ops/vehicles/:id/retire', { params: { id } });
  const successor = await openFleetOfOne(sandbox, { plate: 'AGAIN' });
  const query = { search: 'again', limit: 1 };
  const first = await admin.call('GET /ops/vehicles', { query });
  const second = await admin.call('GET /ops/vehicles', {
    query: { ...query, cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items]).toMatchObject([{ id }, { id: successor.id }]);
});

it('filters by battery, and by the time since the last trip or repair', async () => {
  const { cityId, ids } = await openFleet(sandbox, [
    { plate: 'IDLE', batteryPct: 19 },
    { plate: 'MENDED', batteryPct: 20, state: 'maintenance' },
    { plate: 'RIDDEN' },
  ]);
  expect(await plates({ cityId, batteryBelowPct: 20 })).toEqual(['IDLE']);
  await sandbox.advance(24 * HOUR_SECONDS);
  expect(await plates({ cityId, idleHours: 24 })).toHaveLength(3);

  await admin.call('POST /ops/vehicles/:id/maintenance', {
    params: { id: ids[1] },
    body: { on: false },
  });
  const ride = await rideOn(ids[2]);
  expect(await plates({ cityId, idleHours: 24 })).toEqual(['IDLE']);
  await finishRide(sandbox, ride);
  await sandbox.advance(HOUR_SECONDS);
  expect(await plates({ cityId, idleHours: 2 })).toEqual(['IDLE']);
  expect(await plates({ cityId, idleHours: 1 })).toHaveLength(3);
});

it('gives every reason why a vehicle is off the map, and none while it is on it', async () => {
  const { id } = await openFleetOfOne(sandbox);
  const verdict = async () => [(await pageOf(id)).offMapReasons, fleet.isRentable(id)];
  expect(await verdict()).toEqual([[], true]);
  await sandbox.setVehicle(id, { batteryPct: 0 });
  expect(await verdict()).toEqual([['low_battery'], false]);
  await sandbox.setVehicle(id, { fault: 'silent' });
  await sandbox.advance(HOUR_SECONDS);
  expect(await verdict()).toEqual([['low_battery', 'silent'], false]);
});

it('lists closed damage reports beside open ones, newest first', async () => {
  const { id } = await openFleetOfOne(sandbox);
  const ride = await rideOn(id);
  await finishRide(sandbox, ride);
  const report = (part) =>
    ride.rider.call('POST /trips/:id/damage', {
      params: ride.params,
      body: { part, description: 'Bent' },
    });
  const closed = await report('mirrors');
  await report('bodywork');
  await admin.call('POST /ops/damage-reports/:id/resolve', { params: { id: closed.id } });

  const { items } = await admin.call('GET /ops/vehicles/:id/damage-reports', { params: { id } });
  expect(items).toMatchObject([
    { part: 'bodywork', resolvedAt: null },
    { part: 'mirrors', resolvedAt: (await sandbox.now()).toISOString() },
  ]);
});

it('leaves a rider their reservation when staff did not know of it', async () => {
  const { id } = await openFleetOfOne(sandbox);
  await reserve(await sandbox.rider(), { id });
  const body = { on: true, unlessHeld: true };
  const refused = await admin.send('POST /ops/vehicles/:id/maintenance', { params: { id }, body });
  expect(refused.body.code).toBe('vehicle_held');
  expect(await pageOf(id)).toMatchObject({ state: 'reserved', isWithdrawn: false });
});

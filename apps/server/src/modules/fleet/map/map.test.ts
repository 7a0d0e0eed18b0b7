import { randomUUID } from 'node:crypto';
import type { RequestOf, VehicleChanges } from '@scooter/core/api';
import { useSandbox } from '@scooter/sandbox/testing';
import { openFleet, openFleetOfOne } from '@scooter/sandbox/testing/fleet';
import { pointAt } from '@scooter/sandbox/testing/zones';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox({ demo: false });
const rider = await sandbox.rider();
const admin = await sandbox.admin();

async function idsOnMap(query: RequestOf<'GET /vehicles'>['query']): Promise<string[]> {
  return (await rider.call('GET /vehicles', { query })).items.map(({ id }) => id);
}

const changesSince = (cityId: string, cursor?: string): Promise<VehicleChanges> =>
  rider.call('GET /vehicles/changes', { query: { cityId, cursor } });

describe('the map', () => {
  it('describes a vehicle, with its range and helmets', async () => {
    const { cityId, id } = await openFleetOfOne(sandbox, {
      plate: '"A" 1',
      batteryPct: 55,
      fullRangeKm: 90,
    });
    expect(await rider.call('GET /vehicles', { query: { cityId } })).toEqual({
      items: [
        {
          id,
          cityId,
          type: 'scooter',
          plate: '"A" 1',
          ...pointAt(0, 0),
          batteryPct: 55,
          rangeKm: 49.5,
          state: 'available',
          helmetCount: 2,
        },
      ],
    });
  });

  it('lists the nearest first, of one type or of both, and follows a move', async () => {
    const { cityId, ids } = await openFleet(sandbox, [{}, { type: 'bike' }, {}, {}]);
    const [first = '', bike, third, fourth] = ids;
    const near = { cityId, ...pointAt(190, 0) };
    expect(await idsOnMap({ ...near, limit: 3 })).toEqual([third, bike, fourth]);
    expect(await idsOnMap({ ...near, type: 'scooter' })).toEqual([third, fourth, first]);
    expect(await idsOnMap({ cityId, type: 'bike' })).toEqual([bike]);

    await sandbox.setVehicle(first, pointAt(191, 0));
    expect(await idsOnMap({ ...near, limit: 1 })).toEqual([first]);
  });

  it('keeps a plate’s letters, whatever their alphabet', async () => {
    const plate = 'Ø-Ж 東 🛵';
    const { cityId } = await openFleetOfOne(sandbox, { plate });
    const { items } = await rider.call('GET /vehicles', { query: { cityId, limit: 1 } });
    expect(items).toMatchObject([{ plate }]);
  });

  it('leaves out a vehicle under the city’s minimum battery', async () => {
    const { cityId, id } = await openFleetOfOne(sandbox, { batteryPct: 10 });
    expect(await idsOnMap({ cityId })).toEqual([id]);
    await sandbox.setVehicle(id, { batteryPct: 9.9 });
    expect(await idsOnMap({ cityId })).toEqual([]);
    await admin.call('PATCH /ops/cities/:id', {
      params: { id: cityId },
      body: { settings: { minBatteryPct: 5 } },
    });
    expect(await idsOnMap({ cityId })).toEqual([id]);
  });

  it('shows bikes only while the city has a price for them', async () => {
    const { cityId, id } = await openFleetOfOne(sandbox, { type: 'bike' });
    expect(await idsOnMap({ cityId })).toEqual([id]);
    const tariffs = { scooter: sandbox.server.cities.require(cityId).tariffs.scooter };
    await admin.call('PATCH /ops/cities/:id', { params: { id: cityId }, body: { tariffs } });
    expect(await idsOnMap({ cityId })).toEqual([]);
  });

  it('drops a vehicle at thirty minutes of silence, until it speaks', async () => {
    const { cityId, ids } = await openFleet(sandbox, [{}, {}]);
    const [quiet = '', talkative] = ids;
    await sandbox.setVehicle(quiet, { fault: 'silent' });
    await sandbox.advance(30 * 60 - 1);
    expect(await idsOnMap({ cityId })).toEqual(ids);
    await sandbox.advance(1);
    expect(await idsOnMap({ cityId })).toEqual([talkative]);
    await sandbox.setVehicle(quiet, { fault: 'none' });
    expect(await idsOnMap({ cityId })).toEqual(ids);
  });

  it('loses a reserved vehicle at once', async () => {
    const { cityId, id } = await openFleetOfOne(sandbox);
    await (await sandbox.rider()).call('POST /reservations', { body: { vehicleId: id } });
    expect(await idsOnMap({ cityId })).toEqual([]);
  });

  it('sends a large fleet whole and compressed, and the nearest hundred as they are', async () => {
    const { cityId, ids } = await openFleet(
      sandbox,
      Array.from({ length: 2100 }, () => ({})),
    );
    const whole = await rider.send('GET /vehicles', { query: { cityId } });
    const nearest = await rider.send('GET /vehicles', {
      query: { cityId, ...pointAt(0, 0), limit: 100 },
    });
    expect(whole.body.items.map(({ id }) => id)).toEqual(ids);
    expect(whole.headers.get('content-encoding')).toBe('gzip');
    expect(nearest.body.items.map(({ id }) => id)).toEqual(ids.slice(0, 100));
    expect(nearest.headers.get('content-encoding')).toBeNull();
  });

  it('gives the nearest thousand to a client that asks for more', async () => {
    const { cityId } = await openFleet(
      sandbox,
      Array.from({ length: 1001 }, () => ({})),
    );
    const query = { cityId, ...pointAt(0, 0), limit: 10_000 };
    expect((await rider.call('GET /vehicles', { query })).items).toHaveLength(1000);
  });

  it('refuses half a position and an unknown city', async () => {
    const { cityId } = await openFleetOfOne(sandbox);
    const half = await rider.send('GET /vehicles', { query: { cityId, lat: 45 } });
    expect([half.status, Object.keys(half.body.fields ?? {})]).toEqual([400, ['lng']]);
    expect((await rider.send('GET /vehicles', { query: { cityId: randomUUID() } })).status).toBe(
      404,
    );
  });
});

describe('changes to the map', () => {
  it('begin with the whole city, then name only what moved or left', async () => {
    const { cityId, ids } = await openFleet(sandbox, [{}, {}, {}, { state: 'maintenance' }]);
    const [moved = '', flat = ''] = ids;
    const start = await changesSince(cityId);
    expect([start.reset, start.vehicles.length, start.removedIds]).toEqual([true, 3, []]);

    await sandbox.setVehicle(moved, pointAt(0, 50));
    await sandbox.setVehicle(flat, { batteryPct: 2 });
    const next = await changesSince(cityId, start.cursor);
    expect(next).toMatchObject({
      reset: false,
      vehicles: [{ id: moved, ...pointAt(0, 50) }],
      removedIds: [flat],
    });
    expect(await changesSince(cityId, next.cursor)).toMatchObject({ vehicles: [], removedIds: [] });
  });

  it('leave out heartbeats, GPS wander and vehicles off the map, but not a slow drift', async () => {
    const { cityId, ids } = await openFleet(sandbox, [{}, { state: 'maintenance' }]);
    const [parked = '', inWorkshop = ''] = ids;
    const { cursor } = await changesSince(cityId);
    await sandbox.advance(60);
    await sandbox.setVehicle(parked, pointAt(0, 3));
    await sandbox.setVehicle(inWorkshop, pointAt(0, 500));
    expect(await changesSince(cityId, cursor)).toMatchObject({
      reset: false,
      vehicles: [],
      removedIds: [],
    });

    await sandbox.setVehicle(parked, pointAt(0, 6));
    expect((await changesSince(cityId, cursor)).vehicles).toMatchObject([{ id: parked }]);
  });

  it('start again from a cursor that means nothing', async () => {
    const { cityId, id } = await openFleetOfOne(sandbox);
    expect(await changesSince(cityId, 'x')).toMatchObject({ reset: true, vehicles: [{ id }] });
  });
});

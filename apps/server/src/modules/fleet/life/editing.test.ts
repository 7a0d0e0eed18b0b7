import { useSandbox } from '@scooter/sandbox/testing';
import { newPlate, openFleet, openFleetOfOne } from '@scooter/sandbox/testing/fleet';
import { beginRide, finishRide, wholeRide } from '@scooter/sandbox/testing/ride';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { VEHICLE_TOPIC } from '../registry/loader';
import { vehicles } from '../tables';

const sandbox = await useSandbox();
const { fleet, platform } = sandbox.server;
const admin = await sandbox.admin();
const rider = await sandbox.rider();

let boxes = 0;
const newBox = () => ({ imei: String(356307042440000 + ++boxes), profile: 'askoll' });
const edit = (id, body) => admin.send('PATCH /ops/vehicles/:id', { params: { id }, body });
const retire = (id) => admin.send('POST /ops/vehicles/:id/retire', { params: { id } });
const pageOf = (id) => admin.call('GET /ops/vehicles/:id', { params: { id } });
const changesIn = (cityId, cursor?) =>
  rider.call('GET /vehicles/changes', { query: { cityId, cursor } });
const reserveBy = async (vehicleId) =>
  (await sandbox.rider()).send('POST /reservations', { body: { vehicleId } });
const lastEvent = async (id) =>
  (await admin.call('GET /ops/vehicles/:id/history', { params: { id } })).items[0];

async function openFeedOf(id) {
  const response = await fetch(`${sandbox.url}/gbfs/${id}/vehicle_status.json`);
  return (await response.json()).data.vehicles;
}

describe('correcting a plate', () => {
  it('reaches riders’ maps, the history and the audit log', async () => {
    const { cityId, id } = await openFleetOfOne(sandbox, { plate: '1004 VLX' });
    const { cursor } = await changesIn(cityId);
    expect((await edit(id, { plate: ' 1004\u00A0VLC ' })).body.plate).toBe('1004 VLC');

    expect((await changesIn(cityId, cursor)).vehicles).toMatchObject([{ id, plate: '1004 VLC' }]);
    expect(await lastEvent(id)).toMatchObject({
      staffName: (await admin.call('GET /ops/me')).name,
      data: { changes: { plate: { from: '1004 VLX', to: '1004 VLC' } } },
    });
    expect((await admin.call('GET /ops/audit')).items[0]).toMatchObject({
      targetId: id,
      details: { plate: '1004 VLC' },
    });
  });

  it('leaves a past trip its plate and its city', async () => {
    const { rider, vehicle, params } = await wholeRide(sandbox);
    const { cityId } = await openFleet(sandbox, []);
    expect((await edit(vehicle.id, { plate: newPlate(), cityId })).status).toBe(200);
    const asRidden = { plate: vehicle.plate, cityId: vehicle.cityId };
    expect(await rider.call('GET /trips/:id', { params })).toMatchObject(asRidden);
    expect(await admin.call('GET /ops/trips/:id', { params })).toMatchObject(asRidden);
  });

  it('gives a plate to only one of two that race for it', async () => {
    const { ids } = await openFleet(sandbox, [{}, {}]);
    const answers = await Promise.all(ids.map((id) => edit(id, { plate: 'RACE 1' })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('an edit', () => {
  it.each([
    ['plate', { plate: 'B-77 X' }, { plate: 'b77x' }],
    ['vin', { vin: 'ZEHES2000K0000001' }, { vin: 'zehes2000 k0000001' }],
    [
      'imei',
      { imei: '350000000000001', profile: 'askoll' },
      { imei: '35-000000-000000-1', profile: 'govecs' },
    ],
  ])('cannot take the %s of a vehicle in another city', async (field, row, body) => {
    const other = await openFleetOfOne(sandbox, row);
    const refused = await edit((await openFleetOfOne(sandbox)).id, body);
    expect(refused.status).toBe(409);
    expect(refused.body.fields[field]).toContain(fleet.get(other.id).plate);
  });

  it.each([
    ['plate', { plate: ' - ' }],
    ['plate', { plate: 'A\u0000' }],
    ['vin', { vin: 'unknown' }],
    ['imei', { imei: '3.56E+14', profile: 'askoll' }],
    ['profile', { imei: '350000000000002' }],
    ['imei', { profile: 'askoll' }],
  ])('names a wrong %s', async (field, body) => {
    const refused = await edit((await openFleetOfOne(sandbox)).id, body);
    expect([refused.status, Object.keys(refused.body.fields)]).toEqual([400, [field]]);
  });

  it('clears what is sent blank, and keeps what is left out', async () => {
    const { id } = await openFleetOfOne(sandbox, { model: 'eS2', vin: 'KEEP1' });
    expect((await edit(id, { model: ' ' })).body).toMatchObject({
      model: null,
      vin: 'KEEP1',
      offMapReasons: [],
    });
  });

  it('is refused under a rider, as retiring is', async () => {
    const ride = await beginRide(sandbox);
    const reserved = await openFleetOfOne(sandbox);
    await reserveBy(reserved.id);
    for (const { id } of [ride.vehicle, reserved]) {
      expect((await edit(id, { plate: newPlate() })).body.code).toBe('vehicle_held');
      expect((await retire(id)).body.code).toBe('vehicle_held');
    }
    await finishRide(sandbox, ride);
    expect((await retire(ride.vehicle.id)).status).toBe(200);
  });
});

describe('moving a vehicle', () => {
  it('takes it off one city’s map and open feed, and puts it on the other’s', async () => {
    const [from, to] = [await openFleetOfOne(sandbox), await openFleet(sandbox, [])];
    const { id } = from;
    const [left, joined] = [await changesIn(from.cityId), await changesIn(to.cityId)];
    await edit(id, { cityId: to.cityId });

    expect(await changesIn(from.cityId, left.cursor)).toMatchObject({
      vehicles: [],
      removedIds: [id],
    });
    expect((await changesIn(to.cityId, joined.cursor)).vehicles).toMatchObject([
      { id, cityId: to.cityId },
    ]);
    expect(await openFeedOf(from.cityId)).toEqual([]);
    expect(await openFeedOf(to.cityId)).toMatchObject([{ is_disabled: false }]);

    await edit(id, { cityId: from.cityId });
    expect((await changesIn(from.cityId)).vehicles).toMatchObject([{ id }]);
    expect((await changesIn(to.cityId)).vehicles).toEqual([]);
  });

  it('still lets it fall silent on time', async () => {
    const [{ id }, { cityId }] = [await openFleetOfOne(sandbox), await openFleetOfOne(sandbox)];
    await sandbox.setVehicle(id, { fault: 'silent' });
    await sandbox.advance(20 * 60);
    await edit(id, { cityId });
    expect((await changesIn(cityId)).vehicles).toHaveLength(2);
    await sandbox.advance(10 * 60);
    expect((await changesIn(cityId)).vehicles).toHaveLength(1);
  });
});

describe('a new box', () => {
  it.each([
    ['in place of MQTT', () => ({}), newBox],
    ['in place of another', newBox, newBox],
    ['that is MQTT again', newBox, () => ({ imei: null })],
    ['that is only read another way', newBox, () => ({ profile: 'govecs' })],
  ])('%s keeps the vehicle from riders', async (_, row, body) => {
    const { cityId, id } = await openFleetOfOne(sandbox, { ...row(), isChecked: true });
    expect((await edit(id, body())).body.offMapReasons).toContain('needs_check');
    expect((await changesIn(cityId)).vehicles).toEqual([]);
    expect((await reserveBy(id)).body.code).toBe('vehicle_unavailable');
  });
});

it.each([
  ['a new box', async () => ({ needsCheck: true })],
  ['a move', async () => ({ cityId: (await openFleet(sandbox, [])).cityId })],
])('lets nobody reserve on a process that has not yet heard of %s', async (_, change) => {
  const { id } = await openFleetOfOne(sandbox);
  await platform.db
    .update(vehicles)
    .set(await change())
    .where(eq(vehicles.id, id));
  expect(fleet.isRentable(id)).toBe(true);
  expect((await reserveBy(id)).body.code).toBe('vehicle_unavailable');
});

describe('a retired vehicle', () => {
  it('leaves the map, the open feed and the list, and raises no alert', async () => {
    const { cityId, id } = await openFleetOfOne(sandbox);
    const { cursor } = await changesIn(cityId);
    expect((await retire(id)).body.offMapReasons).toEqual(['retired']);
    await sandbox.advance(3600);

    expect((await changesIn(cityId, cursor)).removedIds).toEqual([id]);
    expect(await openFeedOf(cityId)).toEqual([]);
    const list = async (query) => (await admin.call('GET /ops/vehicles', { query })).items;
    expect(await list({ cityId })).toEqual([]);
    expect(await list({ cityId, state: 'retired' })).toMatchObject([{ id }]);
    expect(await list({ search: fleet.get(id).plate })).toMatchObject([{ id }]);
    const { items } = await admin.call('GET /ops/alerts', { query: { limit: 100 } });
    expect(items.filter(({ vehicleId }) => vehicleId === id)).toEqual([]);
  });

  it('cannot be brought back or commanded, and is retired only once', async () => {
    const { id } = await openFleetOfOne(sandbox);
    const { retiredAt } = (await retire(id)).body;
    await sandbox.advance(60);
    const params = { id };
    const refusals = [
      await edit(id, { model: 'eS3' }),
      await admin.send('POST /ops/vehicles/:id/maintenance', { params, body: { on: false } }),
      await admin.send('POST /ops/vehicles/:id/horn', { params }),
      await admin.send('POST /ops/vehicles/:id/credentials', { params }),
    ];
    expect(refusals.map(({ body }) => body.code)).toEqual(Array(4).fill('vehicle_retired'));
    expect((await reserveBy(id)).body.code).toBe('vehicle_unavailable');
    expect((await retire(id)).body.retiredAt).toBe(retiredAt);
  });

  it('frees its plate, VIN and box', async () => {
    const identity = { plate: newPlate(), vin: 'FREED1', ...newBox() };
    const { ids } = await openFleet(sandbox, [identity, {}]);
    await retire(ids[0]);
    expect((await edit(ids[1], identity)).body).toMatchObject(identity);
    expect(await lastEvent(ids[0])).toMatchObject({ data: { imei: identity.imei } });
  });
});

describe('two vehicles that were stored with one plate', () => {
  async function twins() {
    const [first, second] = [await openFleetOfOne(sandbox), await openFleetOfOne(sandbox)];
    const { plate, plateKey } = fleet.get(first.id);
    await platform.db.transaction(async (tx) => {
      await tx
        .update(vehicles)
        .set({ plate, plateKey, isDuplicate: true })
        .where(eq(vehicles.id, second.id));
      await platform.changes.publish(tx, VEHICLE_TOPIC, [second.id]);
    });
    return { holder: first.id, duplicate: second.id, cityId: second.cityId, plate };
  }

  it('are one rentable vehicle, and staff are told', async () => {
    const { holder, duplicate, cityId } = await twins();
    await fleet.checkConditions();
    expect((await pageOf(holder)).offMapReasons).toEqual([]);
    expect((await pageOf(duplicate)).offMapReasons).toEqual(['duplicate_plate']);
    expect(await openFeedOf(cityId)).toEqual([]);
    const { items } = await admin.call('GET /ops/alerts', { query: { kind: 'duplicate_plate' } });
    expect(items).toMatchObject([{ vehicleId: duplicate }]);
  });

  it('stay so through a re-import and an edit that keep the plate', async () => {
    const { duplicate, cityId, plate } = await twins();
    await fleet.importer.run(cityId, [{ plate, type: 'scooter', model: 'eS2' }]);
    expect((await edit(duplicate, { plate: plate.toLowerCase() })).body).toMatchObject({
      model: 'eS2',
      offMapReasons: ['duplicate_plate'],
    });
  });

  it.each([
    ['its own plate is corrected', ({ duplicate }) => edit(duplicate, { plate: newPlate() })],
    ['the other’s is', ({ holder }) => edit(holder, { plate: newPlate() })],
    ['the other is retired', ({ holder }) => retire(holder)],
  ])('let the duplicate onto the map once %s', async (_, mend) => {
    const pair = await twins();
    await mend(pair);
    expect((await changesIn(pair.cityId)).vehicles).toMatchObject([{ id: pair.duplicate }]);
  });
});

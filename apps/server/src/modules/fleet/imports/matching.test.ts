import { useSandbox } from '@scooter/sandbox/testing';
import { openFleet } from '@scooter/sandbox/testing/fleet';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox({ demo: false });
const { fleet } = sandbox.server;
const admin = await sandbox.admin();

const HEADER = 'plate,type,lat,lng,vin,imei,profile';
const AT = 'moped,45.46,9.19';
const send = (id, rows, query = {}) =>
  admin.send('POST /ops/cities/:id/vehicles', {
    params: { id },
    query,
    body: [HEADER, ...rows].join('\n'),
  });

async function cityWith(...rows) {
  const { cityId } = await openFleet(sandbox, []);
  expect((await send(cityId, rows)).status).toBe(200);
  return cityId;
}

it('keeps a box with no position off the map and out of the open feed', async () => {
  const { cityId } = await openFleet(sandbox, []);
  const { body } = await send(cityId, ['N 1,moped,,,,350000000000011,Askoll']);
  expect(body).toMatchObject({ added: 1, toCheck: 1 });
  expect(body.vehicles).toEqual([
    { plate: 'N 1', type: 'scooter', imei: '350000000000011', profile: 'askoll' },
  ]);
  const { items } = await admin.call('GET /ops/vehicles', { query: { cityId } });
  expect(items).toMatchObject([{ offMapReasons: ['needs_check', 'never_reported'] }]);
  const feed = await fetch(`${sandbox.url}/gbfs/${cityId}/vehicle_status.json`);
  expect((await feed.json()).data.vehicles).toEqual([]);
});

describe('a re-import', () => {
  it('corrects plates by VIN or IMEI, says so first, and makes no second moped', async () => {
    const cityId = await cityWith(`C 1X,${AT},VINC1`, `C 2X,${AT},,350000000000021,askoll`);
    const ids = fleet.inCityByPlate(cityId).map(({ id }) => id);
    const rows = [`C 1,${AT},vinc1`, `C 2,${AT},,350000000000021,askoll`];

    expect((await send(cityId, rows, { dryRun: 'true' })).body).toMatchObject({
      added: 0,
      toCheck: 0,
      correctedPlates: [
        { from: 'C 1X', to: 'C 1' },
        { from: 'C 2X', to: 'C 2' },
      ],
    });
    await send(cityId, rows);
    expect(fleet.inCityByPlate(cityId)).toMatchObject([
      { id: ids[0], plate: 'C 1' },
      { id: ids[1], plate: 'C 2' },
    ]);
    const { items } = await admin.call('GET /ops/vehicles/:id/history', { params: { id: ids[0] } });
    expect(items[0]).toMatchObject({ by: 'staff', data: { changes: { plate: { from: 'C 1X' } } } });
  });

  it('knows a plate with other spacing, and keeps what its row leaves blank', async () => {
    const kept = { plate: '1004 VLC', vin: 'VINK1', imei: '350000000000031', profile: 'govecs' };
    const { cityId } = await openFleet(sandbox, [{ ...kept, isChecked: true }]);
    expect((await send(cityId, [`1004-vlc,${AT}`])).body).toMatchObject({ added: 0, updated: 1 });
    expect(fleet.inCity(cityId)).toMatchObject([{ ...kept, needsCheck: false }]);
  });

  it('takes a vehicle with a swapped box off the map', async () => {
    const cityId = await cityWith(`S 1,${AT}`);
    expect((await send(cityId, [`S 1,${AT},,350000000000041,outputs`])).body.toCheck).toBe(1);
    expect(fleet.offMapReasons(fleet.inCity(cityId)[0].id)).toEqual(['needs_check']);
  });
});

it('refuses, whole, a file that is at odds with the fleet, and names each row', async () => {
  await cityWith(`FAR 1,${AT}`, `FAR 2,${AT},VINF2`);
  const cityId = await cityWith(
    `H 1,${AT},VINH1`,
    `H 2,${AT},VINH2,350000000000052,askoll`,
    `H 3,${AT},VINH3,350000000000053,askoll`,
    `H 4,${AT},VINH4`,
  );
  const refused = await send(cityId, [
    `GOOD 1,${AT}`,
    `far1,${AT}`,
    `OTHER 2,${AT},VINF2`,
    `H 1,${AT},,350000000000052,askoll`,
    `OTHER 3,${AT},VINX3,350000000000053,askoll`,
    `H 4,${AT}`,
    `OTHER 4,${AT},VINH4`,
  ]);
  expect(refused.status).toBe(409);
  expect(refused.body.fields).toEqual({
    'row 3': expect.stringMatching(/^FAR 1 is already in .+; move it on its page$/),
    'row 4': expect.stringMatching(/^FAR 2 is already in/),
    'row 5': 'it is about H 1, but the IMEI belongs to H 2',
    'row 6': 'the IMEI belongs to H 3, which has another VIN',
    'row 8': 'it is about H 4, and so is row 7',
  });
  expect(fleet.inCity(cityId)).toHaveLength(4);
});

it('puts a plate in one city when two imports race', async () => {
  const cities = [await openFleet(sandbox, []), await openFleet(sandbox, [])];
  await Promise.all(cities.map(({ cityId }) => send(cityId, [`RACE 1,${AT}`])));
  expect(cities.flatMap(({ cityId }) => fleet.inCity(cityId))).toHaveLength(1);
});

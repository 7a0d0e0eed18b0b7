import { MAX_IMPORT_BYTES } from '@scooter/core/api';
import { useSandbox } from '@scooter/sandbox/testing';
import { box, openCity, pointAt, polygon } from '@scooter/sandbox/testing/zones';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox({ demo: false });
const admin = await sandbox.admin();
const ZONES = 'POST /ops/cities/:id/zones';
const VEHICLES = 'POST /ops/cities/:id/vehicles';
const square = polygon(box(0, 0, 1000, 1000));

async function newCityParams(): Promise<{ id: string }> {
  return { id: (await openCity(admin)).id };
}

async function allows(params: { id: string }, eastM: number, northM: number): Promise<boolean> {
  const query = pointAt(eastM, northM);
  return (await sandbox.call('GET /cities/:id/parking', { params, query })).allowed;
}

async function platesIn({ id }: { id: string }): Promise<string[]> {
  const { items } = await admin.call('GET /ops/vehicles', { query: { cityId: id } });
  return items.map(({ plate, type }) => `${plate} ${type}`).sort();
}

describe('importing zones', () => {
  it('previews without saving', async () => {
    const params = await newCityParams();
    const preview = await admin.call(ZONES, { params, query: { dryRun: 'true' }, body: square });
    expect(preview.areaKm2).toBeCloseTo(1, 3);
    expect(await allows(params, 500, 500)).toBe(false);
    expect(await admin.call(ZONES, { params, body: square })).toEqual(preview);
    expect(await allows(params, 500, 500)).toBe(true);
  });

  it('keeps both of two files that arrive together', async () => {
    const params = await newCityParams();
    await Promise.all([
      admin.call(ZONES, { params, body: square }),
      admin.call(ZONES, {
        params,
        query: { role: 'no-parking' },
        body: polygon(box(0, 0, 100, 100)),
      }),
    ]);
    expect([await allows(params, 500, 500), await allows(params, 50, 50)]).toEqual([true, false]);
  });

  it('changes nothing when the file is refused', async () => {
    const params = await newCityParams();
    const { zones } = await admin.call(ZONES, { params, body: square });
    const refused = await admin.send(ZONES, {
      params,
      query: { role: 'no-parking' },
      body: square,
    });
    expect(refused).toMatchObject({ status: 400, body: { code: 'nowhere_to_park' } });
    expect(await sandbox.call('GET /cities/:id/zones', { params })).toEqual(zones);
  });

  it('takes a file of exactly the size limit', async () => {
    const body = JSON.stringify(square).padEnd(MAX_IMPORT_BYTES);
    expect((await admin.send(ZONES, { params: await newCityParams(), body })).status).toBe(200);
  });
});

describe('importing a fleet', () => {
  const csv = (...rows: string[]): string => ['plate,type,lat,lng', ...rows].join('\n');

  it('previews without saving', async () => {
    const params = await newCityParams();
    const body = csv('A1,moped,45.46,9.19');
    expect(await admin.call(VEHICLES, { params, query: { dryRun: 'true' }, body })).toEqual({
      vehicles: [{ plate: 'A1', type: 'scooter', lat: 45.46, lng: 9.19 }],
      added: 1,
      updated: 0,
      skipped: 0,
      toCheck: 0,
      correctedPlates: [],
      ignoredColumns: [],
      ignoredSheets: [],
    });
    expect(await platesIn(params)).toEqual([]);
  });

  it('updates a plate that it knows, in whatever case', async () => {
    const params = await newCityParams();
    await admin.call(VEHICLES, { params, body: csv('A1,scooter,45.46,9.19') });
    const body = csv('a1,bike,45.47,9.19', 'A2,scooter,45.46,9.2');
    expect(await admin.call(VEHICLES, { params, body })).toMatchObject({ added: 1, updated: 1 });
    expect(await platesIn(params)).toEqual(['A1 bike', 'A2 scooter']);
  });

  it('adds nothing when one row is bad', async () => {
    const params = await newCityParams();
    const body = csv('B1,scooter,45.46,9.19', 'B2,tram,45.46,9.19');
    const refused = await admin.send(VEHICLES, { params, body });
    expect(refused.status).toBe(400);
    expect(Object.keys(refused.body.fields ?? {})).toEqual(['row 3']);
    expect(await platesIn(params)).toEqual([]);
  });

  it('answers 413 to too many rows', async () => {
    const body = csv('A1,scooter,45.46,9.19\n'.repeat(50_001));
    expect((await admin.send(VEHICLES, { params: await newCityParams(), body })).status).toBe(413);
  });
});

describe('a file in a form', () => {
  const fleetFile = 'plate,type,lat,lng\nF1,scooter,45.46,9.19';

  function formWith(...files: string[]): FormData {
    const form = new FormData();
    form.set('note', 'Not a file');
    for (const file of files) form.append('upload', new Blob([file]), 'data.txt');
    return form;
  }

  it('is imported like a bare one, up to the size limit', async () => {
    const params = await newCityParams();
    const zoneFile = JSON.stringify(square).padEnd(MAX_IMPORT_BYTES);
    await admin.call(ZONES, { params, body: formWith(zoneFile) });
    await admin.call(VEHICLES, { params, body: formWith(fleetFile) });
    expect(await allows(params, 500, 500)).toBe(true);
    expect(await platesIn(params)).toEqual(['F1 scooter']);
  });

  it.each([
    ['no file', formWith(), 'not_one_file'],
    ['two files', formWith(fleetFile, fleetFile), 'not_one_file'],
    ['an empty file', formWith(''), 'empty_file'],
    ['a file just past the limit', formWith(fleetFile.padEnd(MAX_IMPORT_BYTES + 1)), 'too_large'],
    ['a file far past it', formWith(fleetFile.padEnd(MAX_IMPORT_BYTES + 1e6)), 'too_large'],
  ])('is refused when the form has %s', async (_what, body, code) => {
    const params = await newCityParams();
    expect((await admin.send(VEHICLES, { params, body })).body.code).toBe(code);
    expect(await platesIn(params)).toEqual([]);
  });

  it.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
    'is not confused with a bare file that claims to be %s',
    async (type) => {
      const parts = { params: await newCityParams(), headers: { 'content-type': type } };
      const refused = await admin.send(VEHICLES, { ...parts, body: fleetFile });
      expect(refused).toMatchObject({ status: 400, body: { code: 'not_one_file' } });
    },
  );
});

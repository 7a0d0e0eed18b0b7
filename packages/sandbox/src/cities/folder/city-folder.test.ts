import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestSandbox } from '../../testing';
import { box, geofencing, pointAt, polygon } from '../../testing/zones';
import { DEMO_TARIFFS } from '../demo';
import { readCityFolder } from './read-city-folder';

const scratch = mkdtempSync(join(tmpdir(), 'city-folders-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const { lat, lng: lon } = pointAt(500, 500);
const plan = (id: string, rate: number, currency = 'CHF'): object => ({
  plan_id: id,
  currency,
  price: 1.1,
  per_min_pricing: [{ start: 0, rate, interval: 1 }],
});
const FILES = {
  system_information: {
    data: { system_id: 'mi', name: [{ text: 'Milan' }], timezone: 'Europe/Rome' },
  },
  geofencing_zones: geofencing([polygon(box(0, 0, 1000, 1000)), true]),
  system_pricing_plans: { data: { plans: [plan('usual', 0.29), plan('own', 0.57)] } },
  vehicle_types: {
    data: {
      vehicle_types: [
        {
          vehicle_type_id: 'm',
          form_factor: 'moped',
          max_range_meters: 50_000,
          default_pricing_plan_id: 'usual',
        },
        { vehicle_type_id: 'b', form_factor: 'bicycle', default_pricing_plan_id: 'usual' },
      ],
    },
  },
  vehicle_status: {
    data: {
      vehicles: [
        {
          vehicle_id: 'M1',
          vehicle_type_id: 'm',
          lat,
          lon,
          current_range_meters: 60_000,
          pricing_plan_id: 'own',
        },
        {
          vehicle_id: 'B1',
          vehicle_type_id: 'b',
          lat,
          lon,
          current_fuel_percent: 0.4,
          is_reserved: true,
        },
        { vehicle_id: 'docked', vehicle_type_id: 'b', station_id: 's' },
      ],
    },
  },
};

function folderWith(changes: Record<string, object | string | undefined> = {}): string {
  const dir = mkdtempSync(join(scratch, 'city-'));
  for (const [name, content] of Object.entries<unknown>({ ...FILES, ...changes })) {
    const text = typeof content === 'string' ? content : JSON.stringify(content);
    if (content !== undefined) writeFileSync(join(dir, `${name}.json`), text);
  }
  return dir;
}

describe('reading a folder of GBFS files', () => {
  it.each([
    ['Zoom San Marino', { name: 'Zoom', operator: 'Zoom', system_id: 'san_marino' }],
    ['Zoom Milan', { name: 'Zoom', operator: 'Zoom', system_id: 'zoommilan' }],
    ['Zoom', { name: 'Zoom', operator: 'Zoom', system_id: '7f3a-19' }],
    ['Zoom Turin', { name: 'Zoom_Turin', operator: 'Zoom', system_id: 'north' }],
  ])('names the city %s', (name, system) => {
    const system_information = { data: { ...system, timezone: 'Europe/Rome' } };
    expect(readCityFolder(folderWith({ system_information })).city.name).toBe(name);
  });

  it('gives each vehicle its type, battery and state, and each type its plan', () => {
    expect(readCityFolder(folderWith())).toMatchObject({
      city: {
        name: 'Milan',
        currency: 'CHF',
        centre: { lat, lng: lon },
        tariffs: {
          scooter: { unlockFeeCents: 110, perMinuteCents: 57 },
          bike: { perMinuteCents: 29 },
        },
      },
      vehicles: [
        { plate: 'M1', type: 'scooter', batteryPct: 100, fullRangeKm: 50, state: 'available' },
        { plate: 'B1', type: 'bike', batteryPct: 40, state: 'maintenance' },
      ],
      vehiclesWithoutPosition: 1,
    });
  });

  it('reads version 2.x, with the demo tariffs where there are no prices', () => {
    const dir = folderWith({
      system_information: { data: { system_id: 'mi', name: 'Milan_City', timezone: 'CET' } },
      free_bike_status: { data: { bikes: [{ bike_id: 7, lat, lon, is_disabled: 1 }] } },
      vehicle_status: undefined,
      vehicle_types: undefined,
      system_pricing_plans: undefined,
    });
    expect(readCityFolder(dir)).toMatchObject({
      city: { name: 'Milan City', currency: 'EUR', tariffs: { scooter: DEMO_TARIFFS.scooter } },
      vehicles: [{ plate: '7', type: 'scooter', state: 'maintenance' }],
    });
  });

  it.each([
    ['geofencing_zones', undefined, 'missing'],
    ['geofencing_zones', geofencing(), 'nowhere to park'],
    ['vehicle_status', '{"data":', 'not valid JSON'],
    [
      'vehicle_status',
      { data: { vehicles: [{ vehicle_id: 'x', lat: 95, lon }] } },
      'vehicles.0.lat',
    ],
    [
      'vehicle_status',
      { data: { vehicles: [{ vehicle_id: 'x', vehicle_type_id: 'z', lat, lon }] } },
      'type z',
    ],
    [
      'system_information',
      { data: { system_id: 'mi', name: 'M', timezone: 'Milan' } },
      'time zone',
    ],
    ['system_pricing_plans', { data: { plans: [plan('a', 1, 'USD')] } }, 'currency'],
    [
      'system_pricing_plans',
      { data: { plans: [plan('a', 1), plan('b', 1, 'EUR')] } },
      'one currency',
    ],
  ])('names %s.json and the cause (%#)', (name, content, cause) => {
    expect(() => readCityFolder(folderWith({ [name]: content }))).toThrow(
      new RegExp(`${name}\\.json: .*${cause}`),
    );
  });

  it('says when there is no such folder', () => {
    expect(() => readCityFolder(join(scratch, 'nowhere'))).toThrow(/nowhere is not a folder/);
  });
});

it('adds a city once however often it is named, and prints what it read', async () => {
  const lines: string[] = [];
  const sandbox = await startTestSandbox({
    demo: false,
    cityFolders: [folderWith(), folderWith()],
    report: (line) => lines.push(line),
  });
  const { items } = await sandbox.call('GET /cities').finally(sandbox.close);
  expect(items.map(({ name }) => name)).toEqual(['Milan']);
  expect(lines.join('\n')).toMatch(/1\.0 km².*2 vehicles: 1 neither.*added before/s);
});

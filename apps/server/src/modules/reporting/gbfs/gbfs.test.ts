import { useSandbox } from '@scooter/sandbox/testing';
import {
  beginRide,
  cityNamed,
  finishRide,
  freshVehicle,
  reserve,
} from '@scooter/sandbox/testing/ride';
import { describe, expect, it } from 'vitest';

interface Listed {
  vehicle_id: string;
  lat: number;
  lon: number;
  is_reserved: boolean;
  is_disabled: boolean;
}

const sandbox = await useSandbox();
const admin = await sandbox.admin();
const { id } = await cityNamed(sandbox);

async function read<Data>(file: string): Promise<Data> {
  return ((await sandbox.call('GET /gbfs/:id/:file', { params: { id, file } })) as { data: Data })
    .data;
}

async function listed(): Promise<Listed[]> {
  return (await read<{ vehicles: Listed[] }>('vehicle_status.json')).vehicles;
}

async function listedAt({ lat, lng }: { lat: number; lng: number }): Promise<Listed | undefined> {
  return (await listed()).find((vehicle) => vehicle.lat === lat && vehicle.lon === lng);
}

describe('vehicle status', () => {
  it('shows no plate or id of ours, in the order of its random ids', async () => {
    const vehicle = await freshVehicle(await sandbox.rider());
    const vehicles = await listed();
    expect(JSON.stringify(vehicles)).not.toMatch(new RegExp(`${vehicle.plate}|${vehicle.id}`));
    const ids = vehicles.map((each) => each.vehicle_id);
    expect(ids).toEqual(ids.toSorted());
  });

  it('marks a reserved vehicle, and one in maintenance', async () => {
    const rider = await sandbox.rider();
    const { vehicle: reserved } = await reserve(rider);
    const broken = await freshVehicle(rider);
    await admin.call('POST /ops/vehicles/:id/maintenance', {
      params: { id: broken.id },
      body: { on: true },
    });
    expect(await listedAt(reserved)).toMatchObject({ is_reserved: true, is_disabled: false });
    expect(await listedAt(broken)).toMatchObject({ is_reserved: false, is_disabled: true });
  });

  it('leaves a vehicle out during its trip, and gives it a new id afterwards', async () => {
    const idsBefore = (await listed()).map((each) => each.vehicle_id);
    const ride = await beginRide(sandbox);
    expect(await listedAt(ride.vehicle)).toBeUndefined();

    await finishRide(sandbox, ride);
    const after = await listedAt(ride.vehicle);
    expect(after?.is_disabled).toBe(false);
    expect(idsBefore).not.toContain(after?.vehicle_id);
  });
});

it('gives prices in whole currency units, and follows a change at once', async () => {
  const scooter = { unlockFeeCents: 75, perMinuteCents: 29, pausedPerMinuteCents: 10 };
  const { tariffs } = await cityNamed(sandbox);
  await admin.call('PATCH /ops/cities/:id', {
    params: { id },
    body: { tariffs: { ...tariffs, scooter } },
  });
  expect(await read('system_pricing_plans.json')).toMatchObject({
    plans: [
      { plan_id: 'scooter', currency: 'EUR', price: 0.75, per_min_pricing: [{ rate: 0.29 }] },
      { plan_id: 'bike', price: 0.5, per_min_pricing: [{ rate: 0.22 }] },
    ],
  });
});

it('publishes geofencing that imports as the same zones', async () => {
  const params = { id };
  const body = await sandbox.call('GET /gbfs/:id/:file', {
    params: { id, file: 'geofencing_zones.json' },
  });
  const { zones } = await admin.call('POST /ops/cities/:id/zones', {
    params,
    query: { dryRun: 'true' },
    body,
  });
  expect(zones).toEqual(await sandbox.call('GET /cities/:id/zones', { params }));
});

it('answers 404 for a file that it does not publish', async () => {
  const params = { id, file: 'station_status.json' };
  expect((await sandbox.send('GET /gbfs/:id/:file', { params })).status).toBe(404);
});

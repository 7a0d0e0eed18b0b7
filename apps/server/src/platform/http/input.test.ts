import { useSandbox } from '@scooter/sandbox/testing';
import { freshVehicle } from '@scooter/sandbox/testing/ride';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();

describe('an id', () => {
  it('may come in capitals, in a query, a body or a path', async () => {
    const rider = await sandbox.rider();
    const vehicle = await freshVehicle(rider, {
      cityId: (await sandbox.call('GET /cities')).items[0]?.id.toUpperCase(),
    });
    const body = { vehicleId: vehicle.id.toUpperCase() };
    const { id } = await rider.call('POST /reservations', { body });

    const read = await rider.call('GET /reservations/:id', { params: { id: id.toUpperCase() } });
    expect(read).toMatchObject({ id, vehicleId: vehicle.id });
  });

  it('names a missing record when it is any other text, and is bad input when it is no text', async () => {
    const rider = await sandbox.rider();
    const statusFor = async (vehicleId: unknown): Promise<number> =>
      (await rider.request('POST', '/reservations', { vehicleId })).status;

    expect(await statusFor('no-such-vehicle')).toBe(404);
    expect(await statusFor(7)).toBe(400);
    expect((await rider.request('GET', '/vehicles?cityId=atlantis')).status).toBe(404);
    expect((await rider.request('GET', '/trips?cursor=nonsense')).status).toBe(400);
  });
});

it('words a broken limit in the unit that was typed', async () => {
  const { id } = (await sandbox.call('GET /cities')).items[0]!;
  const scooter = { unlockFeeCents: 0, perMinuteCents: 33, pausedPerMinuteCents: 9_999_900 };
  const body = { name: 'a'.repeat(101), minAge: 16, tariffs: { scooter } };
  const admin = await sandbox.admin();

  expect((await admin.send('PATCH /ops/cities/:id', { params: { id }, body })).body.fields).toEqual(
    {
      name: 'The maximum is 100 characters',
      minAge: 'The minimum is 18',
      'tariffs.scooter.pausedPerMinuteCents': 'The maximum is 10000.00 (1000000 cents)',
    },
  );
});

import { useSandbox } from '@scooter/sandbox/testing';
import { wholeRide, type Ride } from '@scooter/sandbox/testing/ride';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
const admin = await sandbox.admin();

const report = ({ rider, params }: Ride, description: string) =>
  rider.send('POST /trips/:id/damage', { params, body: { part: 'brakes', description } });
const openReports = async ({ trip }: Ride) =>
  (await admin.call('GET /ops/damage-reports')).items.filter(({ tripId }) => tripId === trip.id);

describe('a damage report', () => {
  it('reaches staff once, as it was typed, until they resolve it', async () => {
    const ride = await wholeRide(sandbox);
    const { body } = await report(ride, '<b>=1+1 squeaks');
    await report(ride, '<b>=1+1 squeaks');

    expect(await openReports(ride)).toMatchObject([
      { plate: ride.vehicle.plate, description: '<b>=1+1 squeaks' },
    ]);
    await admin.call('POST /ops/damage-reports/:id/resolve', { params: { id: body.id } });
    expect(await openReports(ride)).toEqual([]);
  });

  it('loses its words but not its part when the rider is deleted', async () => {
    const ride = await wholeRide(sandbox);
    await report(ride, 'Call Marta');

    await ride.rider.call('DELETE /me');

    expect(await openReports(ride)).toMatchObject([{ part: 'brakes', description: '' }]);
  });

  it('is refused after ten on one trip', async () => {
    const ride = await wholeRide(sandbox);
    for (let count = 1; count <= 10; count += 1) await report(ride, `Scratch ${count}`);

    expect((await report(ride, 'One more')).body.code).toBe('too_many_damage_reports');
  });
});

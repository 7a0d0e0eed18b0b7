import { useSandbox } from '@scooter/sandbox/testing';
import { beginRide, reserve, slideToStart, standingAt } from '@scooter/sandbox/testing/ride';
import { readTrip } from '@scooter/sandbox/testing/ride-checks';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
await sandbox.server.platform.jobs.stop();

describe('while no job runs', () => {
  it('a reservation is still over at its deadline, for its rider and for its vehicle', async () => {
    const [rider, other, newcomer] = await Promise.all([
      sandbox.rider(),
      sandbox.rider(),
      sandbox.rider(),
    ]);
    const { id, vehicle } = await reserve(rider);
    const othersVehicle = (await reserve(other)).vehicle;
    await sandbox.advance(15 * 60);

    expect((await rider.call('GET /reservations/:id', { params: { id } })).status).toBe('expired');
    expect((await rider.call('GET /me/ride')).reservation).toBeNull();
    const body = { reservationId: id, position: standingAt(vehicle) };
    expect((await rider.send('POST /trips', { body })).body.code).toBe('reservation_over');
    expect((await reserve(rider)).status).toBe('active');
    expect((await reserve(newcomer, othersVehicle)).status).toBe('active');
  });

  it('a starting trip still lapses', async () => {
    const ride = await slideToStart(sandbox);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'silent' });
    await sandbox.advance(5 * 60);

    expect((await reserve(ride.rider)).status).toBe('active');
    expect((await readTrip(ride)).endReason).toBe('lapsed');
  });

  it('a lapsed trip does not stand in the way of deleting the account', async () => {
    const ride = await slideToStart(sandbox);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'silent' });
    await sandbox.advance(5 * 60);

    expect((await ride.rider.send('DELETE /me')).status).toBe(204);
  });

  it('a standing trip is still paused from its deadline', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'silent' });
    await sandbox.advance(45 * 60);

    expect((await ride.rider.call('GET /me/ride')).trip).toMatchObject({
      state: 'paused',
      pausedSeconds: 15 * 60,
    });
  });
});

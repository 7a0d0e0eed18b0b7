import { useSandbox } from '@scooter/sandbox/testing';
import { beginRide, legalSpotNear, standingAt, type Ride } from '@scooter/sandbox/testing/ride';
import { readTrip } from '@scooter/sandbox/testing/ride-checks';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();

/** Rides on for 200 m and stops, unheard, then asks for a pause that goes unanswered. */
async function pauseOutOfTouch(unheardSeconds = 120): Promise<Ride> {
  const ride = await beginRide(sandbox);
  await sandbox.setVehicle(ride.vehicle.id, { fault: 'silent' });
  await sandbox.setVehicle(ride.vehicle.id, await legalSpotNear(sandbox, ride.vehicle, 200));
  await sandbox.advance(unheardSeconds);
  expect((await ride.rider.send('POST /trips/:id/pause', ride)).status).toBe(504);
  await sandbox.advance(60);
  await sandbox.setVehicle(ride.vehicle.id, { fault: 'deaf' });
  return ride;
}

describe('a vehicle that says only later where its rider had stopped', () => {
  it.each([20, 120])('keeps the paused rate after %i s of silence', async (seconds) => {
    const ride = await pauseOutOfTouch(seconds);

    await sandbox.advance(240);

    expect(await readTrip(ride)).toMatchObject({ pausedSeconds: 300, distanceKm: 0.2 });
  });

  it('loses the paused rate once it moves on from there', async () => {
    const ride = await pauseOutOfTouch();

    await sandbox.setVehicle(ride.vehicle.id, await legalSpotNear(sandbox, ride.vehicle, 400));
    await sandbox.advance(240);

    expect((await readTrip(ride)).pausedSeconds).toBe(60);
  });

  it.each([30, 0])(
    'stops the meter at the photo, though last heard at %i km/h',
    async (speedKmh) => {
      const ride = await beginRide(sandbox);
      const spot = await legalSpotNear(sandbox, ride.vehicle, 100);
      await sandbox.setVehicle(ride.vehicle.id, { speedKmh, fault: 'silent' });
      await sandbox.setVehicle(ride.vehicle.id, spot);
      const photoTakenAt = (await sandbox.advance(20)).toISOString();
      const body = { position: standingAt(spot), helmetStored: true, photoTakenAt };
      await ride.rider.call('POST /trips/:id/park', { ...ride, body });
      expect((await ride.rider.send('POST /trips/:id/finish', { ...ride, body })).status).toBe(504);

      await sandbox.advance(600);
      await sandbox.setVehicle(ride.vehicle.id, { fault: 'none' });
      const trip = await ride.rider.call('POST /trips/:id/finish', { ...ride, body });

      expect(trip).toMatchObject({ endAt: photoTakenAt, endLat: spot.lat, costCents: 50 + 33 });
    },
  );
});

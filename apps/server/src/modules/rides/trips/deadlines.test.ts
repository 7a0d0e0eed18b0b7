import { useSandbox } from '@scooter/sandbox/testing';
import { beginRide, legalSpotNear, uploadPhoto, type Ride } from '@scooter/sandbox/testing/ride';
import { isLocked, messagesTo, openAlertsOf, readTrip } from '@scooter/sandbox/testing/ride-checks';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
// These check the meter's own sums, which best price would cut short.
await (
  await sandbox.admin()
).call('PUT /ops/best-price', { body: { currency: 'EUR', isOn: false } });
const MINUTE = 60;
const HOUR = 60 * MINUTE;

const finish = ({ rider, params }: Ride, photoAt: Date) =>
  rider.call('POST /trips/:id/finish', {
    params,
    body: { helmetStored: true, photoTakenAt: photoAt.toISOString() },
  });

describe('a vehicle left standing', () => {
  it('is paused and locked 30 minutes after it last moved, and its rider is told', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(20 * MINUTE);
    await sandbox.setVehicle(ride.vehicle.id, await legalSpotNear(sandbox, ride.vehicle, 100));
    await sandbox.advance(29 * MINUTE);
    expect((await readTrip(ride)).state).toBe('riding');

    // After a longer skip, a sweep could come before the next report and find the vehicle out of touch.
    await sandbox.advance(MINUTE);
    await expect.poll(() => isLocked(sandbox, ride.vehicle)).toBe(true);
    await sandbox.advance(10 * MINUTE);

    expect(await readTrip(ride)).toMatchObject({ state: 'paused', pausedSeconds: 10 * MINUTE });
    expect(await messagesTo(sandbox, ride.rider)).toContain('We paused your trip');
    expect((await ride.rider.call('POST /trips/:id/resume', ride)).state).toBe('riding');
  });

  it.each(['none', 'silent'] as const)(
    'costs 30 minutes and a 6 hour pause however late that is noticed, with fault %s',
    async (fault) => {
      const ride = await beginRide(sandbox);
      await sandbox.setVehicle(ride.vehicle.id, { fault });

      await sandbox.advance(72 * HOUR);

      expect(await readTrip(ride)).toMatchObject({
        endReason: 'paused_too_long',
        costCents: 50 + 30 * 33 + 360 * 15,
      });
      expect(await openAlertsOf(sandbox, ride)).toEqual(
        fault === 'silent' ? ['abandoned_trip', 'no_lock'] : ['abandoned_trip'],
      );
      expect(await messagesTo(sandbox, ride.rider)).toContain('We ended your trip');
    },
  );

  it('is billed to its last report with charge, when it runs flat out of touch', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(5 * MINUTE);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'silent' });
    await sandbox.advance(10 * MINUTE);

    await sandbox.setVehicle(ride.vehicle.id, { fault: 'none', batteryPct: 0 });

    expect(await readTrip(ride)).toMatchObject({ endReason: 'flat_battery', costCents: 215 });
  });

  it('is billed to a photo that arrived, when no finish follows it', async () => {
    const ride = await beginRide(sandbox);
    await ride.rider.call('POST /trips/:id/park', { ...ride, body: {} });
    await sandbox.advance(61);
    await uploadPhoto(ride);

    await sandbox.advance(HOUR);

    expect(await readTrip(ride)).toMatchObject({ endReason: 'abandoned', costCents: 116 });
  });
});

describe('a finish that arrives after the server ended the trip', () => {
  async function abandonedRide(meanwhile?: (ride: Ride) => Promise<void>): Promise<Ride> {
    const ride = await beginRide(sandbox);
    await sandbox.advance(61);
    await ride.rider.call('POST /trips/:id/park', { ...ride, body: {} });
    await meanwhile?.(ride);
    await sandbox.advance(2 * HOUR);
    return { ...ride, trip: await readTrip(ride) };
  }

  it('is priced to the photo, no earlier than the slide, and refunded once', async () => {
    const ride = await abandonedRide();
    expect(ride.trip).toMatchObject({ endReason: 'abandoned', costCents: 50 + 32 * 33 });

    await Promise.all([1, 2, 3].map(() => finish(ride, new Date(0))));

    expect(await readTrip(ride)).toMatchObject({
      costCents: 116,
      payment: { refundedCents: 30 * 33, refundableCents: 116 },
    });
  });

  it('refunds nothing when the vehicle moved after the claimed photo', async () => {
    const ride = await abandonedRide(async ({ vehicle }) => {
      await sandbox.advance(10 * MINUTE);
      await sandbox.setVehicle(vehicle.id, await legalSpotNear(sandbox, vehicle, 100));
    });

    expect(await finish(ride, new Date(0))).toMatchObject({
      costCents: ride.trip.costCents,
      payment: { refundedCents: 0 },
    });
  });

  it('refunds nothing when the rider never slid to finish', async () => {
    const ride = await beginRide(sandbox);
    await ride.rider.call('POST /trips/:id/pause', ride);
    await sandbox.advance(7 * HOUR);

    expect((await finish(ride, new Date(0))).costCents).toBe(50 + 360 * 15);
  });
});

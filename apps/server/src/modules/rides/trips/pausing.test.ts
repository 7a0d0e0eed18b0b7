import { offsetByM } from '@scooter/core';
import { useSandbox } from '@scooter/sandbox/testing';
import { beginRide, finishRide, legalSpotNear } from '@scooter/sandbox/testing/ride';
import { isLocked, openAlertsOf, readTrip } from '@scooter/sandbox/testing/ride-checks';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();

describe('pausing', () => {
  it('locks the vehicle and bills the paused rate, and a repeat changes nothing', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(30);

    await ride.rider.call('POST /trips/:id/pause', ride);
    await sandbox.advance(30);
    expect((await ride.rider.call('POST /trips/:id/pause', ride)).state).toBe('paused');
    expect(isLocked(sandbox, ride.vehicle)).toBe(true);
    await ride.rider.call('POST /trips/:id/resume', ride);
    await sandbox.advance(30);
    expect((await ride.rider.call('POST /trips/:id/resume', ride)).state).toBe('riding');

    expect(await finishRide(sandbox, ride)).toMatchObject({ costCents: 98, pausedSeconds: 30 });
  });

  it('is allowed where parking is not', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.setVehicle(ride.vehicle.id, offsetByM(ride.vehicle, 0, 40_000));

    await ride.rider.call('POST /trips/:id/pause', ride);

    expect((await ride.rider.send('POST /trips/:id/park', { ...ride, body: {} })).status).toBe(409);
    expect((await readTrip(ride)).state).toBe('paused');
  });

  it('is refused while the vehicle moves, and leaves no pause behind', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.setVehicle(ride.vehicle.id, { speedKmh: 30 });

    expect((await ride.rider.send('POST /trips/:id/pause', ride)).body.code).toBe('vehicle_moving');
    expect(await readTrip(ride)).toMatchObject({ state: 'riding', pauses: [] });
  });

  it('lets a paused trip finish without a word from its locked vehicle', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(60);
    await ride.rider.call('POST /trips/:id/pause', ride);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'deaf' });
    await sandbox.advance(120);

    expect(await finishRide(sandbox, ride)).toMatchObject({
      endReason: 'finished',
      costCents: 50 + 33 + 30,
    });
  });

  it('unlocks for a rider who goes from paused to finishing and back to riding', async () => {
    const ride = await beginRide(sandbox);
    await ride.rider.call('POST /trips/:id/pause', ride);
    await ride.rider.call('POST /trips/:id/park', { ...ride, body: {} });

    expect((await ride.rider.call('POST /trips/:id/resume', ride)).state).toBe('riding');
    expect(isLocked(sandbox, ride.vehicle)).toBe(false);
  });

  it('bills an unanswered pause as paused until the vehicle moves', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'deaf' });

    expect((await ride.rider.send('POST /trips/:id/pause', ride)).status).toBe(504);
    await sandbox.advance(600);
    await sandbox.setVehicle(ride.vehicle.id, {
      ...(await legalSpotNear(sandbox, ride.vehicle, 100)),
      fault: 'none',
    });
    await sandbox.advance(120);

    expect(isLocked(sandbox, ride.vehicle)).toBe(false);
    expect(await finishRide(sandbox, ride)).toMatchObject({
      pausedSeconds: 600,
      costCents: 50 + 150 + 66,
    });
  });

  it('keeps a second unanswered pause when the ride before it is heard of late', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'silent' });
    await ride.rider.send('POST /trips/:id/pause', ride);
    await sandbox.setVehicle(ride.vehicle.id, await legalSpotNear(sandbox, ride.vehicle, 300));
    await sandbox.advance(120);
    await ride.rider.send('POST /trips/:id/pause', ride);
    await sandbox.advance(30);

    await sandbox.setVehicle(ride.vehicle.id, { fault: 'none' });
    await sandbox.advance(450);

    await expect.poll(() => readTrip(ride)).toMatchObject({ state: 'paused', pausedSeconds: 600 });
  });

  it('does not bill the wait for a vehicle that is slow to unlock again', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(30);
    await ride.rider.call('POST /trips/:id/pause', ride);
    await sandbox.advance(50);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'deaf' });

    expect((await ride.rider.send('POST /trips/:id/resume', ride)).status).toBe(504);
    await sandbox.advance(20);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'none' });
    await ride.rider.call('POST /trips/:id/resume', ride);
    await sandbox.advance(30);

    expect(await finishRide(sandbox, ride)).toMatchObject({
      costCents: 50 + 33 + 15,
      freeSeconds: { slow_unlock: 20 },
      timeline: expect.arrayContaining([expect.objectContaining({ kind: 'slow_unlock' })]),
    });
  });

  it('ends the trip after two unanswered resumes, billed to the first', async () => {
    const ride = await beginRide(sandbox);
    await ride.rider.call('POST /trips/:id/pause', ride);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'deaf' });
    const endAt = (await sandbox.advance(120)).toISOString();

    expect((await ride.rider.send('POST /trips/:id/resume', ride)).status).toBe(504);
    await sandbox.advance(600);
    expect((await ride.rider.send('POST /trips/:id/resume', ride)).status).toBe(504);

    expect(await readTrip(ride)).toMatchObject({ endReason: 'no_resume', endAt, costCents: 80 });
    expect(await openAlertsOf(sandbox, ride)).toEqual(['no_unlock']);
  });
});

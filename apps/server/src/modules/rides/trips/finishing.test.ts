import { offsetByM } from '@scooter/core';
import { useSandbox } from '@scooter/sandbox/testing';
import {
  beginRide,
  finishRide,
  freshVehicle,
  legalSpotNear,
  standingAt,
  wholeRide,
  type Ride,
} from '@scooter/sandbox/testing/ride';
import { isLocked, isOnMap, openAlertsOf, readTrip } from '@scooter/sandbox/testing/ride-checks';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
const NOWHERE = { lat: 41.6, lng: 1.9 };

/** Rides for 61 s and slides to finish, so a photo taken now makes the fare 116 cents. */
async function parkedRide(): Promise<Ride & { photoAt: Date }> {
  const ride = await beginRide(sandbox);
  const photoAt = await sandbox.advance(61);
  await ride.rider.call('POST /trips/:id/park', { ...ride, body: {} });
  return { ...ride, photoAt };
}

const finish = ({ rider, params }: Ride, photoAt: Date, position?: ReturnType<typeof standingAt>) =>
  rider.send('POST /trips/:id/finish', {
    params,
    body: { helmetStored: true, photoTakenAt: photoAt.toISOString(), position },
  });

describe('finishing', () => {
  it('locks, bills, explains the fare and frees rider and vehicle', async () => {
    const ride = await beginRide(sandbox);
    const spot = await legalSpotNear(sandbox, ride.vehicle, 400);
    await sandbox.advance(61);
    await sandbox.setVehicle(ride.vehicle.id, spot);

    const trip = await finishRide(sandbox, ride);

    expect(trip).toMatchObject({
      state: 'ended',
      costCents: 116,
      distanceKm: 0.4,
      endLat: spot.lat,
      vehicle: null,
    });
    expect(trip.costLines.map(({ amountCents }) => amountCents)).toEqual([50, 66]);
    expect(trip.timeline.map(({ kind }) => kind)).toEqual([
      'unlocked',
      'parked',
      'photo_taken',
      'locked',
      'ended',
    ]);
    await expect.poll(async () => (await readTrip(ride)).cardChargeCents).toBe(116);
    expect(isLocked(sandbox, ride.vehicle)).toBe(true);
    expect(await isOnMap(sandbox, ride.vehicle)).toBe(true);
    expect(await ride.rider.call('GET /me/ride')).toEqual({ reservation: null, trip: null });
  });

  it('charges once for copies at the same time, and for one that comes later with an earlier photo', async () => {
    const ride = await parkedRide();
    const photoAt = await sandbox.advance(120);

    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => finish(ride, photoAt)));
    replies.push(await finish(ride, ride.photoAt));

    expect(replies.map(({ status, body }) => [status, body.costCents])).toEqual(
      Array(6).fill([200, 182]),
    );
    expect((await ride.rider.call('GET /wallet/transactions')).items).toHaveLength(1);
  });

  it('is refused outside the service area, whatever the phone says, and the trip goes on', async () => {
    const ride = await parkedRide();
    const position = standingAt(ride.vehicle);
    await sandbox.setVehicle(ride.vehicle.id, NOWHERE);

    const finished = await finish(ride, ride.photoAt, position);
    const parked = await ride.rider.send('POST /trips/:id/park', { ...ride, body: { position } });

    const refusal = [409, 'Park inside the service area'];
    expect([finished, parked].map(({ status, body }) => [status, body.message])).toEqual([
      refusal,
      refusal,
    ]);
    expect((await readTrip(ride)).state).toBe('riding');
  });

  it('needs the photo and the helmets, and keeps billing without them', async () => {
    const ride = await parkedRide();
    const send = async (body: object) =>
      (await ride.rider.send('POST /trips/:id/finish', { ...ride, body })).body.code;

    expect(await send({ helmetStored: true })).toBe('photo_required');
    expect(await send({ helmetStored: false, photoTakenAt: ride.photoAt })).toBe(
      'helmet_not_stored',
    );
    await sandbox.advance(120);

    expect(await readTrip(ride)).toMatchObject({ state: 'finishing', costCents: 182 });
  });

  it('asks a cyclist for no helmet, and bills the bike tariff', async () => {
    const rider = await sandbox.rider();
    const ride = await beginRide(sandbox, {
      rider,
      vehicle: await freshVehicle(rider, { type: 'bike' }),
    });
    const photoTakenAt = (await sandbox.advance(61)).toISOString();

    expect(
      (await rider.call('POST /trips/:id/finish', { ...ride, body: { photoTakenAt } })).costCents,
    ).toBe(94);
  });

  it('never locks a moving vehicle', async () => {
    const ride = await parkedRide();
    await sandbox.setVehicle(ride.vehicle.id, { speedKmh: 12 });

    expect((await finish(ride, ride.photoAt)).body.code).toBe('vehicle_moving');
    expect(isLocked(sandbox, ride.vehicle)).toBe(false);
  });

  it('costs nothing under a pass, on any number of vehicles', async () => {
    const rider = await sandbox.rider();
    await rider.call('POST /passes', { body: { durationHours: 24 } });

    for (const { trip } of [
      await wholeRide(sandbox, { rider }),
      await wholeRide(sandbox, { rider }),
    ]) {
      expect(trip).toMatchObject({
        costCents: 0,
        passCoveredSeconds: 61,
        passId: expect.any(String) as string,
      });
    }
  });
});

describe('the fair meter', () => {
  it('stops at the photo, however long the network takes', async () => {
    const ride = await parkedRide();
    await sandbox.advance(600);
    await sandbox.setVehicle(ride.vehicle.id, offsetByM(ride.vehicle, 0, 1));

    expect((await finish(ride, ride.photoAt)).body).toMatchObject({
      costCents: 116,
      endAt: ride.photoAt.toISOString(),
      unbilledSeconds: 600,
    });
  });

  it('runs to the lock when the vehicle moved after the photo, even if it came back', async () => {
    const ride = await parkedRide();
    await sandbox.advance(120);
    await sandbox.setVehicle(ride.vehicle.id, offsetByM(ride.vehicle, 30, 0));
    await sandbox.setVehicle(ride.vehicle.id, offsetByM(ride.vehicle, 0, 0));

    expect((await finish(ride, ride.photoAt)).body).toMatchObject({
      costCents: 182,
      unbilledSeconds: 0,
    });
  });

  it.each([
    ['the slide', new Date(0), 116],
    ['now', new Date('2099-01-01'), 182],
  ])('clamps a claimed time to %s', async (_name, claim, costCents) => {
    const ride = await parkedRide();
    await sandbox.advance(120);

    expect((await finish(ride, claim)).body.costCents).toBe(costCents);
  });

  it('forgets a slide once the rider has gone back to riding', async () => {
    const ride = await parkedRide();
    expect((await ride.rider.call('POST /trips/:id/resume', ride)).state).toBe('riding');
    await sandbox.advance(120);

    expect((await finish(ride, ride.photoAt)).body.costCents).toBe(182);
  });
});

describe('a faulty lock', () => {
  it('costs the same when it is slow', async () => {
    const ride = await parkedRide();
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'late' });

    expect((await finish(ride, ride.photoAt)).status).toBe(504);
    await sandbox.advance(100);

    expect((await finish(ride, ride.photoAt)).body).toMatchObject({
      endReason: 'finished',
      costCents: 116,
    });
  });

  it('costs the same when it is dead, and the vehicle stays off the map until it confirms', async () => {
    const ride = await parkedRide();
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'deaf' });

    expect((await finish(ride, ride.photoAt)).status).toBe(504);
    const later = await sandbox.advance(100);
    expect((await finish(ride, later)).status).toBe(504);

    expect(await readTrip(ride)).toMatchObject({
      state: 'ended',
      endReason: 'no_lock',
      costCents: 116,
    });
    expect(await openAlertsOf(sandbox, ride)).toEqual(['no_lock']);
    expect(await isOnMap(sandbox, ride.vehicle)).toBe(false);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'none' });
    await expect.poll(() => isOnMap(sandbox, ride.vehicle)).toBe(true);
  });

  it('is tried again by the server when the rider is gone', async () => {
    const ride = await parkedRide();
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'deaf' });
    await finish(ride, ride.photoAt);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'none' });

    await sandbox.advance(60);

    await expect
      .poll(() => readTrip(ride))
      .toMatchObject({ endReason: 'finished', costCents: 116 });
  });

  it('lets the phone say where a silent vehicle is parked, and bills only to the photo', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.setVehicle(ride.vehicle.id, { ...NOWHERE, fault: 'silent' });
    const park = (position: ReturnType<typeof standingAt>) =>
      ride.rider.send('POST /trips/:id/park', { ...ride, body: { position } });
    const position = standingAt(ride.vehicle);

    expect((await park(position)).status).toBe(409);
    const photoAt = await sandbox.advance(61);
    expect((await park(standingAt(NOWHERE))).status).toBe(409);
    expect((await park(position)).status).toBe(200);
    await sandbox.advance(100);
    await finish(ride, photoAt, position);
    await finish(ride, photoAt, position);

    expect(await readTrip(ride)).toMatchObject({
      endReason: 'no_lock',
      costCents: 116,
      endLat: position.lat,
    });
  });
});

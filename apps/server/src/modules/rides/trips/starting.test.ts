import { offsetByM } from '@scooter/core';
import { useSandbox } from '@scooter/sandbox/testing';
import {
  beginRide,
  finishRide,
  reserve,
  slideToStart,
  standingAt,
} from '@scooter/sandbox/testing/ride';
import { isLocked, isOnMap, openAlertsOf, readTrip } from '@scooter/sandbox/testing/ride-checks';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();

describe('sliding to start', () => {
  it.each([
    ['200 m away', 200, 5, 'too_far_from_vehicle'],
    ['with a poor fix', 0, 51, 'position_imprecise'],
    ['with a fix of unknown accuracy', 0, null, 'position_imprecise'],
  ])('is refused %s, and the reservation stays', async (_name, metres, accuracyM, code) => {
    const rider = await sandbox.rider();
    const { id, vehicle } = await reserve(rider);
    const position = { ...offsetByM(vehicle, metres, 0), accuracyM };

    const { status, body } = await rider.send('POST /trips', {
      body: { reservationId: id, position },
    });

    expect([status, body]).toEqual([
      409,
      { code, message: 'Move closer or enable precise location' },
    ]);
    expect((await rider.call('GET /me/ride')).reservation?.id).toBe(id);
  });

  it('makes one trip however often it is sent', async () => {
    const rider = await sandbox.rider();
    const { id, vehicle } = await reserve(rider);
    const body = { reservationId: id, position: standingAt(vehicle) };

    const copies = await Promise.all(
      Array.from({ length: 6 }, () => rider.call('POST /trips', { body })),
    );

    const { items } = await rider.call('GET /trips');
    expect(copies.map((trip) => trip.id)).toEqual(Array(6).fill(items[0]?.id));
    expect(items).toHaveLength(1);
    expect(await rider.call('GET /me/ride')).toMatchObject({
      reservation: null,
      trip: { state: 'starting' },
    });
    expect((await rider.send('DELETE /reservations/:id', { params: { id } })).status).toBe(409);
  });

  it('lapses free after 5 minutes', async () => {
    const ride = await slideToStart(sandbox);

    await sandbox.advance(299);
    expect((await readTrip(ride)).state).toBe('starting');
    await sandbox.advance(1);

    expect(await readTrip(ride)).toMatchObject({
      state: 'ended',
      endReason: 'lapsed',
      costCents: 0,
      payment: null,
    });
    expect(await isOnMap(sandbox, ride.vehicle)).toBe(true);
    expect((await ride.rider.send('POST /trips/:id/start', ride)).body.code).toBe('trip_over');
  });

  it('can be given up until the unlock, and not after', async () => {
    const starting = await slideToStart(sandbox);
    const riding = await beginRide(sandbox);

    expect(await starting.rider.call('POST /trips/:id/cancel', starting)).toMatchObject({
      endReason: 'cancelled',
      costCents: 0,
    });
    expect((await riding.rider.send('POST /trips/:id/cancel', riding)).body.code).toBe(
      'trip_already_started',
    );
  });
});

describe('unlocking', () => {
  it('starts the meter at the confirmed unlock, once', async () => {
    const ride = await slideToStart(sandbox);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'twice' });
    const startAt = (await sandbox.advance(90)).toISOString();

    await Promise.all([1, 2, 3].map(() => ride.rider.call('POST /trips/:id/start', ride)));
    await sandbox.advance(30);

    expect(await ride.rider.call('POST /trips/:id/start', ride)).toMatchObject({
      state: 'riding',
      startAt,
      timeline: [{ kind: 'unlocked', at: startAt }],
    });
    expect(isLocked(sandbox, ride.vehicle)).toBe(false);
  });

  it('keeps the tariff that the trip began with', async () => {
    const ride = await beginRide(sandbox);
    const admin = await sandbox.admin();
    const setRate = (perMinuteCents: number) =>
      admin.call('PATCH /ops/cities/:id', {
        params: { id: ride.vehicle.cityId },
        body: { tariffs: { scooter: { ...ride.trip.tariff, perMinuteCents } } },
      });

    await setRate(99);
    await sandbox.advance(61);
    const { costCents } = await finishRide(sandbox, ride);
    await setRate(33);

    expect(costCents).toBe(116);
  });

  it.each(['deaf', 'silent'] as const)(
    'ends the trip at no cost when a %s vehicle leaves two tries unanswered',
    async (fault) => {
      const ride = await slideToStart(sandbox);
      const start = () =>
        ride.rider.send('POST /trips/:id/start', { ...ride, idempotencyKey: 'start' });
      await sandbox.setVehicle(ride.vehicle.id, { fault });

      expect((await start()).body.code).toBe('vehicle_no_response');
      expect((await readTrip(ride)).state).toBe('starting');
      expect((await start()).status).toBe(504);

      expect(await readTrip(ride)).toMatchObject({
        state: 'ended',
        endReason: 'no_unlock',
        startAt: null,
        costCents: 0,
      });
      expect((await ride.rider.call('GET /wallet/transactions')).items).toEqual([]);
      expect(await openAlertsOf(sandbox, ride)).toEqual(['no_unlock']);
      expect(await isOnMap(sandbox, ride.vehicle)).toBe(false);
      expect((await reserve(ride.rider)).status).toBe('active');
    },
  );

  it('starts the trip on an unlock that comes after the server stopped waiting', async () => {
    const ride = await slideToStart(sandbox);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'late' });

    expect((await ride.rider.send('POST /trips/:id/start', ride)).status).toBe(504);

    await expect.poll(async () => (await readTrip(ride)).state).toBe('riding');
  });

  it('answers an unlock after the end of the trip with a lock, and bills nothing', async () => {
    const ride = await slideToStart(sandbox);
    await ride.rider.call('POST /trips/:id/cancel', ride);
    await sandbox.advance(0);

    await sandbox.setVehicle(ride.vehicle.id, { locked: false });

    await expect.poll(() => isLocked(sandbox, ride.vehicle)).toBe(true);
    expect(await readTrip(ride)).toMatchObject({ state: 'ended', startAt: null, costCents: 0 });
  });
});

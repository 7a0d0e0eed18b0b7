import { offsetByM } from '@scooter/core';
import { useSandbox } from '@scooter/sandbox/testing';
import {
  beginRide,
  finishRide,
  freshVehicle,
  legalSpotNear,
  parkingPhoto,
  reserve,
  sendFinish,
  slideToStart,
  wholeRide,
} from '@scooter/sandbox/testing/ride';
import {
  isOnMap,
  messagesTo,
  openAlertsOf,
  openAlertsOn,
  readTrip,
  stepsOf,
} from '@scooter/sandbox/testing/ride-checks';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
const admin = await sandbox.admin();
const MINUTE = 60;

const report = ({ rider, params }, part) =>
  rider.call('POST /trips/:id/damage', { params, body: { part } });
const maintain = ({ id }, on) =>
  admin.call('POST /ops/vehicles/:id/maintenance', { params: { id }, body: { on } });
const farAway = (vehicle) => offsetByM(vehicle, 0, 20_000);

describe('a fault', () => {
  it('reported from the reservation ends it, with its photo for staff, and withdraws the moped until they release it', async () => {
    const rider = await sandbox.rider();
    const { id, vehicle } = await reserve(rider);
    const send = () =>
      rider.call('POST /reservations/:id/damage', { params: { id }, body: { part: 'tyres' } });
    const damage = await send();
    expect(damage).toMatchObject({ tripId: null, isFree: true, plate: vehicle.plate });
    expect(await send()).toEqual(damage);
    expect(await rider.call('GET /reservations/:id', { params: { id } })).toMatchObject({
      status: 'cancelled',
      cancelReason: 'fault',
    });

    const upload = { params: { id: damage.id }, body: await parkingPhoto() };
    expect(
      (await (await sandbox.rider()).send('PUT /damage-reports/:id/photo', upload)).status,
    ).toBe(404);
    await rider.call('PUT /damage-reports/:id/photo', upload);
    expect(
      (await admin.send('GET /ops/damage-reports/:id/photo', { params: upload.params })).status,
    ).toBe(200);

    expect(await isOnMap(sandbox, vehicle)).toBe(false);
    await maintain(vehicle, false);
    expect(await isOnMap(sandbox, vehicle)).toBe(true);
  });

  it('reported before the unlock ends the trip, and is no unused reservation three times a day', async () => {
    const rider = await sandbox.rider();
    const isFree = [];
    for (let count = 0; count < 6; count++) {
      const ride = await slideToStart(sandbox, { rider });
      isFree.push((await report(ride, 'mirrors')).isFree);
      expect(await readTrip(ride)).toMatchObject({ endReason: 'fault', costCents: 0 });
      expect(await isOnMap(sandbox, ride.vehicle)).toBe(true);
    }
    expect(isFree).toEqual([true, true, true, false, false, false]);
    const body = { vehicleId: (await freshVehicle(rider)).id };
    expect((await rider.send('POST /reservations', { body })).body.code).toBe(
      'too_many_unused_reservations',
    );
  });

  it('of a helmet, reported just after the unlock, costs nothing and needs no tick', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(3 * MINUTE);
    await report(ride, 'helmet');
    const { body: trip } = await sendFinish(ride, await sandbox.advance(MINUTE), {
      helmetStored: false,
    });
    expect(trip).toMatchObject({
      endReason: 'finished',
      costCents: 0,
      cardChargeCents: 0,
      waiver: 'fault',
    });
    expect(trip.costLines.at(-1)).toMatchObject({ kind: 'fault', amountCents: -182 });
    expect(await isOnMap(sandbox, ride.vehicle)).toBe(false);
  });

  it.each([
    ['too late', 181, 0, 0],
    ['too far on', 60, 150, 0],
    ['by a rider who then rides on', 60, 0, 400],
  ])(
    'reported %s leaves the fare, and still withdraws the moped',
    async (_name, seconds, beforeM, afterM) => {
      const ride = await beginRide(sandbox);
      const go = async (metres) =>
        sandbox.setVehicle(ride.vehicle.id, await legalSpotNear(sandbox, ride.vehicle, metres));
      await sandbox.advance(seconds);
      await go(beforeM);
      await report(ride, 'brakes');
      await go(beforeM + afterM);
      expect((await finishRide(sandbox, ride)).costCents).toBe(50 + Math.ceil(seconds / 60) * 33);
      expect(await isOnMap(sandbox, ride.vehicle)).toBe(false);
    },
  );

  it('reported in time, but from the receipt, is refunded', async () => {
    const ride = await wholeRide(sandbox, { seconds: 30 });
    await report(ride, 'brakes');
    expect(await readTrip(ride)).toMatchObject({ costCents: 0, payment: { refundedCents: 83 } });
  });

  it('reported days later withdraws nothing', async () => {
    const ride = await wholeRide(sandbox);
    await sandbox.advance(48 * 60 * MINUTE);
    expect((await report(ride, 'brakes')).isFree).toBe(false);
    expect(await isOnMap(sandbox, ride.vehicle)).toBe(true);
  });
});

describe('a moped that staff withdraw', () => {
  it('loses its reservation, and its rider is told', async () => {
    const rider = await sandbox.rider();
    const { id, vehicle } = await reserve(rider);
    expect((await maintain(vehicle, true)).state).toBe('maintenance');
    expect((await rider.call('GET /reservations/:id', { params: { id } })).cancelReason).toBe(
      'withdrawn',
    );
    expect(await messagesTo(sandbox, rider)).toContain(`We had to withdraw ${vehicle.plate}`);
  });

  it('ends a trip that has not started', async () => {
    const ride = await slideToStart(sandbox);
    await maintain(ride.vehicle, true);
    expect((await ride.rider.send('POST /trips/:id/start', ride)).body.code).toBe('trip_over');
    expect(await readTrip(ride)).toMatchObject({ endReason: 'withdrawn', costCents: 0 });
  });

  it('is left to its rider to park, and is not offered again', async () => {
    const ride = await beginRide(sandbox);
    await maintain(ride.vehicle, true);
    expect(await readTrip(ride)).toMatchObject({ state: 'riding', isWithdrawn: true });
    expect(await messagesTo(sandbox, ride.rider)).toContain('Please park and finish');
    await finishRide(sandbox, ride);
    expect(await isOnMap(sandbox, ride.vehicle)).toBe(false);
  });
});

describe('the meter stops', () => {
  it('where the battery runs flat, after a warning, even outside the area', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(5 * MINUTE);
    await sandbox.setVehicle(ride.vehicle.id, { ...farAway(ride.vehicle), batteryPct: 5 });
    expect(stepsOf(await readTrip(ride))).toEqual(['unlocked', 'low_range', 'left_area']);
    await sandbox.setVehicle(ride.vehicle.id, { batteryPct: 0 });
    await sandbox.advance(60 * MINUTE);

    expect(await readTrip(ride)).toMatchObject({ endReason: 'flat_battery', costCents: 215 });
    expect(await openAlertsOf(sandbox, ride)).toEqual(['flat_battery']);
    expect(await messagesTo(sandbox, ride.rider)).toContain('The battery is flat');
  });

  it('when a paused moped is towed, and not when its fix only jumps', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(5 * MINUTE);
    await ride.rider.call('POST /trips/:id/pause', ride);
    await sandbox.setVehicle(ride.vehicle.id, { falseFix: farAway(ride.vehicle) });
    await sandbox.advance(10 * MINUTE);
    expect((await readTrip(ride)).state).toBe('paused');

    await sandbox.setVehicle(ride.vehicle.id, offsetByM(ride.vehicle, 2000, 0));
    await sandbox.advance(60 * MINUTE);
    expect(await readTrip(ride)).toMatchObject({
      endReason: 'carried_off',
      costCents: 215 + 150,
      distanceKm: 0,
    });
    expect(await openAlertsOf(sandbox, ride)).toEqual(['moved_while_locked']);
    expect(await messagesTo(sandbox, ride.rider)).toContain('Your vehicle was moved');
  });
});

describe('staff are alerted, and the moped is off the map,', () => {
  it.each([
    ['its lock is dead', () => ({ fault: 'deaf' }), 'no_lock'],
    [
      'it is far outside the area',
      (vehicle) => ({ ...farAway(vehicle), batteryPct: 80 }),
      'outside_area',
    ],
  ])('when they end a trip and %s', async (_name, trouble, kind) => {
    const ride = await beginRide(sandbox);
    const { id, lat, lng } = ride.vehicle;
    await sandbox.setVehicle(id, trouble(ride.vehicle));
    await sandbox.advance(3 * MINUTE);
    await admin.call('POST /ops/trips/:id/end', { params: ride.params, body: { reason: 'Stuck' } });
    await expect.poll(() => openAlertsOn(sandbox, ride.vehicle)).toEqual([kind]);
    expect(await isOnMap(sandbox, ride.vehicle)).toBe(false);

    await sandbox.setVehicle(id, { fault: 'none', lat, lng });
    await sandbox.advance(3 * MINUTE);
    expect([
      await isOnMap(sandbox, ride.vehicle),
      await openAlertsOn(sandbox, ride.vehicle),
    ]).toEqual([true, []]);
  });

  it('each time that an idle pause’s lock is not confirmed, which the trip admits', async () => {
    const ride = await beginRide(sandbox);
    for (let round = 0; round < 2; round++) {
      await sandbox.setVehicle(ride.vehicle.id, { fault: 'deaf' });
      await sandbox.advance(32 * MINUTE);
      expect(await readTrip(ride)).toMatchObject({ state: 'paused', locked: false });
      expect(await openAlertsOf(sandbox, ride)).toEqual(['no_lock']);

      await sandbox.setVehicle(ride.vehicle.id, { fault: 'none' });
      await sandbox.advance(MINUTE);
      await expect.poll(() => readTrip(ride)).toMatchObject({ state: 'paused', locked: true });
      expect(await openAlertsOf(sandbox, ride)).toEqual([]);
      await ride.rider.call('POST /trips/:id/resume', ride);
    }
  });
});

it('opens the top case at the slide to start, and on request until the trip is over', async () => {
  const ride = await slideToStart(sandbox);
  const open = () => ride.rider.send('POST /trips/:id/top-case', ride);
  expect((await open()).status).toBe(204);
  expect(sandbox.standIns.fleet.simulator.get(ride.vehicle.id).condition).toMatchObject({
    topCaseOpenings: 2,
    locked: true,
  });
  await ride.rider.call('POST /trips/:id/cancel', ride);
  expect((await open()).body.code).toBe('trip_over');

  const bike = await freshVehicle(ride.rider, { type: 'bike' });
  expect(
    (
      await ride.rider.send(
        'POST /trips/:id/top-case',
        await slideToStart(sandbox, { rider: ride.rider, vehicle: bike }),
      )
    ).body.code,
  ).toBe('no_top_case');
});

import { useSandbox } from '@scooter/sandbox/testing';
import { walletOf } from '@scooter/sandbox/testing/money';
import {
  beginRide,
  cityNamed,
  freshVehicle,
  reserve,
  slideToStart,
  standingAt,
  wholeRide,
} from '@scooter/sandbox/testing/ride';
import { messagesTo, openAlertsOf, readTrip, stepsOf } from '@scooter/sandbox/testing/ride-checks';
import { describe, expect, it, onTestFinished } from 'vitest';

const sandbox = await useSandbox();
const admin = await sandbox.admin();
const MINUTE = 60;
const HOUR = 60 * MINUTE;

const rideFor = async (rider, minutes) =>
  (await wholeRide(sandbox, { rider, seconds: minutes * MINUTE })).trip;

describe('best price', () => {
  it('charges a forgotten trip the day pass, with the rest taken off on its own line', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(7 * HOUR);
    const trip = await readTrip(ride);
    expect(trip).toMatchObject({ costCents: 2900, cardChargeCents: 2900 });
    expect(trip.costLines.map(({ amountCents }) => amountCents)).toEqual([50, 990, 5400, -3540]);
    expect(trip.costLines.at(-1).kind).toBe('best_price');
  });

  it('adds up a day’s fares, gives a pass for the rest of that day, and then starts again', async () => {
    const rider = await sandbox.rider();
    const trips = [];
    for (let count = 0; count < 5; count++) trips.push(await rideFor(rider, 25));
    expect(trips.map(({ costCents }) => costCents)).toEqual([875, 875, 875, 275, 0]);
    expect(stepsOf(trips[3])).toContain('pass_earned');
    const endAt = new Date(Date.parse(trips[0].startAt) + 24 * HOUR * 1000).toISOString();
    expect((await walletOf(rider)).activePass).toMatchObject({
      isEarned: true,
      priceCents: 0,
      endAt,
    });

    await sandbox.advance(22 * HOUR);
    expect((await rideFor(rider, 25)).costCents).toBe(875);
  });

  it('holds for a trip that began under it, and not for one begun after staff turned it off', async () => {
    const turn = (isOn) => admin.call('PUT /ops/best-price', { body: { currency: 'EUR', isOn } });
    onTestFinished(() => turn(true));
    const before = await beginRide(sandbox);
    await turn(false);
    const after = await beginRide(sandbox);
    await sandbox.advance(7 * HOUR);
    expect([(await readTrip(before)).costCents, (await readTrip(after)).costCents]).toEqual([
      2900, 6440,
    ]);
  });
});

describe('a trip that is resumed every five hours', () => {
  async function keepOpen(ride) {
    do {
      await ride.rider.call('POST /trips/:id/pause', ride);
      await sandbox.advance(5 * HOUR);
    } while ((await ride.rider.send('POST /trips/:id/resume', ride)).status === 200);
    const trip = await readTrip(ride);
    return { ...trip, hours: (Date.parse(trip.endAt) - Date.parse(trip.startAt)) / (HOUR * 1000) };
  }

  it('ends at its pause after 24 hours, with an alert', async () => {
    const ride = await beginRide(sandbox, { rider: await sandbox.rider({ testCard: null }) });
    expect(await keepOpen(ride)).toMatchObject({
      endReason: 'too_long',
      hours: 24,
      payment: { debtCents: 2900 },
    });
    expect(await openAlertsOf(sandbox, ride)).toEqual(['long_trip']);
    expect(await messagesTo(sandbox, ride.rider)).toContain('too long to be resumed');
  });

  it('goes on for as long as a bought pass covers it', async () => {
    const rider = await sandbox.rider();
    await rider.call('POST /passes', { body: { durationHours: 48 } });
    expect(await keepOpen(await beginRide(sandbox, { rider }))).toMatchObject({
      endReason: 'too_long',
      hours: 48,
      costCents: 0,
    });
  });
});

describe('a tariff that changes after reserving', async () => {
  const city = await cityNamed(admin);
  const setTariffs = (tariffs) =>
    admin.call('PATCH /ops/cities/:id', { params: { id: city.id }, body: { tariffs } });

  async function slideAfter(type, tariffs) {
    onTestFinished(() => setTariffs(city.tariffs));
    const rider = await sandbox.rider();
    const { id, vehicle } = await reserve(rider, await freshVehicle(rider, { type }));
    await setTariffs(tariffs);
    return {
      rider,
      ...(await rider.send('POST /trips', {
        body: { reservationId: id, position: standingAt(vehicle) },
      })),
    };
  }

  it('is given with the old one before the unlock', async () => {
    const scooter = { ...city.tariffs.scooter, perMinuteCents: 99 };
    expect((await slideAfter('scooter', { ...city.tariffs, scooter })).body).toMatchObject({
      tariff: scooter,
      reservedTariff: city.tariffs.scooter,
    });
    expect((await slideToStart(sandbox)).trip.reservedTariff).toBeNull();
  });

  it('refuses a bike that no longer has one, and frees its rider', async () => {
    const { rider, body } = await slideAfter('bike', { scooter: city.tariffs.scooter });
    expect(body.code).toBe('vehicle_unavailable');
    expect(await rider.call('GET /me/ride')).toEqual({ reservation: null, trip: null });
  });
});

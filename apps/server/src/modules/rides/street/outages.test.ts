import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSandbox } from '@scooter/sandbox';
import { Driver, Rider, TEST_START, useSandbox } from '@scooter/sandbox/testing';
import { setBrokerDown } from '@scooter/sandbox/testing/fleet';
import { cardStatement } from '@scooter/sandbox/testing/money';
import {
  beginRide,
  finishRide,
  legalSpotNear,
  reserve,
  sendFinish,
  slideToStart,
} from '@scooter/sandbox/testing/ride';
import { isLocked, openAlertsOf, readTrip, stepsOf } from '@scooter/sandbox/testing/ride-checks';
import { describe, expect, it, onTestFinished } from 'vitest';

const sandbox = await useSandbox();
const MINUTE = 60;
const HOUR = 60 * MINUTE;

async function withoutBroker(during) {
  await setBrokerDown(sandbox, true);
  try {
    await during();
  } finally {
    await setBrokerDown(sandbox, false);
  }
  await sandbox.advance(0);
}

describe('while the broker is away', () => {
  it('a resume gets 503, counts as no attempt, and the wait is free', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(MINUTE);
    await ride.rider.call('POST /trips/:id/pause', ride);
    await withoutBroker(async () => {
      for (let tries = 0; tries < 3; tries++)
        expect((await ride.rider.send('POST /trips/:id/resume', ride)).status).toBe(503);
      await sandbox.advance(10 * MINUTE);
      expect(await readTrip(ride)).toMatchObject({
        state: 'paused',
        costCents: 83,
        freeTime: [{ reason: 'outage', to: null }],
      });
    });

    expect((await ride.rider.call('POST /trips/:id/resume', ride)).state).toBe('riding');
    await sandbox.advance(MINUTE);
    const trip = await finishRide(sandbox, ride);
    expect(trip).toMatchObject({ costCents: 116, freeSeconds: { outage: 10 * MINUTE } });
    expect(stepsOf(trip)).toContain('outage');
    expect(await openAlertsOf(sandbox, ride)).toEqual([]);
  });

  it('no deadline passes, however long it takes, and no fare is held', async () => {
    const [starting, standing] = [await slideToStart(sandbox), await beginRide(sandbox)];
    await withoutBroker(() => sandbox.advance(8 * HOUR));

    expect((await starting.rider.call('POST /trips/:id/start', starting)).state).toBe('riding');
    expect(await readTrip(standing)).toMatchObject({
      state: 'riding',
      costCents: 50,
      waiver: null,
    });
    await sandbox.advance(31 * MINUTE);
    expect((await readTrip(standing)).state).toBe('paused');
  });

  it('what the odometer shows to have been ridden is still billed', async () => {
    const ride = await beginRide(sandbox);
    await withoutBroker(async () => {
      sandbox.standIns.fleet.simulator.get(ride.vehicle.id).adjust({ speedKmh: 60 });
      await sandbox.advance(4 * MINUTE);
      sandbox.standIns.fleet.simulator.get(ride.vehicle.id).adjust({ speedKmh: 0 });
      await sandbox.advance(6 * MINUTE);
    });
    await sandbox.setVehicle(ride.vehicle.id, {});
    expect(await readTrip(ride)).toMatchObject({
      costCents: 50 + 4 * 33,
      freeSeconds: { outage: 6 * MINUTE },
    });
  });

  it('reservations that run out are not held against the rider', async () => {
    const rider = await sandbox.rider();
    for (let count = 0; count < 3; count++) {
      await reserve(rider);
      await withoutBroker(() => sandbox.advance(16 * MINUTE));
    }
    expect((await reserve(rider)).status).toBe('active');
  });
});

describe('a phone with no network', () => {
  it('pays nothing for the wait at the destination, and all for the ride there', async () => {
    const ride = await beginRide(sandbox);
    const offlineSince = (await sandbox.advance(2 * MINUTE)).toISOString();
    await sandbox.advance(3 * MINUTE);
    await sandbox.setVehicle(ride.vehicle.id, await legalSpotNear(sandbox, ride.vehicle, 300));
    const photoAt = await sandbox.advance(10 * MINUTE);
    await ride.rider.call('POST /trips/:id/park', { ...ride, body: { offlineSince } });

    const { body: trip } = await sendFinish(ride, photoAt, { offlineSince });
    expect(trip).toMatchObject({ costCents: 215, freeSeconds: { no_connection: 10 * MINUTE } });
    expect(stepsOf(trip)).toContain('no_connection');
  });

  it('pays the paused rate for a pause that it could not ask for, if the ride then goes on', async () => {
    const ride = await beginRide(sandbox);
    const offlineSince = (await sandbox.advance(MINUTE)).toISOString();
    await sandbox.advance(10 * MINUTE);
    expect(
      (await ride.rider.call('POST /trips/:id/pause', { ...ride, body: { offlineSince } }))
        .costCents,
    ).toBe(83);

    await ride.rider.call('POST /trips/:id/resume', ride);
    await sandbox.advance(MINUTE);
    await sandbox.setVehicle(ride.vehicle.id, await legalSpotNear(sandbox, ride.vehicle, 300));
    expect((await finishRide(sandbox, ride)).costCents).toBe(50 + 2 * 33 + 10 * 15);
  });

  it('pays again from when its network came back', async () => {
    const ride = await beginRide(sandbox);
    const offlineSince = (await sandbox.advance(MINUTE)).toISOString();
    const offlineUntil = (await sandbox.advance(2 * MINUTE)).toISOString();
    const { body: trip } = await sendFinish(ride, await sandbox.advance(4 * MINUTE), {
      offlineSince,
      offlineUntil,
    });
    expect(trip).toMatchObject({ costCents: 215, freeSeconds: { no_connection: 2 * MINUTE } });
  });

  it('gains nothing by a claim from before the rider was last seen, or from the future', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(5 * MINUTE);
    await ride.rider.call('POST /trips/:id/pause', {
      ...ride,
      body: { offlineSince: '2099-01-01T00:00:00Z' },
    });
    const photoAt = await sandbox.advance(5 * MINUTE);
    await ride.rider.call('POST /trips/:id/resume', ride);
    expect(
      (await sendFinish(ride, photoAt, { offlineSince: '2000-01-01T00:00:00Z' })).body.costCents,
    ).toBe(215 + 75);
  });

  it('cannot end the trip with a photo from a stop that another phone has ridden on from', async () => {
    const ride = await beginRide(sandbox);
    await ride.rider.call('POST /trips/:id/park', { ...ride, body: {} });
    const photoAt = await sandbox.advance(10);
    await sandbox.advance(MINUTE);
    await ride.rider.call('POST /trips/:id/resume', ride);
    await sandbox.advance(MINUTE);

    expect((await sendFinish(ride, photoAt)).body.code).toBe('finish_outdated');
    expect([(await readTrip(ride)).state, isLocked(sandbox, ride.vehicle)]).toEqual([
      'riding',
      false,
    ]);
    expect((await finishRide(sandbox, ride)).endReason).toBe('finished');
  });
});

describe('a trip that is live while the whole service is away', () => {
  const folder = mkdtempSync(join(tmpdir(), 'scooter-sharing-'));

  /** Runs a sandbox on a folder whose clock stands so long after the start. */
  async function running(name, atSeconds, use) {
    const dataDir = join(folder, name);
    if (atSeconds > 0) writeFileSync(join(dataDir, 'skipped-ms'), String(atSeconds * 1000));
    const started = await startSandbox({ dataDir, frozenAt: TEST_START });
    return use(new Driver(started.url), started).finally(started.close);
  }

  it('is free for a short absence, and charged only by staff after a long one, as after a restore', async () => {
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const begun = await running('live', 0, async (driver) => {
      const ride = await beginRide(driver);
      await driver.advance(5 * MINUTE);
      return ride;
    });
    const on = ({ url }) => ({
      ...begun,
      rider: new Rider(url, begun.rider.token, begun.rider.userId),
    });
    cpSync(join(folder, 'live'), join(folder, 'restored'), { recursive: true });

    await running('live', 15 * MINUTE, async (driver) => {
      expect(await finishRide(driver, on(driver))).toMatchObject({
        cardChargeCents: 215,
        freeSeconds: { outage: 10 * MINUTE },
      });
    });

    await running('restored', 7 * HOUR, async (driver, { standIns }) => {
      const [ride, admin] = [on(driver), await driver.admin()];
      const review = (amountCents) =>
        admin.send('POST /ops/trips/:id/review-fare', {
          params: ride.params,
          body: { amountCents },
        });
      expect(await readTrip(ride)).toMatchObject({
        state: 'riding',
        waiver: 'review',
        costCents: 0,
      });
      expect(await openAlertsOf(driver, ride)).toEqual(['fare_review']);
      expect((await review(0)).body.code).toBe('trip_live');

      await driver.advance(7 * HOUR);
      expect(await readTrip(ride)).toMatchObject({ state: 'ended', costCents: 0, payment: null });
      expect(cardStatement(standIns.stripe.simulator, ride.rider).charged).toEqual([]);
      expect((await review(2901)).body.code).toBe('fare_too_large');
      for (let sent = 0; sent < 2; sent++)
        expect((await review(215)).body).toMatchObject({
          costCents: 215,
          waiver: null,
          payment: { status: 'paid' },
        });
      expect(cardStatement(standIns.stripe.simulator, ride.rider).charged).toEqual([215]);
      expect(await openAlertsOf(driver, ride)).toEqual(['abandoned_trip']);
    });
  });
});

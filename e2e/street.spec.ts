import type { Page } from '@playwright/test';
import { offsetByM } from '@scooter/core';
import { beginRide, reserve, slideToStart, type Ride } from '@scooter/sandbox/testing/ride';
import { readTrip } from '@scooter/sandbox/testing/ride-checks';
import { expectAccessible } from './support/accessibility';
import { openFromMenu, shown } from './support/account';
import { cutServer, expectStored } from './support/network';
import { noParkingSpot } from './support/places';
import {
  button,
  expectReceipt,
  finishTrip,
  openApp,
  resumeButton,
  slide,
  slideToFinish,
  standAt,
  takeParkingPhoto,
} from './support/rider';
import { expect, test } from './support/sandbox';
import {
  answerWithOutage,
  euros,
  expectServersCost,
  ONE_HOUR_TRIPS,
  RAISED_TARIFF,
  withCity,
} from './support/street';

const pauseSwitch = (page: Page) => page.getByRole('switch');

async function openTrip(page: Page, { rider, vehicle }: Ride) {
  await openApp(page, rider, { at: vehicle });
  await expect(page.getByText('You can park here')).toBeVisible();
}

test.describe('a lost connection', () => {
  test('ten minutes offline at the destination are not billed, even across a restart', async ({
    page,
    sandbox,
  }) => {
    const ride = await beginRide(sandbox);
    await openTrip(page, ride);
    await expectStored(page, 'lampo.cache', '"riding"');
    await cutServer(page);
    await expect(page.getByText(/The wait is free if you finish where you stand/)).toBeVisible();
    await expectStored(page, 'lampo.lostConnection', ride.trip.id);
    await sandbox.advance(600);
    await page.unrouteAll();
    await page.reload();

    await slideToFinish(page);
    await expect(page.getByText(/^1\d min not billed: no connection$/)).toBeVisible();
    await expectServersCost(page, ride);
    await expectStored(page, 'lampo.lostConnection', 'null');
    await takeParkingPhoto(page);

    await expectReceipt(page);
    const { freeSeconds, costCents } = await readTrip(ride);
    expect(freeSeconds.no_connection).toBeGreaterThanOrEqual(600);
    await expectReceipt(page, euros(costCents));
    await expect(page.getByText(/min free of charge/)).toBeVisible();
    await expect(page.getByText('Connection lost')).toBeVisible();
  });

  for (const state of ['riding', 'finishing'] as const) {
    test(`phone A’s old finish and photo are dropped when phone B rode on and is ${state}`, async ({
      page,
      sandbox,
    }) => {
      const ride = await beginRide(sandbox);
      const { rider: phoneB, params } = ride;
      await openTrip(page, ride);
      await slideToFinish(page);
      await expect(page.getByRole('checkbox')).toBeVisible();
      await cutServer(page);
      await takeParkingPhoto(page);
      await expect(page.getByText(/^Your trip ended at/)).toBeVisible();

      await phoneB.call('POST /trips/:id/resume', { params });
      if (state === 'finishing') await phoneB.call('POST /trips/:id/park', { params, body: {} });
      await page.unrouteAll();

      await expectStored(page, 'lampo.finishes', '[]');
      await expectStored(page, 'lampo.photoQueue', '[]');
      const next = state === 'riding' ? 'Slide to finish' : 'Take the parking photo';
      await expect(button(page, next)).toBeVisible();
      await expect(page.getByRole('alert')).toBeHidden();
      expect(await readTrip(ride)).toMatchObject({ state, parkingPhotoUrl: null });
    });
  }
});

test.describe('our outage', () => {
  test('a pause says that it does not count, and a finish keeps trying', async ({
    page,
    sandbox,
  }) => {
    const ride = await beginRide(sandbox);
    await openTrip(page, ride);
    await answerWithOutage(page, 'pause');
    await answerWithOutage(page, 'finish');
    await pauseSwitch(page).click();
    await expect(page.getByRole('alert')).toContainText('That try doesn’t count');

    await slideToFinish(page);
    await takeParkingPhoto(page);
    await expect(page.getByText('We can’t lock it just yet')).toBeVisible();
    await page.unrouteAll();
    await expectReceipt(page);
    expect((await readTrip(ride)).endReason).toBe('finished');
  });
});

test('a forgotten trip stops at the best price, and earns a pass', async ({ page, sandbox }) => {
  const ride = await beginRide(sandbox);
  await openTrip(page, ride);
  await expect(page.getByText('Best price: at most €29.00 in 24 hours')).toBeVisible();
  await sandbox.advance(4 * 3600);
  await expect(page.getByText(/Free for the rest of the day/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Cost: €29.00' })).toBeVisible();

  await finishTrip(page);
  await expectReceipt(page, '€29.00');
  const line = (await readTrip(ride)).costLines.find(({ kind }) => kind === 'best_price')!;
  await expect(shown(page, `-${euros(-line.amountCents)}`)).toBeVisible();
  await expect(page.getByText(/earned a pass for the rest of the day/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await openFromMenu(page, 'Wallet');
  await expect(shown(page, /Free for the rest of the day: 19 h/)).toBeVisible();
});

test('with the vehicle silent, the badge goes by the phone, as the server does', async ({
  page,
  sandbox,
}) => {
  const ride = await beginRide(sandbox);
  await openTrip(page, ride);
  await sandbox.setVehicle(ride.vehicle.id, { fault: 'silent' });
  await sandbox.advance(90);
  await standAt(page, await noParkingSpot(sandbox, ride.vehicle.cityId));

  await expect(page.getByText('No parking here')).toBeVisible();
  await slideToFinish(page);
  await expect(page.getByRole('alert')).toHaveText('Park inside the service area');
});

test.describe('pausing', () => {
  test('2 km from the moped, the switch asks first and shows the way back', async ({
    page,
    sandbox,
  }) => {
    const ride = await beginRide(sandbox);
    await ride.rider.call('POST /trips/:id/pause', { params: ride.params });
    await openApp(page, ride.rider, { at: offsetByM(ride.vehicle, 0, 2000) });
    await expect(page.getByText('Your vehicle is 2 km away')).toBeVisible();

    await resumeButton(page).click();
    await expect(page.getByRole('dialog')).toContainText('You are 2 km from the vehicle');
    await expectAccessible(page);
    await button(page, 'Show the way back').click();
    expect(await readTrip(ride)).toMatchObject({ state: 'paused', locked: true });

    await standAt(page, offsetByM(ride.vehicle, 0, 40));
    await expect(page.getByText(/^Your vehicle is/)).toBeHidden();
    await resumeButton(page).click();
    await expect(pauseSwitch(page)).not.toBeChecked();
  });

  test('with no position, each way of unlocking asks first', async ({ page, sandbox }) => {
    const ride = await beginRide(sandbox);
    await ride.rider.call('POST /trips/:id/pause', { params: ride.params });
    await openApp(page, ride.rider, { cityId: ride.vehicle.cityId });
    await resumeButton(page).click();
    await expect(page.getByRole('dialog')).toContainText('We can’t tell whether you’re at');
    await button(page, 'Cancel').click();

    await slideToFinish(page);
    await button(page, 'Back to riding').click();
    await button(page, 'Unlock anyway').click();
    await expect.poll(() => readTrip(ride)).toMatchObject({ state: 'riding', locked: false });
  });

  test('an idle pause that the lock never confirmed is not called locked', async ({
    page,
    sandbox,
  }) => {
    const ride = await beginRide(sandbox);
    await openTrip(page, ride);
    await sandbox.setVehicle(ride.vehicle.id, { fault: 'deaf' });
    await sandbox.advance(31 * 60);

    await expect(page.getByText('Paused, not locked')).toBeVisible();
    await expect(page.getByText(/hasn’t confirmed that it’s locked/)).toBeVisible();
    await expect(page.getByText(/so we locked it/)).toBeHidden();
  });

  test('a pause that would end the trip asks first', async ({ page, sandbox }) => {
    const ride = await beginRide(sandbox);
    await withCity(sandbox, ride.vehicle, ONE_HOUR_TRIPS, async () => {
      await sandbox.advance(3601);
      await openTrip(page, ride);
      await pauseSwitch(page).click();
      await expect(page.getByRole('dialog')).toContainText('Pausing ends this trip');
      expect((await readTrip(ride)).state).toBe('riding');

      await button(page, 'Pause anyway').click();
      await expect(page.getByText(/had run too long to be resumed/)).toBeVisible();
    });
  });

  test('a moped towed in a pause ends the trip', async ({ page, sandbox }) => {
    const ride = await beginRide(sandbox);
    await ride.rider.call('POST /trips/:id/pause', { params: ride.params });
    await openTrip(page, ride);
    await sandbox.setVehicle(ride.vehicle.id, offsetByM(ride.vehicle, 0, 900));
    await sandbox.advance(600);
    await expect(page.getByText(/taken away while it was locked/)).toBeVisible();
  });
});

test('a rider is warned outside the area and on a low battery, and a flat one ends the trip', async ({
  page,
  sandbox,
}) => {
  const ride = await beginRide(sandbox);
  await openTrip(page, ride);
  await standAt(page, offsetByM(ride.vehicle, 0, 15_000));
  await expect(page.getByText(/You’ve left the service area/)).toBeVisible();
  await sandbox.setVehicle(ride.vehicle.id, { batteryPct: 3 });
  await expect(page.getByText(/of range left. Park soon/)).toBeVisible();
  await expectAccessible(page);

  await sandbox.setVehicle(ride.vehicle.id, { batteryPct: 0 });
  await expect(page.getByText(/The battery ran flat/)).toBeVisible();
  await expect(page.getByText('Battery running low')).toBeVisible();
  await expect(shown(page, 'Left the service area')).toBeVisible();
});

test('START shows the tariff, and says that it has changed since reserving', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  const { vehicle } = await reserve(rider);
  await withCity(sandbox, vehicle, { tariffs: { scooter: RAISED_TARIFF } }, async () => {
    await openApp(page, rider, { at: vehicle });
    await expect(button(page, 'Slide to start')).toBeEnabled();
    await slide(page, 'Slide to start');

    await expect(page.getByText('The price has changed')).toBeInViewport();
    await expect(page.getByText(/When you reserved, it was €0.33\/min/)).toBeVisible();
    await expect(shown(page, '€0.41/min')).toBeInViewport();
    await expect(shown(page, '€1.00 to unlock · €0.20/min paused')).toBeInViewport();
    await expectAccessible(page);
  });
});

test('the top case opens from the checklist, the trip and the finish', async ({
  page,
  sandbox,
}) => {
  async function openTopCase() {
    const answer = page.waitForResponse(/\/top-case$/);
    await button(page, 'Open the top case').click();
    expect((await answer).ok()).toBe(true);
  }
  const { rider, vehicle } = await slideToStart(sandbox);
  await openApp(page, rider, { at: vehicle });
  await expect(page.getByText(/We’ve opened the top case/)).toBeVisible();
  await expect(page.getByText('The price has changed')).toBeHidden();
  await openTopCase();
  await button(page, 'START').click();
  await expect(button(page, 'Slide to finish')).toBeVisible();
  await openTopCase();
  await slideToFinish(page);
  await expect(page.getByRole('checkbox')).toBeVisible();
  await openTopCase();
});

import type { Page } from '@playwright/test';
import { beginRide, reserve, standingAt } from '@scooter/sandbox/testing/ride';
import { readTrip } from '@scooter/sandbox/testing/ride-checks';
import { expectAccessible } from './support/accessibility';
import { cutServer, expectStored } from './support/network';
import {
  button,
  expectReceipt,
  finishTrip,
  openApp,
  resumeButton,
  openBesideVehicle,
  openVehicle,
  slideToFinish,
  takeParkingPhoto,
} from './support/rider';
import { expect, test } from './support/sandbox';

const setOffline = (page: Page, isOffline: boolean) => page.context().setOffline(isOffline);

test('offline, the map greys the vehicles it knows, also after a restart, and reserves nothing', async ({
  page,
  sandbox,
}) => {
  const { rider, vehicle } = await openBesideVehicle(page, sandbox);
  await expectStored(page, 'lampo.vehicles', vehicle.plate);
  await expectStored(page, 'lampo.cache', 'Barcelona');
  await cutServer(page);
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.locator('.map-pin').first()).toBeAttached();
  await expect(page.locator('.map-pin [fill="#C8006E"]')).toHaveCount(0);
  await openVehicle(page, vehicle);
  await expect(button(page, 'Reserve')).toBeDisabled();

  await page.unrouteAll();
  await expect(button(page, 'Reserve')).toBeEnabled();
  expect((await rider.call('GET /me/ride')).reservation).toBeNull();
});

test('with the network cut mid-ride, the timer runs on and finishing waits', async ({
  page,
  sandbox,
}) => {
  const { rider, vehicle } = await beginRide(sandbox);
  await openApp(page, rider, { at: vehicle });
  await expect(page.getByText('You can park here')).toBeVisible();
  await setOffline(page, true);

  await expect(button(page, 'Slide to finish')).toBeDisabled();
  await expect(page.getByRole('switch')).toBeDisabled();
  const timer = page.getByRole('timer');
  await expect(timer).not.toHaveText(await timer.innerText());

  await setOffline(page, false);
  await finishTrip(page);
});

test('a cut between the photo and the finish bills only to the photo, even across a restart', async ({
  page,
  sandbox,
}) => {
  const ride = await beginRide(sandbox);
  await openApp(page, ride.rider, { at: ride.vehicle });
  await slideToFinish(page);
  await expectStored(page, 'lampo.cache', '"finishing"');
  await cutServer(page);
  await takeParkingPhoto(page);
  await expect(page.getByText(/^Your trip ended at/)).toBeVisible();
  await expectAccessible(page);
  const shownCost = await page.getByRole('group', { name: /^Cost: / }).getAttribute('aria-label');

  await sandbox.advance(600);
  await page.reload();
  await expect(page.getByText(/^Your trip ended at/)).toBeVisible();
  await page.unrouteAll();

  await expectReceipt(page, shownCost!.replace('Cost: ', ''));
  await expect(page.getByText('Not billed')).toBeVisible();
  expect((await readTrip(ride)).unbilledSeconds).toBeGreaterThanOrEqual(600);
});

test('a photo that failed to upload is delivered after a sign-out and a reload', async ({
  page,
  sandbox,
}) => {
  const ride = await beginRide(sandbox);
  await page.route('**/trips/*/photo', (route) => route.abort());
  await openApp(page, ride.rider, { at: ride.vehicle });
  await finishTrip(page);
  await expect(page.getByText(/Your parking photo is saved/)).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('lampo.token'));
  await page.reload();
  expect((await readTrip(ride)).parkingPhotoUrl).toBeNull();
  await page.unrouteAll();

  await expect
    .poll(async () => (await readTrip(ride)).parkingPhotoUrl, { timeout: 60_000 })
    .not.toBeNull();
  await expectStored(page, 'lampo.photoQueue', '[]');
});

test('the app reopens on the ride, in each of its states', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  const { id: reservationId, vehicle } = await reserve(rider);
  await openApp(page, rider, { at: vehicle });
  await expect(button(page, 'Slide to start')).toBeVisible();

  async function whileClosed<Result>(change: () => Promise<Result>) {
    await page.goto('about:blank');
    const result = await change();
    await page.goto('/app/');
    return result;
  }

  const body = { reservationId, position: standingAt(vehicle) };
  const { id } = await whileClosed(() => rider.call('POST /trips', { body }));
  await expect(button(page, 'START')).toBeVisible();
  const params = { id };
  await whileClosed(() => rider.call('POST /trips/:id/start', { params }));
  await expect(page.getByRole('switch')).not.toBeChecked();
  await whileClosed(() => rider.call('POST /trips/:id/pause', { params }));
  await expect(resumeButton(page)).toBeVisible();
  await whileClosed(() => rider.call('POST /trips/:id/park', { params, body: {} }));

  await button(page, 'Back to riding').click();
  await expect(button(page, 'Slide to finish')).toBeVisible();
});

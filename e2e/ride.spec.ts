import { offsetByM } from '@scooter/core';
import { beginRide, cityNamed, freshVehicle, reserve } from '@scooter/sandbox/testing/ride';
import { isOnMap, readTrip } from '@scooter/sandbox/testing/ride-checks';
import { expectAccessible } from './support/accessibility';
import { noParkingSpot } from './support/places';
import {
  button,
  expectReceipt,
  finishTrip,
  openApp,
  openBesideVehicle,
  openVehicle,
  pinOf,
  reserveVehicle,
  slide,
  slideToFinish,
  standAt,
  startTrip,
  takeParkingPhoto,
} from './support/rider';
import { expect, test } from './support/sandbox';
import { expectServersCost } from './support/street';
import { expectTimerAgainst, timerSeconds } from './support/timer';

test('reserving starts a 15:00 countdown and takes the pin off other riders’ maps', async ({
  page,
  browser,
  sandbox,
}) => {
  const { rider, vehicle } = await openBesideVehicle(page, sandbox);
  const onlooker = await browser.newPage();
  await openApp(onlooker, await sandbox.rider(), { at: vehicle });
  await openVehicle(onlooker, vehicle);
  await expect(pinOf(onlooker, vehicle)).toBeVisible();

  await expectAccessible(page);
  await openVehicle(page, vehicle);
  await expect(page.getByText('€0.33/min')).toBeVisible();
  await expect(page.getByText('Insurance included')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Reserve').click();

  await expect(page.getByRole('timer')).toBeVisible();
  const { createdAt, expiresAt } = (await rider.call('GET /me/ride')).reservation!;
  expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(15 * 60_000);
  await expectTimerAgainst(page, sandbox, expiresAt);
  await expect(pinOf(onlooker, vehicle)).toBeHidden();
  await expect(onlooker.getByText('This vehicle is no longer available.')).toBeVisible();
  await expect(button(onlooker, 'Reserve')).toBeDisabled();
  await onlooker.close();
  await expectAccessible(page);
});

test('the filter leaves only the chosen type, and a tap on a pin opens its sheet', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  const bike = await freshVehicle(rider, { type: 'bike' });
  await openApp(page, rider, { at: bike });
  await page.getByRole('radio', { name: 'Bikes' }).click();
  await expect(page.getByRole('button', { name: /^Scooter / })).toHaveCount(0);

  await page.getByRole('region', { name: 'Map' }).focus();
  await expect(async () => {
    await page.keyboard.press('+');
    await pinOf(page, bike).click({ timeout: 2000 });
  }).toPass();
  await expect(page.getByRole('heading', { name: `Bike ${bike.plate}` })).toBeVisible();
  await expect(page.getByText('€0.22/min')).toBeVisible();
});

test('a reservation expires after 15 minutes, and its vehicle is free again', async ({
  page,
  sandbox,
}) => {
  const { vehicle } = await openBesideVehicle(page, sandbox);
  await reserveVehicle(page, vehicle);
  await sandbox.advance(15 * 60);

  await expect(page.getByText('Your reservation has expired')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await openVehicle(page, vehicle);
  await expect(button(page, 'Reserve')).toBeEnabled();
});

test('the horn sounds, and cancelling returns to the map', async ({ page, sandbox }) => {
  const { vehicle } = await openBesideVehicle(page, sandbox);
  await reserveVehicle(page, vehicle);
  const horn = page.waitForResponse(/\/horn$/);
  await button(page, 'Ring horn').click();
  expect((await horn).ok()).toBe(true);

  await button(page, 'Cancel reservation').click();
  await expect(button(page, 'Nearest vehicles')).toBeVisible();
  expect(await isOnMap(sandbox, vehicle)).toBe(true);
});

test('the start slider waits until the rider is at the vehicle with a precise position', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  const { vehicle } = await reserve(rider);
  await openApp(page, rider, { at: offsetByM(vehicle, 0, 200) });
  const slider = button(page, 'Slide to start');

  await expect(page.getByText('You are 200 m away. Get within 50 m to start.')).toBeVisible();
  await expect(page.getByText(/Walking routes are in beta/)).toBeVisible();
  await expect(slider).toBeDisabled();
  await slide(page, 'Slide to start');

  await standAt(page, vehicle, 80);
  await expect(page.getByText('Move closer or enable precise location')).toBeVisible();
  await expect(slider).toBeDisabled();

  await standAt(page, offsetByM(vehicle, 0, 45));
  await expect(slider).toBeEnabled();
  await slider.click();
  await slide(page, 'Slide to start', 0.4);
  expect((await rider.call('GET /me/ride')).trip).toBeNull();
  await slide(page, 'Slide to start');
  await expect(page.getByRole('heading', { name: 'Before you ride' })).toBeVisible();
  await expectAccessible(page);
});

test('a ride runs on the server’s clock, and its receipt is the unlock plus the minutes', async ({
  page,
  sandbox,
}) => {
  await page.clock.setSystemTime('2020-01-01');
  const { rider, vehicle } = await openBesideVehicle(page, sandbox);
  await reserveVehicle(page, vehicle);
  await startTrip(page);
  const { trip } = await rider.call('GET /me/ride');
  expect(trip?.state).toBe('riding');
  await expectTimerAgainst(page, sandbox, trip!.startAt!);
  const shownSeconds = await timerSeconds(page);
  await expect.poll(() => timerSeconds(page)).toBeGreaterThan(shownSeconds);

  await sandbox.advance(240);
  await expectTimerAgainst(page, sandbox, trip!.startAt!);
  await expectServersCost(page, { rider, vehicle, trip: trip!, params: { id: trip!.id } });
  await expectAccessible(page);
  await slideToFinish(page);
  await expect(button(page, 'Take the parking photo')).toBeDisabled();
  await expectAccessible(page);
  await takeParkingPhoto(page);

  await expectReceipt(page);
  const read = () => rider.call('GET /trips/:id', { params: { id: trip!.id } });
  const { startAt, endAt } = await read();
  const minutes = Math.ceil((Date.parse(endAt!) - Date.parse(startAt!)) / 60_000);
  await expectReceipt(page, `€${((50 + 33 * minutes) / 100).toFixed(2)}`);
  await expect(page.getByText(`${minutes} min × €0.33`)).toBeVisible();
  await expect(page.getByText('Photo taken')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(async () => (await read()).parkingPhotoUrl).not.toBeNull();
  await button(page, 'Done').click();
  await expect(button(page, 'Nearest vehicles')).toBeVisible();
});

test('finishing in a no-parking area is refused, and the trip goes on', async ({
  page,
  sandbox,
}) => {
  const ride = await beginRide(sandbox);
  await openApp(page, ride.rider, { at: ride.vehicle });
  await expect(page.getByText('You can park here')).toBeVisible();

  await standAt(page, await noParkingSpot(sandbox, ride.vehicle.cityId));
  await expect(page.getByText('No parking here')).toBeVisible();
  await slideToFinish(page);
  await expect(page.getByRole('alert')).toHaveText('Park inside the service area');
  expect((await readTrip(ride)).state).toBe('riding');

  await standAt(page, ride.vehicle);
  await expect(page.getByText('You can park here')).toBeVisible();
  await finishTrip(page);
  expect((await readTrip(ride)).distanceKm).toBeGreaterThan(0);
});

test('with the camera denied, finishing is blocked and the settings are offered', async ({
  page,
  sandbox,
}) => {
  const ride = await beginRide(sandbox);
  await openApp(page, ride.rider, { at: ride.vehicle, camera: false });
  await slideToFinish(page);

  await expect(page.getByText('The camera is switched off')).toBeVisible();
  await expect(button(page, 'Take the parking photo')).toBeHidden();
  expect((await readTrip(ride)).state).toBe('finishing');
  await expectAccessible(page);

  await button(page, 'Open settings').click();
  await page.context().grantPermissions(['camera']);
  await button(page, 'Try again').click();
  await takeParkingPhoto(page);
  await expectReceipt(page);
});

test('with location denied, the map shows the chosen city and reserving is disabled', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  const rome = await cityNamed(sandbox, 'Rome');
  await openApp(page, rider, { cityId: rome.id });

  await expect(page.getByText('Allow location access to reserve a vehicle.')).toBeVisible();
  await expect(page.locator('.map-pin').first()).toBeAttached();
  await button(page, 'Nearest vehicles').click();
  await expectAccessible(page);
  await page.getByRole('listitem').first().click();
  await expect(button(page, 'Reserve')).toBeDisabled();
  await expect(button(page, 'Open settings')).toBeVisible();
});

test('a whole ride needs only the keyboard', async ({ page, sandbox }) => {
  async function press(name: string | RegExp, role: 'button' | 'checkbox' | 'switch' = 'button') {
    const control = page.getByRole(role, { name, exact: true });
    await expect(control).toBeEnabled();
    for (let tabs = 0; !(await control.evaluate((element) => element.matches(':focus'))); tabs++) {
      expect(tabs).toBeLessThan(30);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
  }

  const { vehicle } = await openBesideVehicle(page, sandbox);
  await press('Nearest vehicles');
  await press(new RegExp(`${vehicle.plate} \\d`));
  await press('Reserve');
  await press('Slide to start');
  await press('START');
  await press('Pause and lock', 'switch');
  await expect(page.getByText('Paused and locked')).toBeVisible();
  await press(/^Resume/);
  await expect(page.getByRole('switch')).not.toBeChecked();
  await press('Slide to finish');
  await press(/helmets/, 'checkbox');
  await press('Take the parking photo');
  await expectReceipt(page);
  await press('Done');
  await expect(button(page, 'Nearest vehicles')).toBeVisible();
});

import type { Page } from '@playwright/test';
import type { Vehicle } from '@scooter/core/api';
import type { Driver } from '@scooter/sandbox/testing/driver';
import {
  beginRide,
  freshVehicle,
  legalSpotNear,
  reserve,
  slideToStart,
} from '@scooter/sandbox/testing/ride';
import { isOnMap, readTrip } from '@scooter/sandbox/testing/ride-checks';
import { expectAccessible } from './support/accessibility';
import { shown } from './support/account';
import { button, expectReceipt, openApp, slide, slideToFinish, standAt } from './support/rider';
import { expect, test } from './support/sandbox';
import { expectServersCost, withCity, withdraw } from './support/street';

async function report(page: Page, part: string) {
  await button(page, 'Report a fault').click();
  await page.getByRole('radio', { name: part }).click();
  await button(page, 'Send').click();
}

async function reportOf(sandbox: Driver, { id }: Vehicle) {
  const { items } = await (await sandbox.admin()).call('GET /ops/damage-reports');
  return items.find(({ vehicleId }) => vehicleId === id);
}

test('bad brakes reported from the reservation cost nothing, and the photo outlives a failed upload', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  const { vehicle } = await reserve(rider);
  await page.route('**/damage-reports/*/photo', (route) => route.abort());
  await openApp(page, rider, { at: vehicle });
  await button(page, 'Report a fault').click();
  await button(page, 'Send').click();
  await expect(page.getByText('Choose the part.')).toBeVisible();
  await page.getByRole('radio', { name: 'Brakes' }).click();
  await page.getByRole('textbox').fill('The rear lever is slack');
  await button(page, 'Add a photo (optional)').click();
  await button(page, 'Take the photo').click();
  await expect(button(page, 'Remove the photo')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send').click();

  await expect(shown(page, /out of service. You pay nothing, and it doesn’t count/)).toBeVisible();
  await expect(page.getByText(/Your photo is saved/)).toBeVisible();
  await button(page, 'Find another vehicle').click();
  await expect(button(page, 'Nearest vehicles')).toBeVisible();
  expect(await isOnMap(sandbox, vehicle)).toBe(false);
  expect(await reportOf(sandbox, vehicle)).toMatchObject({
    part: 'brakes',
    description: 'The rear lever is slack',
    hasPhoto: false,
  });

  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => reportOf(sandbox, vehicle)).toMatchObject({ hasPhoto: true });
});

test('a fault reported from the checklist ends the trip, and says when no free report is left', async ({
  page,
  sandbox,
}) => {
  const ride = await slideToStart(sandbox);
  await withCity(sandbox, ride.vehicle, { settings: { freeFaultsPerDay: 0 } }, async () => {
    await openApp(page, ride.rider, { at: ride.vehicle });
    await report(page, 'Mirrors');
    await expect(shown(page, /We’ll check the vehicle.*so it counts as an unused/)).toBeVisible();
  });
  await button(page, 'Find another vehicle').click();
  await expect(button(page, 'Nearest vehicles')).toBeVisible();
  expect(await readTrip(ride)).toMatchObject({ endReason: 'fault', costCents: 0 });
});

test('a missing helmet makes the trip free, and the finish does not ask for both helmets', async ({
  page,
  sandbox,
}) => {
  const ride = await beginRide(sandbox);
  await openApp(page, ride.rider, { at: ride.vehicle });
  await report(page, 'Helmet');
  await expect(page.getByText(/free as long as you don’t ride on/)).toBeVisible();
  await button(page, 'Back to the trip').click();
  await expect(page.getByText(/^Finish here and you pay nothing/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Cost: €0.00' })).toBeVisible();

  await slideToFinish(page);
  await expect(button(page, 'Take the parking photo')).toBeEnabled();
  await expect(page.getByRole('checkbox')).toBeHidden();
  await button(page, 'Take the parking photo').click();
  await expectReceipt(page, '€0.00');
  await expect(page.getByText('Free for a fault')).toBeVisible();
  await expect(page.getByText('Fault reported')).toBeVisible();
  expect(await isOnMap(sandbox, ride.vehicle)).toBe(false);
});

test('a rider who rides on after reporting bad brakes pays, and is told to park', async ({
  page,
  sandbox,
}) => {
  const ride = await beginRide(sandbox);
  await openApp(page, ride.rider, { at: ride.vehicle });
  await report(page, 'Brakes');
  await button(page, 'Back to the trip').click();
  await expect(page.getByText('Free, for the fault you reported')).toBeVisible();

  await standAt(page, await legalSpotNear(ride.rider, ride.vehicle, 600));
  await expect(page.getByText(/This vehicle is out of service. Park/)).toBeVisible();
  expect((await readTrip(ride)).costCents).toBeGreaterThan(0);
  await expectServersCost(page, ride);
});

test('a rider is told when staff withdraw the vehicle that they hold', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  const { vehicle } = await reserve(rider);
  await openApp(page, rider, { at: vehicle });
  await expect(button(page, 'Slide to start')).toBeVisible();
  await withdraw(sandbox, vehicle);
  await expect(page.getByText(/^We had to withdraw it/)).toBeVisible();

  const starting = await slideToStart(sandbox, { rider });
  await page.reload();
  await expect(button(page, 'START')).toBeVisible();
  await withdraw(sandbox, starting.vehicle);
  await expect(page.getByText(/^We had to withdraw it/)).toBeVisible();
});

test('a bike that has lost its tariff is refused at the slide', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  const { vehicle } = await reserve(rider, await freshVehicle(rider, { type: 'bike' }));
  await openApp(page, rider, { at: vehicle });
  await expect(button(page, 'Slide to start')).toBeEnabled();
  const tariffs = { scooter: (await sandbox.call('GET /cities')).items[0], bike: undefined };
  await withCity(sandbox, vehicle, { tariffs }, async () => {
    await slide(page, 'Slide to start');
    await expect(page.getByText('This vehicle is out of service')).toBeVisible();
  });
  expect((await rider.call('GET /trips')).items).toEqual([]);
});

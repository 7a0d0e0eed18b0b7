import type { Page } from '@playwright/test';
import { finishRide, beginRide, freshVehicle, wholeRide } from '@scooter/sandbox/testing/ride';
import { readTrip } from '@scooter/sandbox/testing/ride-checks';
import { expectAccessible } from './support/accessibility';
import { button, expectReceipt, openApp } from './support/rider';
import { expect, test } from './support/sandbox';

async function openHistory(page: Page) {
  await button(page, 'Menu').click();
  await button(page, 'Trip history').click();
}

test('a receipt opens from the history, takes a damage report and can be disputed', async ({
  page,
  sandbox,
}) => {
  const ride = await wholeRide(sandbox);
  await openApp(page, ride.rider, { at: ride.vehicle });
  await openHistory(page);
  await expectAccessible(page);
  await button(page, new RegExp(`${ride.vehicle.plate} ·`)).click();
  await expectReceipt(page, '€1.16');

  await button(page, 'Report damage').click();
  await page.getByRole('radio', { name: 'Mirrors' }).click();
  await expectAccessible(page);
  await page.getByRole('textbox').fill('The left one is loose');
  await button(page, 'Send').click();
  await expect(button(page, 'Back to the receipt')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to the receipt').click();
  const { items } = await (await sandbox.admin()).call('GET /ops/damage-reports');
  expect(items).toContainEqual(expect.objectContaining({ tripId: ride.trip.id, part: 'mirrors' }));

  await button(page, 'This is wrong').click();
  await button(page, 'Send').click();
  await expect(page.getByText('Tell us in a few words.')).toBeVisible();
  await page.getByRole('textbox').fill('I rode for less');
  await button(page, 'Send').click();
  await button(page, 'Back to the receipt').click();
  await expect(page.getByText('We’re looking into this trip.')).toBeVisible();
  expect((await readTrip(ride)).state).toBe('disputed');
});

test('the history loads older trips as it is scrolled', async ({ page, sandbox }) => {
  const oldest = await wholeRide(sandbox);
  const { rider } = oldest;
  for (let trips = 0; trips < 30; trips++) {
    await finishRide(
      sandbox,
      await beginRide(sandbox, { rider, vehicle: await freshVehicle(rider) }),
    );
  }
  await openApp(page, rider, { at: oldest.vehicle });
  await openHistory(page);
  await button(page, / · /).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, new RegExp(`${oldest.vehicle.plate} ·`))).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
});

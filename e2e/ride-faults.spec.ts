import { beginRide, slideToStart } from '@scooter/sandbox/testing/ride';
import { readTrip } from '@scooter/sandbox/testing/ride-checks';
import { expectAccessible } from './support/accessibility';
import {
  button,
  expectReceipt,
  finishTrip,
  openApp,
  resumeButton,
  slideToFinish,
  takeParkingPhoto,
} from './support/rider';
import { expect, test } from './support/sandbox';

/** The server waits 20 s for a vehicle, twice. */
const TWO_SILENCES = { timeout: 70_000 };

test('a vehicle that never unlocks is tried twice, costs nothing and leads to support', async ({
  page,
  sandbox,
}) => {
  const ride = await slideToStart(sandbox);
  await sandbox.setVehicle(ride.vehicle.id, { fault: 'deaf' });
  await openApp(page, ride.rider, { at: ride.vehicle });
  await button(page, 'START').click();

  await expect(page.getByText('The vehicle didn’t unlock')).toBeVisible(TWO_SILENCES);
  await expectAccessible(page);
  await expect(button(page, 'Contact support')).toBeVisible();
  expect(await readTrip(ride)).toMatchObject({ endReason: 'no_unlock', costCents: 0 });
});

test('a lock that never answers stops the meter at the photo and leads to support', async ({
  page,
  sandbox,
}) => {
  const ride = await beginRide(sandbox);
  await openApp(page, ride.rider, { at: ride.vehicle });
  await slideToFinish(page);
  await sandbox.setVehicle(ride.vehicle.id, { fault: 'deaf' });
  await takeParkingPhoto(page);

  await expect(page.getByText('Locking the vehicle…')).toBeVisible();
  await expectAccessible(page);
  await expect(page.getByRole('alert')).toContainText('The meter has stopped', TWO_SILENCES);
  await expect(button(page, 'Contact support')).toBeVisible();
  await expect(page.getByText('Not billed')).toBeVisible();
  const { endReason, endAt, unbilledSeconds, timeline } = await readTrip(ride);
  const timeOf = (step: string) => timeline.find(({ kind }) => kind === step)!.at;
  expect({ endReason, endAt }).toEqual({ endReason: 'no_lock', endAt: timeOf('photo_taken') });
  const waitedMs = Date.parse(timeOf('lock_unanswered')) - Date.parse(endAt!);
  expect(unbilledSeconds).toBe(Math.floor(waitedMs / 1000));
});

test('a trip that the server pauses and then ends says so', async ({ page, sandbox }) => {
  const ride = await beginRide(sandbox);
  await openApp(page, ride.rider, { at: ride.vehicle });
  await expect(page.getByText('You can park here')).toBeVisible();

  await sandbox.advance(31 * 60);
  await expect(page.getByText(/so we locked it/)).toBeVisible();
  await expect(resumeButton(page)).toBeVisible();

  await sandbox.advance(6 * 3600);
  await expectReceipt(page);
  await expect(page.getByText('The pause reached its limit, so we ended the trip.')).toBeVisible();
});

test('a declined fare shows as debt on the receipt, and then blocks reserving', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider({ testCard: 'pm_card_chargeCustomerFail' });
  const { vehicle } = await beginRide(sandbox, { rider });
  await openApp(page, rider, { at: vehicle });
  await finishTrip(page);

  await expect(page.getByRole('alert')).toContainText('We couldn’t charge');
  await button(page, 'Done').click();
  await expect(page.locator('.map-pin').first()).toBeVisible();
  await button(page, 'Nearest vehicles').click();
  await page.getByRole('listitem').first().click();
  await expect(page.getByText(/^You owe €/)).toBeVisible();
  await expect(button(page, 'Reserve')).toBeDisabled();
  await expect(button(page, 'Pay now')).toBeVisible();
});

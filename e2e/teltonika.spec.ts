import { freshVehicle, legalSpotNear } from '@scooter/sandbox/testing/ride';
import { isOnMap } from '@scooter/sandbox/testing/ride-checks';
import { expectAccessible } from './support/accessibility';
import { DESK } from './support/browser';
import { click, dialog, openOffice } from './support/office';
import { expect, test } from './support/sandbox';
import { importBox, rideWithPause, runCheck } from './support/teltonika';

test('a whole ride on a moped with a Teltonika box', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  const vehicle = await freshVehicle(rider, { hasBox: true });
  const twin = () => sandbox.sandbox<{ locked: boolean }>(`vehicles/${vehicle.id}`, {});
  await rideWithPause(
    page,
    { rider, vehicle, to: await legalSpotNear(rider, vehicle, 400) },
    {
      isLocked: async () => (await twin()).locked,
      rideTo: (place) => sandbox.setVehicle(vehicle.id, place),
    },
  );
  expect(await isOnMap(sandbox, vehicle)).toBe(true);
});

test.describe(() => {
  test.use(DESK);

  test('a box that is wired the wrong way round stays off the map until it is put right', async ({
    page,
    sandbox,
  }) => {
    const admin = await sandbox.admin();
    const vehicle = await importBox(admin);
    await sandbox.setVehicle(vehicle.id, { inverted: 'both' });
    await openOffice(page, admin, `vehicles/${vehicle.id}`);

    await click(page, 'Check');
    await click(dialog(page), 'Run check');
    await expect(dialog(page)).toContainText('Try the vehicle, and say what you find');
    await runCheck(page);
    await expect(dialog(page).getByRole('alert')).toContainText('the opposite of what you saw');
    await click(dialog(page), 'Done');
    expect(await isOnMap(sandbox, vehicle)).toBe(false);

    await sandbox.setVehicle(vehicle.id, { inverted: 'none' });
    await click(page, 'Check');
    await runCheck(page);
    await expect(dialog(page).getByRole('alert')).toContainText('Passed');
    await expect(dialog(page).locator('tbody tr')).toHaveText([
      /^BeforeLocked$/,
      /^UnlockAnswered.+Unlocked$/,
      /^LockAnswered.+Locked$/,
      /^Top caseAnswered.+top case open$/,
      /^HornAnswered.+/,
    ]);
    await expectAccessible(page);
    await click(dialog(page), 'Done');
    await expect(page.getByText('Passed its check')).toBeVisible();
    expect(await isOnMap(sandbox, vehicle)).toBe(true);
  });
});

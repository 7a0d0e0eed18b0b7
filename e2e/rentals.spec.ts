import { addDays } from '@scooter/core';
import { expectAccessible } from './support/accessibility';
import { field, openFromMenu, press, shown } from './support/account';
import { button, openApp } from './support/rider';
import { expect, test } from './support/sandbox';

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(`on a phone set to ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a rider books the days they picked, sees the refund, and cancels', async ({
      page,
      sandbox,
    }) => {
      const rider = await sandbox.rider();
      const startDate = addDays((await rider.call('GET /rental-points')).items[0].today, 10);
      const endDate = addDays(startDate, 5);
      await openApp(page, rider);
      await openFromMenu(page, 'Rental points');
      await expect(button(page, /^Lisbon/)).toBeVisible();
      await expectAccessible(page);
      await page.getByRole('radio', { name: 'Map' }).check();
      await page.locator('.map-pin[aria-label*="Paris"]').click();
      await expectAccessible(page);
      await press(page, /^Paris Bastille.*Open 09:00/);

      await page.getByRole('radio', { name: /^125cc/ }).check();
      await field(page, 'Pick-up day').fill(startDate);
      await field(page, 'Return day').fill(startDate);
      await expect(shown(page, 'The return must be after the pick-up day.')).toBeVisible();
      await field(page, 'Return day').fill(addDays(startDate, 4));
      await expect(button(page, 'Book and pay €160.00')).toBeEnabled();
      await field(page, 'Return day').fill(endDate);
      await expectAccessible(page);
      await press(page, 'Book and pay €179.00');
      await expectAccessible(page);
      await press(page, 'Pay €179.00');
      await expect(shown(page, 'Confirmed')).toBeVisible();
      expect((await rider.call('GET /long-rentals')).items).toMatchObject([
        { model: '125cc', startDate, endDate },
      ]);

      await press(page, 'Cancel booking');
      await expect(shown(page, /You get all €179\.00 back/)).toBeVisible();
      await press(page, 'Yes, cancel it');
      await expect(shown(page, '€179.00 refunded')).toBeVisible();
      await expectAccessible(page);
    });
  });
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('rental points that would overlap share a pin, which zooms in to them', async ({
    page,
    sandbox,
  }) => {
    await openApp(page, await sandbox.rider());
    await openFromMenu(page, 'Rental points');
    await page.getByRole('radio', { name: 'Map' }).check();
    const clusters = page.locator('.map-pin[aria-label*="rental points"]');
    await expect(clusters.first()).toBeVisible();
    await expect(button(page, 'Valencia Ruzafa')).toBeHidden();

    const lefts = await Promise.all(
      (await clusters.all()).map(async (pin) => (await pin.boundingBox())!.x),
    );
    await clusters.nth(lefts.indexOf(Math.min(...lefts))).click();
    await button(page, 'Valencia Ruzafa').click();
    await expect(button(page, /^Valencia Ruzafa.*Open 09:00/)).toBeVisible();
  });
});

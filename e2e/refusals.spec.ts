import type { Page } from '@playwright/test';
import type { Driver } from '@scooter/sandbox/testing/driver';
import { addCard, DECLINING_CARD } from '@scooter/sandbox/testing/money';
import { beginRide, finishRide, wholeRide } from '@scooter/sandbox/testing/ride';
import { openFromMenu, press, shown } from './support/account';
import { formats, inEachLanguage, t } from './support/languages';
import { noParkingSpot } from './support/places';
import {
  button,
  expectReceipt,
  openApp,
  returnToApp,
  slideToFinish,
  standAt,
  takeParkingPhoto,
} from './support/rider';
import { expect, test } from './support/sandbox';

const alert = (page: Page) => page.getByRole('alert');

async function openRide(page: Page, sandbox: Driver) {
  const ride = await beginRide(sandbox);
  await openApp(page, ride.rider, { at: ride.vehicle });
  return ride;
}

/** A rider in debt, whose card has just declined to pay it. */
async function declineDebt(page: Page, sandbox: Driver) {
  const rider = await sandbox.rider({ testCard: DECLINING_CARD });
  const { trip } = await wholeRide(sandbox, { rider });
  const amount = formats().money(trip.costCents, 'EUR');
  await openApp(page, rider);
  await openFromMenu(page, t('wallet.title'));
  await press(page, t('wallet.pay', { amount }));
  await expect(alert(page).first()).toBeVisible();
  return { rider, amount };
}

inEachLanguage(() => {
  test('a refusal to park goes on reaching legal ground', async ({ page, sandbox }) => {
    const { rider, vehicle } = await openRide(page, sandbox);
    await standAt(page, await noParkingSpot(rider, vehicle.cityId));
    await expect(shown(page, t('ride.trip.noParking'))).toBeVisible();
    await slideToFinish(page);
    await expect(alert(page)).toBeVisible();

    await standAt(page, vehicle);
    await expect(alert(page)).toBeHidden();
  });

  test('a refused finish does not follow the rider into the next trip', async ({
    page,
    sandbox,
  }) => {
    const ride = await openRide(page, sandbox);
    const json = { code: 'helmet_not_stored', message: 'No helmets' };
    await page.route('**/finish', (route) => route.fulfill({ status: 409, json }));
    await slideToFinish(page);
    await takeParkingPhoto(page);
    await expect(alert(page)).toHaveText(json.message);

    await finishRide(sandbox, ride);
    await expectReceipt(page);
    await beginRide(sandbox, ride);
    await returnToApp(page);
    await expect(button(page, t('ride.trip.slide'))).toBeVisible();
    await expect(alert(page)).toBeHidden();
  });

  test('“no answer” goes once the vehicle has answered', async ({ page, sandbox }) => {
    const { rider, params } = await openRide(page, sandbox);
    const json = { code: 'vehicle_no_response', message: 'No answer' };
    await page.route('**/top-case', (route) => route.fulfill({ status: 504, json }));
    await press(page, t('ride.topCase.open'));
    await expect(alert(page)).toHaveText(json.message);

    await rider.call('POST /trips/:id/pause', { params, body: {} });
    await expect(alert(page)).toBeHidden();
  });

  test('a decline, and the block on the map, go when staff waive the debt', async ({
    page,
    sandbox,
  }) => {
    const { rider, amount } = await declineDebt(page, sandbox);
    await (
      await sandbox.admin()
    ).call('POST /ops/riders/:id/waive-debt', {
      params: { id: rider.userId },
      body: { currency: 'EUR', reason: 'Goodwill' },
    });

    await expect(alert(page)).toHaveCount(0);
    await expect(page.getByText(t('map.block.debt', { amount }))).toHaveCount(0);
  });

  test('a decline goes when another card pays', async ({ page, sandbox }) => {
    const { rider } = await declineDebt(page, sandbox);
    const decline = await alert(page).first().innerText();
    const { id } = await addCard(rider, 'pm_card_visa');
    await rider.call('POST /wallet/cards/:id/default', { params: { id } });
    await returnToApp(page);

    await expect(shown(page, decline)).toHaveCount(0);
  });
});

test('“we couldn’t reach Lampo” goes once the connection is back', async ({ page, sandbox }) => {
  await openRide(page, sandbox);
  await page.route('**/top-case', (route) => route.abort());
  await press(page, 'Open the top case');

  await expect(alert(page)).toContainText('We couldn’t reach Lampo');
  await expect(alert(page)).toBeHidden();
});

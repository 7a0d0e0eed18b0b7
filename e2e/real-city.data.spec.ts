import { realDataPath } from '@scooter/sandbox/testing/real-data';
import { freshVehicle } from '@scooter/sandbox/testing/ride';
import {
  button,
  expectReceipt,
  finishTrip,
  openApp,
  openVehicle,
  startTrip,
} from './support/rider';
import { expect, test } from './support/sandbox';

const MAX_MARKERS = 150;

test.use({
  sandboxFlags: [
    [
      '--city',
      realDataPath('cities/cooltra-the-hague'),
      '--city',
      realDataPath('cities/ryde-oslo'),
    ],
    { scope: 'worker' },
  ],
});

test('a whole ride in The Hague costs €0.38 a minute', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  const { items: cities } = await sandbox.call('GET /cities');
  const { id: cityId, tariffs } = cities.find(({ name }) => /cooltra|hague/i.test(name))!;
  const vehicle = await freshVehicle(rider, { cityId });
  await openApp(page, rider, { at: vehicle });

  await openVehicle(page, vehicle);
  await expect(page.getByText('€0.38/min')).toBeVisible();
  await button(page, 'Reserve').click();
  await startTrip(page);
  await sandbox.advance(120);
  await finishTrip(page);

  const [{ startAt, endAt }] = (await rider.call('GET /trips')).items;
  const minutes = Math.ceil((Date.parse(endAt!) - Date.parse(startAt!)) / 60_000);
  await expect(page.getByText(`${minutes} min × €0.38`)).toBeVisible();
  await expectReceipt(
    page,
    `€${((tariffs.scooter.unlockFeeCents + 38 * minutes) / 100).toFixed(2)}`,
  );
});

test('Oslo’s fleet never mounts more than 150 markers, at any zoom', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  const { items: cities } = await sandbox.call('GET /cities');
  const oslo = cities.find(({ timeZone }) => timeZone === 'Europe/Oslo')!;
  const { items: fleet } = await rider.call('GET /vehicles', { query: { cityId: oslo.id } });
  expect(fleet.length).toBeGreaterThan(4000);
  await openApp(page, rider, { at: oslo.centre });
  const markers = page.locator('.maplibregl-marker');
  await expect(page.locator('.map-pin').first()).toBeAttached();

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.getByRole('region', { name: 'Map' }).focus();
  const scale = page.locator('.maplibregl-ctrl-scale');
  for (const key of '----++++++++') {
    const before = await scale.innerText();
    await page.keyboard.press(key);
    await expect(scale).not.toHaveText(before);
    expect(await markers.count()).toBeLessThanOrEqual(MAX_MARKERS);
  }
});

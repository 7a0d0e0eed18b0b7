import type { Page } from '@playwright/test';
import { setStreetStyle, STREET_CREDIT, STREET_STYLE } from './support/network';
import { openBesideVehicle } from './support/rider';
import { expect, test } from './support/sandbox';

const expectDrawn = (page: Page) =>
  expect(page.locator('.maplibregl-map')).toHaveAttribute('aria-busy', 'false');

test('the rider’s map draws a street style, with its credit', async ({ page, sandbox }) => {
  await page.route('**/style.json', (route) => route.fulfill({ json: STREET_STYLE }));
  await setStreetStyle(page, `${sandbox.url}/style.json`);
  await openBesideVehicle(page, sandbox);
  await expect(page.getByText(STREET_CREDIT)).toBeVisible();
  await expectDrawn(page);
});

test('the rider’s map is still drawn when its street style cannot be loaded', async ({
  page,
  sandbox,
}) => {
  await setStreetStyle(page, `${sandbox.url}/missing.json`);
  const refusal = page.waitForResponse('**/missing.json');
  await openBesideVehicle(page, sandbox);
  await refusal;
  await expectDrawn(page);
});

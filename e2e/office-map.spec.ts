import type { Locator } from '@playwright/test';
import { cityNamed } from '@scooter/sandbox/testing/ride';
import { setStreetStyle, STREET_CREDIT, STREET_STYLE } from './support/network';
import { fact, goTo, openOffice, OWN_DESK, row, settled } from './support/office';
import { expect, test } from './support/sandbox';

test.use(OWN_DESK);

test('the map follows a vehicle among 50,000, and a click on it opens it', async ({
  page,
  sandbox,
}) => {
  const admin = await sandbox.admin();
  const params = { id: (await cityNamed(sandbox)).id };
  const [known] = (await admin.call('GET /ops/cities/:id/fleet', { params })).items;
  const corners = (
    await admin.call('GET /cities/:id/zones', { params })
  ).zonePolygon.coordinates.flat(2);
  const middleOf = (axis: number) => {
    const degrees = corners.map((corner) => corner[axis]);
    return (Math.min(...degrees) + Math.max(...degrees)) / 2;
  };
  const middle = { lng: middleOf(0), lat: middleOf(1) };
  const crowd = Array.from({ length: 49_999 }, (_, index) => ({
    ...known,
    id: `crowd-${index}`,
    state: 'available',
    lng: middle.lng - 0.05 + (index % 250) * 0.0004,
    lat: middle.lat + 0.01 + Math.floor(index / 250) * 0.0002,
  }));
  let followed = { ...known, ...middle, state: 'available', lat: middle.lat - 0.02 };
  await page.route('**/ops/cities/*/fleet', (route) =>
    route.fulfill({ json: { items: [...crowd, followed] } }),
  );
  await openOffice(page, admin);
  await expect(fact(page, 'Available')).toHaveText('50,000 of 50,000');

  followed = { ...followed, ...middle, state: 'in_trip' };
  await expect(fact(page, 'Riding now')).toHaveText('1', { timeout: 60_000 });
  await expect(async () => {
    if (!page.url().includes(known.id)) await page.locator('canvas').click();
    await expect(page).toHaveURL(`/office/vehicles/${known.id}`, { timeout: 2000 });
  }).toPass();
});

test('one map serves page after page, with the label and size of each', async ({
  page,
  sandbox,
}) => {
  await openOffice(page, await sandbox.admin());
  await settled(page);
  const first = await page.getByLabel('Live fleet map').elementHandle();
  await goTo(page, 'Cities');
  await row(page, 'Rome').getByRole('link').click();
  const map = page.getByLabel('Zone map');
  await expect(map).toBeVisible();
  expect(await map.evaluate((canvas, earlier) => canvas === earlier, first)).toBe(true);

  const widthOf = async (part: Locator) => Math.round((await part.boundingBox())!.width);
  await page.setViewportSize({ width: 1200, height: 800 });
  await expect(async () =>
    expect(await widthOf(map)).toBe(await widthOf(page.locator('.maplibregl-map'))),
  ).toPass();
});

test('a street style is drawn with its credit', async ({ page, sandbox }) => {
  await page.route('**/style.json', (route) => route.fulfill({ json: STREET_STYLE }));
  await setStreetStyle(page, `${sandbox.url}/style.json`);
  await openOffice(page, await sandbox.admin());
  await expect(page.getByText(STREET_CREDIT)).toBeAttached();
});

test('the map is still drawn when its street style cannot be loaded', async ({ page, sandbox }) => {
  await setStreetStyle(page, `${sandbox.url}/missing.json`);
  await openOffice(page, await sandbox.admin());
  await settled(page);
  await expect(page.getByRole('group', { name: 'Show only one state' })).toBeVisible();
});

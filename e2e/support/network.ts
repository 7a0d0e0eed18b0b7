import { expect, type Page } from '@playwright/test';

/** A phone has the app installed, so only the server is out of reach when it starts offline. */
export const cutServer = (page: Page) =>
  page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );

export const expectStored = (page: Page, key: string, text: string) =>
  expect.poll(() => page.evaluate((name) => localStorage.getItem(name), key)).toContain(text);

export const STREET_CREDIT = 'Street makers';

export const STREET_STYLE = {
  version: 8,
  sources: {
    streets: {
      type: 'geojson',
      data: { type: 'Point', coordinates: [2, 41] },
      attribution: STREET_CREDIT,
    },
  },
  layers: [{ id: 'streets', type: 'circle', source: 'streets' }],
};

export async function setStreetStyle(page: Page, mapStyleUrl: string) {
  await page.route('**/app-config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, mapStyleUrl } });
  });
}

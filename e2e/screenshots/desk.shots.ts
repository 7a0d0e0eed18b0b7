import { DESK, PHONE } from '../support/browser';
import { busyOffice, openOffice, OWN_DESK, settled } from '../support/office';
import { test } from '../support/sandbox';
import { capture, isWanted, SCHEMES, type Look } from './capture';

const looksOf = (device: string, { viewport }: typeof DESK): Look[] =>
  SCHEMES.map((colorScheme) => ({ name: `${device}-${colorScheme}`, colorScheme, viewport }));

const DESK_LOOKS = looksOf('desk', DESK);

test.use(OWN_DESK);
test.skip(!DESK_LOOKS.some(isWanted));

test('back office', async ({ page, sandbox }) => {
  const screens = await busyOffice(sandbox);
  await page.goto('/office/');
  await page.getByRole('textbox').waitFor();
  await capture(page, 'office-sign-in', DESK_LOOKS);

  await page.goto('about:blank');
  await openOffice(page, await sandbox.admin());
  for (const [name, path] of Object.entries(screens)) {
    await page.goto(`/office/${path}`);
    await settled(page);
    await capture(page, `office-${name}`, DESK_LOOKS);
  }
});

test('web pages', async ({ page }) => {
  const looks = [...DESK_LOOKS, ...looksOf('desk-narrow', PHONE)];
  await page.goto('/');
  await page.frameLocator('iframe').getByText('Get started').waitFor();
  await capture(page, 'sandbox', looks);
  for (const name of ['terms', 'delete-account']) {
    await page.goto(`/${name}`);
    await capture(page, name, looks);
  }
});

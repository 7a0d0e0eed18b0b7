import { readFile } from 'node:fs/promises';
import { beginRide } from '@scooter/sandbox/testing/ride';
import { expectAccessible } from './support/accessibility';
import { field, openFromMenu, press, publishTerms, shown, storedText } from './support/account';
import { cutServer } from './support/network';
import { button, openApp, openBesideVehicle, openVehicle } from './support/rider';
import { expect, test } from './support/sandbox';

test('check 12: deleting the account during a trip is refused with "End your trip first"', async ({
  page,
  sandbox,
}) => {
  const { rider, params } = await beginRide(sandbox);
  await openApp(page, rider);
  await expect(page.getByText('Slide to finish')).toBeVisible();
  await openFromMenu(page, 'Profile');
  await press(page, 'Delete account');
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');

  await expect(page.getByRole('alert')).toHaveText('End your trip first');
  await expectAccessible(page);
  expect((await rider.call('GET /trips/:id', { params })).state).toBe('riding');
});

test('deleting warns of unspent credit, and leaves nothing of the rider on the phone', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  const staff = await sandbox.admin();
  await staff.call('POST /ops/riders/:id/goodwill', {
    params: { id: rider.userId },
    body: { amountCents: 750, currency: 'EUR', reason: 'A flat tyre' },
  });
  await openApp(page, rider);
  await expect.poll(() => storedText(page)).toContain(rider.userId);
  await openFromMenu(page, 'Profile');
  await press(page, 'Delete account');
  await expect(shown(page, 'You will lose €7.50 of unspent credit.')).toBeVisible();
  await press(page, 'Delete my account');
  await expectAccessible(page);
  await press(page, 'Delete for good');

  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(`${rider.userId}|${rider.token}`);
  expect((await rider.send('GET /me')).status).toBe(401);
});

test('signing out ends the token, and clears what was saved of the rider', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  await openApp(page, rider);
  await expect.poll(() => storedText(page)).toContain(rider.userId);
  await openFromMenu(page, 'Profile');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(button(page, 'Get started')).toBeVisible();
  await expect.poll(async () => (await rider.send('GET /me')).status).toBe(401);
  await page.reload();
  await expect(button(page, 'Get started')).toBeVisible();
  expect(await storedText(page)).not.toContain(rider.userId);
});

test('signing out in one tab signs the others out too', async ({ page, context, sandbox }) => {
  await openApp(page, await sandbox.rider());
  await openFromMenu(page, 'Profile');
  const other = await context.newPage();
  await other.goto('/app/');
  await openFromMenu(other, 'Profile');
  // No refusal from the server may be what tells it.
  await cutServer(other);
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(button(other, 'Get started')).toBeVisible();
});

test('a 401 returns to Welcome, which says why', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  await openApp(page, rider);
  await expect(button(page, 'Menu')).toBeVisible();
  await rider.call('POST /auth/sign-out');

  await expect(shown(page, /^Your session has ended/)).toBeVisible();
  await expect(button(page, 'Get started')).toBeVisible();
});

test('changes to the name, notifications and language are saved and shown', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  await openApp(page, rider);
  await press(page, 'Menu');
  await expectAccessible(page);
  await press(page, 'Profile');
  await press(page, 'Personal data');
  await field(page, 'Full name').fill('Núria Puig');
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(button(page, 'Licence Pending')).toBeVisible();

  await page.getByRole('switch', { name: 'Offers' }).press('Space');
  await expect(page.getByRole('switch', { name: 'Offers' })).toBeChecked();
  await expect(shown(page, /^We’ll check your new details/)).toBeHidden();
  await expectAccessible(page);
  await press(page, 'Language English');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expectAccessible(page);
  await press(page, 'Atrás');

  await expect(page.getByRole('heading', { name: 'Perfil' })).toBeVisible();
  await expect
    .poll(() => rider.call('GET /me'))
    .toMatchObject({
      licence: { newDetails: { name: 'Núria Puig' } },
      notificationsOn: true,
      language: 'es',
    });
});

test('the chosen city is remembered', async ({ page, sandbox }) => {
  await openApp(page, await sandbox.rider());
  await openFromMenu(page, 'City');
  await expect(page.getByRole('radio', { name: /^Barcelona.*€0\.33.*€0\.22/ })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Rome' }).click();
  await page.reload();
  await press(page, 'Menu');
  await expect(button(page, 'City Rome')).toBeVisible();
});

test('the rider downloads their data as a file', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  const { email, licence } = await rider.call('GET /me');
  await openApp(page, rider);
  await openFromMenu(page, 'Profile');
  const downloading = page.waitForEvent('download');
  await press(page, 'Download my data');

  const download = await downloading;
  const data = JSON.stringify(JSON.parse(await readFile(await download.path(), 'utf8')));
  expect(download.suggestedFilename()).toBe('lampo-my-data.json');
  expect(data).toContain(email);
  expect(data).toContain(licence!.number);
});

test('changed terms are shown, and accepted again', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  const { version } = await publishTerms(sandbox);
  await openApp(page, rider);
  await openFromMenu(page, 'Profile');
  await press(page, 'Terms of use To accept');
  await expect(page.frameLocator('iframe').getByText('No wheelies.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Accept the terms');

  await expect(button(page, 'Terms of use')).toBeVisible();
  expect((await rider.call('GET /me')).acceptedTermsVersion).toBe(version);
});

test('with the server out of reach the saved profile shows, and nothing tapped is sent later', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  const { name } = await rider.call('GET /me');
  const notifications = page.getByRole('switch', { name: 'Offers' });
  await openApp(page, rider);
  await expect.poll(() => storedText(page)).toContain(rider.userId);
  await cutServer(page);
  await page.reload();

  await openFromMenu(page, 'Profile');
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(shown(page, name!)).toBeVisible();
  await expect(notifications).toBeDisabled();
  await notifications.click({ force: true });
  await expectAccessible(page);

  await page.unrouteAll();
  await expect(notifications).toBeEnabled();
  await expect(notifications).not.toBeChecked();
  expect((await rider.call('GET /me')).notificationsOn).toBe(false);
});

test('a server too slow to answer counts as offline, until it answers again', async ({
  page,
  sandbox,
}) => {
  await openApp(page, await sandbox.rider());
  await expect(button(page, 'Menu')).toBeVisible();
  await page.route('**/*', () => undefined);
  await openFromMenu(page, 'Profile');
  await expect(shown(page, 'Offline')).toBeVisible();

  await page.unrouteAll();
  await expect(shown(page, 'Offline')).toBeHidden();
});

test('a save whose answer is lost shows the failure and keeps what was typed', async ({
  context,
  page,
  sandbox,
}) => {
  await openApp(page, await sandbox.rider());
  await openFromMenu(page, 'Profile');
  await press(page, 'Personal data');
  await field(page, 'Full name').fill('Núria Puig');
  await page.route(/\/me(\?|$)/, (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.fallback(),
  );
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('couldn’t reach Lampo');
  await page.unrouteAll();
  await expect(button(page, 'Save')).toBeEnabled();

  await context.setOffline(true);
  await expect(button(page, 'Save')).toBeDisabled();
  await context.setOffline(false);
  await press(page, 'Save');
  await expect(button(page, 'Licence Pending')).toBeVisible();
});

test('a refusal over changed terms is gone once they are accepted', async ({ page, sandbox }) => {
  const { vehicle } = await openBesideVehicle(page, sandbox);
  await openVehicle(page, vehicle);
  await page.route('**/reservations', async (route) => {
    await publishTerms(sandbox);
    await route.continue();
  });
  await press(page, 'Reserve');
  await press(page, 'Read terms');
  await press(page, 'Accept the terms');

  await expect(button(page, 'Reserve')).toBeEnabled();
  await expect(page.getByText('Accept the current terms first')).toHaveCount(0);
});

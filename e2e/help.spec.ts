import type { Page } from '@playwright/test';
import { beginRide, freshVehicle, reserve, wholeRide } from '@scooter/sandbox/testing/ride';
import { expectAccessible } from './support/accessibility';
import { openFromMenu, press, shown } from './support/account';
import { inEachLanguage, t } from './support/languages';
import { cutServer, expectStored } from './support/network';
import { button, openApp, openVehicle, slide, slideToFinish } from './support/rider';
import { expect, test } from './support/sandbox';

const helpTitle = (page: Page) => page.getByRole('heading', { name: t('help.title'), exact: true });

/** What a row hands to the dialler or the mail app. */
async function urlOpenedBy(page: Page, title: string) {
  await page.evaluate(`navigation.addEventListener('navigate', (event) => {
    window.opened = event.destination.url;
    event.preventDefault();
  }, { once: true });
  window.open = (url) => { window.opened = url; }; 0`);
  await page.getByRole('button', { name: title }).click();
  return new URL(await page.evaluate<string>('window.opened'));
}

inEachLanguage(() => {
  test('Help names the live trip, and works after a start with no connection', async ({
    page,
    sandbox,
  }) => {
    const { rider, vehicle, trip } = await beginRide(sandbox);
    await openApp(page, rider, { at: vehicle });
    await expectStored(page, 'lampo.cache', 'insurerName');
    await expectStored(page, 'lampo.cache', trip.id);
    await cutServer(page);
    await page.reload();
    await press(page, t('help.title'));

    await expect(page.getByText('Example Insurance')).toBeVisible();
    const mail = await urlOpenedBy(page, t('help.write'));
    expect(mail.pathname).toBe('support@lampo.example');
    expect(mail.searchParams.get('subject')).toContain(vehicle.plate);
    expect(mail.searchParams.get('body')).toContain(trip.id);
    expect((await urlOpenedBy(page, t('help.call'))).href).toBe('tel:+442079460100');
    const emergency = t('help.accident.emergencyTitle', { number: '112' });
    expect((await urlOpenedBy(page, emergency)).href).toBe('tel:112');
  });

  test('“contact support” in the server’s refusal opens Help', async ({ page, sandbox }) => {
    const rider = await sandbox.rider();
    const vehicle = await freshVehicle(rider);
    await openApp(page, rider, { at: vehicle });
    await openVehicle(page, vehicle);
    const block = { params: { id: rider.userId }, body: { reason: 'Fraud' } };
    await (await sandbox.admin()).call('POST /ops/riders/:id/block', block);
    await press(page, t('map.reserve'));

    await page.getByRole('alert').getByRole('link').click();
    await expect(helpTitle(page)).toBeVisible();
  });

  test('a phone’s notch and home bar leave every control tappable', async ({ page, sandbox }) => {
    await page.goto('/app/');
    await press(page, t('signUp.welcome.start'));
    await expect(shown(page, t('signUp.contact.email')).first()).toBeVisible();

    await openApp(page, await sandbox.rider());
    await page.getByRole('radio', { name: t('map.filter.bike') }).click();
    expect((await button(page, t('map.menu')).boundingBox())!.y).toBeGreaterThan(47);
    await openFromMenu(page, t('help.title'));
    await expect(helpTitle(page)).toBeVisible();
  });
});

test('every screen of a ride leads to Help, and back', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  const { vehicle } = await reserve(rider);
  await openApp(page, rider, { at: vehicle });
  async function visitHelp(subject: RegExp) {
    await press(page, 'Help');
    await expect(shown(page, subject)).toBeVisible();
    await press(page, 'Close');
  }

  await visitHelp(/^Reservation of /);
  await slide(page, 'Slide to start');
  await expect(button(page, 'START')).toBeVisible();
  await visitHelp(/^Trip on /);
  await press(page, 'START');
  await slideToFinish(page);
  await expect(button(page, 'Take the parking photo')).toBeVisible();
  await visitHelp(/^Trip on /);
});

test('Help from an old receipt names that trip, not the live one', async ({ page, sandbox }) => {
  const past = await wholeRide(sandbox);
  const { rider, vehicle } = await beginRide(sandbox, { rider: past.rider });
  await openApp(page, rider, { at: vehicle });
  await expect(button(page, 'Slide to finish')).toBeVisible();
  await openFromMenu(page, 'Trip history');
  await page.getByRole('button', { name: past.vehicle.plate }).click();
  await expect(page.getByRole('group', { name: /^Total/ })).toBeVisible();
  await press(page, 'Help');

  await expectAccessible(page);
  const mail = await urlOpenedBy(page, 'Write to support');
  expect(mail.searchParams.get('body')).toContain(past.trip.id);
});

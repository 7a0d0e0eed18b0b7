import { addDays, utcDateOf } from '@scooter/core';
import { showLicence } from '@scooter/sandbox/testing/accounts';
import { cityNamed } from '@scooter/sandbox/testing/ride';
import { newEmail, newLicenceNumber } from '../support/account';
import { cutServer } from '../support/network';
import { openApp, standAt } from '../support/rider';
import { tour } from './tour';

tour('sign-up', async ({ app, page, sandbox }) => {
  const email = newEmail();
  await page.context().grantPermissions(['camera', 'geolocation']);
  await standAt(page, (await cityNamed(sandbox)).centre);
  await page.goto('/app/');
  await app.shot('sign-up-welcome', 'signUp.welcome.headline');
  await app.press('signUp.welcome.start');
  await app.press('common.continue');
  await app.shot('sign-up-contact-refused', 'signUp.contact.badEmail');
  await app.fill('signUp.contact.email', email);
  await app.press('common.continue');
  await app.shot('sign-up-code', 'signUp.code.sentTo');
  await app.fill('signUp.code.label', await sandbox.codeSentTo(email));
  await app.press('common.continue');

  await app.fill('signUp.details.name', 'Ada Riera');
  await app.fill('signUp.details.birthDate', addDays(utcDateOf(await sandbox.now()), -6000));
  await app.press('common.continue');
  await app.shot('sign-up-minor', 'signUp.details.minor');
  await app.fill('signUp.details.birthDate', '1994-03-01');
  await app.shot('sign-up-details');
  await page.getByRole('checkbox').check();
  await app.press('common.continue');

  await app.shot('licence-form', 'licence.intro');
  await app.press('licence.front.take');
  await app.shot('licence-camera', 'licence.cameraHint');
  await app.confirm('licence.front.take');
  await app.confirm('licence.back.take');
  await app.fill('licence.number', newLicenceNumber());
  await app.fill('licence.expiry', '2040-06-30');
  await page.getByRole('checkbox', { name: 'B', exact: true }).check();
  await app.press('licence.send');
  await app.shot('licence-pending', 'licence.pending.next');
  await app.press('common.continue');
  await app.shot('sign-up-add-card', 'wallet.addCard.nothingNow');
  await app.press('common.later');
  await app.shot('map-licence-pending', 'map.block.pending');

  const staff = await sandbox.admin();
  for (const { id } of (await staff.call('GET /ops/licences')).items) {
    const body = { reason: 'The back is blurred' };
    await staff.call('POST /ops/licences/:id/reject', { params: { id }, body });
  }
  await app.press('map.fix.rejected');
  await app.shot('licence-rejected', 'licence.rejected.next');
});

tour('profile', async ({ app, page, sandbox }) => {
  await openApp(page, await sandbox.rider());
  await app.shot('map-location-denied', 'map.block.location');
  await app.press('map.menu');
  await app.shot('menu', 'wallet.title');
  await app.open('account.city.title');
  await app.shot('menu-city', 'account.city.title');
  await app.press('common.back');
  await app.goTo('account.profile.title');
  await app.shot('profile', 'account.personal.title');

  for (const [name, row] of [
    ['profile-personal-data', 'account.personal.title'],
    ['licence-approved', 'licence.title'],
    ['profile-language', 'account.profile.language'],
    ['profile-terms', 'account.terms.title'],
  ] as const) {
    await app.open(row);
    await page.waitForLoadState('load');
    await app.shot(name);
    await app.press('common.back');
  }
  await app.press('account.deletion.title');
  await app.shot('profile-deletion', 'account.deletion.intro');
  await app.press('account.deletion.action');
  await app.shot('profile-deletion-question', 'account.deletion.question');
});

tour('account changes', async ({ app, page, sandbox }) => {
  const rider = await sandbox.rider({ name: 'Ada Riera' });
  await showLicence(sandbox, rider, { expiry: addDays(utcDateOf(await sandbox.now()), 20) });
  await openApp(page, rider);
  await app.goTo('account.profile.title');
  await app.open('licence.title');
  await app.shot('licence-expiring', 'licence.expiring.next');
  await app.press('common.back');
  await rider.call('PATCH /me', { body: { name: 'Ada Vidal' } });
  await page.reload();
  await app.goTo('account.profile.title');
  await app.text('licence.pending.name').waitFor();
  await app.open('account.personal.title');
  await app.shot('profile-details-in-review', 'licence.detailsPending');
  await app.open('signUp.contact.phone');
  await app.shot('profile-new-number', 'account.contact.intro');
});

tour('changed terms', async ({ app, page, sandbox }) => {
  const [rider, staff] = await Promise.all([sandbox.rider(), sandbox.admin()]);
  const [{ texts }] = (await staff.call('GET /ops/terms')).items;
  await staff.call('POST /ops/terms', { body: { texts } });
  await openApp(page, rider, { at: (await cityNamed(sandbox)).centre });
  await app.press('map.fix.terms');
  await page.frameLocator('iframe').getByRole('heading').first().waitFor();
  await app.shot('terms-changed');
});

tour('lists', async ({ app, page, sandbox }) => {
  const isHistory = ({ pathname }: URL) => pathname === '/trips';
  const rider = await sandbox.rider();
  const body = { amountCents: 117_823, currency: 'EUR', reason: 'A long balance' } as const;
  const admin = await sandbox.admin();
  await admin.call('POST /ops/riders/:id/goodwill', { params: { id: rider.userId }, body });
  await openApp(page, rider);
  await page.route(isHistory, () => undefined);
  await app.goTo('receipt.history.title');
  await app.shot('list-loading', 'receipt.history.title');
  await page.route(isHistory, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited', message: 'Too many requests.' } }),
  );
  await page.reload();
  await app.goTo('receipt.history.title');
  await app.shot('list-error', 'common.couldNotLoad');
  await page.unrouteAll();
  await app.press('common.retry');
  await app.shot('history-empty', 'receipt.history.emptyTitle');
  await app.press('common.back');

  await cutServer(page);
  await app.shot('map-offline', 'map.noConnectionHint');
  await app.goTo('rentals.bookings');
  await app.shot('list-offline', 'common.noConnection');
  await app.press('common.back');
  await app.goTo('wallet.title');
  await app.shot('wallet-offline', 'common.loadsWhenOnline');
});

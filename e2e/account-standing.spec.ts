import { addDays, utcDateOf } from '@scooter/core';
import { showLicence, signIn as signInByApi } from '@scooter/sandbox/testing/accounts';
import { wholeRide } from '@scooter/sandbox/testing/ride';
import { expectAccessible } from './support/accessibility';
import { field, fillDetails, openFromMenu, press, publishTerms, shown } from './support/account';
import { formats, inEachLanguage, refusalText, t } from './support/languages';
import { button, openApp, openBesideVehicle, openVehicle } from './support/rider';
import { expect, test } from './support/sandbox';

const DAY_MS = 86_400_000;

inEachLanguage((language) => {
  test('terms that change while on screen are shown before they can be accepted', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider();
    const terms = page.frameLocator('iframe');
    await publishTerms(sandbox, 'No wheelies.');
    await openApp(page, rider);
    await press(page, t('map.fix.terms'));
    await expect(terms.getByText('No wheelies.')).toBeVisible();
    const { version } = await publishTerms(sandbox, 'No passengers.');
    await press(page, t('account.terms.accept'));

    await expect(page.getByRole('alert')).toHaveText(refusalText('terms_changed'));
    await expect(terms.getByText('No passengers.')).toBeVisible();
    expect((await rider.call('GET /me')).acceptedTermsVersion).toBe(version - 2);
    await press(page, t('account.terms.accept'));
    await expect.poll(() => rider.call('GET /me')).toMatchObject({ acceptedTermsVersion: version });
  });

  test('terms that change during sign-up take the tick back, and keep the form', async ({
    page,
    sandbox,
  }) => {
    const rider = await signInByApi(sandbox);
    const tick = page.getByRole('checkbox', { name: t('signUp.details.accept') });
    await openApp(page, rider);
    await fillDetails(page);
    await press(page, t('signUp.details.readTerms'));
    await expect(page.frameLocator('iframe').getByRole('main')).toBeVisible();
    const { version } = await publishTerms(sandbox);
    await press(page, t('common.back'));
    await press(page, t('common.continue'));

    await expect(shown(page, refusalText('terms_changed'))).toBeVisible();
    await expect(tick).not.toBeChecked();
    await tick.check();
    await press(page, t('common.continue'));
    await expect
      .poll(() => rider.call('GET /me'))
      .toMatchObject({
        name: 'Ada Riera',
        acceptedTermsVersion: version,
        language,
        hasOwnLanguage: true,
      });
  });

  test('a blocked rider who deletes the account and signs up again is still blocked', async ({
    page,
    sandbox,
  }) => {
    const [before, again, staff] = await Promise.all([
      sandbox.rider(),
      sandbox.rider(),
      sandbox.admin(),
    ]);
    const { licence } = await before.call('GET /me');
    await staff.call('POST /ops/riders/:id/block', {
      params: { id: before.userId },
      body: { reason: 'Fraud' },
    });
    await before.call('DELETE /me');
    await showLicence(sandbox, again, { number: licence!.number });

    const { vehicle } = await openBesideVehicle(page, sandbox, again);
    await openVehicle(page, vehicle);
    await press(page, t('map.reserve'));
    await expect(page.getByRole('alert')).toHaveText(refusalText('account_blocked'));
  });

  test('a licence near its expiry says so, and is expired from the city’s midnight', async ({
    page,
    sandbox,
  }) => {
    // From 23:00 in UTC it is tomorrow in the demo cities, in winter too.
    const now = (await sandbox.now()).getTime();
    const today = utcDateOf(new Date(now + DAY_MS / 24));
    const rider = await sandbox.rider();
    await showLicence(sandbox, rider, { expiry: addDays(today, 1) });
    await openApp(page, rider);
    await openFromMenu(page, `${t('licence.title')} ${t('licence.expiring.name')}`);
    const date = formats().calendarDate(addDays(today, 1));
    await expect(shown(page, t('licence.expiring.next', { date }))).toBeVisible();

    await sandbox.advance(Math.ceil((Date.parse(`${addDays(today, 1)}T23:00Z`) - now) / 1000));
    await page.reload();
    await expect(shown(page, t('map.block.expired'))).toBeVisible();
  });

  test('deleting warns that an open dispute would be closed', async ({ page, sandbox }) => {
    const { rider, params } = await wholeRide(sandbox);
    await rider.call('POST /trips/:id/dispute', { params, body: { reason: 'Too much' } });
    await openApp(page, rider);
    await openFromMenu(page, t('account.profile.title'));
    await press(page, t('account.deletion.title'));

    await expect(shown(page, t('account.deletion.losesDispute'))).toBeVisible();
  });

  test('a minor who is refused at sign-up deletes their email', async ({ page, sandbox }) => {
    const rider = await signInByApi(sandbox);
    await openApp(page, rider);
    await fillDetails(page);
    await field(page, t('signUp.details.birthDate')).fill(
      addDays(utcDateOf(await sandbox.now()), -16 * 365),
    );
    await press(page, t('common.continue'));
    await expect(shown(page, t('signUp.details.minor'))).toBeInViewport();
    await expectAccessible(page);
    await button(page, t('account.deletion.title')).click();
    await press(page, t('account.deletion.action'));
    await press(page, t('account.deletion.confirm'));

    await expect(shown(page, t('signUp.welcome.deleted'))).toBeVisible();
    expect((await rider.send('GET /me')).status).toBe(401);
  });
});

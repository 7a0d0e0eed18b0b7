import { LANGUAGES } from '@scooter/core';
import { expectAccessible } from './support/accessibility';
import { field, newEmail, openFromMenu, press, shown, signIn } from './support/account';
import { formats, inEachLanguage, t } from './support/languages';
import { button, openApp } from './support/rider';
import { expect, test } from './support/sandbox';

inEachLanguage((language) => {
  const other = LANGUAGES[(LANGUAGES.indexOf(language) + 1) % LANGUAGES.length]!;

  test('the account keeps its language on a phone that is set to another', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider();
    const { email } = await rider.call('PATCH /me', { body: { language: other } });
    await page.goto('/app/');
    await signIn(page, sandbox, email!);

    await expect(shown(page, t('map.block.location', { lng: other }))).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', other);
    expect((await rider.call('GET /me')).language).toBe(other);
  });

  test('a language that is chosen before signing in becomes the account’s', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider();
    const { email } = await rider.call('PATCH /me', { body: { language: other } });
    await page.goto('/app/');
    await page.getByRole('radio').nth(LANGUAGES.indexOf(language)).click();
    await signIn(page, sandbox, email!);

    await expect.poll(() => rider.call('GET /me')).toMatchObject({ language });
    await expect(page.locator('html')).toHaveAttribute('lang', language);
  });

  test('the email changes with a code', async ({ page, sandbox }) => {
    const [rider, email] = [await sandbox.rider(), newEmail()];
    await openApp(page, rider);
    await openFromMenu(page, t('account.profile.title'));
    await press(page, t('account.personal.title'));
    await press(page, new RegExp(`^${t('signUp.contact.email')}`));
    await field(page, t('signUp.contact.email')).fill(email);
    await expectAccessible(page);
    await press(page, t('common.continue'));
    await expect(field(page, t('signUp.code.label'))).toBeVisible();
    await field(page, t('signUp.code.label')).fill(await sandbox.codeSentTo(email));
    await press(page, t('common.continue'));

    await expect(button(page, new RegExp(email))).toBeVisible();
    expect((await rider.call('GET /me')).email).toBe(email);
  });

  test('a new name waits for review, and the approved one stands meanwhile', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider({ name: 'Ana Roca' });
    const born = formats().calendarDate('1990-01-01');
    await openApp(page, rider);
    await openFromMenu(page, t('account.profile.title'));
    await press(page, t('account.personal.title'));
    await field(page, t('signUp.details.name')).fill('Ana Vidal');
    await press(page, t('common.save'));
    await expect(shown(page, 'Ana Roca')).toBeVisible();
    await press(page, `${t('licence.title')} ${t('licence.pending.name')}`);
    await expect(
      shown(
        page,
        t('licence.detailsPending', {
          wanted: `Ana Vidal, ${born}`,
          standing: `Ana Roca, ${born}`,
        }),
      ),
    ).toBeVisible();

    const params = (await rider.call('GET /me')).licence!;
    await (await sandbox.admin()).call('POST /ops/licences/:id/approve', { params });
    await press(page, t('common.back'));
    await expect(shown(page, 'Ana Vidal')).toBeVisible();
  });

  test('trip alerts and offers have a switch each', async ({ page, sandbox }) => {
    const rider = await sandbox.rider();
    await openApp(page, rider);
    await openFromMenu(page, t('account.profile.title'));
    await page
      .getByRole('switch', { name: t('account.profile.tripAlerts'), checked: true })
      .click();
    await page.getByRole('switch', { name: t('account.profile.offers'), checked: false }).click();

    await expect
      .poll(() => rider.call('GET /me'))
      .toMatchObject({ tripAlertsOn: false, notificationsOn: true });
  });

  test('an offer has the rider’s language, is redeemed by a tap, and then leaves the list', async ({
    page,
    sandbox,
  }) => {
    const offer = button(page, /WELCOME5/);
    const titles = {
      en: 'first rides',
      es: 'primeros viajes',
      fr: 'premiers trajets',
      it: 'prime corse',
    };
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, await sandbox.rider());
    await openFromMenu(page, t('wallet.offers.title'));
    await expect(offer).toContainText(titles[language]);
    await offer.click();

    const amount = formats().money(500, 'EUR');
    await expect(shown(page, t('wallet.offers.redeemed', { amount }))).toBeInViewport();
    await expect(offer).toBeHidden();
  });

  test('each menu entry opens a screen of the same name', async ({ page, sandbox }) => {
    await openApp(page, await sandbox.rider());
    for (const key of [
      'wallet.title',
      'receipt.history.title',
      'wallet.offers.title',
      'rentals.title',
      'rentals.bookings',
      'account.profile.title',
    ]) {
      await openFromMenu(page, t(key));
      await expect(page.getByRole('heading').first()).toHaveText(t(key));
      await press(page, t('common.back'));
    }
  });
});

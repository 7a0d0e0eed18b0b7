import { licenceForm, signIn } from '@scooter/sandbox/testing/accounts';
import { beginRide, wholeRide } from '@scooter/sandbox/testing/ride';
import { expectAccessible } from './support/accessibility';
import { openFromMenu, press, shown } from './support/account';
import { inEachLanguage, refusalText, t } from './support/languages';
import { button, openApp } from './support/rider';
import { expect } from './support/sandbox';
import {
  AUTHENTICATING_CARD,
  buy,
  DECLINING_CARD,
  euros,
  expectCredit,
  giveCredit,
  onCard,
  openWallet,
  PACK,
  PASS,
  pay,
  saying,
  stripeReturns,
  test,
} from './support/wallet';

inEachLanguage(() => {
  test('a pass bought in an outage, and again after a restart, is charged once', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider();
    await page.setViewportSize({ width: 375, height: 667 });
    await openWallet(page, rider);
    await sandbox.setStripe({ outage: true });
    await button(page, PASS).evaluate((tile) => tile.scrollIntoView());
    await buy(page, PASS);
    await expect(saying(page, t('wallet.open.pending'))).toBeInViewport({ ratio: 1 });

    await page.reload();
    await openFromMenu(page, t('wallet.title'));
    await press(page, PASS);
    await expect(shown(page, t('wallet.open.resumes'))).toBeVisible();
    await pay(page, 2900);
    await expect(button(page, t('wallet.open.cancel'))).toHaveCount(1);
    await press(page, t('common.back'));
    await stripeReturns(sandbox);

    await expect(shown(page, t('wallet.paid.pass'))).toBeVisible();
    expect(await onCard(rider)).toEqual([-2900]);
  });

  test('backing out of a pass’s 3-D Secure leaves the credit, and buying again resumes it', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider({ testCard: AUTHENTICATING_CARD });
    await giveCredit(sandbox, rider, 2500);
    await openWallet(page, rider);
    await buy(page, PASS);
    await expect(button(page, t('testBank.approve'))).toBeVisible();
    await press(page, t('common.cancel'));
    await expect(button(page, t('wallet.open.confirm'))).toBeVisible();
    await expectCredit(page, 2500);

    await buy(page, PASS);
    await press(page, t('testBank.approve'));
    await expect(shown(page, t('wallet.paid.pass'))).toBeVisible();
    await expectCredit(page, 0);
    expect(await onCard(rider)).toEqual([-400]);
  });

  test('the credit of a pass that was never confirmed pays the next fare', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider({ testCard: AUTHENTICATING_CARD });
    await giveCredit(sandbox, rider, 2500);
    await rider.call('POST /passes', { body: { durationHours: 24 } });
    await wholeRide(sandbox, { rider });
    await openWallet(page, rider);

    await expectCredit(page, 2384);
    await expect(shown(page, t('wallet.ended.credit_spent'))).toBeVisible();
    await expectAccessible(page);
  });

  test('after a pack’s answer is lost, the same pack can be bought on purpose', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider();
    await openWallet(page, rider);
    await page.route('**/purchase', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await buy(page, PACK);
    await expect(shown(page, t('wallet.paid.pack'))).toBeVisible();
    await expect(shown(page, t('wallet.mayHavePaid'))).toBeHidden();

    await buy(page, PACK);
    await expectCredit(page, 2200);
    expect(await onCard(rider)).toEqual([-1000, -1000]);
  });

  test('a pass is not sold while the licence is pending', async ({ page, sandbox }) => {
    const rider = await signIn(sandbox);
    const body = { name: 'Ada Riera', birthDate: '1990-01-01', acceptTerms: true };
    await rider.call('PATCH /me', { body });
    await rider.call('POST /me/licence', { body: await licenceForm() });
    await giveCredit(sandbox, rider, 3000);
    await openWallet(page, rider);
    await press(page, PASS);

    await expect(page.getByRole('dialog')).toContainText(t('map.block.pending'));
    await expect(button(page, t('wallet.pay', { amount: euros(2900) }))).toBeDisabled();
  });

  test('a blocked rider is refused a pass, in view of a wallet that is scrolled down', async ({
    page,
    sandbox,
  }) => {
    const [rider, admin] = [await sandbox.rider(), await sandbox.admin()];
    for (let rows = 0; rows < 8; rows++) await giveCredit(sandbox, rider, 1);
    const block = { params: { id: rider.userId }, body: { reason: 'Reckless riding' } };
    await admin.call('POST /ops/riders/:id/block', block);
    await openWallet(page, rider);
    await button(page, PASS).evaluate((tile) => tile.scrollIntoView());
    await buy(page, PASS);

    await expect(page.getByRole('alert')).toHaveText(refusalText('account_blocked'));
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
    expect(await onCard(rider)).toEqual([]);
  });

  test('a pending pass has lapsed when Stripe returns after 5 hours', async ({ page, sandbox }) => {
    const rider = await sandbox.rider();
    await sandbox.setStripe({ outage: true });
    await rider.call('POST /passes', { body: { durationHours: 24 } });
    await sandbox.advance(5 * 3600);
    await stripeReturns(sandbox);
    await openApp(page, rider);

    await expect(shown(page, t('wallet.ended.lapsed'))).toBeInViewport();
    await press(page, t('common.close'));
    await expect(shown(page, t('wallet.ended.lapsed'))).toBeHidden();
    await expect.poll(async () => (await rider.call('GET /purchases')).items).toEqual([]);
    expect((await rider.call('GET /wallet')).activePass).toBeNull();
  });

  test('a pending pack that is declined later says so, even during a trip', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider({ testCard: DECLINING_CARD });
    const { vehicle } = await beginRide(sandbox, { rider });
    await sandbox.setStripe({ outage: true });
    const [pack] = (await rider.call('GET /packs')).items;
    await rider.call('POST /packs/:id/purchase', { params: { id: pack!.id } });
    await openApp(page, rider, { at: vehicle });
    await expect(button(page, t('ride.trip.slide'))).toBeVisible();
    await stripeReturns(sandbox);

    await expect(shown(page, t('wallet.ended.declined'))).toBeInViewport({ ratio: 1 });
    await expect(button(page, t('ride.trip.slide'))).toBeInViewport();
  });

  test('a charge that goes through after cancelling is returned, and shows so', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider();
    await openWallet(page, rider);
    await sandbox.setStripe({ silent: true });
    await buy(page, PACK);
    await press(page, t('wallet.open.cancel'));
    await expect(shown(page, t('wallet.open.cancelled'))).toBeVisible();
    await stripeReturns(sandbox);
    await page.reload();
    await openFromMenu(page, t('wallet.title'));

    const amount = euros(1000);
    await expect(shown(page, t('wallet.ended.returned', { amount }))).toBeVisible();
    await expect(saying(page, t('wallet.history.toCard', { amount }))).toBeVisible();
    await expectCredit(page, 0);
    expect(await onCard(rider)).toEqual([1000, -1000]);
  });
});

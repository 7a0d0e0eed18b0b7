import { showLicence, signIn } from '@scooter/sandbox/testing/accounts';
import { newStay, pointForm } from '@scooter/sandbox/testing/rentals';
import { field, newLicenceNumber, press, publishTerms, shown } from './support/account';
import { formats, inEachLanguage, refusalText, t } from './support/languages';
import { bookAndPay, fillBookingForm, pressBook } from './support/rentals';
import { button, openApp } from './support/rider';
import { expect, ownServer } from './support/sandbox';
import {
  AUTHENTICATING_CARD,
  DECLINING_CARD,
  euros,
  pay,
  stripeReturns,
  test,
} from './support/wallet';

// These tests add points and publish terms, so they have a server that no other file has used.
test.use({ sandboxFlags: ownServer(), viewport: { width: 375, height: 667 } });

async function openForm(page, sandbox, { rider, stock }: { rider?; stock?: number } = {}) {
  rider ??= await sandbox.rider();
  const stay = await newStay(sandbox, { stock });
  await openApp(page, rider);
  await fillBookingForm(page, rider, stay);
  return { rider, stay };
}

const bookingsOf = async (rider) => (await rider.call('GET /long-rentals')).items;
const alertOn = (page) => page.getByRole('alert').filter({ visible: true });

inEachLanguage(() => {
  test('on a small phone, the dates and terms are seen before paying', async ({
    page,
    sandbox,
  }) => {
    const { rider, stay } = await openForm(page, sandbox);
    await pressBook(page, 16_000);

    const dialog = page.getByRole('dialog');
    for (const words of [
      formats().calendarDate(stay.startDate),
      formats().calendarDate(stay.endDate),
    ])
      await expect(dialog.getByText(words, { exact: true })).toBeInViewport({ ratio: 1 });
    await expect(dialog.getByText(euros(4000))).toBeInViewport({ ratio: 1 });
    expect(await bookingsOf(rider)).toEqual([]);
    await pay(page, 16_000);
    await expect(shown(page, t('rentals.status.confirmed'))).toBeVisible();
  });

  test('after a lost answer, booking again asks first', async ({ page, sandbox }) => {
    const { rider, stay } = await openForm(page, sandbox, { stock: 2 });
    await page.route('**/long-rentals', (route) => route.fetch().then(() => route.abort()));
    await bookAndPay(page, 16_000);
    await expect(shown(page, t('rentals.own'))).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });

    await page.reload();
    await fillBookingForm(page, rider, stay);
    await expect(shown(page, t('rentals.own'))).toBeVisible();
    await pressBook(page, 16_000);
    await expect(shown(page, t('rentals.askAnother'))).toBeVisible();
    expect(await bookingsOf(rider)).toHaveLength(1);
    await pay(page, 16_000);
    await expect(shown(page, t('rentals.status.confirmed'))).toHaveCount(2);
  });

  test('a declined card keeps the form, says why, and lists no booking', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider({ testCard: DECLINING_CARD });
    const { stay } = await openForm(page, sandbox, { rider });
    await bookAndPay(page, 16_000);

    await expect(alertOn(page)).toHaveText(refusalText('card_declined'));
    await expect(field(page, t('rentals.endDate'))).toHaveValue(stay.endDate);
    expect(await bookingsOf(rider)).toEqual([]);
  });

  test('a refusal at the bank keeps the form too', async ({ page, sandbox }) => {
    const rider = await sandbox.rider({ testCard: AUTHENTICATING_CARD });
    const { stay } = await openForm(page, sandbox, { rider });
    await bookAndPay(page, 16_000);
    await press(page, t('testBank.refuse'));

    await expect(alertOn(page)).toBeVisible();
    await expect(field(page, t('rentals.endDate'))).toHaveValue(stay.endDate);
    await expect(button(page, t('rentals.book', { amount: euros(16_000) }))).toBeEnabled();
    expect(await bookingsOf(rider)).toEqual([]);
  });

  test('in an outage the form stays until the payment is decided', async ({ page, sandbox }) => {
    const { stay } = await openForm(page, sandbox);
    await sandbox.setStripe({ outage: true });
    await bookAndPay(page, 16_000);
    await expect(shown(page, t('wallet.open.pending'))).toBeVisible();
    await expect(field(page, t('rentals.endDate'))).toHaveValue(stay.endDate);

    await stripeReturns(sandbox);
    await expect(shown(page, t('rentals.status.confirmed'))).toBeVisible();
  });

  test('new terms are accepted from the form, which stays', async ({ page, sandbox }) => {
    const { rider, stay } = await openForm(page, sandbox);
    await pressBook(page, 16_000);
    await publishTerms(sandbox);
    await pay(page, 16_000);
    await press(page, t('map.fix.terms'));
    await press(page, t('account.terms.accept'));

    await expect(field(page, t('rentals.endDate'))).toHaveValue(stay.endDate);
    await expect(alertOn(page)).toBeHidden();
    await bookAndPay(page, 16_000);
    await expect.poll(() => bookingsOf(rider)).toMatchObject([stay]);
  });

  test('new rates are shown, and nothing is paid at the old ones', async ({ page, sandbox }) => {
    const { rider, stay } = await openForm(page, sandbox);
    await pressBook(page, 16_000);
    await (
      await sandbox.admin()
    ).call('PUT /ops/rental-points/:id', {
      params: { id: stay.pointId },
      body: pointForm({ dayCents: 4200 }),
    });
    await pay(page, 16_000);

    await expect(alertOn(page)).toHaveText(refusalText('price_changed'));
    await expect(shown(page, t('rentals.perDay', { day: euros(4200) }))).toBeVisible();
    await expect(button(page, t('rentals.book', { amount: euros(16_800) }))).toBeEnabled();
    expect(await bookingsOf(rider)).toEqual([]);
  });

  test('a wrong licence category is told before a card is asked for', async ({ page, sandbox }) => {
    const rider = await signIn(sandbox);
    await rider.call('PATCH /me', {
      body: { name: 'Sam Rider', birthDate: '1990-01-01', acceptTerms: true },
    });
    await showLicence(sandbox, rider, { number: newLicenceNumber(), categories: 'B' });
    await openForm(page, sandbox, { rider });

    await expect(
      shown(page, refusalText('licence_category').replace('{categories}', 'A1')),
    ).toBeVisible();
    await expect(button(page, t('wallet.addCardToPay'))).toBeHidden();
  });
});

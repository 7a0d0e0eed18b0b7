import { addDays } from '@scooter/core';
import { booked, newStay, pickedUp, skipTo } from '@scooter/sandbox/testing/rentals';
import { expectAccessible } from './support/accessibility';
import { field, openFromMenu, press, shown } from './support/account';
import { formats, inEachLanguage, t } from './support/languages';
import { fact, openOffice, queueEntry } from './support/office';
import { fillBookingForm, openBookings } from './support/rentals';
import { button } from './support/rider';
import { expect, ownServer } from './support/sandbox';
import { euros, pay, stripeReturns, test } from './support/wallet';

// These tests add points and skip days, so they have a server that no other file has used.
test.use({ sandboxFlags: ownServer() });
// So that a time reads the same here as in the browser.
test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

const PAGE_SIZE = 30;

inEachLanguage(() => {
  test('a booking’s page says where and until when, and extends it', async ({ page, sandbox }) => {
    const { rider, stay, booking } = await booked(sandbox);
    await openBookings(page, rider);
    await press(page, t('rentals.view'));
    for (const words of [
      booking.reference,
      '1 Harbour Road',
      t('rentals.open', { hours: '09:00–20:00' }),
    ])
      await expect(shown(page, words)).toBeVisible();
    const date = formats().dateTime(booking.freeCancellationUntil);
    await expect(shown(page, t('rentals.freeThenFee', { date, fee: euros(4000) }))).toBeVisible();
    await expectAccessible(page);
    await page.evaluate('window.open = (url) => { window.opened = url }');
    await press(page, t('rentals.directions'));
    expect(await page.evaluate('window.opened')).toContain('destination=41.38,2.18');

    await press(page, t('rentals.extend.title'));
    const endDate = addDays(stay.endDate, 3);
    await field(page, t('rentals.extend.date')).fill(endDate);
    await expectAccessible(page);
    await press(page, t('rentals.extend.pay', { amount: euros(1900) }));
    await pay(page, 1900);
    await expect(shown(page, euros(17_900))).toBeVisible();
    await expect(shown(page, formats().calendarDate(endDate))).toBeVisible();
  });

  test('a payment that lands while cancelling shows its fee first', async ({ page, sandbox }) => {
    const [rider, body] = await Promise.all([
      sandbox.rider(),
      newStay(sandbox, { startsInDays: 1 }),
    ]);
    await skipTo(sandbox, body.startDate, '08:00');
    await sandbox.setStripe({ outage: true });
    const params = await rider.call('POST /long-rentals', { body });
    await openBookings(page, rider);
    await press(page, t('rentals.cancel.action'));
    await expect(shown(page, t('rentals.cancel.unpaid'))).toBeVisible();
    await page.route('**/cancel', async (route) => {
      await stripeReturns(sandbox);
      await route.continue();
    });
    await press(page, t('rentals.cancel.confirm'));

    const amounts = { refund: euros(12_000), fee: euros(4000) };
    await expect(shown(page, t('rentals.cancel.late', amounts))).toBeVisible();
    expect((await rider.call('GET /long-rentals/:id', { params })).status).toBe('confirmed');
  });

  test('a refund in an outage is on its way, and staff hear if it fails after a deletion', async ({
    page,
    sandbox,
  }) => {
    const { rider } = await booked(sandbox);
    await openBookings(page, rider);
    await press(page, t('rentals.cancel.action'));
    await sandbox.setStripe({ outage: true });
    await press(page, t('rentals.cancel.confirm'));
    const amount = euros(16_000);
    await expect(shown(page, t('rentals.refundPending', { amount }))).toBeVisible();
    await expect(shown(page, t('rentals.refunded', { amount }))).toBeHidden();

    await press(page, t('common.back'));
    await openFromMenu(page, t('account.profile.title'));
    await press(page, t('account.deletion.title'));
    await press(page, t('account.deletion.action'));
    await press(page, t('account.deletion.confirm'));
    await expect(button(page, t('signUp.welcome.start'))).toBeVisible();
    await sandbox.setStripe({ outage: false, refundStatus: 'failed' });
    await sandbox.advance(120);

    await openOffice(page, await sandbox.admin(), 'queues/alerts?kind=refund_failed');
    await queueEntry(page, 'Failed refund').last().click();
    await expect(fact(page, 'Concerns')).toContainText('€160.00');
    await expect(fact(page, 'Rider').getByRole('link')).toHaveAttribute(
      'href',
      new RegExp(rider.userId),
    );
  });

  test('a year that is never collected closes by itself', async ({ page, sandbox }) => {
    const { rider, stay, booking } = await booked(sandbox, { startsInDays: 1, days: 365 });
    await skipTo(sandbox, addDays(stay.startDate, 2), '00:01');
    await openBookings(page, rider);

    await expect(shown(page, t('rentals.status.no_show'))).toBeVisible();
    const amount = euros(booking.priceCents - 4000);
    await expect(shown(page, t('rentals.refunded', { amount }))).toBeVisible();
    await expect(button(page, t('rentals.cancel.action'))).toBeHidden();
  });

  test('an overdue motorcycle is shown first, and is sold to nobody else', async ({
    page,
    sandbox,
  }) => {
    const { rider, stay } = await pickedUp(sandbox, { days: 1 });
    const later = {
      ...stay,
      startDate: addDays(stay.endDate, 5),
      endDate: addDays(stay.endDate, 6),
    };
    const body = { ...(await newStay(sandbox, { stock: PAGE_SIZE })), isAnother: true };
    await Promise.all(
      Array.from({ length: PAGE_SIZE }, () => rider.call('POST /long-rentals', { body })),
    );
    await skipTo(sandbox, stay.endDate, '20:01');
    await openBookings(page, rider);
    await expect(shown(page, t('rentals.status.overdue'))).toBeInViewport();
    await button(page, t('rentals.view')).first().click();
    await expect(shown(page, t('rentals.overdue'))).toBeVisible();

    await page.goto('/app/');
    await fillBookingForm(page, rider, later);
    await expect(shown(page, t('rentals.soldOut'))).toBeVisible();
  });
});

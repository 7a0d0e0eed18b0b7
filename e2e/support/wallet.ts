import type { Page } from '@playwright/test';
import type { Currency } from '@scooter/core';
import type { Driver, Rider } from '@scooter/sandbox/testing/driver';
import { openFromMenu, press } from './account';
import { formats, t } from './languages';
import { openApp } from './rider';
import { expect, test as base } from './sandbox';

export const DECLINING_CARD = 'pm_card_chargeCustomerFail';
export const AUTHENTICATING_CARD = 'pm_card_authenticationRequired';

const NO_FAULTS = { outage: false, silent: false, refundStatus: 'succeeded' } as const;

/** Leaves Stripe working for the next test. */
export const test = base.extend<{ mendStripe: void }>({
  mendStripe: [
    async ({ sandbox }, provide) => {
      await provide();
      await sandbox.setStripe(NO_FAULTS);
    },
    { auto: true },
  ],
});

export async function stripeReturns(sandbox: Driver) {
  await sandbox.setStripe(NO_FAULTS);
  await sandbox.advance(60);
}

export const euros = (cents: number) => formats().money(cents, 'EUR');

/** Any visible text that holds these words. */
export const saying = (page: Page, words: string) =>
  page.getByText(words).filter({ visible: true });

export const expectFigure = (page: Page, name: string) =>
  expect(page.getByRole('group', { name })).toBeVisible();

export const expectCredit = (page: Page, cents: number) =>
  expectFigure(page, `${t('wallet.credit')}: ${euros(cents)}`);

export async function openWallet(page: Page, rider: { token: string }) {
  await openApp(page, rider);
  await openFromMenu(page, t('wallet.title'));
}

export const PACK = /^€?10[.,]00/;
export const PASS = /^24\sh/;

export const pay = (page: Page, cents: number) =>
  press(page, t('wallet.pay', { amount: euros(cents) }));

export async function buy(page: Page, product: RegExp, cents = product === PASS ? 2900 : 1000) {
  await press(page, product);
  await pay(page, cents);
}

export async function addTestCard(page: Page, behaviour: string) {
  await press(page, t('wallet.addCard.action'));
  await page.getByRole('radio', { name: behaviour }).first().check();
  await press(page, t('testBank.save'));
}

/** Adds a card that works, on another phone. */
export async function saveCard(rider: Rider, testCard = 'pm_card_mastercard') {
  const { setupIntentId, clientSecret } = await rider.call('POST /wallet/cards/setup');
  await rider.sandbox('stripe/confirm-setup', { clientSecret, testCard });
  await rider.call('POST /wallet/cards', { body: { setupIntentId } });
}

export async function giveCredit(
  sandbox: Driver,
  { userId: id }: Rider,
  amountCents: number,
  currency: Currency = 'EUR',
) {
  const body = { amountCents, currency, reason: 'Goodwill' };
  await (await sandbox.admin()).call('POST /ops/riders/:id/goodwill', { params: { id }, body });
}

/** Charges (below zero) and refunds, newest first. */
export async function onCard(rider: Rider) {
  const { items } = await rider.call('GET /wallet/transactions');
  return items.map(({ cardCents }) => cardCents).filter((cents) => cents !== 0);
}

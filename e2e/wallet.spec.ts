import { freshVehicle, wholeRide } from '@scooter/sandbox/testing/ride';
import { expectAccessible } from './support/accessibility';
import {
  field,
  fillDetails,
  newEmail,
  openFromMenu,
  press,
  sendLicence,
  shown,
  signIn,
} from './support/account';
import {
  button,
  expectReceipt,
  openApp,
  openBesideVehicle,
  openVehicle,
  rideWhole,
  standAt,
} from './support/rider';
import { expect, test } from './support/sandbox';
import { addTestCard, buy, expectFigure, onCard, openWallet, PACK } from './support/wallet';

test('check 9: a pack adds its price and bonus, and is listed', async ({ page, sandbox }) => {
  await openWallet(page, await sandbox.rider());
  await expectFigure(page, 'Credit: €0.00');
  await press(page, /^€20\.00/);
  await expectAccessible(page);
  await press(page, 'Pay €20.00');
  await expectFigure(page, 'Credit: €25.00');
  await expect(shown(page, 'Pack')).toHaveCount(1);
  await expect(shown(page, '+€25.00')).toHaveCount(1);
  await expectAccessible(page);
});

test('a purchase whose answer is lost warns until it is known, and a second try buys nothing', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  await openWallet(page, rider);
  await page.route('**/purchase', (route) => route.fetch().then(() => route.abort()));
  await page.route('**/purchases', (route) => route.fulfill({ json: { items: [] } }));
  for (let tries = 0; tries < 2; tries++) {
    await buy(page, PACK);
    await expect(shown(page, /may have gone through/)).toBeVisible();
  }

  await expectFigure(page, 'Credit: €11.00');
  expect(await onCard(rider)).toEqual([-1000]);
});

test('check 10: under a 24 h pass, trips on two vehicles cost nothing', async ({
  page,
  sandbox,
}) => {
  const { rider, vehicle } = await openBesideVehicle(page, sandbox);
  await openFromMenu(page, 'Wallet');
  await press(page, /^24 h/);
  await press(page, 'Pay €29.00');
  await expect(shown(page, 'Pass')).toBeVisible();
  await press(page, 'Back');

  for (const next of [vehicle, await freshVehicle(rider)]) {
    await standAt(page, next);
    await rideWhole(page, sandbox, next);
    await expectReceipt(page, '€0.00');
    await press(page, 'Done');
  }
  expect((await rider.call('GET /trips')).items.map(({ costCents }) => costCents)).toEqual([0, 0]);
});

test('check 11: a referred friend’s first paid trip credits both accounts once', async ({
  page,
  sandbox,
}) => {
  const [host, admin] = await Promise.all([sandbox.rider(), sandbox.admin()]);
  const vehicle = await freshVehicle(host);
  await page.context().grantPermissions(['geolocation', 'camera']);
  await standAt(page, vehicle);
  await page.goto('/app/');
  await signIn(page, sandbox, newEmail());
  await fillDetails(page);
  await field(page, 'Referral code (optional)').fill(
    (await host.call('GET /me')).referralCode.toLowerCase(),
  );
  await press(page, 'Continue');
  await sendLicence(page);
  await expect(shown(page, 'Pending')).toBeVisible();
  await press(page, 'Continue');
  await addTestCard(page, 'Always works');
  for (const { id } of (await admin.call('GET /ops/licences')).items) {
    await admin.call('POST /ops/licences/:id/approve', { params: { id } });
  }

  for (let trip = 0; trip < 2; trip++) {
    await rideWhole(page, sandbox, vehicle);
    await press(page, 'Done');
  }
  await openFromMenu(page, 'Wallet');
  await expectFigure(page, 'Credit: €3.84');
  await expect(shown(page, 'Referral reward')).toHaveCount(1);
  expect((await host.call('GET /wallet')).creditCents).toBe(500);
});

test('a declined fare blocks reserving until another card pays it', async ({ page, sandbox }) => {
  const rider = await sandbox.rider({ testCard: 'pm_card_chargeCustomerFail' });
  await wholeRide(sandbox, { rider });
  const { vehicle } = await openBesideVehicle(page, sandbox, rider);
  await openFromMenu(page, 'Wallet');
  await expectFigure(page, 'To pay: €1.16');
  await press(page, 'Pay €1.16');
  await expect(page.getByRole('alert')).toContainText('declined');

  await press(page, 'Add a card');
  await expectAccessible(page);
  await addTestCard(page, 'Cannot be saved');
  await expect(shown(page, /The bank refused/)).toBeVisible();
  await addTestCard(page, 'Always works');
  await page.getByRole('radio', { name: /4242/ }).click();
  await expect(page.getByRole('radio', { name: /4242/ })).toBeChecked();
  await press(page, 'Pay €1.16');
  await expectFigure(page, 'Credit: €0.00');

  await press(page, /^Remove .* 0341/);
  await press(page, 'Remove card');
  await expect(page.getByRole('radio', { name: /•/ })).toHaveCount(1);
  await press(page, 'Back');
  await openVehicle(page, vehicle);
  await expect(button(page, 'Reserve')).toBeEnabled();
});

test('a purchase that needs 3-D Secure can be confirmed later', async ({ page, sandbox }) => {
  await openWallet(page, await sandbox.rider({ testCard: 'pm_card_authenticationRequired' }));
  await press(page, /^€10\.00/);
  await press(page, 'Pay €10.00');
  await expect(button(page, 'Approve')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Cancel');
  await expectFigure(page, 'Credit: €0.00');
  await press(page, 'Confirm with my bank');
  await press(page, 'Approve');
  await expectFigure(page, 'Credit: €11.00');
});

test('with Stripe down a purchase stays pending, and lands once when it is back', async ({
  page,
  sandbox,
}) => {
  await openWallet(page, await sandbox.rider());
  await sandbox.setStripe({ outage: true });
  try {
    await press(page, /^€10\.00/);
    await press(page, 'Pay €10.00');
    await press(page, 'Try again');
    await expect(shown(page, /This payment is pending/)).toBeVisible();
  } finally {
    await sandbox.setStripe({ outage: false });
  }
  await sandbox.advance(120);
  await expectFigure(page, 'Credit: €11.00');
  await expect(shown(page, '+€11.00')).toHaveCount(1);
});

test('a promo code pasted with spaces credits once, and the invitation can be shared', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  await openApp(page, rider);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openFromMenu(page, 'Promotions');
  await field(page, 'Promo code').fill(' welcome 5 ');
  await press(page, 'Redeem');
  await expect(shown(page, '€5.00 added to your wallet.')).toBeVisible();
  await field(page, 'Promo code').fill('WELCOME5');
  await press(page, 'Redeem');
  await expect(field(page, 'Promo code')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  expect((await rider.call('GET /wallet')).creditCents).toBe(500);

  await press(page, 'Share my code');
  await expect(shown(page, 'Invitation copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    (await rider.call('GET /me')).referralCode,
  );
});

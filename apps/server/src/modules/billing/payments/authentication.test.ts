import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import {
  addCard,
  answerBank,
  AUTHENTICATING_CARD,
  cardStatement,
  chargeFare,
  giveCredit,
  purchasesOf,
  useStripe,
  walletOf,
} from '@scooter/sandbox/testing/money';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
const stripe = useStripe(sandbox);

const payDebt = (rider: Rider) => rider.call('POST /wallet/debt/pay', { body: {} });
const buyPass = (rider: Rider) => rider.call('POST /passes', { body: { durationHours: 24 } });
const retry = (rider: Rider, id: string | null) =>
  rider.send('POST /payments/:id/retry', { params: { id: id! } });

async function unconfirmedFare() {
  const rider = await sandbox.rider({ testCard: AUTHENTICATING_CARD });
  await chargeFare(sandbox, rider, 500);
  return { rider, outcome: await payDebt(rider) };
}

async function unconfirmedPass() {
  const rider = await sandbox.rider({ testCard: AUTHENTICATING_CARD });
  await giveCredit(sandbox, rider, 900);
  return { rider, outcome: await buyPass(rider) };
}

describe('a fare that needs 3-D Secure', () => {
  it('is debt until the rider confirms that same payment', async () => {
    const intentsBefore = stripe.intents().length;
    const { rider, outcome } = await unconfirmedFare();
    expect(outcome.status).toBe('requires_action');
    expect((await walletOf(rider)).debtCents).toBe(500);

    await answerBank(rider, outcome);
    expect((await retry(rider, outcome.paymentId)).body.status).toBe('succeeded');
    expect(await walletOf(rider)).toMatchObject({ debtCents: 0, openPayments: [] });
    expect(stripe.intents()).toHaveLength(intentsBefore + 1);
  });

  it('stays debt when the bank says no, and can be tried afresh', async () => {
    const { rider, outcome } = await unconfirmedFare();
    await answerBank(rider, outcome, false);
    expect((await retry(rider, outcome.paymentId)).body.code).toBe('card_declined');
    expect(await answerBank(rider, outcome)).toBe('failed');

    expect(await answerBank(rider, await payDebt(rider))).toBe('succeeded');
    expect(cardStatement(stripe, rider).charged).toEqual([500]);
  });

  it('can be paid with another card, which voids the first attempt', async () => {
    const { rider, outcome } = await unconfirmedFare();
    await addCard(rider, 'pm_card_visa');

    expect((await payDebt(rider)).status).toBe('succeeded');
    expect(await answerBank(rider, outcome)).toBe('failed');
    expect(cardStatement(stripe, rider).charged).toEqual([500]);
  });

  it('asks only for what new credit has left', async () => {
    const { rider, outcome } = await unconfirmedFare();
    await giveCredit(sandbox, rider, 200);

    expect(await answerBank(rider, outcome)).toBe('failed');
    await answerBank(rider, await payDebt(rider));
    expect(cardStatement(stripe, rider).charged).toEqual([300]);
  });

  it('is refunded when the rider confirmed it just before a waiver', async () => {
    stripe.faults.webhookDropRate = 1;
    const { rider, outcome } = await unconfirmedFare();
    await answerBank(rider, outcome);
    const admin = await sandbox.admin();
    const body = { currency: 'EUR', reason: 'Our fault' } as const;
    await admin.call('POST /ops/riders/:id/waive-debt', { params: { id: rider.userId }, body });
    await sandbox.advance(0);

    expect(cardStatement(stripe, rider)).toEqual({ charged: [500], refunded: [500] });
    expect(await walletOf(rider)).toMatchObject({ debtCents: 0, creditCents: 0 });
  });
});

describe('a purchase that needs 3-D Secure', () => {
  it('starts the pass when the rider confirms, even if the app never reports back', async () => {
    const { rider, outcome } = await unconfirmedPass();
    expect(await walletOf(rider)).toMatchObject({
      creditCents: 900,
      debtCents: 0,
      activePass: null,
    });

    const confirmedAt = await sandbox.advance(300);
    await answerBank(rider, outcome);
    await stripe.webhooks.idle();
    expect(await walletOf(rider)).toMatchObject({
      creditCents: 0,
      activePass: { startAt: confirmedAt.toISOString() },
    });
  });

  it('leaves the credit for the next fare, and then falls through', async () => {
    const { rider, outcome } = await unconfirmedPass();
    await chargeFare(sandbox, rider, 200);

    expect(await walletOf(rider)).toMatchObject({ creditCents: 700, debtCents: 0 });
    expect(await purchasesOf(rider)).toMatchObject([{ status: 'credit_spent' }]);
    expect(await answerBank(rider, outcome)).toBe('failed');
  });

  it('stays open while the credit covers both it and a fare', async () => {
    const { rider, outcome } = await unconfirmedPass();
    await giveCredit(sandbox, rider, 200);
    await chargeFare(sandbox, rider, 200);
    await answerBank(rider, outcome);

    expect((await retry(rider, outcome.paymentId)).body.status).toBe('succeeded');
    expect(cardStatement(stripe, rider).charged).toEqual([2000]);
  });

  it('is resumed by buying again', async () => {
    const { rider, outcome } = await unconfirmedPass();

    expect(await buyPass(rider)).toEqual(outcome);
  });

  it('is paid by the card that the rider has chosen since', async () => {
    const { rider, outcome } = await unconfirmedPass();
    await addCard(rider, 'pm_card_visa');

    expect((await buyPass(rider)).status).toBe('succeeded');
    expect(await answerBank(rider, outcome)).toBe('failed');
    expect(cardStatement(stripe, rider)).toEqual({ charged: [2000], refunded: [] });
    expect(await purchasesOf(rider)).toMatchObject([{ status: 'paid' }]);
  });

  it('is cancelled after 15 minutes, and gives its credit back', async () => {
    const { rider, outcome } = await unconfirmedPass();
    await sandbox.advance(15 * 60);

    expect(await walletOf(rider)).toMatchObject({
      creditCents: 900,
      activePass: null,
      openPayments: [],
    });
    expect(await answerBank(rider, outcome)).toBe('failed');
    expect((await retry(rider, outcome.paymentId)).body.code).toBe('payment_expired');
  });

  it('is delivered at that deadline if it was confirmed unheard', async () => {
    stripe.faults.webhookDropRate = 1;
    const { rider, outcome } = await unconfirmedPass();
    await answerBank(rider, outcome);
    await sandbox.advance(15 * 60);

    expect((await walletOf(rider)).activePass).not.toBeNull();
    expect(cardStatement(stripe, rider)).toEqual({ charged: [2000], refunded: [] });
  });
});

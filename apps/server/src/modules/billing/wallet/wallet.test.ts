import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import {
  addCard,
  answerBank,
  AUTHENTICATING_CARD,
  cardStatement,
  chargeFare,
  DECLINING_CARD,
  giveCredit,
  refundFare,
  smallestPack,
  transactionsOf,
  useStripe,
  walletOf,
} from '@scooter/sandbox/testing/money';
import { freshVehicle } from '@scooter/sandbox/testing/ride';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
const stripe = useStripe(sandbox);

const payDebt = (rider: Rider, idempotencyKey?: string) =>
  rider.send('POST /wallet/debt/pay', { body: {}, idempotencyKey });

async function debtor(debtCents = 500): Promise<Rider> {
  const rider = await sandbox.rider({ testCard: DECLINING_CARD });
  await chargeFare(sandbox, rider, debtCents);
  return rider;
}

describe('debt', () => {
  it('blocks reserving and passes, in any currency, until it is paid', async () => {
    const rider = await sandbox.rider({ testCard: null });
    await chargeFare(sandbox, rider, 1250, 'NOK');
    const reservation = { body: { vehicleId: (await freshVehicle(rider)).id } };

    const refusal = await rider.send('POST /reservations', reservation);
    expect(refusal).toMatchObject({ status: 409, body: { code: 'debt' } });
    expect(refusal.body.message).toMatch(/NOK\s12\.50/);
    expect((await rider.send('POST /passes', { body: { durationHours: 24 } })).body.code).toBe(
      'debt',
    );
    expect((await payDebt(rider)).body.code).toBe('no_card');

    await addCard(rider, 'pm_card_visa');
    expect((await payDebt(rider)).body.status).toBe('succeeded');
    expect((await rider.send('POST /reservations', reservation)).status).toBe(201);
  });

  it('stays as it was when the card is declined again', async () => {
    const rider = await debtor();

    expect((await payDebt(rider)).body.code).toBe('card_declined');
    expect(await walletOf(rider)).toMatchObject({ debtCents: 500, openPayments: [] });
  });

  it('is charged once for twenty simultaneous requests with different keys', async () => {
    const rider = await debtor();
    await addCard(rider, 'pm_card_visa');
    const replies = await Promise.all(
      Array.from({ length: 20 }, (_, n) => payDebt(rider, `key ${n}`)),
    );

    expect(new Set(replies.map(({ body }) => body.status))).toEqual(new Set(['succeeded']));
    expect(cardStatement(stripe, rider)).toEqual({ charged: [500], refunded: [] });
    expect((await transactionsOf(rider))[0]).toMatchObject({ type: 'debt', amountCents: 500 });
  });

  it('is charged once when paid twice during an outage', async () => {
    const rider = await debtor();
    await addCard(rider, 'pm_card_visa');
    stripe.faults.outage = true;
    expect((await payDebt(rider)).body).toEqual((await payDebt(rider)).body);
    stripe.faults.outage = false;
    await sandbox.advance(60);

    expect(cardStatement(stripe, rider)).toEqual({ charged: [500], refunded: [] });
  });

  it.each([
    { creditCents: 500, charged: [] },
    { creditCents: 200, charged: [300] },
  ])(
    'is charged only what $creditCents cents of credit leave, after Pay in an outage',
    async ({ creditCents, charged }) => {
      const rider = await debtor();
      await addCard(rider, 'pm_card_visa');
      stripe.faults.outage = true;
      await payDebt(rider);
      await giveCredit(sandbox, rider, creditCents);
      const { openPayments } = await walletOf(rider);
      expect(openPayments.map(({ amountCents }) => amountCents)).toEqual(charged);
      stripe.faults.outage = false;
      await sandbox.advance(60);

      expect(cardStatement(stripe, rider)).toEqual({ charged, refunded: [] });
      expect((await walletOf(rider)).debtCents).toBe(0);
    },
  );

  it('is repaid first from a pack', async () => {
    const rider = await debtor();
    await addCard(rider, 'pm_card_visa');
    await rider.call('POST /packs/:id/purchase', await smallestPack(rider));

    expect(await walletOf(rider)).toMatchObject({ debtCents: 0, creditCents: 600 });
    expect(await transactionsOf(rider)).toMatchObject([
      { type: 'pack', amountCents: 1100, creditCents: 1100 },
      { type: 'trip', amountCents: -500, creditCents: -500 },
    ]);
  });

  it('is carried once credit leaves too little to charge', async () => {
    const rider = await debtor(520);
    await giveCredit(sandbox, rider, 500);

    expect(await walletOf(rider)).toMatchObject({ debtCents: 0, carriedCents: 20 });
  });

  it('can be waived by staff, once', async () => {
    const [rider, admin] = [await debtor(), await sandbox.admin()];
    const waiver = {
      params: { id: rider.userId },
      body: { currency: 'EUR', reason: 'Our fault' },
    } as const;

    expect(await admin.call('POST /ops/riders/:id/waive-debt', waiver)).toMatchObject({
      debtCents: 0,
      creditCents: 0,
    });
    expect((await admin.send('POST /ops/riders/:id/waive-debt', waiver)).body.code).toBe('no_debt');
  });
});

describe('transactions', () => {
  it('put each charge on one row, for what the bank took', async () => {
    const rider = await debtor();
    expect(await transactionsOf(rider)).toMatchObject([{ cardCents: 0, outstandingCents: -500 }]);
    await addCard(rider, 'pm_card_visa');
    await payDebt(rider);
    await chargeFare(sandbox, rider, 15);
    await rider.call('POST /packs/:id/purchase', await smallestPack(rider));
    await refundFare(sandbox, await chargeFare(sandbox, rider, 1300), 250);

    expect(cardStatement(stripe, rider)).toEqual({ charged: [500, 1015, 200], refunded: [200] });
    expect((await transactionsOf(rider)).reverse()).toMatchObject([
      { type: 'trip', creditCents: 0, cardCents: 0, outstandingCents: 0 },
      { type: 'debt', creditCents: 0, cardCents: -500 },
      { type: 'trip', creditCents: 0, cardCents: 0, outstandingCents: 0 },
      { type: 'pack', creditCents: 1100, cardCents: -1015 },
      { type: 'trip', creditCents: -1100, cardCents: -200 },
      { type: 'refund', creditCents: 50, cardCents: 200 },
    ]);
  });

  it('list a fare that was confirmed with the bank as one charge', async () => {
    const rider = await sandbox.rider({ testCard: AUTHENTICATING_CARD });
    await chargeFare(sandbox, rider, 500);
    await answerBank(rider, (await payDebt(rider)).body);
    await stripe.webhooks.idle();

    expect((await transactionsOf(rider)).map(({ cardCents }) => cardCents)).toEqual([-500, 0]);
  });

  it('can be asked for in one currency', async () => {
    const rider = await sandbox.rider();
    await giveCredit(sandbox, rider, 100);
    await giveCredit(sandbox, rider, 200, 'CHF');

    const { items } = await rider.call('GET /wallet/transactions', { query: { currency: 'EUR' } });
    expect(items).toMatchObject([{ amountCents: 100 }]);
  });

  it('come newest first, a page at a time, to their rider and to staff', async () => {
    const [rider, admin] = [await sandbox.rider(), await sandbox.admin()];
    for (const amountCents of [1, 2, 3]) await giveCredit(sandbox, rider, amountCents);

    const first = await rider.call('GET /wallet/transactions', { query: { limit: 2 } });
    const query = { limit: 2, cursor: first.nextCursor };
    const second = await admin.call('GET /ops/riders/:id/transactions', {
      params: { id: rider.userId },
      query,
    });
    expect([...first.items, ...second.items].map(({ amountCents }) => amountCents)).toEqual([
      3, 2, 1,
    ]);
    expect(second.nextCursor).toBeUndefined();
    expect(await transactionsOf(await sandbox.rider())).toEqual([]);
  });
});

describe('deleting an account', () => {
  it('is refused with debt or a pending payment', async () => {
    expect((await (await debtor()).send('DELETE /me')).body.code).toBe('debt');

    const rider = await sandbox.rider();
    stripe.faults.outage = true;
    await chargeFare(sandbox, rider, 200);
    expect((await rider.send('DELETE /me')).body.code).toBe('payment_pending');
  });

  it('writes off what is carried, and forfeits credit', async () => {
    const [rider, admin] = [await sandbox.rider(), await sandbox.admin()];
    await chargeFare(sandbox, rider, 30);
    await giveCredit(sandbox, rider, 500);
    await rider.call('DELETE /me');

    const { items } = await admin.call('GET /ops/riders/:id/wallets', {
      params: { id: rider.userId },
    });
    expect(items).toMatchObject([{ creditCents: 0, carriedCents: 0 }]);
  });

  it('deletes the Stripe customer, even if Stripe is down at first', async () => {
    const rider = await sandbox.rider();
    const isDeleted = () => stripe.customers().at(-1)?.deleted === true;
    stripe.faults.outage = true;
    await rider.call('DELETE /me');
    expect(isDeleted()).toBe(false);

    stripe.faults.outage = false;
    await sandbox.advance(60);
    expect(isDeleted()).toBe(true);
  });
});

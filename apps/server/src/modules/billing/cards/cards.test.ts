import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import {
  addCard,
  cardStatement,
  chargeFare,
  DECLINING_CARD,
  useStripe,
  walletOf,
} from '@scooter/sandbox/testing/money';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
const stripe = useStripe(sandbox);

const cardsOf = async (rider: Rider) => (await rider.call('GET /wallet/cards')).items;

async function setUp(testCard: string) {
  const rider = await sandbox.rider({ testCard: null });
  const { setupIntentId, clientSecret } = await rider.call('POST /wallet/cards/setup');
  const { status } = stripe.confirmSetup(clientSecret, testCard);
  const save = (as = rider) => as.send('POST /wallet/cards', { body: { setupIntentId } });
  return { rider, clientSecret, status, save };
}

describe('saving a card', () => {
  it('keeps one card, though both the app and a webhook report it', async () => {
    const { rider, save } = await setUp('pm_card_visa');
    const [reply] = await Promise.all([save(), save(), stripe.webhooks.idle()]);

    expect(reply).toMatchObject({
      status: 201,
      body: { brand: 'visa', last4: '4242', isDefault: true },
    });
    expect(await cardsOf(rider)).toEqual([reply.body]);
  });

  it('works when the app never reports back', async () => {
    const { rider } = await setUp('pm_card_visa');
    await stripe.webhooks.idle();

    expect(await cardsOf(rider)).toHaveLength(1);
  });

  it('fails for a card that the bank declines', async () => {
    const { rider, status, save } = await setUp('pm_card_visa_chargeDeclinedInsufficientFunds');

    expect(status).toBe('failed');
    expect((await save()).body.code).toBe('card_not_saved');
    expect(await cardsOf(rider)).toEqual([]);
  });

  it('counts only after 3-D Secure, and then charges without it', async () => {
    const { rider, clientSecret, status, save } = await setUp(
      'pm_card_authenticationRequiredOnSetup',
    );
    expect(status).toBe('requires_action');
    expect((await save()).status).toBe(409);

    stripe.authenticate({ clientSecret, approve: true });
    expect((await save()).status).toBe(201);
    await chargeFare(sandbox, rider, 200);
    expect(cardStatement(stripe, rider).charged).toEqual([200]);
  });

  it('does not find another rider’s setup, or a made-up one', async () => {
    const { save } = await setUp('pm_card_visa');
    const stranger = await sandbox.rider({ testCard: null });

    expect((await save(stranger)).status).toBe(404);
    for (const [setupIntentId, status] of [
      ['seti_none', 404],
      ['..', 404],
      ['x'.repeat(101), 400],
    ] as const) {
      expect((await stranger.send('POST /wallet/cards', { body: { setupIntentId } })).status).toBe(
        status,
      );
    }
  });

  it('says to try again while Stripe is down', async () => {
    stripe.faults.outage = true;
    const reply = await (await sandbox.rider()).send('POST /wallet/cards/setup');

    expect(reply).toMatchObject({ status: 503, body: { code: 'payments_unavailable' } });
  });
});

describe('several cards', () => {
  it('charges the newest, until the rider chooses another', async () => {
    const rider = await sandbox.rider();
    const [working] = await cardsOf(rider);
    await addCard(rider, DECLINING_CARD);
    await chargeFare(sandbox, rider, 200);
    expect((await walletOf(rider)).debtCents).toBe(200);

    await rider.call('POST /wallet/cards/:id/default', { params: { id: working!.id } });
    expect((await rider.call('POST /wallet/debt/pay', { body: {} })).status).toBe('succeeded');
  });

  it('falls back to the one that is left when the default is removed', async () => {
    const rider = await sandbox.rider();
    const { id } = await addCard(rider, 'pm_card_mastercard');
    expect(
      (await (await sandbox.rider()).send('DELETE /wallet/cards/:id', { params: { id } })).status,
    ).toBe(404);

    await rider.call('DELETE /wallet/cards/:id', { params: { id } });
    expect(await cardsOf(rider)).toMatchObject([{ brand: 'visa', isDefault: true }]);
  });

  it('lists a card that was added twice once, as the default', async () => {
    const rider = await sandbox.rider();
    const [first] = await cardsOf(rider);
    await addCard(rider, 'pm_card_mastercard');

    expect(await addCard(rider, 'pm_card_visa')).toEqual(first);
    await stripe.webhooks.idle();
    expect(await cardsOf(rider)).toMatchObject([{ brand: 'mastercard' }, first]);
  });

  it.each(['pm_card_mastercard', DECLINING_CARD])(
    'moves a pending fare to the card that is left when %s is removed',
    async (testCard) => {
      const rider = await sandbox.rider();
      const [left] = await cardsOf(rider);
      const { id } = await addCard(rider, testCard);
      stripe.faults.outage = true;
      await chargeFare(sandbox, rider, 200);
      await rider.call('DELETE /wallet/cards/:id', { params: { id } });
      expect((await walletOf(rider)).openPayments).toMatchObject([{ amountCents: 200 }]);
      stripe.faults.outage = false;
      await sandbox.advance(60);

      expect(cardStatement(stripe, rider)).toEqual({ charged: [200], refunded: [] });
      expect(stripe.charges().at(-1)?.payment_method).toBe(left!.token);
    },
  );

  it('leaves a fare on the removed card if that had already paid it', async () => {
    const rider = await sandbox.rider();
    const { id } = await addCard(rider, 'pm_card_mastercard');
    Object.assign(stripe.faults, { lostAnswerRate: 1, webhookDropRate: 1 });
    await chargeFare(sandbox, rider, 200);
    stripe.faults.lostAnswerRate = 0;
    await rider.call('DELETE /wallet/cards/:id', { params: { id } });
    await sandbox.advance(60);

    expect(cardStatement(stripe, rider)).toEqual({ charged: [200], refunded: [] });
    expect(await walletOf(rider)).toMatchObject({ debtCents: 0, openPayments: [] });
  });

  it('makes debt of a pending fare when the only card is removed', async () => {
    const rider = await sandbox.rider();
    const [only] = await cardsOf(rider);
    stripe.faults.outage = true;
    await chargeFare(sandbox, rider, 200);
    await rider.call('DELETE /wallet/cards/:id', { params: { id: only!.id } });
    stripe.faults.outage = false;
    await sandbox.advance(60);

    expect(cardStatement(stripe, rider).charged).toEqual([]);
    expect((await walletOf(rider)).debtCents).toBe(200);
  });

  it('does not bring a removed card back when its setup is reported again', async () => {
    const { rider, save } = await setUp('pm_card_visa');
    await rider.call('DELETE /wallet/cards/:id', { params: { id: (await save()).body.id } });

    expect((await save()).status).toBe(409);
    expect(await cardsOf(rider)).toEqual([]);
  });
});

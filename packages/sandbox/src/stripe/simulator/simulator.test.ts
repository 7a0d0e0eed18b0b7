import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Stripe from 'stripe';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startStripeSimulator, type SimulatorOptions } from '.';
import { testCard } from './test-cards';

/** The real SDK, pointed at a new simulator that holds one customer with this card. */
async function start(testCardId = 'pm_card_visa', options: SimulatorOptions = {}) {
  const simulator = await startStripeSimulator(options);
  onTestFinished(() => simulator.close());
  const { hostname: host, port } = new URL(simulator.settings.STRIPE_API_URL);
  const sdk = new Stripe(simulator.settings.STRIPE_SECRET_KEY, {
    host,
    port,
    protocol: 'http',
    maxNetworkRetries: 0,
  });
  const { customer, method } = simulator.enrol('rider', testCard(testCardId));
  const params = {
    amount: 500,
    currency: 'eur',
    customer: customer.id,
    payment_method: method.id,
    off_session: true,
    confirm: true,
  };
  const charge = (change = {}, idempotencyKey?: string) =>
    sdk.paymentIntents.create({ ...params, ...change }, { idempotencyKey });
  return { simulator, sdk, params, charge };
}

describe('a charge', () => {
  it.each([
    ['pm_card_chargeCustomerFail', 'card_declined'],
    ['pm_card_authenticationRequired', 'authentication_required'],
  ])('on %s throws %s, with an intent that needs a payment method', async (card, code) => {
    const { charge } = await start(card);

    await expect(charge()).rejects.toMatchObject({
      type: 'StripeCardError',
      code,
      payment_intent: { status: 'requires_payment_method', payment_method: null },
    });
  });

  it('is refused under the minimum, or with a parameter that Stripe has dropped', async () => {
    const { charge } = await start();

    await expect(charge({ amount: 49 })).rejects.toMatchObject({ code: 'amount_too_small' });
    await expect(charge({ payment_method_types: ['card'] })).rejects.toMatchObject({
      statusCode: 400,
    });
    expect((await charge({ amount: 30, currency: 'gbp' })).status).toBe('succeeded');
  });

  it('can be refunded in parts, up to its amount', async () => {
    const { sdk, charge } = await start();
    const { id } = await charge();
    const refund = (amount: number) => sdk.refunds.create({ payment_intent: id, amount });
    await refund(300);

    await expect(refund(201)).rejects.toMatchObject({ type: 'StripeInvalidRequestError' });
    expect((await refund(200)).status).toBe('succeeded');
  });

  it('is impossible once the customer is deleted', async () => {
    const { sdk, params, charge } = await start();
    await sdk.customers.del(params.customer);

    expect(await sdk.customers.retrieve(params.customer)).toMatchObject({ deleted: true });
    await expect(charge()).rejects.toMatchObject({ code: 'resource_missing' });
  });

  it('is listed newest first, across pages', async () => {
    const { sdk, params, charge } = await start();
    for (const amount of [100, 200, 300]) await charge({ amount });
    const listed = await sdk.paymentIntents
      .list({ customer: params.customer, limit: 2 })
      .autoPagingToArray({ limit: 10 });

    expect(listed.map(({ amount }) => amount)).toEqual([300, 200, 100]);
  });
});

describe('an idempotency key', () => {
  it('replays a decline, but not a validation failure', async () => {
    const { simulator, charge } = await start();
    await expect(charge({ amount: 1 }, 'key')).rejects.toThrow();
    simulator.faults.decline = true;
    await expect(charge({}, 'key')).rejects.toThrow();
    simulator.faults.decline = false;

    await expect(charge({}, 'key')).rejects.toMatchObject({ code: 'card_declined' });
    await expect(charge({ amount: 501 }, 'key')).rejects.toMatchObject({
      type: 'StripeIdempotencyError',
    });
  });

  it('is forgotten after 24 hours', async () => {
    let nowMs = 0;
    const { charge } = await start(undefined, { now: () => new Date(nowMs) });
    const { id } = await charge({}, 'key');

    nowMs = 24 * 3_600_000 - 1;
    expect((await charge({}, 'key')).id).toBe(id);
    nowMs += 1;
    expect((await charge({}, 'key')).id).not.toBe(id);
  });

  it('outlives a kill, even one that cut a write short', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'stripe-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const journalPath = join(folder, 'stripe.jsonl');
    const first = await start(undefined, { journalPath });
    const { id } = await first.charge({}, 'key');
    appendFileSync(journalPath, '[{"object":"cus');

    await start(undefined, { journalPath });
    const third = await start(undefined, { journalPath });
    expect((await third.charge(first.params, 'key')).id).toBe(id);
    expect(third.simulator.customers()).toHaveLength(3);
  });
});

describe('webhooks', () => {
  it('are signed, sent again until accepted, and repeated under a new id on demand', async () => {
    const { simulator, sdk, charge } = await start();
    const received: Stripe.Event[] = [];
    simulator.faults.webhookRepeatRate = 1;
    simulator.webhooks.target = async (body, headers) => {
      const secret = simulator.settings.STRIPE_WEBHOOK_SECRET;
      const count = received.push(
        sdk.webhooks.constructEvent(body, headers['stripe-signature']!, secret),
      );
      return count === 1 ? 500 : 200;
    };
    await charge();
    await simulator.webhooks.idle();

    expect(received.map(({ type }) => type)).toEqual(Array(3).fill('payment_intent.succeeded'));
    expect(new Set(received.map(({ id }) => id)).size).toBe(2);
  });
});

import { newEvent } from '@scooter/sandbox/stripe';
import { useSandbox } from '@scooter/sandbox/testing';
import {
  answerBank,
  AUTHENTICATING_CARD,
  cardStatement,
  smallestPack,
  transactionsOf,
  useStripe,
  walletOf,
} from '@scooter/sandbox/testing/money';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
const stripe = useStripe(sandbox);

/** A pack that Stripe has charged, of which the server has heard nothing. */
async function chargedUnheard() {
  Object.assign(stripe.faults, { lostAnswerRate: 1, webhookDropRate: 1 });
  const rider = await sandbox.rider();
  await rider.call('POST /packs/:id/purchase', await smallestPack(rider));
  stripe.faults.lostAnswerRate = 0;
  return { rider, event: newEvent('payment_intent.succeeded', stripe.charges().at(-1)!) };
}

describe('Stripe’s webhook', () => {
  it('credits once for twenty copies at a time', async () => {
    const { rider, event } = await chargedUnheard();
    const statuses = await Promise.all(
      Array.from({ length: 20 }, () => stripe.webhooks.send(event)),
    );

    expect(new Set(statuses)).toEqual(new Set([200]));
    expect((await walletOf(rider)).creditCents).toBe(1100);
    expect(await transactionsOf(rider)).toHaveLength(1);
    expect(cardStatement(stripe, rider).charged).toEqual([1000]);
  });

  it.each([
    ['no signature', {}],
    [
      'a wrong signature',
      { 'stripe-signature': `t=${Math.floor(Date.now() / 1000)},v1=${'0'.repeat(64)}` },
    ],
    ['an unreadable signature', { 'stripe-signature': 't=,v1=' }],
  ])('changes nothing with %s', async (_, headers) => {
    const { rider, event } = await chargedUnheard();
    const reply = await sandbox.send('POST /webhooks/stripe', {
      body: JSON.stringify(event),
      headers,
    });

    expect(reply.status).toBe(400);
    expect((await walletOf(rider)).creditCents).toBe(0);
  });

  it('goes by the payment’s real state when a failure arrives after its success', async () => {
    stripe.faults.webhookDropRate = 1;
    const rider = await sandbox.rider({ testCard: AUTHENTICATING_CARD });
    const outcome = await rider.call('POST /packs/:id/purchase', await smallestPack(rider));
    const failure = newEvent('payment_intent.payment_failed', stripe.intents().at(-1)!);
    await answerBank(rider, outcome);

    await stripe.webhooks.send(failure);
    await stripe.webhooks.send(failure);
    expect((await walletOf(rider)).creditCents).toBe(1100);
  });

  it('asks to be sent again while Stripe cannot be asked', async () => {
    const { event } = await chargedUnheard();
    stripe.faults.outage = true;

    expect(await stripe.webhooks.send(event)).toBe(503);
  });

  it('accepts and ignores a payment that is not ours', async () => {
    const { rider } = await chargedUnheard();
    const foreign = { ...stripe.charges().at(-1)!, metadata: { paymentId: 'order 17' } };

    expect(await stripe.webhooks.send(newEvent('payment_intent.succeeded', foreign))).toBe(200);
    expect((await walletOf(rider)).creditCents).toBe(0);
  });
});

import { useSandbox } from '@scooter/sandbox/testing';
import {
  cardStatement,
  DECLINING_CARD,
  giveCredit,
  smallestPack,
  transactionsOf,
  useStripe,
  walletOf,
} from '@scooter/sandbox/testing/money';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
const stripe = useStripe(sandbox);

describe('packs', () => {
  it('are listed by price, in their own currency only', async () => {
    const rider = await sandbox.rider();

    expect((await rider.call('GET /packs')).items).toMatchObject([
      { priceCents: 1000, bonusCents: 100 },
      { priceCents: 2000, bonusCents: 500 },
      { priceCents: 4500, bonusCents: 1500 },
    ]);
    expect((await rider.call('GET /packs', { query: { currency: 'NOK' } })).items).toEqual([]);
  });

  it('add price and bonus as credit, and are never paid from credit', async () => {
    const rider = await sandbox.rider();
    await giveCredit(sandbox, rider, 5000);
    const { status } = await rider.call('POST /packs/:id/purchase', await smallestPack(rider));

    expect(status).toBe('succeeded');
    expect((await walletOf(rider)).creditCents).toBe(6100);
    expect((await transactionsOf(rider))[0]).toMatchObject({ type: 'pack', amountCents: 1100 });
    expect(cardStatement(stripe, rider).charged).toEqual([1000]);
  });

  it('charge and credit once for twenty copies of one purchase', async () => {
    const rider = await sandbox.rider();
    const purchase = { ...(await smallestPack(rider)), idempotencyKey: 'once' };
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, () => rider.call('POST /packs/:id/purchase', purchase)),
    );

    expect(new Set(outcomes.map(({ status }) => status))).toEqual(new Set(['succeeded']));
    expect((await walletOf(rider)).creditCents).toBe(1100);
    expect(cardStatement(stripe, rider).charged).toEqual([1000]);
  });

  it('answer a repeated purchase with its present status', async () => {
    const rider = await sandbox.rider();
    const purchase = { ...(await smallestPack(rider)), idempotencyKey: 'again' };
    stripe.faults.outage = true;
    expect((await rider.call('POST /packs/:id/purchase', purchase)).status).toBe('pending');
    stripe.faults.outage = false;

    expect((await rider.call('POST /packs/:id/purchase', purchase)).status).toBe('succeeded');
    expect(cardStatement(stripe, rider).charged).toEqual([1000]);
  });

  it('refuse a key that bought something else', async () => {
    const rider = await sandbox.rider();
    const [small, large] = (await rider.call('GET /packs')).items;
    const buy = (id: string) =>
      rider.send('POST /packs/:id/purchase', { params: { id }, idempotencyKey: 'one' });
    await buy(small!.id);

    expect((await buy(large!.id)).body.code).toBe('idempotency_key_reused');
  });

  it.each([
    ['card_declined', DECLINING_CARD],
    ['no_card', null],
  ])('grant nothing and make no debt after %s', async (code, testCard) => {
    const rider = await sandbox.rider({ testCard });
    const before = await walletOf(rider);

    expect(await rider.send('POST /packs/:id/purchase', await smallestPack(rider))).toMatchObject({
      status: 409,
      body: { code },
    });
    expect(await walletOf(rider)).toEqual(before);
    expect(await transactionsOf(rider)).toEqual([]);
  });

  it('are put on sale and withdrawn by staff, and never under the card minimum', async () => {
    const [rider, admin] = [await sandbox.rider(), await sandbox.admin()];
    const offer = (priceCents: number) =>
      admin.send('POST /ops/packs', { body: { priceCents, bonusCents: 0, currency: 'GBP' } });
    expect((await offer(29)).status).toBe(400);

    const params = { id: (await offer(500)).body.id };
    await admin.call('PATCH /ops/packs/:id', { params, body: { active: false } });
    expect((await rider.call('GET /packs', { query: { currency: 'GBP' } })).items).toEqual([]);
    expect((await rider.send('POST /packs/:id/purchase', { params })).body.code).toBe(
      'pack_withdrawn',
    );
  });
});

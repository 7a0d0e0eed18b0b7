import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import {
  billFare,
  cardStatement,
  chargeFare,
  DECLINING_CARD,
  fareOf,
  giveCredit,
  refundFare,
  smallestPack,
  useStripe,
  walletOf,
} from '@scooter/sandbox/testing/money';
import { wholeRide } from '@scooter/sandbox/testing/ride';
import { describe, expect, it, vi } from 'vitest';
import { newId } from '../../../platform';

const sandbox = await useSandbox();
const stripe = useStripe(sandbox);

const TWO_DAYS = 48 * 3600;

async function retryOpenPayment(rider: Rider) {
  const [payment] = (await walletOf(rider)).openPayments;
  return rider.send('POST /payments/:id/retry', { params: { id: payment!.id } });
}

describe('with Stripe down', () => {
  it('a trip still ends, shows as pending and not as debt, and settles once', async () => {
    await sandbox.setStripe({ outage: true });
    const { rider, trip, params } = await wholeRide(sandbox);

    expect(trip).toMatchObject({
      state: 'ended',
      payment: { status: 'pending', pendingCents: 116 },
    });
    expect(await walletOf(rider)).toMatchObject({
      debtCents: 0,
      openPayments: [{ purpose: 'trip', status: 'pending', amountCents: 116 }],
    });

    await sandbox.setStripe({ outage: false });
    await sandbox.advance(60);
    expect((await rider.call('GET /trips/:id', { params })).cardChargeCents).toBe(116);
    expect(cardStatement(stripe, rider).charged).toEqual([116]);
  });

  it('the wait between tries never passes a minute', async () => {
    stripe.faults.outage = true;
    const rider = await sandbox.rider();
    await chargeFare(sandbox, rider, 200);
    for (let tries = 0; tries < 12; tries++) await sandbox.advance(600);
    stripe.faults.outage = false;
    await sandbox.advance(60);

    expect(cardStatement(stripe, rider).charged).toEqual([200]);
  });

  it('a purchase grants nothing until the rider’s retry gets through', async () => {
    stripe.faults.outage = true;
    const rider = await sandbox.rider();
    const outcome = await rider.call('POST /packs/:id/purchase', await smallestPack(rider));
    expect(outcome.status).toBe('pending');
    expect((await retryOpenPayment(rider)).body.status).toBe('pending');
    expect((await walletOf(rider)).creditCents).toBe(0);

    stripe.faults.outage = false;
    expect((await retryOpenPayment(rider)).body.status).toBe('succeeded');
    expect(await walletOf(rider)).toMatchObject({ creditCents: 1100, openPayments: [] });
  });

  it('credit that arrives meanwhile repays a fare that is then declined', async () => {
    stripe.faults.outage = true;
    const rider = await sandbox.rider({ testCard: DECLINING_CARD });
    await chargeFare(sandbox, rider, 200);
    await giveCredit(sandbox, rider, 500);
    stripe.faults.outage = false;
    await sandbox.advance(60);

    expect(await walletOf(rider)).toMatchObject({ creditCents: 300, debtCents: 0 });
  });

  it('a fare that is partly refunded meanwhile is charged for the rest, and is never debt', async () => {
    stripe.faults.outage = true;
    const rider = await sandbox.rider();
    await refundFare(sandbox, await chargeFare(sandbox, rider, 500), 200);
    expect((await walletOf(rider)).openPayments).toMatchObject([{ amountCents: 300 }]);
    stripe.faults.outage = false;

    expect((await retryOpenPayment(rider)).body.status).toBe('succeeded');
    expect(cardStatement(stripe, rider)).toEqual({ charged: [300], refunded: [] });
  });

  it('nobody else can retry a rider’s payment', async () => {
    stripe.faults.outage = true;
    const [rider, stranger] = [await sandbox.rider(), await sandbox.rider()];
    const { paymentId } = await rider.call('POST /packs/:id/purchase', await smallestPack(rider));

    const reply = await stranger.send('POST /payments/:id/retry', { params: { id: paymentId! } });
    expect(reply.status).toBe(404);
  });
});

describe('recovery', () => {
  it('charges a fare that was billed just before a crash', async () => {
    const rider = await sandbox.rider();
    const tripId = await billFare(sandbox, rider, 200);
    expect(cardStatement(stripe, rider).charged).toEqual([]);
    await sandbox.advance(60);

    expect(await fareOf(sandbox, tripId)).toMatchObject({ status: 'paid', cardChargeCents: 200 });
  });

  it('delivers a purchase that was begun just before a crash', async () => {
    const rider = await sandbox.rider();
    const { purchases } = sandbox.server.billing;
    vi.spyOn(purchases, 'complete').mockRejectedValueOnce(new Error('Killed'));
    const order = { kind: 'pass', currency: 'EUR', item: '24', requestKey: newId() } as const;
    await expect(purchases.sell(rider.userId, order, async () => 2900)).rejects.toThrow('Killed');
    await sandbox.advance(60);

    expect((await walletOf(rider)).activePass).toMatchObject({ durationHours: 24 });
    expect(cardStatement(stripe, rider).charged).toEqual([2900]);
  });

  it.each([
    ['under the same key', 60],
    ['by looking it up, once Stripe has forgotten the key', TWO_DAYS],
  ])('finds a charge whose answer was lost %s', async (_, seconds) => {
    Object.assign(stripe.faults, { lostAnswerRate: 1, webhookDropRate: 1 });
    const rider = await sandbox.rider();
    const tripId = await chargeFare(sandbox, rider, 200);
    expect(await fareOf(sandbox, tripId)).toMatchObject({ status: 'pending', debtCents: 0 });

    stripe.faults.lostAnswerRate = 0;
    await sandbox.advance(seconds);
    expect(await fareOf(sandbox, tripId)).toMatchObject({ status: 'paid' });
    expect(cardStatement(stripe, rider).charged).toEqual([200]);
  });

  it('makes a charge that never reached Stripe, however late', async () => {
    stripe.faults.outage = true;
    const rider = await sandbox.rider();
    await chargeFare(sandbox, rider, 200);
    await sandbox.advance(TWO_DAYS);
    stripe.faults.outage = false;
    await sandbox.advance(60);

    expect(cardStatement(stripe, rider).charged).toEqual([200]);
  });

  it('makes debt of a lost decline only once it is known', async () => {
    Object.assign(stripe.faults, { lostAnswerRate: 1, webhookDropRate: 1 });
    const rider = await sandbox.rider({ testCard: DECLINING_CARD });
    await chargeFare(sandbox, rider, 200);
    expect((await walletOf(rider)).debtCents).toBe(0);

    stripe.faults.lostAnswerRate = 0;
    await sandbox.advance(60);
    expect((await walletOf(rider)).debtCents).toBe(200);
  });
});

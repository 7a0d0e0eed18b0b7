import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import { licenceForm } from '@scooter/sandbox/testing/accounts';
import {
  cardStatement,
  DECLINING_CARD,
  giveCredit,
  newcomer,
  transactionsOf,
  useStripe,
  walletOf,
} from '@scooter/sandbox/testing/money';
import { beginRide, finishRide, wholeRide } from '@scooter/sandbox/testing/ride';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
const stripe = useStripe(sandbox);

const HOUR = 3600;

const buyPass = (rider: Rider, durationHours: 24 | 48 = 24) =>
  rider.send('POST /passes', { body: { durationHours } });

async function passHolder(): Promise<Rider> {
  const rider = await sandbox.rider();
  await buyPass(rider);
  return rider;
}

describe('riding on a pass', () => {
  it('is free on any number of vehicles', async () => {
    const rider = await passHolder();
    const passId = (await walletOf(rider)).activePass?.id;
    const trips = [
      (await wholeRide(sandbox, { rider })).trip,
      (await wholeRide(sandbox, { rider })).trip,
    ];

    expect(trips).toMatchObject([
      { costCents: 0, passId },
      { costCents: 0, passId },
    ]);
    expect(cardStatement(stripe, rider).charged).toEqual([2900]);
  });

  it('costs €1.65 from 10 minutes before its end to 5 minutes after', async () => {
    const rider = await passHolder();
    await sandbox.advance(24 * HOUR - 600);

    expect((await wholeRide(sandbox, { rider, seconds: 900 })).trip.costCents).toBe(165);
  });

  it('is covered from the purchase when bought mid-trip', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(60);
    await buyPass(ride.rider);
    await sandbox.advance(600);

    expect((await finishRide(sandbox, ride)).costCents).toBe(83);
  });
});

describe('buying a pass', () => {
  it('queues a second one behind the first, even when bought at the same moment', async () => {
    const rider = await sandbox.rider();
    await Promise.all([buyPass(rider, 24), buyPass(rider, 48)]);
    const { activePass, queuedPasses } = await walletOf(rider);

    expect(queuedPasses).toMatchObject([{ startAt: activePass?.endAt }]);
    expect(Date.parse(queuedPasses[0]!.endAt) - Date.parse(activePass!.startAt)).toBe(
      72 * HOUR * 1000,
    );
  });

  it('starts it when it is paid, not when it was asked for', async () => {
    stripe.faults.outage = true;
    const rider = await passHolder();
    await sandbox.advance(600);
    stripe.faults.outage = false;
    const paidAt = await sandbox.advance(60);

    expect((await walletOf(rider)).activePass?.startAt).toBe(paidAt.toISOString());
  });

  it.each([
    { creditCents: 3000, charged: [], after: { creditCents: 100, carriedCents: 0 } },
    { creditCents: 2880, charged: [], after: { creditCents: 0, carriedCents: 20 } },
    { creditCents: 900, charged: [2000], after: { creditCents: 0, carriedCents: 0 } },
  ])('spends $creditCents cents of credit first', async ({ creditCents, charged, after }) => {
    const rider = await sandbox.rider();
    await giveCredit(sandbox, rider, creditCents);

    expect((await buyPass(rider)).body.status).toBe('succeeded');
    expect(await walletOf(rider)).toMatchObject({ ...after, activePass: { priceCents: 2900 } });
    expect(cardStatement(stripe, rider).charged).toEqual(charged);
    expect((await transactionsOf(rider))[0]).toMatchObject({ type: 'pass', amountCents: -2900 });
  });

  it('gives credit back when the card declines the rest', async () => {
    const rider = await sandbox.rider({ testCard: DECLINING_CARD });
    await giveCredit(sandbox, rider, 900);

    expect((await buyPass(rider)).status).toBe(409);
    expect(await walletOf(rider)).toMatchObject({
      creditCents: 900,
      debtCents: 0,
      activePass: null,
    });
  });

  it('is refused while the licence is pending, though credit would pay', async () => {
    const rider = await newcomer(sandbox);
    await rider.call('POST /me/licence', { body: await licenceForm() });
    await giveCredit(sandbox, rider, 3000);

    expect((await buyPass(rider)).body.code).toBe('licence_pending');
    expect(await walletOf(rider)).toMatchObject({ creditCents: 3000, activePass: null });
  });

  it('is refused to a blocked rider', async () => {
    const [rider, admin] = [await sandbox.rider(), await sandbox.admin()];
    const block = { params: { id: rider.userId }, body: { reason: 'Reckless riding' } };
    await admin.call('POST /ops/riders/:id/block', block);

    expect((await buyPass(rider)).body.code).toBe('account_blocked');
    expect(cardStatement(stripe, rider).charged).toEqual([]);
  });

  it('is refused at a price that the rider was not shown', async () => {
    const rider = await sandbox.rider();
    const buyAt = (quotedCents: number) =>
      rider.send('POST /passes', { body: { durationHours: 24, quotedCents } });

    expect((await buyAt(2500)).body.code).toBe('price_changed');
    expect((await buyAt(2900)).body.status).toBe('succeeded');
  });

  it('needs a price in that currency, and covers no other', async () => {
    const [rider, admin] = [await sandbox.rider(), await sandbox.admin()];
    const body = { durationHours: 24, currency: 'CHF' } as const;
    expect((await rider.send('POST /passes', { body })).body.code).toBe('pass_not_on_sale');

    await admin.call('PUT /ops/passes', { body: { ...body, priceCents: 3500, active: true } });
    await rider.call('POST /passes', { body });
    expect((await wholeRide(sandbox, { rider })).trip.costCents).toBe(116);
  });
});

describe('a 24 h pass', () => {
  it.each(['2030-03-30T12:00:00Z', '2030-10-26T12:00:00Z'])(
    'lasts 24 elapsed hours across the clock change after %s',
    async (start) => {
      await sandbox.advance((Date.parse(start) - (await sandbox.now()).getTime()) / 1000);
      const rider = await passHolder();

      await sandbox.advance(24 * HOUR - 1);
      expect((await walletOf(rider)).activePass).not.toBeNull();
      await sandbox.advance(1);
      expect((await walletOf(rider)).activePass).toBeNull();
    },
  );
});

import { useSandbox } from '@scooter/sandbox/testing';
import {
  cardStatement,
  chargeFare,
  DECLINING_CARD,
  fareOf,
  giveCredit,
  smallestPack,
  transactionsOf,
  useStripe,
  walletOf,
} from '@scooter/sandbox/testing/money';
import { beginRide, finishRide, wholeRide } from '@scooter/sandbox/testing/ride';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();
const stripe = useStripe(sandbox);

describe('a fare', () => {
  it('charges €1.16 to the card for 61 s of riding', async () => {
    const { rider, trip } = await wholeRide(sandbox, { seconds: 61 });

    expect(trip).toMatchObject({ costCents: 116, creditUsedCents: 0, cardChargeCents: 116 });
    expect(trip.payment).toMatchObject({ status: 'paid', card: { brand: 'visa', last4: '4242' } });
    expect(cardStatement(stripe, rider).charged).toEqual([116]);
    expect(await transactionsOf(rider)).toMatchObject([
      { type: 'trip', amountCents: -116, creditCents: 0, refId: trip.id },
    ]);
  });

  it('is €0.98 for 30 s riding, 30 s paused and 30 s riding', async () => {
    const ride = await beginRide(sandbox);
    for (const step of ['pause', 'resume'] as const) {
      await sandbox.advance(30);
      await ride.rider.call(`POST /trips/:id/${step}`, { params: ride.params });
    }
    await sandbox.advance(30);

    expect(await finishRide(sandbox, ride)).toMatchObject({ costCents: 98, cardChargeCents: 98 });
  });

  it('spends credit before the card', async () => {
    const rider = await sandbox.rider();
    await giveCredit(sandbox, rider, 100);
    const tripId = await chargeFare(sandbox, rider, 300);

    expect(await fareOf(sandbox, tripId)).toMatchObject({
      creditUsedCents: 100,
      cardChargeCents: 200,
    });
    expect((await transactionsOf(rider))[0]).toMatchObject({
      amountCents: -300,
      creditCents: -100,
    });
  });

  it('leaves credit in another currency alone', async () => {
    const rider = await sandbox.rider();
    await giveCredit(sandbox, rider, 5000);
    await chargeFare(sandbox, rider, 1200, 'NOK');

    expect(cardStatement(stripe, rider).charged).toEqual([1200]);
    expect((await walletOf(rider)).creditCents).toBe(5000);
    expect(await walletOf(rider, 'NOK')).toMatchObject({ currency: 'NOK', creditCents: 0 });
  });

  it.each([
    ['is declined', DECLINING_CARD],
    ['has no card to go to', null],
    ['has only a card that could not be saved', 'pm_card_visa_chargeDeclined'],
  ])('becomes debt when it %s', async (_, testCard) => {
    const { rider, trip } = await wholeRide(sandbox, { rider: await sandbox.rider({ testCard }) });

    expect(trip).toMatchObject({ cardChargeCents: 0, payment: { status: 'debt', debtCents: 116 } });
    expect((await walletOf(rider)).debtCents).toBe(116);
  });
});

describe('an amount under the card minimum', () => {
  async function riderCarrying16(testCard?: string) {
    const rider = await sandbox.rider({ testCard });
    await giveCredit(sandbox, rider, 100);
    return { rider, firstId: await chargeFare(sandbox, rider, 116) };
  }

  it('is carried and makes no debt: €1.00 of credit against €1.16', async () => {
    const rider = await sandbox.rider();
    await giveCredit(sandbox, rider, 100);
    const { trip } = await wholeRide(sandbox, { rider });

    expect(trip).toMatchObject({ creditUsedCents: 100, cardChargeCents: 0 });
    expect(trip.payment).toMatchObject({ status: 'carried', carriedCents: 16, debtCents: 0 });
    expect(await walletOf(rider)).toMatchObject({ creditCents: 0, debtCents: 0, carriedCents: 16 });
    expect((await beginRide(sandbox, { rider })).trip.state).toBe('riding');
  });

  it('joins the next fare’s charge, and shows on both receipts', async () => {
    const { rider, firstId } = await riderCarrying16();
    const secondId = await chargeFare(sandbox, rider, 83);

    expect(cardStatement(stripe, rider).charged).toEqual([99]);
    expect(await fareOf(sandbox, secondId)).toMatchObject({
      cardChargeCents: 99,
      broughtForwardCents: 16,
    });
    expect(await fareOf(sandbox, firstId)).toMatchObject({
      status: 'paid',
      cardChargeCents: 0,
      carriedCents: 16,
    });
    expect((await walletOf(rider)).carriedCents).toBe(0);
  });

  it('joins a pack’s charge, so the pack’s credit arrives whole', async () => {
    const { rider } = await riderCarrying16();
    await rider.call('POST /packs/:id/purchase', await smallestPack(rider));

    expect(cardStatement(stripe, rider).charged).toEqual([1016]);
    expect(await walletOf(rider)).toMatchObject({ creditCents: 1100, carriedCents: 0 });
  });

  it('stays carried when that purchase is declined', async () => {
    const { rider } = await riderCarrying16(DECLINING_CARD);
    await rider.send('POST /packs/:id/purchase', await smallestPack(rider));

    expect(await walletOf(rider)).toMatchObject({ debtCents: 0, carriedCents: 16 });
  });

  it('is paid from whatever credit the next fare leaves', async () => {
    const { rider } = await riderCarrying16();
    await giveCredit(sandbox, rider, 500);
    await chargeFare(sandbox, rider, 83);

    expect(await walletOf(rider)).toMatchObject({ creditCents: 401, carriedCents: 0 });
    expect(cardStatement(stripe, rider).charged).toEqual([]);
  });

  it('goes by each currency’s own minimum', async () => {
    const rider = await sandbox.rider();
    await chargeFare(sandbox, rider, 299, 'NOK');
    expect((await walletOf(rider, 'NOK')).carriedCents).toBe(299);

    await chargeFare(sandbox, rider, 1, 'NOK');
    expect(cardStatement(stripe, rider).charged).toEqual([300]);
  });
});

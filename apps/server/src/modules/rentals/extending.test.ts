import { addDays } from '@scooter/core';
import { useSandbox } from '@scooter/sandbox/testing';
import {
  addCard,
  AUTHENTICATING_CARD,
  cardStatement,
  DECLINING_CARD,
  transactionsOf,
  useStripe,
} from '@scooter/sandbox/testing/money';
import { booked, isAvailable, pickedUp } from '@scooter/sandbox/testing/rentals';
import { messagesTo } from '@scooter/sandbox/testing/ride-checks';
import { describe, expect, test } from 'vitest';

const sandbox = await useSandbox({ frozenAt: new Date('2030-03-04T09:00:00Z') });
const stripe = useStripe(sandbox);

const extend = ({ rider, stay, params }, days, more = {}) =>
  rider.send('POST /long-rentals/:id/extend', {
    params,
    body: { endDate: addDays(stay.endDate, days), ...more },
  });
const nextDay = (stay) => ({ ...stay, startDate: stay.endDate, endDate: addDays(stay.endDate, 1) });

async function payWith({ rider }, testCard) {
  const { id } = await addCard(rider, testCard);
  await rider.call('POST /wallet/cards/:id/default', { params: { id } });
}

describe('extending', () => {
  test('costs what the whole stay would have, and takes the days', async () => {
    const made = await pickedUp(sandbox);
    const { rider, stay, params } = made;
    const endDate = addDays(stay.endDate, 1);
    expect(
      await rider.call('POST /long-rentals/:id/extend/quote', { params, body: { endDate } }),
    ).toMatchObject({ priceCents: 1900, available: true, refusal: null });

    expect((await extend(made, 1)).body).toMatchObject({ endDate, priceCents: 17_900 });
    expect((await extend(made, 9)).body).toMatchObject({ priceCents: 17_900 });
    expect(cardStatement(stripe, rider).charged).toEqual([16_000, 1900]);
    expect(await transactionsOf(rider)).toHaveLength(2);
    expect(await isAvailable(rider, nextDay(stay))).toBe(false);
    expect(await messagesTo(sandbox, rider)).toContain('is extended');
  });

  test.each([
    ['return_not_later', 0, {}],
    ['too_long', 364, {}],
    ['price_changed', 1, { quotedCents: 100 }],
  ])('is refused as %s', async (code, days, more) => {
    expect((await extend(await booked(sandbox), days, more)).body.code).toBe(code);
  });

  test('never takes the next rider’s days', async () => {
    const made = await booked(sandbox);
    await (await sandbox.rider()).call('POST /long-rentals', { body: nextDay(made.stay) });
    expect((await extend(made, 1)).body.code).toBe('sold_out');
  });

  test('with a declined card leaves the booking as it was', async () => {
    const made = await booked(sandbox);
    const { rider, stay, params } = made;
    await payWith(made, DECLINING_CARD);
    expect((await extend(made, 1)).body.code).toBe('card_declined');
    expect(await rider.call('GET /long-rentals/:id', { params })).toMatchObject({
      status: 'confirmed',
      endDate: stay.endDate,
      extension: null,
    });
    expect(await isAvailable(rider, nextDay(stay))).toBe(true);
  });

  test('in an outage holds the days, is resumed when asked again, and is charged once', async () => {
    const made = await booked(sandbox);
    const { rider, stay, params } = made;
    stripe.faults.outage = true;
    const { extension } = (await extend(made, 1)).body;
    expect((await extend(made, 1)).body).toMatchObject({ endDate: stay.endDate, extension });
    expect((await extend(made, 2)).body.code).toBe('payment_pending');
    expect(await isAvailable(rider, nextDay(stay))).toBe(false);

    stripe.faults.outage = false;
    await sandbox.advance(120);
    expect((await rider.call('GET /long-rentals/:id', { params })).endDate).toBe(extension.endDate);
    expect(cardStatement(stripe, rider).charged).toEqual([16_000, 1900]);
  });

  test('is undone with its booking, paid or not', async () => {
    const made = await booked(sandbox, { days: 1 });
    const { rider, stay, params } = made;
    await extend(made, 1);
    await payWith(made, AUTHENTICATING_CARD);
    expect((await extend(made, 2)).body.payment.status).toBe('requires_action');

    expect((await rider.call('POST /long-rentals/:id/cancel', { params })).refundCents).toBe(8000);
    expect(cardStatement(stripe, rider)).toEqual({ charged: [4000, 4000], refunded: [4000, 4000] });
    expect(await isAvailable(rider, { ...stay, endDate: addDays(stay.endDate, 2) })).toBe(true);
    expect((await extend(made, 3)).body.code).toBe('not_extendable');
  });
});

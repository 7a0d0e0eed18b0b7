import { randomUUID } from 'node:crypto';
import { addDays } from '@scooter/core';
import { useSandbox } from '@scooter/sandbox/testing';
import {
  approveLicence,
  chargeFare,
  giveCredit,
  newcomer,
  walletOf,
} from '@scooter/sandbox/testing/money';
import { booked, isAvailable, newStay, pointForm } from '@scooter/sandbox/testing/rentals';
import { reserve } from '@scooter/sandbox/testing/ride';
import { describe, expect, test } from 'vitest';

const sandbox = await useSandbox({ frozenAt: new Date('2030-03-04T09:00:00Z') });

const advanceTo = async (instant, offsetSeconds = 0) =>
  sandbox.advance((Date.parse(instant) - (await sandbox.now()).getTime()) / 1000 + offsetSeconds);

const billedCents = async (rider) =>
  0 -
  (await rider.call('GET /wallet/transactions')).items.reduce(
    (sum, { amountCents }) => sum + amountCents,
    0,
  );

describe('booking', () => {
  test('charges the quote and confirms', async () => {
    const { rider, booking } = await booked(sandbox);
    expect(booking).toMatchObject({
      status: 'confirmed',
      priceCents: 16_000,
      payment: { status: 'succeeded' },
    });
    expect(await billedCents(rider)).toBe(16_000);
  });

  test('starts at opening time in the point’s zone, across a clock change', async () => {
    const { booking } = await booked(sandbox, { startDate: '2030-03-31', endDate: '2030-04-02' });
    expect(booking).toMatchObject({
      priceCents: 8000,
      startsAt: '2030-03-31T07:00:00.000Z',
      freeCancellationUntil: '2030-03-30T07:00:00.000Z',
    });
    expect(
      (await booked(sandbox, { startDate: '2030-03-29', endDate: '2030-04-02' })).booking
        .priceCents,
    ).toBe(16_000);
  });

  test('twenty riders after the last motorcycle make one booking and one charge', async () => {
    const stay = await newStay(sandbox);
    const riders = await Promise.all(Array.from({ length: 20 }, () => sandbox.rider()));
    const replies = await Promise.all(
      riders.map((rider) => rider.send('POST /long-rentals', { body: stay })),
    );
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(replies.filter(({ body }) => body.code === 'sold_out')).toHaveLength(19);
    expect((await Promise.all(riders.map(billedCents))).filter(Boolean)).toEqual([16_000]);
  });

  test('a repeated request is the same booking', async () => {
    const [rider, body] = await Promise.all([sandbox.rider(), newStay(sandbox)]);
    const idempotencyKey = randomUUID();
    const copies = await Promise.all(
      [1, 2, 3].map(() => rider.call('POST /long-rentals', { body, idempotencyKey })),
    );
    expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
    expect(await billedCents(rider)).toBe(16_000);
  });

  test('the same stay is booked again only on purpose', async () => {
    const { rider, stay, booking } = await booked(sandbox, { stock: 2 });
    expect((await rider.send('POST /long-rentals', { body: stay })).body.code).toBe(
      'already_booked',
    );
    const overlapping = { ...stay, startDate: addDays(stay.endDate, -1) };
    const quote = await rider.call('POST /long-rentals/quote', { body: overlapping });
    expect(quote.ownBookingId).toBe(booking.id);

    await rider.call('POST /long-rentals', { body: { ...stay, isAnother: true } });
    expect(await billedCents(rider)).toBe(32_000);
  });

  test('the quote names a wrong licence category to a rider with no card', async () => {
    const [rider, body] = await Promise.all([newcomer(sandbox), newStay(sandbox)]);
    await approveLicence(sandbox, rider, 'QUOTE-1');
    expect((await rider.call('POST /long-rentals/quote', { body })).refusal).toMatchObject({
      code: 'licence_category',
      message: expect.stringContaining('A1'),
    });
  });

  test('a live booking is listed however many came after it', async () => {
    const { rider, stay, booking } = await booked(sandbox, { stock: 2 });
    const params = await rider.call('POST /long-rentals', { body: { ...stay, isAnother: true } });
    await rider.call('POST /long-rentals/:id/cancel', { params });
    const query = { only: 'live', limit: 1 } as const;
    expect((await rider.call('GET /long-rentals', { query })).items).toMatchObject([
      { id: booking.id },
    ]);
  });

  test('the day of return is free for the next rider, and the day before is not', async () => {
    const { rider, stay } = await booked(sandbox);
    const endDate = addDays(stay.endDate, 2);
    expect(await isAvailable(rider, { ...stay, startDate: stay.endDate, endDate })).toBe(true);
    expect(
      await isAvailable(rider, { ...stay, startDate: addDays(stay.endDate, -1), endDate }),
    ).toBe(false);
  });

  test('a declined card grants nothing and holds nothing', async () => {
    const [rider, stay] = await Promise.all([
      sandbox.rider({ testCard: 'pm_card_chargeCustomerFail' }),
      newStay(sandbox),
    ]);
    expect((await rider.send('POST /long-rentals', { body: stay })).status).toBe(409);
    expect(await isAvailable(rider, stay)).toBe(true);
    expect((await rider.call('GET /wallet')).debtCents).toBe(0);
    expect((await rider.call('GET /long-rentals')).items).toEqual([]);
  });

  test.each([
    ['end_not_after_start', { startDate: '2031-05-10', endDate: '2031-05-10' }],
    ['too_long', { startDate: '2031-05-10', endDate: '2032-05-11' }],
    ['start_in_past', { startDate: '2029-05-10', endDate: '2029-05-12' }],
    ['invalid_input', { startDate: '2031-02-29' }],
    ['unknown_model', { model: 'Tractor' }],
    ['price_changed', { quotedCents: 15_000 }],
    ['price_changed', { quotedFeeCents: 0 }],
    [expect.stringContaining('licence'), { startDate: '2036-05-10', endDate: '2036-05-12' }],
  ])('is refused as %s', async (code, change) => {
    const [rider, body] = await Promise.all([sandbox.rider(), newStay(sandbox, change)]);
    expect((await rider.send('POST /long-rentals', { body })).body.code).toEqual(code);
    expect((await rider.call('GET /long-rentals')).items).toEqual([]);
  });

  test('is paid from credit, never by a pass, and leaves the rider free to reserve', async () => {
    const [rider, body] = await Promise.all([sandbox.rider(), newStay(sandbox)]);
    await rider.call('POST /passes', { body: { durationHours: 24 } });
    await giveCredit(sandbox, rider, 20_000);
    await rider.call('POST /long-rentals', { body });
    expect((await walletOf(rider)).creditCents).toBe(4000);
    expect((await reserve(rider)).status).toBe('active');
  });

  test('is refused to a rider in debt', async () => {
    const [rider, body] = await Promise.all([sandbox.rider({ testCard: null }), newStay(sandbox)]);
    await chargeFare(sandbox, rider, 500);
    expect((await rider.send('POST /long-rentals', { body })).body.code).toBe('debt');
  });

  test('blocks deleting the account until it is cancelled', async () => {
    const { rider, params } = await booked(sandbox);
    expect((await rider.send('DELETE /me')).body.code).toBe('booking_live');
    await rider.call('POST /long-rentals/:id/cancel', { params });
    expect((await rider.send('DELETE /me')).status).toBeLessThan(300);
  });
});

describe('cancelling', () => {
  test.each([
    ['before', -60, 16_000],
    ['after', 60, 12_000],
  ])('a minute %s the 24-hour line', async (_side, offsetSeconds, refundCents) => {
    const { rider, stay, booking, params } = await booked(sandbox);
    await advanceTo(booking.freeCancellationUntil, offsetSeconds);
    expect((await rider.call('GET /long-rentals')).items[0].refundIfCancelledCents).toBe(
      refundCents,
    );
    const cancels = await Promise.all(
      [1, 2].map(() => rider.call('POST /long-rentals/:id/cancel', { params })),
    );
    expect(cancels).toMatchObject(Array(2).fill({ status: 'cancelled', refundCents }));
    expect(await billedCents(rider)).toBe(16_000 - refundCents);
    expect(await isAvailable(rider, stay)).toBe(true);
  });

  test('never gives less than the rider was shown', async () => {
    const { rider, booking, params } = await booked(sandbox);
    await advanceTo(booking.freeCancellationUntil, 1);
    const reply = await rider.send('POST /long-rentals/:id/cancel', {
      params,
      body: { expectedRefundCents: 16_000 },
    });
    expect(reply.body.code).toBe('refund_changed');
  });

  test.each([
    'GET /long-rentals/:id',
    'POST /long-rentals/:id/cancel',
    'POST /long-rentals/:id/extend',
    'POST /long-rentals/:id/extend/quote',
  ])('%s is not open to another rider', async (route) => {
    const { stay, params } = await booked(sandbox);
    const body = route.includes('extend') ? { endDate: addDays(stay.endDate, 1) } : undefined;
    expect((await (await sandbox.rider()).send(route, { params, body })).status).toBe(404);
  });
});

describe('staff', () => {
  test('hear why a blocked rider cannot pick up', async () => {
    const { rider, booking, params } = await booked(sandbox);
    const admin = await sandbox.admin();
    await advanceTo(booking.startsAt);
    await admin.call('POST /ops/riders/:id/block', {
      params: { id: rider.userId },
      body: { reason: 'Fraud' },
    });

    expect((await admin.send('POST /ops/long-rentals/:id/pick-up', { params })).body).toMatchObject(
      {
        code: 'account_blocked',
        message: expect.stringMatching(/^This rider cannot take the vehicle/),
      },
    );
  });

  test('hand over on the day, after which there is no cancelling, and take back', async () => {
    const { rider, stay, booking, params } = await booked(sandbox);
    expect(
      (await (await sandbox.admin()).send('POST /ops/long-rentals/:id/pick-up', { params })).body
        .code,
    ).toBe('outside_booked_days');
    await advanceTo(booking.startsAt);
    const admin = await sandbox.admin();
    expect((await admin.call('POST /ops/long-rentals/:id/pick-up', { params })).status).toBe(
      'active',
    );
    expect((await rider.send('POST /long-rentals/:id/cancel', { params })).body.code).toBe(
      'already_picked_up',
    );
    expect((await admin.call('POST /ops/long-rentals/:id/return', { params })).status).toBe(
      'returned',
    );
    expect(await isAvailable(rider, stay)).toBe(true);
  });

  test('cannot cut stock below what is booked', async () => {
    const { stay } = await booked(sandbox);
    const body = pointForm({ stock: 0 });
    const reply = await (
      await sandbox.admin()
    ).send('PUT /ops/rental-points/:id', { params: { id: stay.pointId }, body });
    expect(reply.body.code).toBe('stock_below_bookings');
  });
});

import { addDays } from '@scooter/core';
import { useSandbox } from '@scooter/sandbox/testing';
import { cardStatement, useStripe } from '@scooter/sandbox/testing/money';
import { booked, isAvailable, newStay, pickedUp, skipTo } from '@scooter/sandbox/testing/rentals';
import { messagesTo } from '@scooter/sandbox/testing/ride-checks';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { longRentals } from './tables';

const sandbox = await useSandbox({ frozenAt: new Date('2030-03-04T09:00:00Z') });
const stripe = useStripe(sandbox);

const read = ({ rider, params }) => rider.call('GET /long-rentals/:id', { params });
const timesTold = async ({ rider }, words) =>
  (await messagesTo(sandbox, rider)).split(words).length - 1;

async function alertsOn({ params }) {
  const query = { kind: 'rental_overdue', limit: 100 } as const;
  const { items } = await (await sandbox.admin()).call('GET /ops/alerts', { query });
  return items.filter(({ refId }) => refId === params.id);
}

describe('the rider hears', () => {
  test('of the booking, with all that they need to pick it up, and again the day before', async () => {
    const made = await booked(sandbox, { startDate: '2030-03-20', endDate: '2030-03-24' });
    const told = await messagesTo(sandbox, made.rider);
    for (const words of [made.booking.reference, '1 Harbour Road', '09:00–20:00', '€160.00'])
      expect(told).toContain(words);
    expect(told).toMatch(/Cancelling after March 19, 2030 at 9:00.AM \(local time\) costs €40/);

    await skipTo(sandbox, '2030-03-19', '08:59');
    expect(await timesTold(made, 'Reminder')).toBe(0);
    await skipTo(sandbox, '2030-03-19', '09:00');
    expect(await timesTold(made, 'Reminder')).toBe(1);
    await skipTo(sandbox, '2030-03-21', '12:00');
    expect(await timesTold(made, 'Reminder')).toBe(1);
  });

  test('of a cancellation, and then no more', async () => {
    const made = await booked(sandbox);
    await made.rider.call('POST /long-rentals/:id/cancel', { params: made.params });
    await skipTo(sandbox, made.stay.endDate, '12:00');
    expect(await timesTold(made, 'Refund: €160.00')).toBe(1);
    expect(await timesTold(made, 'Reminder')).toBe(0);
  });
});

describe('a no-show', () => {
  test.each([
    ['a year', 365, 1],
    ['two days', 2, 1],
    ['a day', 1, 0],
  ])('for %s closes as a late cancellation', async (_length, days, lastDay) => {
    const made = await booked(sandbox, { startsInDays: 2, days });
    const { rider, stay, booking } = made;
    await skipTo(sandbox, addDays(stay.startDate, lastDay), '23:59');
    expect((await read(made)).status).toBe('confirmed');

    await sandbox.advance(60);
    const refundCents = booking.priceCents - 4000;
    expect(await read(made)).toMatchObject({
      status: 'cancelled',
      cancelledAs: 'no_show',
      refundCents,
      refundIfCancelledCents: null,
    });
    expect(cardStatement(stripe, rider).refunded).toEqual(refundCents ? [refundCents] : []);
    expect(await timesTold(made, 'was not picked up')).toBe(1);
    const startDate = addDays(stay.startDate, lastDay + 1);
    expect(await isAvailable(rider, { ...stay, startDate, endDate: addDays(startDate, 1) })).toBe(
      true,
    );
    expect((await rider.send('DELETE /me')).status).toBeLessThan(300);
  });

  test('that is still unpaid costs nothing', async () => {
    const [rider, body] = await Promise.all([sandbox.rider(), newStay(sandbox, { days: 1 })]);
    stripe.faults.outage = true;
    const params = await rider.call('POST /long-rentals', { body });
    await skipTo(sandbox, body.endDate, '00:00');
    stripe.faults.outage = false;
    await sandbox.advance(3600);

    expect(await read({ rider, params })).toMatchObject({ cancelledAs: 'unpaid' });
    const { charged, refunded } = cardStatement(stripe, rider);
    expect(refunded).toEqual(charged);
  });

  test('from before the upgrade gets a reminder and two days from then', async () => {
    const made = await booked(sandbox, { days: 30 });
    const store = (change) =>
      sandbox.server.platform.db
        .update(longRentals)
        .set(change)
        .where(eq(longRentals.id, made.params.id));
    await store({ dueAt: null, awaitedFrom: null });
    const upgradeDay = addDays(made.stay.startDate, 10);
    await skipTo(sandbox, upgradeDay, '12:00');
    await store({ dueAt: new Date(made.booking.createdAt) });

    expect(await timesTold(made, 'Reminder')).toBe(1);
    expect(await read(made)).toMatchObject({
      status: 'confirmed',
      lastPickUpDate: addDays(upgradeDay, 1),
    });
    await skipTo(sandbox, addDays(upgradeDay, 2), '00:00');
    expect((await read(made)).cancelledAs).toBe('no_show');
  });
});

describe('an overdue motorcycle', () => {
  const after = (stay, days) => ({
    ...stay,
    startDate: addDays(stay.endDate, days),
    endDate: addDays(stay.endDate, days + 2),
  });

  test('is out of stock, listed and alerted from closing time until it is back', async () => {
    const made = await pickedUp(sandbox);
    const { rider, stay, params } = made;
    await skipTo(sandbox, stay.endDate, '19:59');
    expect(await alertsOn(made)).toEqual([]);
    expect(await isAvailable(rider, after(stay, 30))).toBe(true);

    await skipTo(sandbox, stay.endDate, '20:00');
    expect(await alertsOn(made)).toMatchObject([{ userId: rider.userId }]);
    await skipTo(sandbox, addDays(stay.endDate, 1), '10:00');
    const admin = await sandbox.admin();
    const query = { status: 'overdue', pointId: stay.pointId } as const;
    expect((await admin.call('GET /ops/long-rentals', { query })).items).toMatchObject([params]);
    expect(await timesTold(made, 'is overdue')).toBe(1);
    const other = await sandbox.rider();
    expect((await other.send('POST /long-rentals', { body: after(stay, 30) })).body.code).toBe(
      'sold_out',
    );
    const point = (await rider.call('GET /rental-points')).items.find(
      ({ id }) => id === stay.pointId,
    );
    expect(point?.offers).toMatchObject([{ availableToday: 0 }]);

    await admin.call('POST /ops/long-rentals/:id/return', { params });
    expect(await alertsOn(made)).toEqual([]);
    expect(await isAvailable(other, after(stay, 1))).toBe(true);
  });

  test('is not handed over again, and the next rider cancels for free', async () => {
    const { stay } = await pickedUp(sandbox);
    const next = await sandbox.rider();
    const params = await next.call('POST /long-rentals', { body: after(stay, 1) });
    await skipTo(sandbox, params.startDate, '10:00');

    const reply = await (
      await sandbox.admin()
    ).send('POST /ops/long-rentals/:id/pick-up', { params });
    expect(reply.body.code).toBe('none_on_hand');
    expect((await next.call('POST /long-rentals/:id/cancel', { params })).refundCents).toBe(8000);
  });

  test('makes the next rider’s no-show free', async () => {
    const { stay } = await pickedUp(sandbox);
    const rider = await sandbox.rider();
    const params = await rider.call('POST /long-rentals', { body: after(stay, 0) });
    await skipTo(sandbox, params.endDate, '00:00');
    expect(await read({ rider, params })).toMatchObject({ status: 'cancelled', refundCents: 8000 });
  });

  test('can be extended by its rider, and is overdue again after that', async () => {
    const made = await pickedUp(sandbox, { days: 1 });
    const { rider, stay, params } = made;
    const endDate = addDays(stay.endDate, 2);
    await skipTo(sandbox, addDays(stay.endDate, 1), '10:00');
    expect(
      await rider.call('POST /long-rentals/:id/extend', { params, body: { endDate } }),
    ).toMatchObject({ isOverdue: false, priceCents: 12_000 });
    expect(await alertsOn(made)).toEqual([]);

    await skipTo(sandbox, endDate, '20:00');
    expect(await alertsOn(made)).toMatchObject([{ summary: expect.stringContaining(endDate) }]);
  });
});

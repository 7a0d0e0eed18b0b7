import { booked, pickedUp, skipTo } from '@scooter/sandbox/testing/rentals';
import { expectAccessible } from './support/accessibility';
import { DESK } from './support/browser';
import { click, fact, fill, openOffice, queueEntry, row, submit } from './support/office';
import { expect, ownServer, test } from './support/sandbox';

// These tests skip days, and leave an alert open.
test.use({ ...DESK, sandboxFlags: ownServer() });

test('a booking is found by its reference, handed over and taken back', async ({
  page,
  sandbox,
}) => {
  const { stay, booking } = await booked(sandbox, { startsInDays: 1 });
  const other = await booked(sandbox);
  await skipTo(sandbox, stay.startDate, '10:00');
  await openOffice(page, await sandbox.admin(), 'bookings');
  await expect(row(page, other.booking.reference)).toBeVisible();
  await page.getByRole('searchbox').fill(booking.reference.toLowerCase());
  await expect(page.getByRole('row')).toHaveCount(2);
  await click(row(page, booking.reference), 'Pick up');
  await submit(page, 'Confirm pick-up', {
    Plate: '1234 ABC',
    'Mileage (km)': '5200',
    Condition: 'Scratched mirror',
  });

  await page.getByRole('link', { name: booking.reference }).click();
  await expect(fact(page, 'Plate')).toHaveText('1234 ABC');
  await click(page, 'Return');
  await expectAccessible(page);
  await submit(page, 'Confirm return', { 'Mileage (km)': '5420', Condition: 'As it left' });
  await expect(fact(page, 'Mileage')).toHaveText(['5,200 km', '5,420 km']);
  await expect(fact(page, 'Condition')).toHaveText(['Scratched mirror', 'As it left']);
});

test('a booking is refunded in part, and then cancelled', async ({ page, sandbox }) => {
  const { booking } = await booked(sandbox);
  await openOffice(page, await sandbox.admin(), `bookings/${booking.id}`);
  await page.getByRole('button', { name: 'Refund' }).click();
  await submit(page, 'Refund', { Amount: '10' });
  await expect(fact(page, 'Refund')).toHaveText('€10.00');
  await click(page, 'Cancel booking');
  await expect(page.getByText('€150.00 is refunded')).toBeVisible();
  await submit(page, 'Yes, cancel and refund', { 'Note for the rider': 'Its brakes have failed' });
  await expect(fact(page, 'Refund')).toHaveText('€160.00');
});

test('an overdue rental is listed, and its alert leads to it', async ({ page, sandbox }) => {
  const { stay, booking } = await pickedUp(sandbox, { days: 1 });
  await skipTo(sandbox, stay.endDate, '20:01');
  const admin = await sandbox.admin();
  await openOffice(page, admin, 'bookings');
  await fill(page.getByRole('main'), { Status: 'Overdue' });
  await expect(row(page, booking.reference)).toContainText('Overdue');

  await page.goto('about:blank');
  await openOffice(page, admin, 'queues/alerts?kind=rental_overdue');
  await queueEntry(page, booking.reference).click();
  await page.getByRole('link', { name: 'Open the booking' }).click();
  await expect(page.getByRole('heading', { name: `Booking ${booking.reference}` })).toBeVisible();
});

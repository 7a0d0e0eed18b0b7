import type { Page } from '@playwright/test';
import type { Rider } from '@scooter/sandbox/testing/driver';
import { field, openFromMenu, press } from './account';
import { t } from './languages';
import { openApp } from './rider';
import { euros, pay } from './wallet';

export async function fillBookingForm(page: Page, rider: Rider, stay) {
  const { items } = await rider.call('GET /rental-points');
  const { name } = items.find(({ id }) => id === stay.pointId)!;
  await openFromMenu(page, t('rentals.title'));
  const point = page.getByRole('button', { name });
  // The list draws only the rows in view.
  await page.getByText(t('rentals.intro')).filter({ visible: true }).hover();
  while (!(await point.isVisible())) await page.mouse.wheel(0, 300);
  await point.click();
  await field(page, t('rentals.startDate')).fill(stay.startDate);
  await field(page, t('rentals.endDate')).fill(stay.endDate);
}

export const pressBook = (page: Page, cents: number) =>
  press(page, t('rentals.book', { amount: euros(cents) }));

export async function bookAndPay(page: Page, cents: number) {
  await pressBook(page, cents);
  await pay(page, cents);
}

export async function openBookings(page: Page, rider: Rider) {
  await openApp(page, rider);
  await openFromMenu(page, t('rentals.bookings'));
}

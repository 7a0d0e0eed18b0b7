import { shown } from './support/account';
import { test } from './support/outage';
import { button, finishTrip, openApp } from './support/rider';
import { expect } from './support/sandbox';

test('after a long outage a rider is charged nothing, and cannot dispute yet', async ({
  page,
  outage,
}) => {
  const { rider, vehicle } = outage.rides[3];
  await openApp(page, rider, { at: vehicle });
  await expect(page.getByText('No charge until our team has checked this fare')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Cost: €0.00' })).toBeVisible();

  await finishTrip(page);
  await expect(page.getByText(/Nothing is charged until our team/)).toBeVisible();
  await expect(shown(page, 'Held for review')).toBeVisible();
  await expect(shown(page, /^7 h .*free of charge/)).toBeVisible();
  await expect(button(page, 'Report damage')).toBeVisible();
  await expect(button(page, 'This is wrong')).toBeHidden();
});

import { expect, type Page } from '@playwright/test';
import type { LatLng, Vehicle } from '@scooter/core/api';
import type { Client } from '@scooter/sandbox/testing/client';
import { newBox, newPlate } from '@scooter/sandbox/testing/fleet';
import { cityNamed } from '@scooter/sandbox/testing/ride';
import { click, dialog } from './office';
import { button, finishTrip, openApp, reserveVehicle, standAt, startTrip } from './rider';

interface Moped {
  /** What its lock really is. */
  isLocked(): Promise<boolean> | boolean;
  rideTo(place: LatLng): Promise<void> | void;
}

/** From the map to the receipt, with a pause, checking the moped's own lock at each step. */
export async function rideWithPause(
  page: Page,
  { rider, vehicle, to }: { rider: { token: string }; vehicle: Vehicle; to: LatLng },
  moped: Moped,
) {
  await openApp(page, rider, { at: vehicle });
  await reserveVehicle(page, vehicle);
  await startTrip(page);
  expect(await moped.isLocked()).toBe(false);
  await moped.rideTo(to);
  await standAt(page, to);

  await page.getByRole('switch').click();
  await expect(page.getByText('Paused and locked')).toBeVisible();
  expect(await moped.isLocked()).toBe(true);
  await button(page, /^Resume/).click();
  await expect(page.getByText('Paused and locked')).toBeHidden();
  await expect.poll(moped.isLocked).toBe(false);

  await finishTrip(page);
  await expect(page.getByRole('group', { name: /^Distance: [1-9]/ })).toBeVisible();
  expect(await moped.isLocked()).toBe(true);
}

/** Imports a moped with a simulated box that has yet to be checked. */
export async function importBox(admin: Client) {
  const { id: cityId, centre } = await cityNamed(admin);
  const [plate, { imei, profile }] = [newPlate(), newBox('askoll')];
  const body = `plate,type,lat,lng,imei,profile\n${plate},scooter,${centre.lat},${centre.lng},${imei},${profile}`;
  await admin.call('POST /ops/cities/:id/vehicles', { params: { id: cityId }, body });
  const { items } = await admin.call('GET /ops/vehicles', { query: { cityId, search: plate } });
  return items[0];
}

export async function runCheck(page: Page) {
  await dialog(page)
    .getByRole('radio', { name: /^Locked/ })
    .check();
  await click(dialog(page), 'Run check');
  await expect(dialog(page).getByRole('table')).toBeVisible();
}

import { expect, type Locator, type Page } from '@playwright/test';
import type { LatLng, Vehicle } from '@scooter/core/api';
import type { Driver, Rider } from '@scooter/sandbox/testing/driver';
import { freshVehicle } from '@scooter/sandbox/testing/ride';
import { t } from './languages';

// The page's own, for the script that runs in it.
declare const location: { protocol: string };
declare const localStorage: {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
};
declare const sessionStorage: typeof localStorage;

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const resumeButton = (page: Page): Locator =>
  page.getByRole('button', { name: t('ride.trip.resume', { plate: '' }) });

/** What the browser does when the rider comes back to the app. */
export const returnToApp = (page: Page) =>
  page.evaluate('document.dispatchEvent(new Event("visibilitychange"))');

export const pinOf = (page: Page, { plate }: Vehicle): Locator =>
  page.locator(`.map-pin[aria-label*=" ${plate},"]`);

export async function standAt(page: Page, { lat, lng }: LatLng, accuracy = 5) {
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

interface AppOptions {
  /** Without a place, the rider has not allowed location. */
  at?: LatLng;
  cityId?: string;
  camera?: boolean;
}

/** Opens the app signed in, with the browser's own permissions. */
export async function openApp(
  page: Page,
  rider: { token: string },
  { at, cityId, camera = true }: AppOptions = {},
) {
  await page
    .context()
    .grantPermissions([...(at ? ['geolocation'] : []), ...(camera ? ['camera'] : [])]);
  if (at) await standAt(page, at);
  await page.addInitScript(
    (stored) => {
      // Only once, so that a sign-out or another choice of city outlasts a reload.
      if (location.protocol === 'about:' || sessionStorage.getItem('signedIn')) return;
      sessionStorage.setItem('signedIn', 'yes');
      localStorage.setItem('lampo.token', stored.token);
      if (stored.cityId) localStorage.setItem('lampo.city', stored.cityId);
    },
    { token: rider.token, cityId },
  );
  await page.goto('/app/');
}

/** A new rider, or the given one, with the app open beside a free moped. */
export async function openBesideVehicle(page: Page, sandbox: Driver, given?: Rider) {
  const rider = given ?? (await sandbox.rider());
  const vehicle = await freshVehicle(rider);
  await openApp(page, rider, { at: vehicle });
  return { rider, vehicle };
}

/** Drags a slider's thumb with the pointer, all the way unless told a share of it. */
export async function slide(page: Page, label: string, share = 1) {
  const slider = button(page, label);
  await slider.hover({ force: true });
  const track = await slider.boundingBox();
  if (!track) throw new Error(`"${label}" is not on the screen`);
  const [x, y] = [track.x + 36, track.y + track.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + (track.width - 48) * share, y, { steps: 12 });
  await page.mouse.up();
}

/** Opens the sheet of a vehicle that the rider stands near. */
export async function openVehicle(page: Page, { plate }: Vehicle) {
  await button(page, t('map.nearest')).click();
  await page.getByRole('listitem').getByRole('button', { name: plate }).click();
  await expect(button(page, t('map.reserve'))).toBeVisible();
}

export async function reserveVehicle(page: Page, vehicle: Vehicle) {
  await openVehicle(page, vehicle);
  await button(page, t('map.reserve')).click();
  await expect(button(page, t('ride.reservation.slide'))).toBeVisible();
}

export async function startTrip(page: Page) {
  await expect(button(page, t('ride.reservation.slide'))).toBeEnabled();
  await slide(page, t('ride.reservation.slide'));
  await button(page, t('ride.start.action')).click();
  await expect(button(page, t('ride.trip.slide'))).toBeVisible();
}

export async function slideToFinish(page: Page) {
  await expect(button(page, t('ride.trip.slide'))).toBeEnabled();
  await slide(page, t('ride.trip.slide'));
}

export async function takeParkingPhoto(page: Page) {
  await page.getByRole('checkbox', { name: t('ride.finish.helmet') }).check();
  await button(page, t('ride.finish.shutter')).click();
}

export async function expectReceipt(page: Page, total?: string) {
  await expect(page.getByRole('heading', { name: t('receipt.title') })).toBeVisible();
  await expect(
    page.getByRole('group', { name: `${t('receipt.total')}: ${total ?? ''}` }),
  ).toBeVisible();
}

/** From the active trip to its receipt. */
export async function finishTrip(page: Page) {
  await slideToFinish(page);
  await takeParkingPhoto(page);
  await expectReceipt(page);
}

/** From the map to the receipt, on a vehicle that the rider stands at. */
export async function rideWhole(page: Page, sandbox: Driver, vehicle: Vehicle, seconds = 61) {
  await reserveVehicle(page, vehicle);
  await startTrip(page);
  await sandbox.advance(seconds);
  await finishTrip(page);
}

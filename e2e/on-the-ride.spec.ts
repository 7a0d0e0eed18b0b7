import { offsetByM } from '@scooter/core';
import {
  beginRide,
  cityNamed,
  finishRide,
  freshVehicle,
  legalSpotNear,
  reserve,
  standingAt,
  wholeRide,
} from '@scooter/sandbox/testing/ride';
import { messagesTo, readTrip } from '@scooter/sandbox/testing/ride-checks';
import { expectAccessible } from './support/accessibility';
import { openFromMenu, press, shown } from './support/account';
import { formats, inEachLanguage, t } from './support/languages';
import { cutServer, expectStored } from './support/network';
import {
  button,
  expectReceipt,
  openApp,
  openBesideVehicle,
  pinOf,
  resumeButton,
  standAt,
} from './support/rider';
import { expect, test } from './support/sandbox';

const money = (cents: number) => formats().money(cents, 'EUR');

inEachLanguage(() => {
  test('the trip shows its range, the way to a place to park, and Resume with the plate', async ({
    page,
    sandbox,
  }) => {
    const ride = await beginRide(sandbox);
    const { rider, vehicle } = ride;
    const north = (metres: number) => offsetByM(vehicle, 0, metres);
    // A ban that reaches 35 m north of the rider, and much further in every other direction.
    await page.route('**/zones', async (route) => {
      const corners = [
        [-500, -500],
        [500, -500],
        [500, 35],
        [-500, 35],
        [-500, -500],
      ];
      const boxOf = (scale: number) => ({
        type: 'MultiPolygon',
        coordinates: [
          [
            corners
              .map(([x, y]) => offsetByM(vehicle, x * scale, y * scale))
              .map(({ lat, lng }) => [lng, lat]),
          ],
        ],
      });
      await route.fulfill({ json: { zonePolygon: boxOf(10), noParkingPolygons: [boxOf(1)] } });
    });
    await openApp(page, rider, { at: vehicle });

    const range = `${Math.floor(vehicle.rangeKm)} km`;
    await expect(shown(page, t('ride.trip.range', { range }))).toBeVisible();
    const way = `40 m ${t('ride.compass.n')}`;
    await expect(shown(page, way)).toBeVisible();
    await standAt(page, north(45));
    await expect(shown(page, t('ride.trip.mayPark'))).toBeVisible();
    await expect(shown(page, way)).toBeHidden();

    await page.getByRole('switch').click();
    await expect(resumeButton(page)).toContainText(vehicle.plate);
    await resumeButton(page).click();
    await expect.poll(async () => (await readTrip(ride)).state).toBe('riding');
  });

  test('a refunded trip shows its net fare, staff’s note and its route', async ({
    page,
    sandbox,
  }) => {
    const ride = await beginRide(sandbox);
    const { rider, vehicle, params } = ride;
    await sandbox.advance(61);
    await sandbox.setVehicle(vehicle.id, await legalSpotNear(rider, vehicle, 400));
    const { costCents } = await finishRide(sandbox, ride);
    const body = { amountCents: 30, note: 'Scusa' };
    await (await sandbox.admin()).call('POST /ops/trips/:id/refund', { params, body });
    await openApp(page, rider);
    await openFromMenu(page, t('receipt.history.title'));

    await page.getByRole('button', { name: money(costCents - 30) }).click();
    await expectReceipt(page, money(costCents - 30));
    await expect(shown(page, t('receipt.takenOff', { amount: money(30) }))).toBeVisible();
    await expect(shown(page, body.note)).toBeVisible();
    await expect(page.getByRole('heading', { name: t('receipt.route') })).toBeVisible();
    await expect(page.locator('canvas').filter({ visible: true })).toHaveCount(1);
  });

  test('a dispute’s answer shows on the receipt and comes by email', async ({ page, sandbox }) => {
    const { rider, vehicle, params } = await wholeRide(sandbox);
    await rider.call('POST /trips/:id/dispute', { params, body: { reason: 'Too much' } });
    const body = { note: 'Two minutes' };
    await (await sandbox.admin()).call('POST /ops/trips/:id/uphold', { params, body });
    await openApp(page, rider);
    await openFromMenu(page, t('receipt.history.title'));
    await page.getByRole('button', { name: vehicle.plate }).click();

    await expect(shown(page, t('receipt.dispute.upheld'))).toBeVisible();
    expect(await messagesTo(sandbox, rider)).toContain(body.note);
  });

  test('after a ride on another phone, this one shows the receipt', async ({ page, sandbox }) => {
    const rider = await sandbox.rider();
    const { id: reservationId, vehicle } = await reserve(rider);
    await openApp(page, rider, { at: vehicle });
    await expectStored(page, 'lampo.cache', reservationId);
    await page.goto('about:blank');

    const body = { reservationId, position: standingAt(vehicle) };
    const trip = await rider.call('POST /trips', { body });
    const params = { id: trip.id };
    await rider.call('POST /trips/:id/start', { params });
    await sandbox.advance(16 * 60);
    const { costCents } = await finishRide(sandbox, { rider, vehicle, trip, params });
    await page.goto('/app/');

    await expectReceipt(page, money(costCents));
  });

  test('a reservation expires with no connection too', async ({ page, sandbox }) => {
    await page.clock.install();
    const rider = await sandbox.rider();
    const { vehicle } = await reserve(rider);
    await openApp(page, rider, { at: vehicle });
    await expect(page.getByRole('timer')).toBeVisible();
    await cutServer(page);
    await expect(shown(page, t('ride.noConnection.start'))).toBeVisible();

    await page.clock.fastForward('15:00');
    await expect(shown(page, t('ride.reservation.expiredTitle'))).toBeVisible();
    await press(page, t('common.done'));
    await expect(button(page, t('map.nearest'))).toBeVisible();
  });

  test('just beyond 50 m, the distance shown is more than the limit', async ({ page, sandbox }) => {
    const rider = await sandbox.rider();
    const { vehicle } = await reserve(rider);
    await openApp(page, rider, { at: offsetByM(vehicle, 0, 50.3) });

    const tooFar = t('ride.reservation.tooFar', { distance: '51 m', limit: '50 m' });
    await expect(shown(page, tooFar)).toBeVisible();
  });

  test('a pin draws its range inside a battery, and calls it range', async ({ page, sandbox }) => {
    const { vehicle } = await openBesideVehicle(page, sandbox);
    await press(page, t('map.nearest'));
    await page.getByRole('listitem').getByRole('button', { name: vehicle.plate }).click();

    const { plate, batteryPct: battery, rangeKm } = vehicle;
    const pin = pinOf(page, vehicle);
    const name = t('map.pin', {
      type: t('common.scooter'),
      plate,
      battery,
      range: Math.floor(rangeKm),
    });
    await expect(pin).toHaveAccessibleName(name);
    await expect(pin.locator('g.battery text')).toHaveText(/^\d+ km$/);
  });

  test('the map offers the rider’s city, and asks before reserving in another', async ({
    page,
    sandbox,
  }) => {
    const rider = await sandbox.rider();
    const [barcelona, rome] = [await cityNamed(rider), await cityNamed(rider, 'Rome')];
    await openApp(page, rider, { at: rome.centre, cityId: barcelona.id });
    await press(page, t('map.nearest'));
    await page.getByRole('listitem').first().click();
    await press(page, t('map.reserve'));

    const question = page.getByRole('dialog').filter({ hasText: t('map.reserveAnyway') });
    await expect(question).toContainText(/8[56]\d([.,]\d)? km/);
    await question.getByRole('button', { name: t('common.cancel') }).click();
    expect((await rider.call('GET /me/ride')).reservation).toBeNull();

    await press(page, t('common.close'));
    await press(page, t('map.showCity', { name: rome.name }));
    await expect(button(page, t('map.city', { name: rome.name }))).toBeVisible();
    await expect(shown(page, t('map.youAreIn', { name: rome.name }))).toBeHidden();
  });
});

test('a rider who insists gets the far vehicle', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  const vehicle = await freshVehicle(rider);
  await openApp(page, rider, { at: offsetByM(vehicle, 0, 25_000), cityId: vehicle.cityId });
  await press(page, 'Nearest vehicles');
  await page.getByRole('listitem').first().click();
  await press(page, 'Reserve');
  await expectAccessible(page);
  await press(page, 'Reserve anyway');

  await expect(button(page, 'Slide to start')).toBeDisabled();
});

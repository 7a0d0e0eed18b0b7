import { offsetByM } from '@scooter/core';
import {
  beginRide,
  cityNamed,
  freshVehicle,
  legalSpotNear,
  reserve,
  slideToStart,
} from '@scooter/sandbox/testing/ride';
import { cutServer } from '../support/network';
import { noParkingSpot } from '../support/places';
import { button, openApp, returnToApp, standAt } from '../support/rider';
import { expect } from '../support/sandbox';
import { tour } from './tour';

tour('ride', async ({ app, page, sandbox }) => {
  const rider = await sandbox.rider();
  const vehicle = await freshVehicle(rider);
  await openApp(page, rider, { at: offsetByM(vehicle, -50, -70) });
  await app.shot('map', 'map.nearest');
  await app.press('map.nearest');
  const entry = page.getByRole('listitem').getByRole('button', { name: vehicle.plate });
  await expect(entry).toBeInViewport({ ratio: 1 });
  await app.shot('map-nearest');
  await entry.click();
  await app.shot('map-vehicle', 'map.reserve');
  await app.press('map.reserve');
  await app.shot('ride-reservation', 'ride.reservation.tooFar');

  await standAt(page, vehicle);
  await app.slide('ride.reservation.slide');
  await app.shot('ride-start', 'ride.start.title');
  await app.press('ride.start.action');
  await app.text('ride.trip.mayPark').waitFor();
  await sandbox.advance(440);
  await standAt(page, await noParkingSpot(sandbox, vehicle.cityId));
  await app.text('ride.trip.noParking').waitFor();
  await app.slide('ride.trip.slide');
  await page.getByRole('alert').waitFor();
  await app.shot('ride-no-parking');

  await standAt(page, await legalSpotNear(rider, vehicle, 900));
  await app.text('ride.trip.mayPark').waitFor();
  await page.getByRole('switch').click();
  await app.shot('ride-paused', 'ride.trip.paused');
  await app.press('ride.trip.resume');
  await page.getByRole('switch', { checked: false }).waitFor();
  await app.shot('ride-riding');
  await app.press('help.title');
  await app.shot('help', 'help.call');
  await app.shot('help-answers', 'help.answer.wrong');
  await app.press('common.close');
  await app.slide('ride.trip.slide');
  await app.shot('ride-finish', 'ride.finish.helmetFirst');
  await page.getByRole('checkbox').check();
  await app.press('ride.finish.shutter');
  await app.shot('receipt', 'receipt.total');
  await app.shot('receipt-route', 'receipt.timeline');

  await app.press('fault.damageTitle');
  await app.shot('receipt-damage', 'fault.partLabel');
  await app.press('common.close');
  await app.press('receipt.report.dispute.title');
  await page.getByRole('textbox').fill('I rode for less');
  await app.shot('receipt-dispute');
  await app.press('receipt.report.send');
  await app.shot('receipt-dispute-sent', 'receipt.report.thanks');
  await app.press('receipt.report.back');
  await app.shot('receipt-disputed', 'receipt.dispute.open');
  const [{ id }] = (await rider.call('GET /trips')).items;
  const refund = { params: { id }, body: { amountCents: 100, note: 'The lock was slow.' } };
  await (await sandbox.admin()).call('POST /ops/trips/:id/refund', refund);
  await returnToApp(page);
  await app.shot('receipt-refunded', 'receipt.lowered');
  await app.press('common.done');
  await app.goTo('receipt.history.title');
  await button(page, new RegExp(`${vehicle.plate} ·`)).waitFor();
  await app.shot('history');
});

tour('another city', async ({ app, page, sandbox }) => {
  const rider = await sandbox.rider();
  const { centre } = await cityNamed(rider, 'Rome');
  await openApp(page, rider, { at: centre, cityId: (await cityNamed(rider)).id });
  await app.shot('map-other-city', 'map.youAreIn');
  await app.press('map.nearest');
  await page.getByRole('listitem').first().click();
  await app.press('map.reserve');
  await app.shot('map-far-vehicle', 'map.farTitle');
});

tour('ride faults', async ({ app, page, sandbox }) => {
  const rider = await sandbox.rider();
  const { vehicle } = await reserve(rider);
  await openApp(page, rider, { at: vehicle, camera: false });
  await app.text('ride.reservation.horn').waitFor();
  await sandbox.advance(15 * 60);
  await app.shot('ride-reservation-expired', 'ride.reservation.expiredTitle');

  await beginRide(sandbox, { rider, vehicle });
  await page.reload();
  await app.text('ride.trip.mayPark').waitFor();
  await page.context().setOffline(true);
  await app.shot('ride-offline', 'ride.noConnection.trip');
  await page.context().setOffline(false);
  await app.slide('ride.trip.slide');
  await app.shot('ride-camera-denied', 'ride.camera.deniedTitle');

  await page.context().grantPermissions(['camera']);
  await page.reload();
  await page.getByRole('checkbox').check();
  await cutServer(page);
  await app.press('ride.finish.shutter');
  await app.shot('ride-finished-offline', 'ride.finish.keptTitle');
});

tour('silent vehicle', async ({ app, page, sandbox }) => {
  const { rider, vehicle } = await slideToStart(sandbox);
  await sandbox.setVehicle(vehicle.id, { fault: 'deaf' });
  await openApp(page, rider, { at: vehicle });
  await app.press('ride.start.action');
  await app.shot('ride-unlocking', 'ride.waitingForVehicle');
  // The server waits 20 s for a vehicle, twice.
  await app.text('ride.start.noUnlockTitle').waitFor({ timeout: 70_000 });
  await app.shot('ride-not-unlocked');
});

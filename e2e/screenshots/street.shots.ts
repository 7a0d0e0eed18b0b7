import { offsetByM } from '@scooter/core';
import { beginRide, reserve } from '@scooter/sandbox/testing/ride';
import { openApp, standAt } from '../support/rider';
import {
  answerWithOutage,
  heldForReview,
  ONE_HOUR_TRIPS,
  RAISED_TARIFF,
  rewriteTrip,
  withCity,
  withdraw,
} from '../support/street';
import { tour } from './tour';

tour('street faults', async ({ app, page, sandbox }) => {
  const rider = await sandbox.rider();
  const withdrawn = await reserve(rider);
  await openApp(page, rider, { at: withdrawn.vehicle });
  await app.shot('street-reservation', 'fault.title');
  await withdraw(sandbox, withdrawn.vehicle);
  await app.shot('street-withdrawn', 'ride.calledOff.withdrawnTitle');

  const { vehicle } = await reserve(rider);
  await standAt(page, vehicle);
  await withCity(sandbox, vehicle, { tariffs: { scooter: RAISED_TARIFF } }, async () => {
    await page.reload();
    await app.slide('ride.reservation.slide');
    await app.shot('street-price-changed', 'ride.start.priceChangedTitle');
  });
  await app.press('ride.start.action');
  await app.text('ride.trip.mayPark').waitFor();
  await app.press('fault.title');
  await page.getByRole('radio', { name: app.words('fault.part.helmet') }).click();
  await app.shot('street-report');
  await app.press('fault.photo.add');
  await app.press('ride.camera.shutter');
  await app.shot('street-report-photo', 'fault.photo.remove');
  await app.press('receipt.report.send');
  await app.shot('street-report-sent', 'receipt.report.thanks');
  await app.press('fault.backToTrip');
  await app.shot('street-free-for-fault', 'ride.trip.freeForFault');
  await app.slide('ride.trip.slide');
  await app.shot('street-finish-no-helmet', 'ride.finish.hint');
  await app.press('ride.finish.shutter');
  await app.shot('street-receipt-fault', 'receipt.waiver.fault');
});

tour('street pauses', async ({ app, page, sandbox }) => {
  const { rider, vehicle } = await beginRide(sandbox);
  await openApp(page, rider, { at: vehicle });
  await app.text('ride.trip.mayPark').waitFor();
  await sandbox.setVehicle(vehicle.id, { fault: 'deaf' });
  await sandbox.advance(31 * 60);
  await app.shot('street-not-locked', 'ride.trip.notLocked');
  await sandbox.setVehicle(vehicle.id, { fault: 'none' });
  await sandbox.advance(120);
  await sandbox.advance(4 * 3600);
  await app.shot('street-best-price', 'ride.meter.capReached');

  await standAt(page, offsetByM(vehicle, 1200, 1600));
  await app.press('ride.trip.resume');
  await app.shot('street-far-resume', 'ride.farResume.title');
  await app.confirm('ride.farResume.showWay');
  await app.shot('street-way-back', 'ride.trip.wayBack');
  await standAt(page, vehicle);
  await app.slide('ride.trip.slide');
  await page.getByRole('checkbox').check();
  await app.press('ride.finish.shutter');
  await app.shot('street-receipt-best-price', 'receipt.passEarned');
  await app.press('common.done');
  await app.goTo('wallet.title');
  await app.shot('street-wallet-earned', 'ride.meter.capReached');
});

tour('street warnings', async ({ app, page, sandbox }) => {
  const { rider, vehicle } = await beginRide(sandbox);
  await withCity(sandbox, vehicle, ONE_HOUR_TRIPS, async () => {
    await sandbox.advance(3601);
    await openApp(page, rider, { at: vehicle });
    await page.getByRole('switch').click();
    await app.shot('street-last-pause', 'ride.lastPause.endsTitle');
    await app.confirm('common.cancel');
    await standAt(page, offsetByM(vehicle, 0, 15_000));
    await app.text('ride.trip.leftArea').waitFor();
    await sandbox.setVehicle(vehicle.id, { batteryPct: 3 });
    await app.shot('street-warnings', 'ride.trip.lowRange');
    await sandbox.setVehicle(vehicle.id, { batteryPct: 0 });
    await app.shot('street-receipt-flat', 'receipt.ending.flat_battery');
  });
});

tour('street outages', async ({ app, page, sandbox }) => {
  const { rider, vehicle } = await beginRide(sandbox);
  await openApp(page, rider, { at: vehicle });
  await app.text('ride.trip.mayPark').waitFor();
  await answerWithOutage(page, 'pause');
  await page.getByRole('switch').click();
  await app.shot('street-outage', 'ride.outage');

  await page.context().setOffline(true);
  await app.shot('street-offline', 'ride.noConnection.trip');
  await sandbox.advance(600);
  await page.context().setOffline(false);
  await app.slide('ride.trip.slide');
  await app.shot('street-finish-not-billed', 'ride.meter.no_connection');

  await rewriteTrip(page, heldForReview);
  await answerWithOutage(page, 'finish');
  await app.text('ride.meter.review').waitFor();
  await page.getByRole('checkbox').check();
  await app.press('ride.finish.shutter');
  await app.shot('street-finish-held-up', 'ride.finish.outageTitle');
  await page.unroute('**/trips/*/finish');
  await app.shot('street-receipt-review', 'receipt.waiver.review');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

import type { Page } from '@playwright/test';
import { offsetByM, palettes } from '@scooter/core';
import {
  beginRide,
  freshVehicle,
  legalSpotNear,
  reserve,
  wholeRide,
} from '@scooter/sandbox/testing/ride';
import sharp, { type Sharp } from 'sharp';
import { press, shown } from '../support/account';
import { DESK, PHONE } from '../support/browser';
import { busyOffice, openOffice, settled } from '../support/office';
import { button, finishTrip, openApp, openVehicle, standAt, startTrip } from '../support/rider';
import { expect, test } from '../support/sandbox';
import { drawn } from './capture';

const SCALE = 1.5;
const GAP_PX = 36;

async function picture(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  await drawn(page);
  return page.screenshot({ animations: 'disabled' });
}

function sideBySide(phones: Buffer[]): Sharp {
  const stepPx = PHONE.viewport.width * SCALE + GAP_PX;
  const create = {
    width: GAP_PX + phones.length * stepPx,
    height: PHONE.viewport.height * SCALE + 2 * GAP_PX,
    channels: 3,
    background: palettes.light.line,
  } as const;
  return sharp({ create }).composite(
    phones.map((input, place) => ({ input, top: GAP_PX, left: GAP_PX + place * stepPx })),
  );
}

const save = (image: Sharp, name: string) =>
  image.png({ palette: true, dither: 0 }).toFile(`docs/images/${name}.png`);

// A flag that no other file gives brings a server of its own, with the whole fleet on the map.
test.use({ deviceScaleFactor: SCALE, sandboxFlags: ['--port', '0'] });
test.skip(Boolean(process.env.LOOKS));

test('readme: the ride', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  const vehicle = await freshVehicle(rider);
  const phones: Buffer[] = [];
  await openApp(page, rider, { at: offsetByM(vehicle, -70, -90) });
  await openVehicle(page, vehicle);
  phones.push(await picture(page));

  await press(page, 'Reserve');
  await expect(shown(page, /on foot$/)).toBeVisible();
  phones.push(await picture(page));

  await standAt(page, vehicle);
  await startTrip(page);
  await sandbox.advance(440);
  await standAt(page, await legalSpotNear(rider, vehicle, 1700));
  await expect(page.getByRole('timer')).toHaveText(/07:/);
  await expect(button(page, 'Slide to finish')).toBeEnabled();
  await page.emulateMedia({ colorScheme: 'dark' });
  phones.push(await picture(page));

  await page.emulateMedia({ colorScheme: 'light' });
  await finishTrip(page);
  await expect(shown(page, /^Your parking photo is saved/)).toBeHidden();
  phones.push(await picture(page));
  await save(sideBySide(phones), 'ride');
});

test('readme: the back office', async ({ page, sandbox }) => {
  const { today } = await busyOffice(sandbox);
  for (let riders = 0; riders < 12; riders++)
    await wholeRide(sandbox, { seconds: 420 + riders * 70 });
  for (let riders = 0; riders < 9; riders++) await beginRide(sandbox);
  for (let riders = 0; riders < 4; riders++) await reserve(await sandbox.rider());
  await page.setViewportSize(DESK.viewport);
  await openOffice(page, await sandbox.admin(), today);
  await settled(page);
  await save(sharp(await picture(page)), 'office');
});

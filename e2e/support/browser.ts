import type { Page } from '@playwright/test';
import which from 'which';

export const PHONE = { viewport: { width: 390, height: 844 } };
export const DESK = { viewport: { width: 1440, height: 900 } };

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // A made-up camera and software WebGL, since a test machine has neither a webcam nor a GPU.
  args: [
    '--use-fake-device-for-media-stream',
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
  ],
};

/** Gives a page the notch and home bar of a phone. Desk-sized pages have neither. */
export async function addInsets(page: Page) {
  if ((page.viewportSize()?.width ?? 0) > PHONE.viewport.width) return;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
}

import type { CDPSession, Page } from '@playwright/test';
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

const sessions = new WeakMap<Page, CDPSession>();

function insetsAt({ width, height }: typeof PHONE.viewport) {
  if (width > PHONE.viewport.width) return { top: 0, bottom: 0 };
  return height < PHONE.viewport.height ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
}

/** Gives a page the status bar, notch and home bar that a phone of its size has. */
export async function addInsets(page: Page) {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  const insets = insetsAt(page.viewportSize() ?? DESK.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

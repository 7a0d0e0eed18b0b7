import type { Locator, Page } from '@playwright/test';
import { slideToStart } from '@scooter/sandbox/testing/ride';
import { openFromMenu, press } from './support/account';
import { button, openApp } from './support/rider';
import { expect, test } from './support/sandbox';

/** Taps `first`, and taps where the control with this text lies at the very moment that it appears. */
async function doubleTap(page: Page, first: Locator, secondText: string) {
  await page.evaluate((text) => {
    const observer = new MutationObserver(() => {
      const second = [...document.querySelectorAll('[role="button"], [role="switch"]')].find(
        ({ textContent }) => textContent?.includes(text),
      );
      if (!second) return;
      observer.disconnect();
      const { x, y, width, height } = second.getBoundingClientRect();
      (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
      document.body.dataset.tappedTwice = 'true';
    });
    observer.observe(document.body, { childList: true, subtree: true });
  }, secondText);
  await first.click();
  await expect(page.locator('body')).toHaveAttribute('data-tapped-twice');
}

test('a double tap on a pack does not buy it', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  await openApp(page, rider);
  await openFromMenu(page, 'Wallet');
  await doubleTap(page, button(page, /^€45\.00/), 'Pay €45.00');
  await press(page, 'Cancel');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await rider.call('GET /wallet')).creditCents).toBe(0);
});

test('a double tap on START does not pause the trip', async ({ page, sandbox }) => {
  const { rider, vehicle, params } = await slideToStart(sandbox);
  await openApp(page, rider, { at: vehicle });
  await doubleTap(page, button(page, 'START'), 'Pause and lock');

  await expect(button(page, 'Slide to finish')).toBeEnabled();
  expect((await rider.call('GET /trips/:id', { params })).state).toBe('riding');
});

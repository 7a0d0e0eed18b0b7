import { expect, type Page } from '@playwright/test';
import type { Driver } from '@scooter/sandbox/testing/driver';

/** The timer rounds to a second and ticks once in one, on a clock that is an answer's journey behind. */
const TICK_SECONDS = 3;

export async function timerSeconds(page: Page): Promise<number> {
  const parts = (await page.getByRole('timer').innerText()).split(':');
  return parts.reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

/** The timer shows the time between the server's clock and an instant, be it a start or a deadline. */
export async function expectTimerAgainst(page: Page, sandbox: Driver, instant: string) {
  const onServer = async () => Math.abs(+(await sandbox.now()) - Date.parse(instant)) / 1000;
  await expect(async () => {
    const [before, shown, after] = [await onServer(), await timerSeconds(page), await onServer()];
    expect(shown).toBeGreaterThanOrEqual(Math.min(before, after) - TICK_SECONDS);
    expect(shown).toBeLessThanOrEqual(Math.max(before, after) + TICK_SECONDS);
  }).toPass();
}

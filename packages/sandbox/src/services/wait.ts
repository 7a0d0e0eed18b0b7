import { setTimeout } from 'node:timers/promises';

const POLL_MS = 25;
const PATIENCE_MS = 120_000;

/** Asks until the answer is true. A rejection counts as "not yet". */
export async function waitUntil(
  what: string,
  isTrue: () => Promise<boolean> | boolean,
): Promise<void> {
  const deadlineMs = performance.now() + PATIENCE_MS;
  const ask = async (): Promise<boolean> => isTrue();
  while (!(await ask().catch(() => false))) {
    if (performance.now() > deadlineMs) throw new Error(`Gave up waiting until ${what}`);
    await setTimeout(POLL_MS);
  }
}

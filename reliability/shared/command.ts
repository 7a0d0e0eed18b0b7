import { InvalidArgumentError } from 'commander';
import type { Tally } from './tally';
import { Violation } from './violation';

const PROGRESS_EVERY_MS = 30_000;

export function parseCount(value: string): number {
  if (!/^\d{1,9}$/.test(value)) throw new InvalidArgumentError('Give a whole number.');
  return Number(value);
}

let shownAtMs = performance.now();

export function showProgress(line: string): void {
  if (performance.now() - shownAtMs < PROGRESS_EVERY_MS) return;
  shownAtMs = performance.now();
  console.log(line);
}

/** Prints the run's tally, or its failure with the command that repeats it, and exits. */
export async function runToEnd(command: string, run: () => Promise<Tally>): Promise<never> {
  // The programs that a run starts end on `exit`, which a bare signal would skip.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  console.log(command);
  try {
    console.log(`${String(await run())}\nPassed in ${Math.round(process.uptime())} s`);
    process.exit(0);
  } catch (error) {
    console.error(error instanceof Violation ? error.message : error);
    console.error(`Failed. To try it again: ${command}`);
    process.exit(1);
  }
}

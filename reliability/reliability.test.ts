import { expect, it } from 'vitest';
import { simulate } from './simulation/simulate';

it('keeps every invariant through a short run of faults', async () => {
  const tally = await simulate({ trips: 120, riders: 24, seed: 1 });

  expect(tally.of('trips')).toBeGreaterThanOrEqual(120);
  expect(tally.of('trips on a Teltonika box')).toBeGreaterThan(10);
  expect(tally.of('fault: reply lost')).toBeGreaterThan(0);
  expect(tally.of('card charges')).toBeGreaterThan(0);
}, 300_000);

import { readFileSync } from 'node:fs';
import { paths } from '@scooter/server';
import { expect, it } from 'vitest';
import { SABOTAGES } from './guards/sabotage';
import { applyEdit, pathOf } from './guards/working-copy';
import { simulate } from './simulation/simulate';

it('keeps every invariant through a short run of faults', async () => {
  const tally = await simulate({ trips: 120, riders: 24, seed: 1 });

  expect(tally.of('trips')).toBeGreaterThanOrEqual(120);
  expect(tally.of('fault: reply lost')).toBeGreaterThan(0);
  expect(tally.of('card charges')).toBeGreaterThan(0);
});

it.each(SABOTAGES)('still knows where to find the guard: $guard', ({ edits }) => {
  for (const edit of edits) {
    const source = readFileSync(pathOf(paths.packageRoot, edit), 'utf8');
    expect(applyEdit(source, edit)).not.toBe(source);
  }
});

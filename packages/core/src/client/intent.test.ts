import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Intent } from './intent';

const post = (data: unknown) => ({ method: 'POST', url: '/refund', data });

test.each([
  { outlastsOtherRequests: true, isReused: true },
  { outlastsOtherRequests: false, isReused: false },
])('an unanswered request that comes back after another: %o', ({ isReused, ...options }) => {
  const intent = new Intent(options);
  const [first, other, again] = [500, 600, 500].map((cents) =>
    intent.keyFor(post({ cents }), randomUUID),
  );
  expect(other).not.toBe(first);
  expect(again === first).toBe(isReused);
});

test('two files are two requests, and one file sent twice is one', () => {
  const intent = new Intent();
  const [fleet, zones] = [new File(['a'], 'fleet.csv'), new File(['b'], 'zones.kml')];
  const [first, again, other] = [fleet, fleet, zones].map((file) =>
    intent.keyFor(post(file), randomUUID),
  );
  expect(again).toBe(first);
  expect(other).not.toBe(first);
});

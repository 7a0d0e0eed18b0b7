import { expect, it } from 'vitest';
import { Timeline } from './timeline';

function twoProcesses(): { a: Timeline; b: Timeline; wait: (ms: number) => void } {
  let nowMs = Date.UTC(2030, 2, 4);
  return {
    a: new Timeline(() => nowMs),
    b: new Timeline(() => nowMs),
    wait: (ms) => void (nowMs += ms),
  };
}

it('splits changes exactly at its own cursor, even within one millisecond', () => {
  const { a } = twoProcesses();
  const [before, cursor, after] = [a.nextStamp(), a.nextCursor(), a.nextStamp()];
  expect(a.since(cursor)).toBeGreaterThanOrEqual(before);
  expect(a.since(cursor)).toBeLessThan(after);
});

it('repeats a change that the process behind a cursor may not yet have heard of', () => {
  const { a, b, wait } = twoProcesses();
  const heardByB = b.nextStamp();
  wait(2000);
  expect(b.since(a.nextCursor())).toBeLessThan(heardByB);
});

it('has no use for a cursor that is old, from the future or not one at all', () => {
  const { a, wait } = twoProcesses();
  const old = a.nextCursor();
  wait(6 * 60_000);
  for (const cursor of [old, 'other.zzzzzzzzzzz', 'nonsense', undefined])
    expect(a.since(cursor)).toBeNull();
});

it('has no use for a cursor from before its process began', () => {
  const cursor = new Timeline(() => 1000).nextCursor();
  expect(new Timeline(() => 2000).since(cursor)).toBeNull();
});

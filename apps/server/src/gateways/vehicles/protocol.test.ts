import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decode, reportMessage } from './protocol';
import { findTimingFault, timingOf } from './timing';

const NOW = Date.UTC(2030, 2, 4);
const last = { sentAt: NOW, boot: 1, seq: 5 };
const report = { ...last, lat: 45, lng: 9, batteryPct: 50, locked: true, speedKmh: 0 };
const decodeJson = (value: unknown): unknown =>
  decode(reportMessage, Buffer.from(JSON.stringify(value)));

describe('the order of reports', () => {
  it.each([
    ['the next count at the same instant', { seq: 6 }, null],
    ['the next count after the clock was set back', { seq: 6, sentAt: NOW - 5000 }, null],
    ['a reboot at the same instant', { boot: 2, seq: 0 }, null],
    ['a duplicate', {}, 'reordered'],
    ['an earlier count', { seq: 4, sentAt: NOW + 1 }, 'reordered'],
    ['a straggler from an earlier boot', { boot: 0, seq: 900, sentAt: NOW - 1 }, 'reordered'],
    ['a report over a minute old', { seq: 6, sentAt: NOW - 60_001 }, 'stale'],
    ['a report over 30 seconds ahead', { seq: 6, sentAt: NOW + 30_001 }, 'future'],
  ])('judges %s', (_name, change, fault) => {
    expect(findTimingFault({ ...last, ...change }, timingOf(report, null, NOW), NOW)).toBe(fault);
  });

  it('takes a reboot that corrected a fast clock', () => {
    const fast = timingOf({ ...report, sentAt: NOW + 25_000 }, null, NOW);
    expect(findTimingFault({ boot: 2, seq: 0, sentAt: NOW + 1000 }, fast, NOW + 1000)).toBeNull();
  });

  it.each([
    [
      'a burst of late reports',
      [
        [5000, 20_000],
        [10_000, 20_000],
        [15_000, 20_000],
      ],
      0,
    ],
    [
      'a clock that was set back',
      [
        [30_000, 45_000],
        [75_000, 90_000],
      ],
      -15_000,
    ],
    ['a fast clock', [[30_000, 5000]], 25_000],
  ])('tells %s from the others', (_name, sentAndArrived, skewMs) => {
    const timing = sentAndArrived.reduce(
      (previous, [sent, arrived]) =>
        timingOf({ ...report, seq: previous.seq + 1, sentAt: NOW + sent }, previous, NOW + arrived),
      timingOf(report, null, NOW),
    );
    expect(timing.skewMs).toBe(skewMs);
  });

  it.each([20_000, -20_000])('dates a late burst in which the clock jumps by %i ms', (stepMs) => {
    const riding = { ...report, locked: false, speedKmh: 30 };
    let timing = timingOf(riding, null, NOW);
    const datedMs = [5000, 10_000 + stepMs, 15_000 + stepMs].map((sentMs) => {
      const late = { ...riding, seq: timing.seq + 1, sentAt: NOW + sentMs };
      timing = timingOf(late, timing, NOW + 25_000);
      return timing.sentAt - timing.skewMs - NOW;
    });
    expect(datedMs).toEqual([5000, 10_000, 15_000]);
  });
});

describe('decoding a report', () => {
  it('ignores fields that it does not know', () => {
    expect(decodeJson({ ...report, firmware: '2.1' })).toEqual(report);
  });

  it.each([
    { lat: undefined, lng: undefined },
    { lat: null, lng: null },
    { odometerM: 1234.5, accuracyM: 8 },
  ])('takes one with %o', (change) => {
    expect(decodeJson({ ...report, ...change })).toEqual({ ...report, ...change });
  });

  it.each([
    { lat: 91 },
    { odometerM: -1 },
    { accuracyM: '5' },
    { batteryPct: -1 },
    { locked: 'yes' },
    { seq: 0.5 },
    { ack: {} },
  ])('refuses one with %o', (change) => expect(decodeJson({ ...report, ...change })).toBeNull());

  it('refuses one over a kilobyte', () => {
    expect(decodeJson({ ...report, pad: 'x'.repeat(1024) })).toBeNull();
  });

  it('refuses any other bytes or JSON without throwing', () => {
    const payloads = fc.oneof(
      fc.uint8Array().map((bytes) => Buffer.from(bytes)),
      fc.json().map((json) => Buffer.from(json)),
    );
    fc.assert(
      fc.property(payloads, (payload) => decode(reportMessage, payload) === null),
      { seed: 1, numRuns: 500 },
    );
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { priceTrip, type Interval, type MeteredTrip, type Stretch } from './fare';

const tariff = { unlockFeeCents: 50, perMinuteCents: 33, pausedPerMinuteCents: 15 };
const span = (fromS: number, toS: number): Interval => ({ from: fromS * 1000, to: toS * 1000 });
const lasting = (seconds: number, more: Partial<MeteredTrip> = {}): MeteredTrip => ({
  tariff,
  startAt: 0,
  endAt: seconds * 1000,
  pauses: [],
  passes: [],
  ...more,
});

describe('priceTrip', () => {
  it.each([
    [60, 83],
    [61, 116],
  ])('rounds %i s of riding up to %i cents', (seconds, costCents) => {
    expect(priceTrip(lasting(seconds)).costCents).toBe(costCents);
  });

  it('sums riding and paused time separately and rounds each once', () => {
    expect(priceTrip(lasting(90, { pauses: [span(30, 60)] }))).toEqual({
      costCents: 98,
      costLines: [
        { kind: 'unlock', minutes: null, rateCents: 50, amountCents: 50 },
        { kind: 'riding', minutes: 1, rateCents: 33, amountCents: 33 },
        { kind: 'paused', minutes: 1, rateCents: 15, amountCents: 15 },
      ],
      ridingSeconds: 60,
      pausedSeconds: 30,
      passCoveredSeconds: 0,
      freeSeconds: { outage: 0, no_connection: 0, slow_unlock: 0 },
      day: null,
    });
  });

  it('runs an open pause to the end of the meter', () => {
    const fare = priceTrip(lasting(300, { pauses: [{ from: 60_000, to: null }] }));
    expect(fare).toMatchObject({ costCents: 50 + 33 + 4 * 15, pausedSeconds: 240 });
  });

  it('charges a trip that outlasts its pass only for the time after it, with no unlock fee', () => {
    const fare = priceTrip(lasting(900, { passes: [span(-3600, 600)] }));
    expect(fare).toMatchObject({ costCents: 165, passCoveredSeconds: 600 });
  });

  it('charges nothing across two passes that follow each other', () => {
    const fare = priceTrip(lasting(900, { passes: [span(-60, 600), span(600, 9000)] }));
    expect(fare).toMatchObject({ costCents: 0, costLines: [] });
  });

  it('covers from the purchase when a pass is bought mid-trip', () => {
    expect(priceTrip(lasting(900, { passes: [span(120, 9000)] })).costCents).toBe(116);
  });

  it('does not count a pass that ends as the trip starts', () => {
    expect(priceTrip(lasting(60, { passes: [span(-60, 0)] })).costCents).toBe(83);
  });

  it('shows only the unlock fee on a meter whose clock is behind the start', () => {
    expect(priceTrip(lasting(-2))).toMatchObject({ costCents: 50, ridingSeconds: 0 });
  });
});

describe('priceTrip, on random trips', () => {
  const seeded = { seed: 33, numRuns: 300 };
  const spans = fc.array(
    fc
      .tuple(fc.integer({ min: -300, max: 1500 }), fc.nat(600))
      .map(([from, length]) => span(from, from + length)),
    { maxLength: 4 },
  );
  const trips = fc
    .record({ seconds: fc.nat(1500), pauses: spans, passes: spans })
    .map(({ seconds, ...more }) => lasting(seconds, more));

  function priceSecondBySecond({ endAt, pauses, passes }: MeteredTrip): number {
    const during = (list: readonly Stretch[], at: number): boolean =>
      list.some(({ from, to }) => at >= from && at < (to ?? Infinity));
    const seconds = { riding: 0, paused: 0 };
    for (let at = 0; at < endAt; at += 1000) {
      if (!during(passes, at)) seconds[during(pauses, at) ? 'paused' : 'riding'] += 1;
    }
    const minutesCents = Math.ceil(seconds.riding / 60) * 33 + Math.ceil(seconds.paused / 60) * 15;
    return minutesCents + (during(passes, 0) ? 0 : 50);
  }

  it('agrees with a meter that ticks every second', () => {
    fc.assert(
      fc.property(trips, (trip) => priceTrip(trip).costCents === priceSecondBySecond(trip)),
      seeded,
    );
  });

  it('never runs backwards', () => {
    fc.assert(
      fc.property(trips, fc.nat(600_000), (trip, laterMs) => {
        const later = priceTrip({ ...trip, endAt: trip.endAt + laterMs });
        return later.costCents >= priceTrip(trip).costCents;
      }),
      seeded,
    );
  });

  it('never costs more with a pass', () => {
    fc.assert(
      fc.property(
        trips,
        (trip) => priceTrip(trip).costCents <= priceTrip({ ...trip, passes: [] }).costCents,
      ),
      seeded,
    );
  });
});

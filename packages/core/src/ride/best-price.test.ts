import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BEST_PRICE_DAY_MS } from './best-price';
import { priceTrip } from './fare';

const MINUTE_MS = 60_000;
const tariff = { unlockFeeCents: 50, perMinuteCents: 33, pausedPerMinuteCents: 15 };
const capCents = 2900;
const price = (startAt, minutes, day) =>
  priceTrip({
    tariff,
    startAt,
    endAt: startAt + minutes * MINUTE_MS,
    pauses: [],
    passes: [],
    bestPrice: { capCents, day },
  });

it('opens the next day for a trip that outlasts one', () => {
  const fare = price(BEST_PRICE_DAY_MS - 10 * MINUTE_MS, 30, { from: 0, spentCents: 2800 });
  expect(fare).toMatchObject({
    costCents: 100 + 20 * 33,
    day: { from: BEST_PRICE_DAY_MS, spentCents: 660 },
  });
});

it('never charges more than the tariff, nor more than the cap for each day that trips touch', () => {
  const trips = fc.array(fc.record({ waitMinutes: fc.nat(600), minutes: fc.nat(2000) }), {
    maxLength: 12,
  });
  const property = fc.property(trips, (all) => {
    let [at, totalCents, day] = [0, 0, null];
    for (const { waitMinutes, minutes } of all) {
      const fare = price(at + waitMinutes * MINUTE_MS, minutes, day);
      at += (waitMinutes + minutes) * MINUTE_MS;
      totalCents += fare.costCents;
      day = fare.day;
      expect(fare.costCents).toBeGreaterThanOrEqual(0);
      expect(fare.costCents).toBeLessThanOrEqual(50 + 33 * minutes);
      expect(totalCents).toBeLessThanOrEqual(capCents * (Math.floor(at / BEST_PRICE_DAY_MS) + 1));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it.each([
  ['review', 380],
  ['fault', undefined],
])('counts a fare that came off for %s as %s cents of the day', (waiver, spentCents) => {
  const trip = { tariff, startAt: 0, endAt: 10 * MINUTE_MS, pauses: [], passes: [] };
  const { costCents, day } = priceTrip({ ...trip, waiver, bestPrice: { capCents, day: null } });
  expect([costCents, day?.spentCents]).toEqual([0, spentCents]);
});

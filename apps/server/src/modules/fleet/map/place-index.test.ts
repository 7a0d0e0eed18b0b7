import { distanceM } from '@scooter/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PlaceIndex } from './place-index';

const inCity = fc.record({
  lat: fc.integer({ min: 0, max: 9999 }).map((step) => 59.9 + step / 1e5),
  lng: fc.integer({ min: 0, max: 9999 }).map((step) => 10.7 + step / 1e5),
});
const anywhere = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lng: fc.integer({ min: -180, max: 180 }),
});
const depot = fc.constant({ lat: 59.95, lng: 10.75 });
const place = fc.oneof({ weight: 6, arbitrary: inCity }, { weight: 3, arbitrary: depot }, anywhere);
const places = fc.array(place, { maxLength: 600, size: 'max' });

it('finds what a sort by true distance finds, after any additions, strays and removals', () => {
  const property = fc.property(
    places,
    places,
    place,
    fc.integer({ min: 1, max: 120 }),
    (staying, leaving, from, limit) => {
      const index = new PlaceIndex(5);
      const gone = leaving.map((spot) => index.add(null, spot));
      const items = staying.map((spot, at) => index.add(at, spot));
      gone.forEach((entry) => index.remove(entry));
      items.forEach((item) => (item.lat -= Math.sign(item.lat) * 0.00004));

      const away = (item) => distanceM(from, item);
      expect(index.nearest(from, limit, () => true).map((at) => away(items[at]))).toEqual(
        items
          .map(away)
          .sort((a, b) => a - b)
          .slice(0, limit),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});

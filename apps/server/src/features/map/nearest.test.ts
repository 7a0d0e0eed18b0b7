import { distanceM } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findNearest } from './nearest';
import { type Placed, PointTree, toPoint } from './point-tree';

interface Item extends LatLng, Placed<Item> {}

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

it('finds what a sort by true distance finds, after any additions, moves and removals', () => {
  const property = fc.property(
    places,
    places,
    place,
    fc.integer({ min: 1, max: 120 }),
    (staying, leaving, from, limit) => {
      const tree = new PointTree<Item>();
      const items: Item[] = [];
      const add = (at: LatLng, start = at): Item => {
        const item: Item = { ...at, index: items.length, leaf: null, slot: 0 };
        items.push(item);
        for (const { lat, lng } of [start, at]) tree.put(item, toPoint(lat, lng));
        return item;
      };
      const leavers = leaving.map((at) => add(at));
      const stayers = staying.map((at, index) => add(at, leaving[index]));
      for (const item of leavers) tree.remove(item);

      const found = Array.from(findNearest([tree], from, limit), (index) => items[index]);
      const expected = stayers
        .map((item) => distanceM(from, item))
        .sort((a, b) => a - b)
        .slice(0, limit);
      expect(found.map((item) => distanceM(from, item))).toEqual(
        expected.map((metres): unknown => expect.closeTo(metres, 0)),
      );
      expect(new Set(found.filter((item) => stayers.includes(item))).size).toBe(expected.length);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 100 });
});

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { LatLng, Zones } from '../api';
import { createParkingIndex, distanceM, mayPark, offsetByM } from '.';

const ORIGIN = { lat: 41.39, lng: 2.16 };
const at = (eastM: number, northM: number): LatLng => offsetByM(ORIGIN, eastM, northM);
const ringOf = (points: LatLng[]): number[][] =>
  [...points, ...points.slice(0, 1)].map(({ lat, lng }) => [lng, lat]);
const box = (west: number, south: number, east: number, north: number): number[][] =>
  ringOf([at(west, south), at(east, south), at(east, north), at(west, north)]);

function zonesOf(service: number[][][][], bans: number[][][] = []): Zones {
  return {
    zonePolygon: { type: 'MultiPolygon', coordinates: service },
    noParkingPolygons: bans.map((ring) => ({ type: 'MultiPolygon', coordinates: [[ring]] })),
  };
}

describe('distance', () => {
  it('measures Barcelona to Rome along the globe', () => {
    const km = distanceM({ lat: 41.3874, lng: 2.1686 }, { lat: 41.9028, lng: 12.4964 }) / 1000;
    expect(km).toBeCloseTo(859.6, 0);
  });

  it('agrees with an offset in metres', () => {
    expect(distanceM(ORIGIN, at(30, -40))).toBeCloseTo(50, 2);
  });
});

describe('the parking index', () => {
  const withHole = [box(0, 0, 1000, 1000), box(100, 100, 200, 200)];
  const index = createParkingIndex(zonesOf([withHole], [box(500, 500, 600, 600)]));

  it('allows the service area, except its holes and the no-parking areas', () => {
    const points = [at(50, 50), at(150, 150), at(550, 550), at(-1, 50), at(50, 1001)];
    expect(points.map((point) => index.allows(point))).toEqual([true, false, false, false, false]);
  });

  it('gives a border to the area that it bounds', () => {
    expect([at(0, 0), at(1000, 1000), at(500, 0)].every((point) => index.allows(point))).toBe(true);
    expect(index.allows(at(500, 550))).toBe(false);
  });

  it('allows nothing in a city with no zones', () => {
    const empty = createParkingIndex(zonesOf([]));
    expect(empty.allows(ORIGIN)).toBe(false);
    expect(empty.distanceToLegalM(ORIGIN, 100)).toBe(Infinity);
  });

  it('agrees with turf on overlapping shapes of either winding', () => {
    const metres = fc.integer({ min: -20, max: 20 });
    const star = fc
      .tuple(
        metres,
        metres,
        fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 3 }),
        fc.boolean(),
      )
      .map(([east, north, radii, isClockwise]) =>
        ringOf(
          radii.map((radius, corner) => {
            const angle = ((isClockwise ? -2 : 2) * Math.PI * corner) / radii.length;
            return at(east + radius * Math.cos(angle), north + radius * Math.sin(angle));
          }),
        ),
      );
    const points = fc.array(fc.tuple(metres, metres), { minLength: 30, maxLength: 30 });
    const property = fc.property(fc.array(star), fc.array(star), points, (areas, bans, offsets) => {
      const starIndex = createParkingIndex(
        zonesOf(
          areas.map((ring) => [ring]),
          bans,
        ),
      );
      for (const [east, north] of offsets) {
        const point = at(east + 0.123, north);
        const holds = (ring: number[][]): boolean =>
          booleanPointInPolygon([point.lng, point.lat], { type: 'Polygon', coordinates: [ring] });
        expect(starIndex.allows(point)).toBe(areas.some(holds) && !bans.some(holds));
      }
    });
    fc.assert(property, { seed: 1 });
  });

  it('measures the way to legal ground from outside, from a hole and from a ban', () => {
    expect(index.distanceToLegalM(at(50, 50), 10)).toBe(0);
    expect(index.distanceToLegalM(at(-3, -4), 10)).toBeCloseTo(5, 1);
    expect(index.distanceToLegalM(at(150, 107), 10)).toBeCloseTo(7, 1);
    expect(index.distanceToLegalM(at(502, 550), 10)).toBeCloseTo(2, 1);
    expect(index.distanceToLegalM(at(550, 550), 10)).toBe(Infinity);
  });

  it.each([
    ['a ban', at(550, 590), 10, 0],
    ['a hole', at(180, 150), 20, 90],
    ['far outside', at(4000, 5000), 5000, 217],
  ])('points the way to park from %s', (_, from, metres, degrees) => {
    const way = index.wayToLegal(from);
    expect(way.distanceM / metres).toBeCloseTo(1, 2);
    expect(Math.round(way.bearingDegrees) % 360).toBe(degrees);
  });

  it('points no way from legal ground, or from another region', () => {
    expect(index.wayToLegal(at(50, 50))).toBeUndefined();
    expect(index.wayToLegal(at(90_000, 0))).toBeUndefined();
  });

  it('points past a sliver between two bans', () => {
    const bans = [box(100, 100, 200, 400), box(200.2, 100, 400, 400)];
    const split = createParkingIndex(zonesOf([[box(0, 0, 1000, 1000)]], bans));
    expect(split.wayToLegal(at(190, 250)).distanceM).toBeCloseTo(90, 0);
  });

  it('does not count a border that lies inside a ban as legal ground', () => {
    const straddled = createParkingIndex(zonesOf([[box(0, 0, 100, 100)]], [box(-9, 40, 30, 54)]));
    expect(straddled.distanceToLegalM(at(-3, 50), 20)).toBeCloseTo(5, 1);
  });
});

describe('whether a vehicle may park', () => {
  const index = createParkingIndex(zonesOf([[box(0, 0, 1000, 1000)]], [box(500, 500, 600, 600)]));

  it.each([
    ['a legal vehicle, wherever the phone is', at(9, 9), at(-99, 9), true],
    ['4 m outside, beside a legal phone', at(-4, 9), at(2, 9), true],
    ['4 m into a ban, beside a legal phone', at(504, 550), at(498, 550), true],
    ['6 m outside, beside a legal phone', at(-6, 9), at(2, 9), false],
    ['4 m outside, with the phone outside too', at(-4, 9), at(-2, 9), false],
    ['4 m outside, with a legal phone far away', at(-4, 9), at(300, 9), false],
    ['no fresh vehicle position, and a legal phone', null, at(9, 9), true],
    ['no fresh vehicle position, and a phone in a ban', null, at(550, 550), false],
    ['no position at all', null, null, false],
  ])('%s', (_, vehicle, phone, expected) => {
    expect(mayPark(index, { vehicle, phone })).toBe(expected);
  });
});

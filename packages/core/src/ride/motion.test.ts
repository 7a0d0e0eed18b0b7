import { describe, expect, it } from 'vitest';
import type { LatLng } from '../api';
import { distanceM, offsetByM } from '../geo';
import { followVehicle, isSurelyParked, leastRidingMs, type Reading, type Track } from './motion';

const HOME = { lat: 41.3874, lng: 2.1686 };
const east = (metres: number): LatLng => offsetByM(HOME, metres, 0);

type Step = Partial<Reading> & { afterS?: number };

/** Each step changes the last reading, 5 seconds on unless it says otherwise. */
function follow(first: Step, ...steps: (Step | Step[])[]): Track {
  let reading: Reading = { at: 0, fix: HOME, speedKmh: 0, locked: false, ...first };
  let track = followVehicle(null, reading);
  for (const { afterS = 5, ...change } of steps.flat()) {
    reading = { ...reading, at: reading.at + afterS * 1000, ...change };
    const stored = JSON.parse(JSON.stringify(track)) as Track;
    expect(stored).toStrictEqual(track);
    track = followVehicle(stored, reading);
  }
  return track;
}

const times = (count: number, step: (index: number) => Step = () => ({})): Step[] =>
  Array.from({ length: count }, (_, index) => step(index + 1));
const thrice = (fix: LatLng): Step[] => times(3, () => ({ fix, afterS: 0 }));
const NEVER_MOVED = { riddenAt: null, stillSince: 0, carriedAt: null, distanceM: 0, place: HOME };

describe.each([
  ['with an odometer', { odometerM: 1234 }],
  ['without one', {}],
])('a standing vehicle %s', (_name, fields: Step) => {
  it('stands through a day with a 30 m outlier every 25 minutes', () => {
    const day = times(17_280, (index) => ({ fix: index % 300 ? HOME : east(30) }));
    expect(follow(fields, day)).toMatchObject({ ...NEVER_MOVED, motion: 'standing' });
  });

  it.each([
    ['0,0', { fix: { lat: 0, lng: 0 } }],
    ['a 23 km jump', { fix: east(23_000) }],
    ['no fix', { fix: null }],
    ['a fix that admits to being vague', { fix: east(20), accuracyM: 500 }],
  ])('is neither moved nor located by %s', (_case, step) => {
    expect(follow(fields, {}, step, step)).toMatchObject({ ...NEVER_MOVED, locatedAt: 5000 });
    expect(follow(fields, step, { fix: HOME, accuracyM: 5 })).toMatchObject({
      ...NEVER_MOVED,
      locatedAt: 10_000,
    });
  });

  it('does not follow three jumps that disagree', () => {
    const jumps = [900, -900, 9000].map((metres) => ({ fix: east(metres) }));
    expect(follow({ ...fields, locked: true }, times(3), jumps)).toMatchObject(NEVER_MOVED);
  });

  it.each([3, 150])('is moved %i m by three fixes, and was not carried', (metres) => {
    const track = follow({ ...fields, locked: true }, times(3), thrice(east(metres)));
    expect(track).toMatchObject({ ...NEVER_MOVED, place: east(metres), motion: 'standing' });
  });

  it('is put right by drifting fixes, when its place came from a bad one', () => {
    const drift = [-15, 12, -8, 15].map((metres) => ({ fix: east(metres), afterS: 45 }));
    const track = follow({ ...fields, locked: true, fix: east(70) }, drift);
    expect(distanceM(track.place!, HOME)).toBeLessThan(2);
    expect(track).toMatchObject({ motion: 'standing', carriedAt: null, distanceM: 0 });
  });

  it('is carried off when locked, dated from when it was last seen', () => {
    const away = { fix: east(900), afterS: 600 };
    const track = follow({ ...fields, locked: true }, times(3), away, {}, {});
    expect(track).toMatchObject({
      ...NEVER_MOVED,
      motion: 'carried',
      carriedAt: 15_000,
      place: east(900),
    });
  });

  it.each([
    ['a truck', 400, 3],
    ['a truck that drives on', 400, 10],
    ['a slow thief', 30, 12],
  ])('is carried off by %s', (_case, stepM, count) => {
    const tow = times(count, (index) => ({ fix: east(index * stepM), afterS: 45 }));
    const { carriedAt } = follow({ ...fields, locked: true }, times(9), tow);
    expect(carriedAt).toBe(45_000 + Math.floor(100 / stepM) * 45_000);
  });

  it.each([east(5000), null])('heals a first fix of %o without being carried', (fix) => {
    const track = follow({ ...fields, locked: true, fix }, thrice(HOME));
    expect(track).toMatchObject({ ...NEVER_MOVED, motion: 'standing' });
  });
});

describe('a vehicle with an odometer', () => {
  it('is believed at once where the odometer explains the fix, whatever the time', () => {
    const track = follow({ odometerM: 0 }, { afterS: 0, odometerM: 4000, fix: east(4000) });
    expect(track).toMatchObject({ motion: 'ridden', place: east(4000), distanceM: 4000 });
  });

  it('was ridden for the least time that a gap allows, and an outlier adds nothing', () => {
    const arrival = { afterS: 300, odometerM: 2000, fix: east(1500) };
    expect(leastRidingMs(2000)).toBe(120_000);
    expect(follow({ odometerM: 0 }, arrival, { fix: east(1535) })).toMatchObject({
      riddenAt: 120_000,
      stillSince: 300_000,
      place: east(1500),
      distanceM: 2000,
    });
  });

  it('may be wheeled 25 m in all', () => {
    const wheeling = (count: number): Track =>
      follow(
        { odometerM: 0 },
        times(count, (index) => ({ odometerM: index * 5, speedKmh: 4 })),
      );
    expect(wheeling(5)).toMatchObject({ riddenAt: null, stillSince: null, distanceM: 0 });
    expect(wheeling(6)).toMatchObject({ motion: 'ridden', distanceM: 30 });
  });

  it('is carried, not ridden, when pushed away locked', () => {
    const push = times(3, (index) => ({ odometerM: index * 150, fix: east(index * 150) }));
    const track = follow({ odometerM: 0, locked: true }, times(3), push);
    expect(track).toMatchObject({ motion: 'carried', riddenAt: null, distanceM: 0 });
  });

  it.each<[string, (metres: number) => number]>([
    ['is reset', (metres) => (metres < 1000 ? 7000 + metres : metres - 1000)],
    ['rolls back', (metres) => (metres < 1000 ? 7000 : 6500) + metres],
    ['leaps', (metres) => (metres < 1000 ? 7000 : 900_000) + metres],
    ['shows 0 once', (metres) => (metres === 1000 ? 0 : 7000 + metres)],
    ['counts whole kilometres', (metres) => Math.floor(metres / 1000) * 1000],
    ['is stuck', () => 7000],
  ])('measures a ride on one that %s', (_case, shown) => {
    const ride = times(50, (index) => ({ fix: east(index * 50), odometerM: shown(index * 50) }));
    const track = follow({ speedKmh: 36, odometerM: shown(0) }, ride);
    expect(track).toMatchObject({ riddenAt: 250_000, stillSince: null, place: east(2500) });
    expect(Math.abs(track.distanceM - 2500)).toBeLessThanOrEqual(50);
  });

  it('is not taken for idle when it turns up elsewhere with the odometer unchanged', () => {
    const away = { afterS: 600, fix: east(3000) };
    expect(follow({ odometerM: 7 }, away)).toMatchObject({ motion: 'unknown', stillSince: null });
    expect(follow({ odometerM: 7 }, away, {}, {}).stillSince).toBe(600_000);
    expect(follow({ odometerM: 7 }, away, { fix: HOME })).toMatchObject(NEVER_MOVED);
  });
});

describe('a vehicle without one', () => {
  it('is still ridden, and not located, after 35 minutes on a frozen fix', () => {
    const track = follow({ speedKmh: 40 }, times(420), { speedKmh: 0 }, {}, {});
    expect(track).toMatchObject({ riddenAt: 2_100_000, stillSince: 2_105_000, locatedAt: null });
    expect(track.distanceM).toBeCloseTo(23_361, 0);
  });

  it('was ridden once three fixes show it elsewhere after a silence', () => {
    const away = { afterS: 600, fix: east(3000) };
    expect(follow({}, away, {})).toMatchObject({ motion: 'unknown', stillSince: null });
    const track = follow({}, away, {}, {});
    expect(track).toMatchObject({ motion: 'ridden', place: east(3000), stillSince: 600_000 });
    expect(track.distanceM).toBeCloseTo(3000, 0);
    expect(track.riddenAt).toBeGreaterThan(leastRidingMs(2800));
    expect(track.riddenAt).toBeLessThan(leastRidingMs(3000));
  });

  it.each([
    ['ridden', 'drifts, and so was frozen', east(8)],
    ['carried', 'never drifts', HOME],
  ])('was %s if a receiver that %s repeats itself over a silence', (motion, _case, fix) => {
    const silence = { afterS: 300, locked: true };
    expect(follow({}, { fix }, times(3), silence, thrice(east(900))).motion).toBe(motion);
  });

  it('is measured by its fixes when late reports arrive together', () => {
    const burst = times(10, (index) => ({ afterS: 0, fix: east(index * 50) }));
    expect(follow({ speedKmh: 36 }, burst).distanceM).toBeCloseTo(500, 0);
  });
});

describe('a lock that nobody waits for', () => {
  const stop = [{ speedKmh: 30 }, { speedKmh: 0 }];

  it.each<[string, Step[], boolean]>([
    ['at a red light', [...stop, ...times(35)], false],
    ['after three minutes at rest', [...stop, ...times(36)], true],
    ['before the wheels have turned', [{}], true],
    ['after a silence that could hide a ride', [{ afterS: 600 }], false],
  ])('is judged %s', (_case, steps, mayLock) => {
    const track = follow({ locked: true }, { locked: false, afterS: 45 }, steps);
    expect(isSurelyParked(track, track.at)).toBe(mayLock);
  });

  it('may be sent at a stop where the rider asked for one, while reports keep coming', () => {
    const track = follow({}, stop, {});
    expect(isSurelyParked(track, track.at + 5000, 10_000)).toBe(true);
    expect(isSurelyParked(track, track.at + 30_000, 10_000)).toBe(false);
    expect(isSurelyParked(track, track.at, 0)).toBe(false);
  });
});

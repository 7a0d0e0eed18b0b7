import { expect, it } from 'vitest';
import { checkStartPosition } from './start-check';

const vehicle = { lat: 41.39, lng: 2.17 };
const METRES_PER_DEGREE = 111_195;

it.each([
  [49, 50, 'ok'],
  [51, 5, 'too_far'],
  [0, 51, 'imprecise'],
  [0, null, 'imprecise'],
  [0, undefined, 'imprecise'],
])('judges a rider %i m away with an accuracy of %s as %s', (metres, accuracyM, verdict) => {
  const position = { lat: vehicle.lat + metres / METRES_PER_DEGREE, lng: vehicle.lng, accuracyM };
  expect(checkStartPosition(position, vehicle)).toBe(verdict);
});

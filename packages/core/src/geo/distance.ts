import type { LatLng } from '../api';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_DEGREE_LAT = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function metresPerDegreeLng(lat: number): number {
  return METRES_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The great-circle distance, by the haversine formula. */
export function distanceM(a: LatLng, b: LatLng): number {
  const sinLat = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const cosLats = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = sinLat * sinLat + cosLats * sinLng * sinLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The point so many metres east and north of another. Good for distances within a city. */
export function offsetByM(origin: LatLng, eastM: number, northM: number): LatLng {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE_LAT,
    lng: origin.lng + eastM / metresPerDegreeLng(origin.lat),
  };
}

import { distanceM } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';

/** Wide enough for any metropolitan area, and narrow enough to catch another city's file. */
const CITY_REACH_KM = 100;

export function isWithinReach(point: LatLng, centre: LatLng): boolean {
  return distanceM(point, centre) <= CITY_REACH_KM * 1000;
}

/** Says how far off a point is, and the likely cause when that can be told. */
export function describeFarPoint(point: LatLng, centre: LatLng): string {
  const km = Math.round(distanceM(point, centre) / 1000);
  const far = `too far from the city (${km} km from its centre; the limit is ${CITY_REACH_KM} km)`;
  const looksSwapped = isWithinReach({ lat: point.lng, lng: point.lat }, centre);
  return looksSwapped ? `${far}: latitude and longitude look swapped` : far;
}

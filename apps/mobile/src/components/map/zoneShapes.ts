import type { LatLng, Zones } from '@scooter/core/api';
import { boundsOf } from './camera';

type Ring = number[][];
/** An outline, then its holes. */
export type Polygon = Ring[];

export const OUTSIDE_OPACITY = 0.16;
export const NO_PARKING_OPACITY = 0.16;
/** Google's map mis-draws a polygon that spans the globe, so the dimming ends this far out. */
const DIMMED_DEGREES = 5;

export function ringPoints(ring: Ring): LatLng[] {
  return ring.map(([lng = 0, lat = 0]) => ({ lat, lng }));
}

/** The ground outside the service area: all around it, and its holes. */
export function outsidePolygons({ zonePolygon }: Zones): Polygon[] {
  const outlines = zonePolygon.coordinates.flatMap((polygon) => polygon.slice(0, 1));
  if (outlines.length === 0) return [];
  const [west, south, east, north] = boundsOf(outlines.flatMap(ringPoints), DIMMED_DEGREES);
  const surround = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const holes = zonePolygon.coordinates.flatMap((polygon) => polygon.slice(1));
  return [[surround, ...outlines], ...holes.map((hole) => [hole])];
}

export function noParkingPolygons(zones: Zones): Polygon[] {
  return zones.noParkingPolygons.flatMap((area) => area.coordinates);
}

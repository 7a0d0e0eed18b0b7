import { distanceM } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';

/** The point nearest to the median of them all, which a few strays do not move. */
export function middleOf(points: LatLng[]): LatLng | undefined {
  if (points.length === 0) return undefined;
  const middle = {
    lat: median(points.map((point) => point.lat)),
    lng: median(points.map((point) => point.lng)),
  };
  const { lat, lng } = points.reduce((a, b) =>
    distanceM(a, middle) <= distanceM(b, middle) ? a : b,
  );
  return { lat, lng };
}

function median(values: number[]): number {
  return values.toSorted((a, b) => a - b)[values.length >> 1] ?? NaN;
}

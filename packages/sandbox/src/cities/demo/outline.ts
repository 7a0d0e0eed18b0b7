import { distanceM, offsetByM } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';

export type Outline = LatLng[];

/** Reads "lat,lng lat,lng …", which keeps a drawn shape to a few lines. */
export function outline(points: string): Outline {
  return points
    .trim()
    .split(/\s+/)
    .map((point) => {
      const [lat, lng] = point.split(',');
      return { lat: Number(lat), lng: Number(lng) };
    });
}

/** The strip of ground that a river of this width covers. */
export function strip(course: Outline, widthM: number): Outline {
  const bank = (sideM: number): Outline =>
    course.map((point, position) => {
      const before = course[position - 1] ?? point;
      const after = course[position + 1] ?? point;
      const eastM =
        Math.sign(after.lng - before.lng) * distanceM(before, { ...before, lng: after.lng });
      const northM =
        Math.sign(after.lat - before.lat) * distanceM(before, { ...before, lat: after.lat });
      const scale = sideM / Math.hypot(eastM, northM);
      return offsetByM(point, -northM * scale, eastM * scale);
    });
  return [...bank(widthM / 2), ...bank(-widthM / 2).reverse()];
}

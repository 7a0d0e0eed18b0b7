import { createParkingIndex, offsetByM } from '@scooter/core';
import type { LatLng, Zones } from '@scooter/core/api';
import { phone } from './state';

const STEPS = 12;
const STEP_MS = 150;
// Wide enough that the parking tolerance cannot change the answer.
const MARGIN_M = 15;

export async function travelTo(goal: LatLng): Promise<void> {
  const from = phone.get().position ?? goal;
  for (let step = 1; step <= STEPS; step++) {
    const share = step / STEPS;
    phone.set({
      position: {
        lat: from.lat + (goal.lat - from.lat) * share,
        lng: from.lng + (goal.lng - from.lng) * share,
      },
    });
    await new Promise((resolve) => setTimeout(resolve, STEP_MS));
  }
}

/** The nearest spot, a short ride away or more, where parking is clearly allowed or clearly not. */
export function findSpot(zones: Zones, from: LatLng, allowed: boolean): LatLng {
  const parking = createParkingIndex(zones);
  for (let radiusM = 300; radiusM < 30_000; radiusM += 30) {
    for (const spot of ring(from, radiusM, 48)) {
      if ([spot, ...ring(spot, MARGIN_M, 8)].every((point) => parking.allows(point) === allowed))
        return spot;
    }
  }
  throw new Error('There is no such spot nearby');
}

function ring(centre: LatLng, radiusM: number, count: number): LatLng[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return offsetByM(centre, radiusM * Math.sin(angle), radiusM * Math.cos(angle));
  });
}

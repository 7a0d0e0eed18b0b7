import type { City, LatLng } from '@scooter/core/api';
import type { Client } from '@scooter/sandbox/testing/client';
import { box, openCity, pointAt, polygon } from '@scooter/sandbox/testing/zones';
import type { Dice } from '../shared/dice';

const REACH_M = 3000;
const MARGIN_M = 100;

export function legalSpot(dice: Dice): LatLng {
  const offsetM = (): number => dice.between(MARGIN_M - REACH_M, REACH_M - MARGIN_M);
  return pointAt(offsetM(), offsetM());
}

/** A square city with mopeds scattered over it. */
export async function openTown(admin: Client, vehicles: number, dice: Dice): Promise<City> {
  const city = await openCity(admin);
  const params = { id: city.id };
  const area = polygon(box(-REACH_M, -REACH_M, REACH_M, REACH_M));
  await admin.call('POST /ops/cities/:id/zones', { params, body: JSON.stringify(area) });
  await admin.call('POST /ops/cities/:id/vehicles', { params, body: fleetFile(vehicles, dice) });
  return city;
}

function fleetFile(vehicles: number, dice: Dice): string {
  const rows = Array.from({ length: vehicles }, (_, index) => {
    const { lat, lng } = legalSpot(dice);
    return `SIM${index},scooter,${lat},${lng}`;
  });
  return ['plate,type,lat,lng', ...rows].join('\n');
}

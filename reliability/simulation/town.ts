import type { City, LatLng } from '@scooter/core/api';
import type { Client } from '@scooter/sandbox/testing/client';
import { newBox, newPlate } from '@scooter/sandbox/testing/fleet';
import { box, openCity, pointAt, polygon, TEST_CENTRE } from '@scooter/sandbox/testing/zones';
import type { Dice } from '../shared/dice';

const REACH_M = 3000;
const MARGIN_M = 200;
const SHARE_WITH_BOX = 1 / 3;
const M_PER_DEGREE_NORTH = 111_195;
const M_PER_DEGREE_EAST = M_PER_DEGREE_NORTH * Math.cos((TEST_CENTRE.lat * Math.PI) / 180);

/** A bearing is in radians, clockwise from north. */
export function stepFrom({ lat, lng }: LatLng, bearing: number, metres: number): LatLng {
  return {
    lat: lat + (metres * Math.cos(bearing)) / M_PER_DEGREE_NORTH,
    lng: lng + (metres * Math.sin(bearing)) / M_PER_DEGREE_EAST,
  };
}

/** The way back for one who has come near the border. */
export function bearingIntoTown({ lat, lng }: LatLng): number | undefined {
  const eastM = (lng - TEST_CENTRE.lng) * M_PER_DEGREE_EAST;
  const northM = (lat - TEST_CENTRE.lat) * M_PER_DEGREE_NORTH;
  const isNearBorder = Math.max(Math.abs(eastM), Math.abs(northM)) > REACH_M - MARGIN_M;
  return isNearBorder ? Math.atan2(-eastM, -northM) : undefined;
}

function legalSpot(dice: Dice): LatLng {
  const offsetM = (): number => dice.between(MARGIN_M - REACH_M, REACH_M - MARGIN_M);
  return pointAt(offsetM(), offsetM());
}

/** A square city with mopeds scattered over it. Those with a box have yet to be checked. */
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
    const { imei = '', profile = '' } = index < vehicles * SHARE_WITH_BOX ? newBox() : {};
    return `${newPlate()},scooter,${lat},${lng},${imei},${profile}`;
  });
  return ['plate,type,lat,lng,imei,profile', ...rows].join('\n');
}

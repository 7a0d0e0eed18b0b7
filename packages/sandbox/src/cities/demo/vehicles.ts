import { distanceM, offsetByM, type ParkingIndex, type VehicleType } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { type Random, seededRandom } from '../../seeded-random';
import type { PlacedRow } from '../city-seed';
import type { DemoCity } from './demo-city';

const PLATE_LETTERS = 'BCDFGHJKLMNPRSTVWXYZ';
const BIKE_PLATE_PATTERN = 'BK 9999';
/** So many of each type stand within a short walk of the centre, where a newcomer starts. */
const NEAR_CENTRE_COUNT = 8;
const SHORT_WALK_M = 300;
const CITY_RADIUS_M = 6000;
/** Keeps a vehicle off zone borders, and off other vehicles' pins. */
const CLEARANCE_M = 30;
/** Work for the crew, though riders still see them. */
const LOW_COUNT = 5;
const LOW_PCT = 15;

/** The same fleet on every run: densest at the centre, and all of it on legal ground. */
export function scatterVehicles(city: DemoCity, parking: ParkingIndex): PlacedRow[] {
  const random = seededRandom(city.vehicleCounts.scooter);
  const vehicles: PlacedRow[] = [];
  for (const type of ['scooter', 'bike'] satisfies VehicleType[]) {
    for (let placed = 0; placed < city.vehicleCounts[type];) {
      const radiusM = placed < NEAR_CENTRE_COUNT ? SHORT_WALK_M : CITY_RADIUS_M;
      const vehicle = {
        type,
        plate: drawPlate(type === 'bike' ? BIKE_PLATE_PATTERN : city.platePattern, random),
        ...drawPoint(city.centre, radiusM, random),
        batteryPct: 20 + Math.round(80 * Math.sqrt(random())),
      };
      if (!isWellInside(vehicle, parking) || vehicles.some((other) => clash(vehicle, other)))
        continue;
      vehicles.push(vehicle);
      placed++;
    }
  }
  for (const vehicle of vehicles.filter(({ type }) => type === 'scooter').slice(-LOW_COUNT))
    vehicle.batteryPct = LOW_PCT;
  return vehicles;
}

function clash(a: PlacedRow, b: PlacedRow): boolean {
  return a.plate === b.plate || distanceM(a, b) < CLEARANCE_M;
}

function isWellInside(point: LatLng, parking: ParkingIndex): boolean {
  const steps = [-CLEARANCE_M, 0, CLEARANCE_M];
  return steps.every((eastM) =>
    steps.every((northM) => parking.allows(offsetByM(point, eastM, northM))),
  );
}

function drawPoint(centre: LatLng, radiusM: number, random: Random): LatLng {
  const bearing = random() * 2 * Math.PI;
  const awayM = radiusM * (0.1 + 0.9 * random());
  const { lat, lng } = offsetByM(centre, awayM * Math.sin(bearing), awayM * Math.cos(bearing));
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

function drawPlate(pattern: string, random: Random): string {
  const pick = (choices: string): string => choices.charAt(Math.floor(random() * choices.length));
  return pattern.replace(/9/g, () => pick('0123456789')).replace(/\?/g, () => pick(PLATE_LETTERS));
}

import type { LatLng, ResponseOf, Zones } from '@scooter/core/api';
import { describeFarPoint, FileProblem, isWithinReach } from '../../../platform/files';
import type { RuledZone } from './geofencing';
import {
  intersect,
  measureM2,
  subtract,
  toLatLng,
  toPath,
  toPolygons,
  type Ground,
} from './ground';
import { flattenPrecedence, type Layers } from './precedence';
import type { ZoneFile } from './read-zone-file';
import { repairShapes } from './repair';
import type { Shapes } from './shapes';

export type ZoneRole = 'service' | 'no-parking';
export type ZoneImport = ResponseOf<'POST /ops/cities/:id/zones'>;

interface Target {
  role: ZoneRole;
  centre: LatLng;
  current: Zones;
}

interface Change extends Layers {
  skipped: number;
  repaired: number;
}

/** Less than this is a sliver left by rounding, and no vehicle would fit. */
const MIN_PARKING_M2 = 1;

/** The zones that a city would have after importing a file. Throws a FileProblem to refuse it. */
export function applyZoneFile(file: ZoneFile, target: Target): ZoneImport {
  const { service, banned, skipped, repaired } = changeOf(file, target);
  const legal = subtract(service, banned);
  refuseFarGround(legal, target.centre, 'Parking ground');

  const areaM2 = measureM2(legal);
  const awaitsServiceArea =
    file.kind === 'shapes' && target.role === 'no-parking' && service.length === 0;
  if (areaM2 < MIN_PARKING_M2 && !awaitsServiceArea) {
    throw new FileProblem(
      'nowhere_to_park',
      'The file leaves nowhere to park: no ground is both in the service area and outside every no-parking area.',
    );
  }
  return { areaKm2: Math.round(areaM2) / 1e6, skipped, repaired, zones: toZones(service, banned) };
}

function changeOf(file: ZoneFile, { role, centre, current }: Target): Change {
  if (file.kind === 'ruled') return replaceAll(file.zones, centre);
  const { ground, ...counts } = repairAreas(file.shapes, role);
  if (role === 'service') {
    return { ...counts, service: ground, banned: storedGround(current.noParkingPolygons) };
  }
  const service = storedGround([current.zonePolygon]);
  const banned = trimToCity(ground, service, centre);
  // Bans that all miss the city are another city's, and must not replace this one's.
  if (banned.length === 0) refuseFarGround(ground, centre, 'No-parking ground');
  return { ...counts, service, banned };
}

function replaceAll(zones: RuledZone[], centre: LatLng): Change {
  const repairedZones = zones.map((zone) => ({ ...zone, ...repairShapes(zone) }));
  const { service, banned } = flattenPrecedence(repairedZones);
  return {
    service,
    banned: trimToCity(banned, service, centre),
    skipped: repairedZones.reduce((sum, zone) => sum + zone.skipped, 0),
    repaired: repairedZones.reduce((sum, zone) => sum + zone.repaired, 0),
  };
}

/** Only a collection with nothing at all in it clears the no-parking areas. */
function repairAreas(shapes: Shapes, role: ZoneRole): ReturnType<typeof repairShapes> {
  const repaired = repairShapes(shapes);
  const clearsBans = role === 'no-parking' && repaired.skipped === 0;
  if (repaired.ground.length > 0 || clearsBans) return repaired;
  const consequence = role === 'service' ? ', which leaves nowhere to park' : '';
  throw new FileProblem(
    'no_areas',
    `The file has no areas${consequence}. Zones must be polygons; points, lines and empty shapes are skipped (${repaired.skipped} here).`,
  );
}

/** Bans that reach far beyond the city, such as a mask over the world, are cut to the service area. */
function trimToCity(banned: Ground, service: Ground, centre: LatLng): Ground {
  return findFarPoint(banned, centre) ? intersect(banned, service) : banned;
}

function refuseFarGround(ground: Ground, centre: LatLng, subject: string): void {
  const point = findFarPoint(ground, centre);
  if (!point) return;
  throw new FileProblem(
    'far_from_city',
    `${subject} at latitude ${point.lat}, longitude ${point.lng} is ${describeFarPoint(point, centre)}.`,
  );
}

function findFarPoint(ground: Ground, centre: LatLng): LatLng | undefined {
  const far = ground.flat().find((point) => !isWithinReach(toLatLng(point), centre));
  return far && toLatLng(far);
}

function storedGround(areas: Zones['noParkingPolygons']): Ground {
  return areas.flatMap((multiPolygon) => multiPolygon.coordinates.flat().map(toPath));
}

function toZones(service: Ground, banned: Ground): Zones {
  return {
    zonePolygon: { type: 'MultiPolygon', coordinates: toPolygons(service) },
    noParkingPolygons: toPolygons(banned).map((polygon) => ({
      type: 'MultiPolygon',
      coordinates: [polygon],
    })),
  };
}

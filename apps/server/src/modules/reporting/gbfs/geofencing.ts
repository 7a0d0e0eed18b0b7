import type { Zones } from '@scooter/core/api';
import { localised } from './envelope';

/** The earliest zone decides, so the no-parking areas come before the service area. */
export function geofencingZones({ zonePolygon, noParkingPolygons }: Zones): object {
  const serviceAreas = zonePolygon.coordinates.length > 0 ? [zonePolygon] : [];
  const features = [
    ...noParkingPolygons.map((geometry) => zone('No parking', geometry, false)),
    ...serviceAreas.map((geometry) => zone('Service area', geometry, true)),
  ];
  return {
    geofencing_zones: { type: 'FeatureCollection', features },
    global_rules: [rule(false)],
  };
}

function zone(name: string, geometry: object, allowsParking: boolean): object {
  return {
    type: 'Feature',
    geometry,
    properties: { name: localised(name), rules: [rule(allowsParking)] },
  };
}

/** Zones govern only where a trip ends: a vehicle can be taken from, and ridden, anywhere. */
function rule(allowsParking: boolean): object {
  return { ride_start_allowed: true, ride_end_allowed: allowsParking, ride_through_allowed: true };
}

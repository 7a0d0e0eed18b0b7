import type { GeoJSONSourceDiff } from 'maplibre-gl';
import type { MapVehicle } from '../../types/fleet';
import { toFeature, toPosition } from './geometry';

function looksTheSame(before: MapVehicle | undefined, after: MapVehicle): boolean {
  return (
    before?.lat === after.lat &&
    before.lng === after.lng &&
    before.state === after.state &&
    before.type === after.type
  );
}

/** Most of a fleet stands still, so the map's worker is sent only the vehicles that changed. */
export function fleetChanges(
  before: MapVehicle[],
  after: MapVehicle[],
): Required<Pick<GeoJSONSourceDiff, 'add' | 'remove'>> {
  const stale = new Map(before.map((vehicle) => [vehicle.id, vehicle]));
  const changed: MapVehicle[] = [];
  for (const vehicle of after) {
    if (looksTheSame(stale.get(vehicle.id), vehicle)) stale.delete(vehicle.id);
    else changed.push(vehicle);
  }
  return {
    remove: [...stale.keys()],
    add: changed.map(({ id, type, state, ...point }) =>
      toFeature(
        { type: 'Point', coordinates: toPosition(point) },
        { id, state, pin: `${type}:${state}` },
      ),
    ),
  };
}

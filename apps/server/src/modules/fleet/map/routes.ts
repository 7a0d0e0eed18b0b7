import { latLng, MAX_NEAREST_VEHICLES } from '@scooter/core/api';
import { z } from 'zod';
import { parseInput, withJsonArray } from '../../../platform';
import type { FleetNeeds } from '..';
import { isRentable } from '../off-map';
import type { Registry } from '../registry/registry';
import { CityMap, jsonIfShown } from './city-map';
import { Timeline } from './timeline';

/** About the least that gzip makes smaller. */
const TWO_VEHICLES_BYTES = 400;

const place = z.compile(latLng);

export function addMapRoutes({ http, changes, cities }: FleetNeeds, registry: Registry): void {
  const timeline = new Timeline();
  const maps = new Map<string, CityMap>();
  const mapOf = (cityId: string): CityMap => {
    const map = maps.get(cityId) ?? new CityMap(timeline);
    maps.set(cityId, map);
    return map;
  };
  /** As of this moment: a vehicle leaves at its deadline, without waiting for a job. */
  const currentMapOf = async (cityId: string): Promise<CityMap> => {
    await changes.fresh();
    registry.refresh(cities.require(cityId).id);
    return mapOf(cityId);
  };
  registry.onChange((vehicle, rules, nowMs) =>
    mapOf(vehicle.cityId).put(vehicle, isRentable(vehicle, rules, nowMs)),
  );
  registry.onMove((vehicle, formerCityId) => mapOf(formerCityId).put(vehicle, false));

  http.route('GET /vehicles', async ({ query: { cityId, type, lat, lng, limit } }) => {
    const map = await currentMapOf(cityId);
    const hasPlace = lat !== undefined || lng !== undefined;
    const from = hasPlace ? parseInput(place, { lat, lng }) : cities.require(cityId).centre;
    const pins =
      hasPlace || limit !== undefined
        ? map.nearest(from, Math.min(limit ?? Infinity, MAX_NEAREST_VEHICLES), type)
        : map.shown(type);
    return withJsonArray({}, 'items', pins, jsonIfShown);
  });

  http.route(
    'GET /vehicles/changes',
    async ({ query }) => {
      const map = await currentMapOf(query.cityId);
      const since = timeline.since(query.cursor);
      const pins = since === null ? map.shown() : map.changedSince(since);
      const removedIds = pins.filter((pin) => !pin.shown).map((pin) => pin.vehicle.id);
      const fields = { cursor: timeline.nextCursor(), reset: since === null, removedIds };
      return withJsonArray(fields, 'vehicles', pins, jsonIfShown);
    },
    { compressFromBytes: TWO_VEHICLES_BYTES },
  );
}

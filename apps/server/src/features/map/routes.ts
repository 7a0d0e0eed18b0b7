import { latLng } from '@scooter/core/api';
import { z } from 'zod';
import { parseInput, type Platform, RawJson } from '../../platform';
import type { Cities } from '../cities';
import { withJsonArray } from '../fleet';
import type { LiveMap } from './live-map';

/** About the least that gzip makes smaller. */
const TWO_VEHICLES_BYTES = 400;

const place = z.compile(latLng);

export function addMapRoutes({ http, changes }: Platform, cities: Cities, map: LiveMap): void {
  http.route('GET /vehicles', async ({ query: { cityId, type, lat, lng, limit } }) => {
    await changes.fresh();
    const city = cities.require(cityId);
    const hasPlace = lat !== undefined || lng !== undefined;
    const cityMap = map.of(city.id);
    if (!hasPlace && limit === undefined)
      return withJsonArray({}, 'items', cityMap.shown(type), cityMap.jsonIfShown);
    const from = hasPlace ? parseInput(place, { lat, lng }) : city.centre;
    return new RawJson(cityMap.nearestAsJson(from, limit ?? Infinity, type));
  });

  http.route(
    'GET /vehicles/changes',
    async ({ query }) => {
      await changes.fresh();
      const cityMap = map.of(cities.require(query.cityId).id);
      const since = map.timeline.since(query.cursor);
      const pins = since === null ? cityMap.shown() : cityMap.changedSince(since);
      const removedIds = pins.filter((pin) => !pin.isShown).map((pin) => pin.vehicle.id);
      const fields = { cursor: map.timeline.nextCursor(), reset: since === null, removedIds };
      return withJsonArray(fields, 'vehicles', pins, cityMap.jsonIfShown);
    },
    { compressFromBytes: TWO_VEHICLES_BYTES },
  );
}

import type { CityWithSettings } from '@scooter/core/api';
import { type Platform, RawJson } from '../../platform';
import { preparePerZonesVersion } from './prepared-json';
import type { Cities } from './types';

export function addCityRoutes({ http, changes }: Platform, cities: Cities): void {
  const zonesAnswer = preparePerZonesVersion((id) => cities.zonesJson(id));

  async function listCities(): Promise<{ items: CityWithSettings[] }> {
    await changes.recent();
    return { items: cities.all() };
  }

  http.route('GET /cities', listCities);
  http.route('GET /cities/:id/zones', async ({ params, request, reply }) => {
    await changes.recent();
    return new RawJson(await zonesAnswer(cities.require(params.id)).bodyFor(request, reply));
  });
  http.route('GET /cities/:id/parking', async ({ params, query }) => {
    await changes.recent();
    return { allowed: cities.parking(params.id).allows(query) };
  });

  http.route('GET /ops/cities', listCities);
  http.route('POST /ops/cities', ({ body }) => cities.create(body));
  http.route('PATCH /ops/cities/:id', ({ params, body }) => cities.update(params.id, body));
}

import { type Platform, RawJson } from '../../platform';
import { PreparedJson } from './prepared-json';
import type { Cities } from './types';

export function addCityRoutes({ http, changes }: Platform, cities: Cities): void {
  const preparedZones = new Map<string, { version: number; answer: PreparedJson }>();

  function zonesAnswer(id: string): PreparedJson {
    const version = cities.require(id).zonesVersion;
    const prepared = preparedZones.get(id);
    if (prepared?.version === version) return prepared.answer;
    const answer = new PreparedJson(cities.zonesJson(id));
    preparedZones.set(id, { version, answer });
    return answer;
  }

  async function listCities(): Promise<{ items: ReturnType<Cities['all']> }> {
    await changes.recent();
    return { items: cities.all() };
  }

  http.route('GET /cities', listCities);
  http.route('GET /cities/:id/zones', async ({ params, request, reply }) => {
    await changes.recent();
    return new RawJson(await zonesAnswer(params.id).bodyFor(request, reply));
  });
  http.route('GET /cities/:id/parking', async ({ params, query }) => {
    await changes.recent();
    return { allowed: cities.parking(params.id).allows(query) };
  });

  http.route('GET /ops/cities', listCities);
  http.route('POST /ops/cities', ({ body }) => cities.create(body));
  http.route('PATCH /ops/cities/:id', ({ params, body }) => cities.update(params.id, body));
}

import { addCityRoutes, type Cities, openCities } from '../features/cities';
import type { Platform } from '../platform';

export async function wireCities(platform: Platform): Promise<Cities> {
  const cities = await openCities(platform);
  addCityRoutes(platform, cities);
  return cities;
}

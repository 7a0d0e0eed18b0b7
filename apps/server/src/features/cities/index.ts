export { openCities } from './city-service';
export { preparePerZonesVersion } from './prepared-json';
export { addCityRoutes } from './routes';
export { timeZoneNamed } from './time-zone';
export type { Cities, CityForm, NewCity } from './types';
export { NO_ZONES } from './zone-set';

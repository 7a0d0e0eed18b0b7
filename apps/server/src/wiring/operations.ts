import type { Cities } from '../features/cities';
import type { Fleet } from '../features/fleet';
import { addGbfsRoutes } from '../features/gbfs';
import { addImportRoutes } from '../features/imports';
import { addReportRoutes } from '../features/reports';
import type { Platform } from '../platform';

export function wireOperations(
  platform: Platform,
  { cities, fleet }: { cities: Cities; fleet: Fleet },
): void {
  addImportRoutes(platform, cities, fleet);
  addGbfsRoutes(platform, cities, fleet);
  addReportRoutes(platform, cities);
}

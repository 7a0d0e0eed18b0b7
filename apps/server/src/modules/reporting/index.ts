import type { Platform } from '../../platform';
import type { Cities } from '../cities';
import type { Fleet } from '../fleet';
import { addReportRoutes } from './exports/routes';
import { addGbfsRoutes } from './gbfs/routes';

/** Figures, exports and the open GBFS feeds. It only reads. */
export function startReporting(needs: Platform & { cities: Cities; fleet: Fleet }): void {
  addGbfsRoutes(needs, needs.cities, needs.fleet);
  addReportRoutes(needs, needs.cities);
}

import type { VehicleState } from '@scooter/core';
import { type Page, type PageQuery, toPage } from '../../platform';
import type { Fleet, LiveVehicle } from '../fleet';
import type { StaffVehicle, StaffView } from './view';

export interface VehicleSearch extends PageQuery {
  cityId: string;
  state?: VehicleState;
  search?: string;
}

/** In plate order. It reads memory because only memory knows at once who has fallen silent. */
export function searchVehicles(
  fleet: Fleet,
  view: StaffView,
  query: VehicleSearch,
): Page<StaffVehicle> {
  const { cityId, state, cursor, limit } = query;
  const afterPlate = fleet.get(cursor ?? '')?.plate ?? '';
  const search = query.search?.toLowerCase();
  const matches = (vehicle: LiveVehicle): boolean =>
    vehicle.plate > afterPlate &&
    (search === undefined ||
      vehicle.id === search ||
      vehicle.plate.toLowerCase().includes(search)) &&
    (state === undefined || view.stateOf(vehicle) === state);

  const found: StaffVehicle[] = [];
  for (const vehicle of fleet.inCityByPlate(cityId)) {
    if (matches(vehicle)) found.push(view.describe(vehicle));
    if (found.length > limit) break;
  }
  return toPage(found, query);
}

import type { VehicleState } from '@scooter/core';
import type { fleetVehicle } from '@scooter/core/api';
import type { z } from 'zod';
import { toPage, type Page, type PageQuery } from '../../platform';
import type { Fleet } from './fleet';
import { OFF_THE_MAP } from './states';
import type { LiveVehicle } from './types';
import { describeVehicle } from './vehicle';

type StaffVehicle = z.output<typeof fleetVehicle>;

/** To staff, available means on the riders' map. */
export function staffStateOf(fleet: Fleet, { id, state }: LiveVehicle): VehicleState {
  return state === 'available' && !fleet.isRentable(id) ? OFF_THE_MAP : state;
}

export function describeForStaff(fleet: Fleet, vehicle: LiveVehicle): StaffVehicle {
  const { report, model, vin, imei, profile, needsCheck, retiredAt, idleSince } = vehicle;
  return {
    ...describeVehicle(vehicle),
    state: staffStateOf(fleet, vehicle),
    isWithdrawn: vehicle.isWithdrawn,
    model,
    vin,
    imei,
    profile,
    needsCheck,
    retiredAt,
    idleSince,
    offMapReasons: fleet.offMapReasons(vehicle.id),
    locked: report?.locked ?? null,
    reportedAt: report && new Date(report.reportedAtMs),
  };
}

/** In plate order. It reads memory because only memory knows at once who has fallen silent. */
export function searchVehicles(
  fleet: Fleet,
  query: PageQuery & { cityId: string; state?: VehicleState; search?: string },
): Page<StaffVehicle> {
  const { cityId, state, cursor, limit } = query;
  const afterPlate = fleet.get(cursor ?? '')?.plate ?? '';
  const search = query.search?.toLowerCase();
  const matches = (vehicle: LiveVehicle): boolean =>
    vehicle.plate > afterPlate &&
    (search === undefined ||
      vehicle.id === search ||
      vehicle.plate.toLowerCase().includes(search)) &&
    (state === undefined || staffStateOf(fleet, vehicle) === state);

  const matching: StaffVehicle[] = [];
  for (const vehicle of fleet.inCityByPlate(cityId)) {
    if (matches(vehicle)) matching.push(describeForStaff(fleet, vehicle));
    if (matching.length > limit) break;
  }
  return toPage(matching, query);
}

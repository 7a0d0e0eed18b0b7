import { plateKey, type VehicleState } from '@scooter/core';
import type { Endpoints, fleetVehicle } from '@scooter/core/api';
import type { z } from 'zod';
import { HOUR_MS, toPage, type Page } from '../../platform';
import type { Fleet } from './fleet';
import { comesBefore } from './registry/registry';
import { OFF_THE_MAP } from './states';
import type { LiveVehicle } from './types';
import { describeVehicle } from './vehicle';

type StaffVehicle = z.output<typeof fleetVehicle>;

/** A plate's four digits would otherwise also find VINs and IMEIs. */
const MIN_CODE_SEARCH_LENGTH = 6;

const idleSinceOf = ({ state, retiredAt, idleSince }: LiveVehicle): Date | null =>
  state === 'in_trip' || retiredAt ? null : idleSince;

/** To staff, available means on the riders' map. */
export function staffStateOf(fleet: Fleet, { id, state }: LiveVehicle): VehicleState {
  return state === 'available' && !fleet.isRentable(id) ? OFF_THE_MAP : state;
}

export function describeForStaff(fleet: Fleet, vehicle: LiveVehicle): StaffVehicle {
  const { report, model, vin, imei, profile, needsCheck, retiredAt } = vehicle;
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
    idleSince: idleSinceOf(vehicle),
    offMapReasons: fleet.offMapReasons(vehicle.id),
    locked: report?.locked ?? null,
    reportedAt: report && new Date(report.reportedAtMs),
  };
}

type Search = z.output<Endpoints['GET /ops/vehicles']['query']>;

/** In plate order. It reads memory because only memory knows at once who has fallen silent. */
export function searchVehicles(fleet: Fleet, query: Search, now: Date): Page<StaffVehicle> {
  const { cityId, state, search, batteryBelowPct, idleHours, cursor, limit } = query;
  const last = fleet.get(cursor ?? '');
  const isFound = finderOf(search);
  const isInState = (vehicle: LiveVehicle): boolean =>
    state === undefined
      ? !vehicle.retiredAt || search !== undefined
      : state === (vehicle.retiredAt ? 'retired' : staffStateOf(fleet, vehicle));
  const isLow = ({ report }: LiveVehicle): boolean =>
    batteryBelowPct === undefined || (report !== null && report.batteryPct < batteryBelowPct);
  const isIdle = (vehicle: LiveVehicle): boolean =>
    idleHours === undefined ||
    now.getTime() - (idleSinceOf(vehicle) ?? now).getTime() >= idleHours * HOUR_MS;

  const matching: StaffVehicle[] = [];
  for (const vehicle of fleet.byPlate()) {
    if ((cityId && vehicle.cityId !== cityId) || (last && !comesBefore(last, vehicle))) continue;
    if (isFound(vehicle) && isLow(vehicle) && isIdle(vehicle) && isInState(vehicle))
      matching.push(describeForStaff(fleet, vehicle));
    if (matching.length > limit) break;
  }
  return toPage(matching, query);
}

function finderOf(search: string | undefined): (vehicle: LiveVehicle) => boolean {
  if (search === undefined) return () => true;
  const [id, key] = [search.toLowerCase(), plateKey(search)];
  const endsWithKey = (code: string | null): boolean =>
    key.length >= MIN_CODE_SEARCH_LENGTH && (code?.endsWith(key) ?? false);
  return (vehicle) =>
    vehicle.id === id ||
    (key !== '' && vehicle.plateKey.includes(key)) ||
    endsWithKey(vehicle.vin) ||
    endsWithKey(vehicle.imei);
}

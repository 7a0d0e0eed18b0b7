import { IDENTIFIER_NAMES, plateKey } from '@scooter/core';
import { changesOf, type Changes } from '../life/changes';
import type { Owners } from '../life/identity';
import type { VehicleRow } from '../types';
import type { StoredVehicle } from '../vehicle';

export type Match =
  | { kind: 'new' }
  | { kind: 'known'; vehicle: StoredVehicle; changes: Changes }
  /** Reserved, in a trip or waiting to lock, so it is left as it is. */
  | { kind: 'held'; vehicle: StoredVehicle }
  | { kind: 'elsewhere'; vehicle: StoredVehicle }
  | { kind: 'clash'; problem: string };

/** Which vehicle a row is about. A VIN outlasts a plate, and a plate outlasts a box. */
export function matchRow(row: VehicleRow, cityId: string, owners: Owners): Match {
  const byVinOrPlate = owners.of('vin', row.vin) ?? owners.of('plate', row.plate);
  const vehicle = byVinOrPlate ?? owners.of('imei', row.imei);
  if (!vehicle) return { kind: 'new' };
  if (vehicle.cityId !== cityId) return { kind: 'elsewhere', vehicle };
  if (!byVinOrPlate && row.vin && vehicle.vin)
    return {
      kind: 'clash',
      problem: `the IMEI belongs to ${vehicle.plate}, which has another VIN`,
    };
  const clash = owners.clash(vehicle, row);
  if (clash) {
    const problem = `it is about ${vehicle.plate}, but the ${IDENTIFIER_NAMES[clash.field]} belongs to ${clash.owner.plate}`;
    return { kind: 'clash', problem };
  }
  if (vehicle.state !== 'available' && vehicle.state !== 'maintenance')
    return { kind: 'held', vehicle };
  const plate = plateKey(row.plate) === plateKey(vehicle.plate) ? undefined : row.plate;
  return { kind: 'known', vehicle, changes: changesOf(vehicle, { ...row, plate }) };
}

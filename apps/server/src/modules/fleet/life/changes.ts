import { plateKey } from '@scooter/core';
import type { StoredVehicle } from '../vehicle';

const EDITABLE = ['plate', 'cityId', 'model', 'vin', 'imei', 'profile'] as const;
type Editable = (typeof EDITABLE)[number];

/** What is undefined stays as it is, and null clears. */
export type Edit = Partial<Pick<StoredVehicle, Editable>>;
export type Changes = Partial<Record<Editable, { from: string | null; to: string | null }>>;

export function changesOf(vehicle: StoredVehicle, edit: Edit): Changes {
  const changes: Changes = {};
  for (const field of EDITABLE) {
    const to = edit[field];
    if (to !== undefined && to !== vehicle[field]) changes[field] = { from: vehicle[field], to };
  }
  return changes;
}

/** Another profile reads the same box another way, so it is proved again too. */
export const changesBox = ({ imei, profile }: Changes): boolean => Boolean(imei ?? profile);

/** The vehicle after the changes, with all that follows from them. */
export function withChanges(vehicle: StoredVehicle, changes: Changes): StoredVehicle {
  const values = Object.entries(changes).map(([field, { to }]) => [field, to]);
  const changed = { ...vehicle, ...(Object.fromEntries(values) as Edit) };
  const key = plateKey(changed.plate);
  return {
    ...changed,
    plateKey: key,
    isDuplicate: vehicle.isDuplicate && key === plateKey(vehicle.plate),
    needsCheck: vehicle.needsCheck || changesBox(changes),
  };
}

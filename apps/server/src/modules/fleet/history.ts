import type { VehicleState } from '@scooter/core';
import type { CitySettings } from '@scooter/core/api';
import type { Action, ALARMS } from '../../gateways/vehicles';
import { addMs, DAY_MS, defineEvent, type EventSubject } from '../../platform';
import { DEFAULT_SETTINGS } from '../cities';
import type { FleetNeeds } from '.';
import type { Changes } from './life/changes';
import type { CommandOutcome, LiveVehicle } from './types';

/** Who did something to a vehicle, and on whose ride. */
export type Cause = Required<Pick<EventSubject, 'by'>> &
  Pick<EventSubject, 'staffId' | 'userId' | 'tripId'>;

export const BY_SERVER: Cause = { by: 'server' };

export const stateChanged = defineEvent<{ from: VehicleState; to: VehicleState }>('vehicle.state');
export const commandSent = defineEvent<{ action: Action }>('vehicle.command');
export const commandFailed = defineEvent<{ action: Action; outcome: CommandOutcome }>(
  'vehicle.command_failed',
);

/** A report that came too late to be the present. `at` is when the vehicle made it. */
export const reportedLate = defineEvent<{
  vehicleId: string;
  locked: boolean;
  speedKmh: number;
  alarms: (typeof ALARMS)[number][];
}>('vehicle.reported_late');

export const vehicleWithdrawn = defineEvent<{ vehicleId: string }>('vehicle.withdrawn');
export const vehicleReleased = defineEvent('vehicle.released');
export const takenInHand = defineEvent('vehicle.taken_in_hand');
export const handedBack = defineEvent('vehicle.handed_back');
export const vehicleEdited = defineEvent<{ vehicleId: string; changes: Changes }>('vehicle.edited');
export const vehicleRetired = defineEvent<{
  vehicleId: string;
  plate: string;
  imei: string | null;
}>('vehicle.retired');

/** Which vehicle an event is about, and where it is. */
export function whereabouts({ id, cityId, lat, lng }: LiveVehicle): EventSubject {
  return { vehicleId: id, cityId, lat, lng };
}

export async function pruneEvents({ cities, events, clock }: FleetNeeds): Promise<boolean> {
  const prune = (cityId: string | null, { historyDays }: CitySettings): Promise<boolean> =>
    events.prune(cityId, addMs(clock.now(), -historyDays * DAY_MS));
  let hasMore = await prune(null, DEFAULT_SETTINGS);
  for (const { id, settings } of cities.all()) hasMore = (await prune(id, settings)) || hasMore;
  return hasMore;
}

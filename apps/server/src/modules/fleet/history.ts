import type { VehicleState } from '@scooter/core';
import type { Action } from '../../gateways/vehicles';
import { addMs, DAY_MS, defineEvent, type EventSubject } from '../../platform';
import type { FleetNeeds } from '.';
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

const HISTORY_DAYS = 400;

/** Which vehicle an event is about, and where it is. */
export function whereabouts({ id, cityId, lat, lng }: LiveVehicle): EventSubject {
  return { vehicleId: id, cityId, lat, lng };
}

export async function pruneEvents({ cities, events, clock }: FleetNeeds): Promise<boolean> {
  const before = addMs(clock.now(), -HISTORY_DAYS * DAY_MS);
  let hasMore = await events.prune(null, before);
  for (const { id } of cities.all()) hasMore = (await events.prune(id, before)) || hasMore;
  return hasMore;
}

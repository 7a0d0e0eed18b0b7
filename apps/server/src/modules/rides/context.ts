import type { Platform } from '../../platform';
import type { Billing } from '../billing';
import type { Cities } from '../cities';
import type { Cause, Fleet } from '../fleet';
import type { Messaging } from '../messaging';
import type { TripRow } from './tables';
import type { VehicleQueue } from './trips/vehicle-queue';

export interface RideNeeds extends Platform {
  messaging: Messaging;
  cities: Cities;
  fleet: Fleet;
  billing: Billing;
}

export interface RideContext extends RideNeeds {
  /** Brings each vehicle's trip up to date with its reports. */
  tracking: VehicleQueue<TripRow | undefined>;
}

/** For the vehicle's history: who acted, on whose ride. */
export const causeOf = ({ id, userId }: TripRow, by: Cause['by']): Cause => ({
  by,
  userId,
  tripId: id,
});

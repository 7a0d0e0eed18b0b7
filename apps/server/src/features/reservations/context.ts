import type { Routes } from '../../gateways/routes';
import type { Platform } from '../../platform';
import type { Cities } from '../cities';
import type { Fleet } from '../fleet';
import type { Notifications } from '../notifications';
import type { CheckRider } from './check-rider';
import type { TakeVehicle } from './take-vehicle';

export interface ReservationNeeds extends Platform {
  cities: Cities;
  fleet: Fleet;
  notifications: Notifications;
  routes: Routes;
  /** Ends the vehicle's trip if its deadline has passed, which lets go of the trip's hold. */
  endOverdueTrip(vehicleId: string): Promise<unknown>;
}

export interface ReservationContext extends ReservationNeeds {
  checkRider: CheckRider;
  takeTogether: TakeVehicle;
  takeAlone: TakeVehicle;
}

import type { Routes } from '../../gateways/routes';
import type { Platform } from '../../platform';
import type { Cities } from '../cities';
import type { Eligibility } from '../eligibility';
import type { Fleet } from '../fleet';
import type { Notifications } from '../notifications';
import type { WalletService } from '../wallet';
import type { TakeVehicle } from './take-vehicle';

export interface ReservationNeeds extends Platform {
  cities: Cities;
  fleet: Fleet;
  eligibility: Eligibility;
  notifications: Notifications;
  wallet: WalletService;
  routes: Routes;
  /** Ends the vehicle's trip if its deadline has passed, which lets go of the trip's hold. */
  endOverdueTrip(vehicleId: string): Promise<unknown>;
}

export interface ReservationContext extends ReservationNeeds {
  takeVehicle: TakeVehicle;
}

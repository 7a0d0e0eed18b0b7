import type { Platform } from '../../platform';
import type { Alerts } from '../alerts';
import type { Cities } from '../cities';
import type { Eligibility } from '../eligibility';
import type { Fares } from '../fares';
import type { Fleet } from '../fleet';
import type { Notifications } from '../notifications';
import type { Passes } from '../passes';
import type { Photos } from '../photos';
import type { TripReader } from './store';
import type { TripRow } from './tables';
import type { VehicleQueue } from './vehicle-queue';

export interface TripNeeds extends Platform {
  cities: Cities;
  fleet: Fleet;
  alerts: Alerts;
  eligibility: Eligibility;
  notifications: Notifications;
  photos: Photos;
  passes: Passes;
  fares: Fares;
}

export interface TripContext extends TripNeeds {
  reader: TripReader;
  /** Brings each vehicle's trip up to date with its reports. */
  tracking: VehicleQueue<TripRow | undefined>;
}

import type { Platform } from '../../platform';
import type { Fares } from '../fares';
import type { Trips } from '../trips';

export interface ReviewContext extends Platform {
  trips: Trips;
  fares: Fares;
}

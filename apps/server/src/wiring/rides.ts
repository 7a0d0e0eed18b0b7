import type { Cities } from '../features/cities';
import { openDamageReports } from '../features/damage';
import { openReservations } from '../features/reservations';
import { openTripReviews } from '../features/trip-reviews';
import { openTrips, type Trips } from '../features/trips';
import { createRoutes } from '../gateways/routes';
import type { Platform } from '../platform';
import type { Accounts } from './accounts';
import type { FleetServices } from './fleet';
import type { Money } from './money';

interface RideNeeds {
  accounts: Accounts;
  cities: Cities;
  fleet: FleetServices;
  money: Money;
}

export function wireRides(
  platform: Platform,
  { accounts, cities, fleet, money }: RideNeeds,
): Trips {
  const { eligibility, notifications, photos } = accounts;
  const { passes, fares } = money;
  const shared = { ...platform, cities, fleet, notifications };

  const reservations = openReservations({
    ...shared,
    routes: createRoutes(platform.config.routes),
    endOverdueTrip: (vehicleId) => trips.refreshOn(vehicleId),
  });
  const trips: Trips = openTrips(
    { ...shared, alerts: fleet.alerts, eligibility, photos, passes, fares },
    reservations,
  );
  openTripReviews({ ...platform, trips, fares });
  openDamageReports(platform);
  return trips;
}

import type { SQL } from 'drizzle-orm';
import { MINUTE_MS, SECOND_MS, type Page, type PageQuery } from '../../platform';
import type { Reservations } from '../reservations';
import { refreshTripOn } from './change';
import type { TripContext, TripNeeds } from './context';
import { flagMissingPhotos } from './photo';
import { tripData } from './rider-data';
import { addTripRoutes } from './routes';
import { addStaffTripRoutes, viewTripForStaff, type StaffTripView } from './staff';
import { TripReader } from './store';
import { sweepTrips } from './sweep';
import type { TripRow } from './tables';
import { VehicleQueue } from './vehicle-queue';
import { listTrips, viewTrip, type TripSummaryView, type TripView } from './views';

export { note as addToTimeline } from './lifecycle/steps';
export { refundableCents } from './pricing';
export { amendTrip, lockOwnTrip, lockTrip } from './store';
export { trips, type TripRow } from './tables';

export interface Trips {
  /** Brings the vehicle's live trip, if it has one, up to date with reports and deadlines. */
  refreshOn(vehicleId: string): Promise<unknown>;
  view(trip: TripRow): Promise<TripView>;
  viewForStaff(trip: TripRow): Promise<StaffTripView>;
  /** A queue for staff, oldest first. The filter must match a partial index on the id. */
  queue(filter: SQL | undefined, query: PageQuery): Promise<Page<TripSummaryView>>;
}

export function openTrips(needs: TripNeeds, reservations: Reservations): Trips {
  const tracking: TripContext['tracking'] = new VehicleQueue((vehicleId) =>
    refreshTripOn(context, vehicleId),
  );
  const context: TripContext = { ...needs, tracking, reader: new TripReader(needs.db) };
  const { fleet, jobs, riderData } = context;

  addTripRoutes(context, reservations);
  addStaffTripRoutes(context);
  riderData.add(tripData(context));
  jobs.sweep('trip deadlines', SECOND_MS, () => sweepTrips(context));
  jobs.sweep('missing parking photos', MINUTE_MS, () => flagMissingPhotos(context));

  // Most reports come from parked vehicles and cost no query. An unlocked one is always looked up,
  // because this process may not have heard yet that it is in a trip.
  fleet.onReport((vehicle, report) =>
    vehicle.state === 'in_trip' || !report.locked ? tracking.run(vehicle.id) : undefined,
  );
  context.onClose(() => tracking.drain());

  return {
    refreshOn: (vehicleId) => refreshTripOn(context, vehicleId),
    view: (trip) => viewTrip(context, trip),
    viewForStaff: (trip) => viewTripForStaff(context, trip),
    queue: (filter, query) => listTrips(context, filter, query, 'oldest first'),
  };
}

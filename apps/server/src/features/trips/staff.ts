import { isLiveTrip } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { and, asc, eq, isNotNull, isNull } from 'drizzle-orm';
import { onlyRow } from '../../platform';
import { users } from '../riders';
import { changeTrip } from './change';
import type { TripContext } from './context';
import { end } from './lifecycle/steps';
import { readPhoto } from './photo';
import { tripPoints, trips, type TripRow } from './tables';
import { listTrips, viewTrip, type TripView } from './views';

export type StaffTripView = TripView & { riderName: string | null; route: LatLng[] };

export function addStaffTripRoutes(context: TripContext): void {
  const { http, reader } = context;

  http.route('GET /ops/trips', ({ query }) => {
    const { cityId, userId, vehicleId, live } = query;
    const filter = and(
      cityId ? eq(trips.cityId, cityId) : undefined,
      userId ? eq(trips.userId, userId) : undefined,
      vehicleId ? eq(trips.vehicleId, vehicleId) : undefined,
      live === undefined ? undefined : (live ? isNull : isNotNull)(trips.closedAt),
    );
    return listTrips(context, filter, query, 'newest first');
  });

  http.route('GET /ops/trips/:id', async ({ params }) =>
    viewTripForStaff(context, await changeTrip(context, await reader.load(params.id))),
  );

  http.route('GET /ops/trips/:id/photo', async ({ params }) =>
    readPhoto(context, await reader.load(params.id)),
  );

  http.route(
    'POST /ops/trips/:id/end',
    async ({ params }) => {
      const ended = await changeTrip(context, await reader.load(params.id), (trip, now) =>
        isLiveTrip(trip.state) ? end(trip, 'staff', now) : trip,
      );
      return viewTripForStaff(context, ended);
    },
    { replay: false },
  );
}

export async function viewTripForStaff(
  context: TripContext,
  trip: TripRow,
): Promise<StaffTripView> {
  const { db } = context;
  const rider = onlyRow(
    await db.select({ name: users.name }).from(users).where(eq(users.id, trip.userId)),
  );
  const points = await db
    .select({ lat: tripPoints.lat, lng: tripPoints.lng })
    .from(tripPoints)
    .where(eq(tripPoints.tripId, trip.id))
    .orderBy(asc(tripPoints.version));
  const { startLat: lat, startLng: lng } = trip;
  const route = lat === null || lng === null ? points : [{ lat, lng }, ...points];
  return {
    ...(await viewTrip(context, trip)),
    photoUploadToken: null,
    riderName: rider.name,
    route,
  };
}

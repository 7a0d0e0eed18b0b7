import { isLiveTrip } from '@scooter/core';
import { eq } from 'drizzle-orm';
import { MINUTE_MS, refuse, REPEATABLE } from '../../../platform';
import { causeOf, type RideContext } from '../context';
import { holdOf, statusAt, viewReservation } from '../reservations/holds';
import { trips, type TripRow } from '../tables';
import { changeTrip, refreshTripOn } from './change';
import { requireObeyed } from './commands';
import { finishTrip, parkTrip } from './finishing';
import { pauseTrip, resumeTrip } from './pausing';
import { cancelTrip, slideToStart, startTrip } from './starting';
import { loadOwnTrip, routeOf } from './store';
import { listTrips, viewTrip, type TripView } from './views';

interface OwnTripCall {
  userId: string;
  params: { id: string };
}

const TOP_CASE_LIMIT = { max: 10, windowMs: MINUTE_MS };

export function addTripRoutes(context: RideContext): void {
  const { http, db, clock } = context;
  const ownTrip = ({ userId, params }: OwnTripCall): Promise<TripRow> =>
    loadOwnTrip(db, userId, params.id);
  const act = async (
    call: OwnTripCall,
    operation: (context: RideContext, trip: TripRow) => Promise<TripRow>,
  ): Promise<TripView> => viewTrip(context, await operation(context, await ownTrip(call)));

  http.route('GET /me/ride', async ({ userId }) => {
    const hold = await holdOf(db, userId);
    const trip =
      hold?.status === 'converted' ? await refreshTripOn(context, hold.vehicleId) : undefined;
    return {
      reservation:
        hold && statusAt(hold, clock.now()) === 'active' ? viewReservation(context, hold) : null,
      trip:
        trip?.userId === userId && isLiveTrip(trip.state) ? await viewTrip(context, trip) : null,
    };
  });

  http.route(
    'POST /trips',
    async ({ userId, body }) =>
      viewTrip(context, await slideToStart(context, userId, body.reservationId, body.position)),
    REPEATABLE,
  );
  http.route('POST /trips/:id/cancel', (call) => act(call, cancelTrip), REPEATABLE);
  http.route('POST /trips/:id/start', (call) => act(call, startTrip), REPEATABLE);
  http.route('POST /trips/:id/pause', (call) =>
    act(call, (_, trip) => pauseTrip(context, trip, call.body)),
  );
  http.route('POST /trips/:id/resume', (call) => act(call, resumeTrip));
  http.route('POST /trips/:id/park', (call) =>
    act(call, (_, trip) => parkTrip(context, trip, call.body)),
  );
  http.route(
    'POST /trips/:id/finish',
    (call) => act(call, (_, trip) => finishTrip(context, trip, call.body)),
    REPEATABLE,
  );

  http.route('POST /trips/:id/top-case', async (call) => {
    const trip = await changeTrip(context, await ownTrip(call));
    if (!isLiveTrip(trip.state)) throw refuse.trip_over();
    if (trip.vehicleType !== 'scooter') throw refuse.no_top_case();
    await context.limits.spend(`top case ${trip.id}`, TOP_CASE_LIMIT);
    await requireObeyed(context, trip.vehicleId, 'open_top_case', causeOf(trip, 'rider'));
  });

  http.route('GET /trips/:id', (call) => act(call, changeTrip));
  http.route('GET /trips/:id/route', async (call) => ({
    points: await routeOf(db, await ownTrip(call)),
  }));
  http.route('GET /trips', ({ userId, query }) =>
    listTrips(context, eq(trips.userId, userId), query, 'newest first'),
  );
}

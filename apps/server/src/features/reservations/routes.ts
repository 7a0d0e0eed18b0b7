import type { LatLng } from '@scooter/core/api';
import type { WalkingRoute } from '../../gateways/routes';
import { commonRefusals, found, MINUTE_MS } from '../../platform';
import type { ReservationContext } from './context';
import { giveUp, ownReservation, statusAt } from './holds';
import { refuse } from './refusals';
import { reserve } from './reserving';
import type { ReservationRow } from './tables';
import { viewReservation } from './view';

const HORN_LIMIT = { max: 10, windowMs: MINUTE_MS };
/** Google bills for each route. */
const ROUTE_LIMIT = { max: 20, windowMs: MINUTE_MS };

export function addReservationRoutes(context: ReservationContext): void {
  const { http, db, fleet, limits } = context;

  http.route(
    'POST /reservations',
    async ({ userId, requestKey, body: { vehicleId } }) =>
      viewReservation(context, await reserve(context, { userId, requestKey, vehicleId })),
    { replay: false },
  );

  http.route('GET /reservations/:id', async ({ userId, params }) =>
    viewReservation(context, await ownReservation(db, userId, params.id)),
  );

  http.route('DELETE /reservations/:id', async ({ userId, params }) =>
    viewReservation(context, await cancel(context, userId, params.id)),
  );

  http.route('POST /reservations/:id/horn', async ({ userId, params }) => {
    const { vehicleId } = await activeReservation(context, userId, params.id);
    await limits.spend(`horn ${userId}`, HORN_LIMIT);
    const outcome = await fleet.command(vehicleId, 'horn');
    if (outcome !== 'confirmed') throw commonRefusals.vehicle_no_response();
  });

  http.route('GET /reservations/:id/route', async ({ userId, params, query }) => {
    const { vehicleId } = await activeReservation(context, userId, params.id);
    await limits.spend(`walking route ${userId}`, ROUTE_LIMIT);
    return { route: await findWalk(context, query, found(fleet.get(vehicleId))) };
  });
}

async function activeReservation(
  { db, clock }: ReservationContext,
  userId: string,
  id: string,
): Promise<ReservationRow> {
  const reservation = await ownReservation(db, userId, id);
  const status = statusAt(reservation, clock.now());
  if (status === 'converted') throw refuse.reservation_converted();
  if (status !== 'active') throw refuse.reservation_over();
  return reservation;
}

/** A reservation that is already cancelled or expired counts as done. */
async function cancel(
  { db, clock, fleet }: ReservationContext,
  userId: string,
  id: string,
): Promise<ReservationRow> {
  const isOverdue = statusAt(await ownReservation(db, userId, id), clock.now()) === 'expired';
  await db.transaction((tx) => giveUp(tx, fleet, id, isOverdue ? 'expired' : 'cancelled'));
  const reservation = await ownReservation(db, userId, id);
  if (reservation.status === 'converted') throw refuse.reservation_converted();
  return reservation;
}

/** The app draws a straight line when there is no route, so a failure here fails nothing. */
async function findWalk(
  { routes, log }: ReservationContext,
  from: LatLng,
  to: LatLng,
): Promise<WalkingRoute | null> {
  try {
    return await routes.walk(from, to);
  } catch (err) {
    log.warn({ err }, 'no walking route');
    return null;
  }
}

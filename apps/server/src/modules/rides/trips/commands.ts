import { MAX_VEHICLE_ATTEMPTS } from '@scooter/core';
import type { Action } from '../../../gateways/vehicles';
import { refuse } from '../../../platform';
import type { Cause } from '../../fleet';
import { causeOf, type RideContext } from '../context';
import { dropRequest, end, note } from '../lifecycle/steps';
import type { EndReason, TripRow, VehicleRequest } from '../tables';
import { changeTrip } from './change';
import { loadTrip } from './store';

const COMMANDS = {
  start: { action: 'unlock', givenUp: 'no_unlock' },
  resume: { action: 'unlock', givenUp: 'no_resume' },
  finish: { action: 'lock', givenUp: 'no_lock' },
  pause: { action: 'lock', givenUp: null },
} as const satisfies Record<VehicleRequest['kind'], { action: string; givenUp: EndReason | null }>;

/** Sends the command for the trip's stored request, if it is of this kind, and waits for the vehicle. */
export async function awaitVehicle(
  context: RideContext,
  trip: TripRow,
  kind: VehicleRequest['kind'],
): Promise<TripRow> {
  const { request, vehicleId } = trip;
  if (request?.kind !== kind) return trip;
  const outcome = await context.fleet.command(
    vehicleId,
    COMMANDS[kind].action,
    causeOf(trip, 'rider'),
  );
  // Our own outage counts as no attempt. The request stands, so the meter still honours it.
  if (outcome === 'broker_down') throw refuse.unavailable();
  // In turn with the report's own run, so that the answer shows all that it set off.
  const tracked = await context.tracking.run(vehicleId);
  const stored = tracked?.id === trip.id ? tracked : await loadTrip(context.db, trip.id);
  if (outcome === 'confirmed') return changeTrip(context, stored);

  const record = outcome === 'moving' ? withdraw : countUnanswered;
  await changeTrip(context, stored, (current, now) =>
    isSameAttempt(current.request, request) ? record(current, request, now) : current,
  );
  throw outcome === 'moving' ? refuse.vehicle_moving() : refuse.vehicle_no_response();
}

/** Calls that overlap, as after a double tap, are one attempt: the first to time out counts it. */
function isSameAttempt(current: VehicleRequest | null, sent: VehicleRequest): boolean {
  return current?.kind === sent.kind && current.unanswered === sent.unanswered;
}

/** A vehicle that would not lock because it was moving was never paused. */
function withdraw(trip: TripRow): TripRow {
  const pauses = trip.pauses.filter((pause) => pause.to !== null || trip.state === 'paused');
  return { ...dropRequest(trip), pauses };
}

function countUnanswered(trip: TripRow, sent: VehicleRequest, now: number): TripRow {
  const request = { ...sent, unanswered: sent.unanswered + 1 };
  const { action, givenUp } = COMMANDS[request.kind];
  const isLastAttempt = request.unanswered === MAX_VEHICLE_ATTEMPTS;
  const counted =
    action === 'lock' && isLastAttempt
      ? note({ ...trip, request }, 'lock_unanswered', now)
      : { ...trip, request };
  return givenUp && isLastAttempt ? end(counted, givenUp, now) : counted;
}

/** For a command that changes nothing in our records, such as the horn. */
export async function requireObeyed(
  { fleet }: RideContext,
  vehicleId: string,
  action: Action,
  cause: Cause,
): Promise<void> {
  const outcome = await fleet.command(vehicleId, action, cause);
  if (outcome === 'broker_down') throw refuse.unavailable();
  if (outcome === 'unsupported') throw action === 'horn' ? refuse.no_horn() : refuse.no_top_case();
  if (outcome !== 'confirmed') throw refuse.vehicle_no_response();
}

/** Nobody waits for it: a rider who finds the case shut has a button that does. */
export function openTopCase({ fleet }: RideContext, trip: TripRow): void {
  if (trip.vehicleType === 'scooter')
    fleet.tell(trip.vehicleId, 'open_top_case', causeOf(trip, 'rider'));
}

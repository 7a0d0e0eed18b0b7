import { MAX_VEHICLE_ATTEMPTS } from '@scooter/core';
import { commonRefusals } from '../../platform';
import { changeTrip } from './change';
import type { TripContext } from './context';
import { dropRequest, end, note, trustSpot } from './lifecycle/steps';
import { refuse } from './refusals';
import type { EndReason, TripRow, VehicleRequest } from './tables';

const COMMANDS = {
  start: { action: 'unlock', givenUp: 'no_unlock' },
  resume: { action: 'unlock', givenUp: 'no_resume' },
  finish: { action: 'lock', givenUp: 'no_lock' },
  pause: { action: 'lock', givenUp: null },
} as const satisfies Record<VehicleRequest['kind'], { action: string; givenUp: EndReason | null }>;

/** Sends the command for the trip's stored request, if it is of this kind, and waits for the vehicle. */
export async function awaitVehicle(
  context: TripContext,
  trip: TripRow,
  kind: VehicleRequest['kind'],
): Promise<TripRow> {
  const { request, vehicleId } = trip;
  if (request?.kind !== kind) return trip;
  const outcome = await context.fleet.command(vehicleId, COMMANDS[kind].action);
  const tracked = await context.tracking.latest(vehicleId);
  const stored = tracked?.id === trip.id ? tracked : await context.reader.load(trip.id);
  if (outcome === 'confirmed') return changeTrip(context, stored);

  const record = outcome === 'moving' ? withdraw : countUnanswered;
  await changeTrip(context, stored, (current, now) =>
    isSameAttempt(current.request, request) ? record(current, request, now) : current,
  );
  throw outcome === 'moving' ? refuse.vehicle_moving() : commonRefusals.vehicle_no_response();
}

/** Calls that overlap, as after a double tap, are one attempt: the first to time out counts it. */
function isSameAttempt(current: VehicleRequest | null, sent: VehicleRequest): boolean {
  return current?.kind === sent.kind && current.unanswered === sent.unanswered;
}

/** A vehicle that would not lock because it was moving was never paused. */
function withdraw(trip: TripRow): TripRow {
  const pauses = trip.pauses.filter((pause) => pause.to !== null || trip.state === 'paused');
  return { ...dropRequest(trustSpot(trip)), pauses };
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

import { MAX_VEHICLE_ATTEMPTS } from '@scooter/core';
import { MINUTE_MS, refuse, SECOND_MS } from '../../../platform';
import type { LiveVehicle } from '../../fleet';
import { causeOf, type RideContext } from '../context';
import { dropRequest, end, note, trustSpot } from '../lifecycle/steps';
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

const FRESH_REPORT_MS = MINUTE_MS;
/** An unlocked vehicle reports every 5 s, and could not pull away and stop again much sooner. */
const UNLOCKED_REST_MS = 7 * SECOND_MS;

/** Whether the vehicle's last report still says where it is and what it is doing. */
export function isInTouch(vehicle: LiveVehicle | undefined, now: number): boolean {
  return now - (vehicle?.report?.reportedAtMs ?? -Infinity) <= FRESH_REPORT_MS;
}

/** Otherwise it may have gone any distance since its last report, before the rider stopped. */
export function isSeenAtRest(vehicle: LiveVehicle | undefined, now: number): boolean {
  const report = vehicle?.report;
  if (report?.speedKmh !== 0) return false;
  return now - report.reportedAtMs <= (report.locked ? FRESH_REPORT_MS : UNLOCKED_REST_MS);
}

/** A trip that stores this takes none of the reports so far for news. */
export function lastOrdinal(trip: TripRow, vehicle: LiveVehicle | undefined): number {
  return Math.max(trip.reportOrdinal, vehicle?.report?.ordinal ?? 0);
}

import { MINUTE_MS, SECOND_MS } from '../../platform';
import type { LiveVehicle } from '../fleet';
import type { TripContext } from './context';
import type { TripRow } from './tables';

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

/** For a command that nobody waits for. Whatever the vehicle does then arrives as a report. */
export function sendUnawaited(
  { fleet, log }: TripContext,
  { vehicleId }: TripRow,
  action: 'lock' | 'unlock' | 'open_top_case',
): void {
  fleet
    .command(vehicleId, action)
    .catch((err: unknown) => log.warn({ err, action }, 'command not sent'));
}

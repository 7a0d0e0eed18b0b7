import type { FreeTime, Interval, Stretch } from '@scooter/core';
import { MINUTE_MS } from '../../../platform';
import type { Outage } from '../../fleet';
import type { TripRow } from '../tables';
import { note } from './steps';
import type { Surroundings } from './surroundings';

/** When a wait that began at `from` is over, if the time of our outages does not count. */
export function afterWaiting(from: number, waitMs: number, outages: Outage[]): number {
  return outages.reduce((deadline, outage) => {
    const to = outage.to ?? Infinity;
    return to > from && outage.from < deadline
      ? deadline + to - Math.max(from, outage.from)
      : deadline;
  }, from + waitMs);
}

export const overlapsOutage = ({ from, to }: Interval, outages: Outage[]): boolean =>
  outages.some((outage) => outage.from < to && (outage.to ?? Infinity) > from);

/** After a restore, a trip that seems live may long have been finished and paid. */
export function holdFareIfAbandoned(
  trip: TripRow,
  { outages, settings }: Surroundings,
  now: number,
): TripRow {
  const isInDoubt = outages.some(
    ({ from, awayMs }) =>
      awayMs > settings.idlePauseMinutes * MINUTE_MS && trip.createdAt.getTime() < from + awayMs,
  );
  return isInDoubt && trip.startAt && !trip.fareReview
    ? note({ ...trip, fareReview: 'pending' }, 'fare_held', now)
    : trip;
}

export interface LostConnection {
  offlineSince?: Date | null;
  offlineUntil?: Date | null;
}

/** Takes the app's word for when it could not reach us, but for no time before we last saw the rider act. */
export function noteLostConnection(
  trip: TripRow,
  { offlineSince: since, offlineUntil }: LostConnection,
  now: number,
): TripRow {
  if (!since) return trip;
  const to = Math.min(offlineUntil?.getTime() ?? now, now);
  const pausedAt = trip.timeline.findLast(({ kind }) => kind === 'paused')?.at ?? 0;
  const from = Math.max(
    since.getTime(),
    trip.idleSince.getTime(),
    pausedAt,
    trip.withoutConnection.at(-1)?.to ?? 0,
  );
  return from < to
    ? { ...trip, withoutConnection: [...trip.withoutConnection, { from, to }] }
    : trip;
}

/**
 * The time in which the vehicle stood while we were out, or while the phone was and where the trip
 * then ends, or while the rider waited for it to unlock again.
 */
export function freeTimeOf(
  trip: TripRow,
  outages: Outage[],
  { from: startAt, to: endAt }: Interval,
): FreeTime[] {
  const stoodInOutages = trip.riddenUnseen.reduce<Stretch[]>(
    (pieces, ridden) => pieces.flatMap((piece) => without(piece, ridden)),
    outages,
  );
  const stretches: FreeTime[] = [
    ...stoodInOutages.map(({ from, to }) => ({
      from: Math.max(from, startAt),
      to,
      reason: 'outage' as const,
    })),
    ...trip.withoutConnection.map(({ from, to }) => ({
      from: Math.max(from, trip.movedAt.getTime()),
      to,
      reason: 'no_connection' as const,
    })),
    ...trip.pauses.flatMap(({ to, waitedMs }) =>
      to !== null && waitedMs ? [{ from: to - waitedMs, to, reason: 'slow_unlock' as const }] : [],
    ),
  ];
  return stretches.filter(({ from, to }) => from < Math.min(to ?? Infinity, endAt));
}

function without(piece: Stretch, cut: Interval): Stretch[] {
  const before = { from: piece.from, to: Math.min(piece.to ?? Infinity, cut.from) };
  const after = { from: Math.max(piece.from, cut.to), to: piece.to };
  return [before, after].filter(({ from, to }) => from < (to ?? Infinity));
}

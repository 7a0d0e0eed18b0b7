import { distanceM, STAYED_PUT_M } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { MINUTE_MS, type Platform } from '../../../platform';
import {
  alarmCleared,
  commandFailed,
  commandSent,
  droppedOff,
  stateChanged,
  vehicleWithdrawn,
} from '../history';
import { AWAITING_LOCK } from '../states';
import { isWherePlaced, type StoredVehicle } from '../vehicle';
import type { Sign } from './signs';

/** A vehicle may obey an unlock this long after it was sent. */
const LATE_UNLOCK_MS = 5 * MINUTE_MS;

/** Newest first. */
export type History = Awaited<ReturnType<Platform['events']['ofVehicle']>>['items'];

/** Whether staff, a rider or the server itself account for a sign, given where the vehicle then was. */
export function isExcused(
  sign: Sign,
  place: LatLng,
  stored: StoredVehicle,
  history: History,
): boolean {
  const { what, sinceMs, atMs, from = place } = sign;
  if (isWithStaff(stored, history) || atMs < (stored.handledUntil?.getTime() ?? 0)) return true;
  const isInTrip = stored.state === 'in_trip';
  // What began before its last trip ended is that trip's doing.
  const isOfLastTrip = sinceMs < stored.idleSince.getTime();
  // A box may send a record again long after staff have dealt with it.
  const isDealtWith = history.some(
    ({ kind, at }) => kind === alarmCleared.name && at.getTime() > sinceMs,
  );
  const hasArrived = isWherePlaced(stored, place) && distanceM(from, place) > STAYED_PUT_M;
  switch (what) {
    case 'crash':
      return isDealtWith;
    case 'unplugged':
      return isDealtWith || isOfLastTrip;
    case 'towing':
      return isDealtWith || isOfLastTrip || isInTrip;
    case 'carried':
      return hasArrived || wasMovedByStaff(history, sinceMs);
    case 'ridden':
      return isInTrip || hasArrived;
    case 'unlocked':
      return mayBeUnlocked(stored, history, atMs) || wasToldToUnlock(history, sign);
  }
}

/** A vehicle that a rider's report withdrew still stands in the street. */
function isWithStaff({ state, handledBy, needsCheck }: StoredVehicle, history: History): boolean {
  if (handledBy || needsCheck) return true;
  if (state !== 'maintenance') return false;
  const last = history.find(({ kind }) => [vehicleWithdrawn.name, droppedOff.name].includes(kind));
  return !last || last.by === 'staff';
}

/** A process that is slow, or has just started, judges a report after the state has moved on. */
function mayBeUnlocked({ state }: StoredVehicle, history: History, atMs: number): boolean {
  const statesSince = history
    .filter(({ kind, at }) => kind === stateChanged.name && at.getTime() > atMs)
    .map(({ data }) => data.from);
  return [state, ...statesSince].some((each) => each === 'in_trip' || each === AWAITING_LOCK);
}

/** The crew had it in a van, or it was in maintenance, since it was last seen at its old place. */
function wasMovedByStaff(history: History, sinceMs: number): boolean {
  return history.some(
    ({ kind, data, at }) =>
      at.getTime() > sinceMs &&
      (kind === droppedOff.name ||
        (kind === stateChanged.name && data.from === 'maintenance' && !data.isHandBack)),
  );
}

/** An unlock that was confirmed, and followed by a lock, cannot come late. */
function wasToldToUnlock(history: History, { sinceMs, atMs }: Sign): boolean {
  const lastTurn = history.find(
    ({ kind, data }) =>
      kind === commandSent.name && ['lock', 'unlock'].includes(String(data.action)),
  );
  return history.some((event) => {
    const { kind, data, at } = event;
    if (data.action !== 'unlock') return false;
    const mayBeOutstanding = kind === commandFailed.name || event === lastTurn;
    return at.getTime() > (mayBeOutstanding ? Math.min(sinceMs, atMs - LATE_UNLOCK_MS) : sinceMs);
  });
}

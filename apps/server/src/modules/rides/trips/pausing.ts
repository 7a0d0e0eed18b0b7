import { isLiveTrip } from '@scooter/core';
import { found, refuse } from '../../../platform';
import { causeOf, type RideContext } from '../context';
import { noteLostConnection, type LostConnection } from '../lifecycle/outages';
import { ask, askForLock, leaveFinishing, openPause, rideOn } from '../lifecycle/steps';
import type { TripRow } from '../tables';
import { changeTrip } from './change';
import { awaitVehicle } from './commands';

export function requireUnderWay({ state }: TripRow): void {
  if (state === 'starting') throw refuse.trip_not_started();
  if (!isLiveTrip(state)) throw refuse.trip_over();
}

/** The paused rate runs from the request, or from when the phone first tried to make it. The state follows once the vehicle has locked. */
export async function pauseTrip(
  context: RideContext,
  stored: TripRow,
  lost: LostConnection,
): Promise<TripRow> {
  const asked = await changeTrip(context, stored, (current, now) => {
    requireUnderWay(current);
    if (current.state === 'finishing') throw refuse.trip_finishing();
    const trip = noteLostConnection(current, lost, now);
    if (trip.locked) return trip;
    const from = trip === current ? now : found(trip.withoutConnection.at(-1)).from;
    // A vehicle that is out of touch may have been ridden since an earlier request, whose count of attempts still holds.
    const request = trip.request && { ...trip.request, at: now };
    return askForLock({ ...openPause(trip, from), request }, 'pause', now);
  });
  return awaitVehicle(context, asked, 'pause');
}

export async function resumeTrip(context: RideContext, stored: TripRow): Promise<TripRow> {
  const asked = await changeTrip(context, stored, (trip, now) => {
    requireUnderWay(trip);
    if (!trip.locked) return rideOn(trip, now);
    return ask(trip.state === 'finishing' ? leaveFinishing(trip, now) : trip, 'resume', now);
  });
  // A lock that is still on its way would strand a rider who has just been told to ride on.
  if (stored.relockAt && asked.state === 'riding')
    context.fleet.tell(asked.vehicleId, 'unlock', causeOf(asked, 'rider'));
  return awaitVehicle(context, asked, 'resume');
}

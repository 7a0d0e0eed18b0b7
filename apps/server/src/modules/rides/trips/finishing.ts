import { clampPhotoTime, isLiveTrip, mayPark } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { refuse } from '../../../platform';
import { causeOf, type RideContext } from '../context';
import {
  askForLock,
  closePause,
  doubtSpot,
  dropRequest,
  end,
  leaveFinishing,
  note,
  standAt,
  stayedPutSince,
} from '../lifecycle/steps';
import type { Parking, TripRow } from '../tables';
import { changeTrip } from './change';
import { awaitVehicle, isInTouch, isSeenAtRest, lastOrdinal } from './commands';
import { repriceLateFinish } from './late-finish';
import { requireUnderWay } from './pausing';

export interface FinishRequest {
  position?: LatLng;
  helmetStored?: boolean;
  photoTakenAt?: Date | null;
}

type Finishing = TripRow & { parking: Parking };

interface Fix {
  spot: LatLng;
  isOutdated: boolean;
  isLegal: boolean;
  reportOrdinal: number;
}

/** The slide to finish. */
export async function parkTrip(
  context: RideContext,
  stored: TripRow,
  phone: LatLng | undefined,
): Promise<TripRow> {
  const parked = await changeTrip(context, stored, (trip, now) => {
    requireUnderWay(trip);
    if (isAwaitingLock(trip)) return trip;
    const fix = locate(context, trip, phone, now);
    return fix.isLegal ? slide(trip, fix, now) : turnAway(trip, now);
  });
  if (parked.state !== 'finishing') throw refuse.parking_not_allowed();
  if (parked.vehicleType === 'scooter')
    context.fleet.tell(parked.vehicleId, 'open_top_case', causeOf(parked, 'rider'));
  return parked;
}

export async function finishTrip(
  context: RideContext,
  stored: TripRow,
  request: FinishRequest,
): Promise<TripRow> {
  const asked = await changeTrip(context, stored, (trip, now) => {
    if (trip.startAt && !isLiveTrip(trip.state)) return trip;
    requireUnderWay(trip);
    if (isAwaitingLock(trip)) return trip;
    const fix = locate(context, trip, request.position, now);
    if (!fix.isLegal) return turnAway(trip, now);
    return askToFinish(isFinishing(trip) ? trip : slide(trip, fix, now), request, now);
  });
  if (!isLiveTrip(asked.state)) return repriceLateFinish(context, asked, request.photoTakenAt);
  if (asked.state !== 'finishing') throw refuse.parking_not_allowed();
  return awaitVehicle(context, asked, 'finish');
}

export function isFinishing(trip: TripRow): trip is Finishing {
  return trip.state === 'finishing' && trip.parking !== null;
}

/** A finish that was accepted stands until the vehicle moves, so that a retry can lose nothing. */
function isAwaitingLock(trip: TripRow): boolean {
  return trip.request?.kind === 'finish' && stayedPutSince(trip, trip.request.at);
}

function locate(
  { fleet, cities }: RideContext,
  trip: TripRow,
  phone: LatLng | undefined,
  now: number,
): Fix {
  const vehicle = fleet.require(trip.vehicleId);
  const spot = isInTouch(vehicle, now) || !phone ? vehicle : phone;
  return {
    spot,
    isOutdated: spot === vehicle && !isSeenAtRest(vehicle, now),
    isLegal: mayPark(cities.parking(trip.cityId), { vehicle: spot, phone }),
    reportOrdinal: lastOrdinal(trip, vehicle),
  };
}

function turnAway(trip: TripRow, now: number): TripRow {
  return trip.state === 'finishing' ? leaveFinishing(trip, now) : trip;
}

function slide(trip: TripRow, { spot, isOutdated, reportOrdinal }: Fix, now: number): Finishing {
  const placed = standAt(trip, spot);
  const standing = dropRequest(closePause(isOutdated ? doubtSpot(placed) : placed, now));
  return {
    ...(trip.state === 'finishing' ? standing : note(standing, 'parked', now)),
    state: 'finishing',
    parking: { slidAt: now, photoAt: null },
    idleSince: new Date(now),
    reportOrdinal,
  };
}

function askToFinish(
  trip: Finishing,
  { helmetStored, photoTakenAt }: FinishRequest,
  now: number,
): TripRow {
  const { slidAt, photoAt: uploadedAt } = trip.parking;
  const photoAt = photoTakenAt ? clampPhotoTime(photoTakenAt.getTime(), slidAt, now) : uploadedAt;
  if (photoAt === null) throw refuse.photo_required();
  if (trip.vehicleType === 'scooter' && !helmetStored) throw refuse.helmet_not_stored();
  const photographed = { ...trip, parking: { slidAt, photoAt } };
  // The vehicle has moved since any earlier request, whose count of attempts still holds.
  const request = trip.request && { ...trip.request, at: now };
  const asked = askForLock({ ...photographed, request }, 'finish', now);
  return trip.locked ? end(asked, 'finished', now) : asked;
}

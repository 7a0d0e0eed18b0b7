import { BEST_PRICE_DAY_MS } from '@scooter/core';
import { addMs, DAY_MS, found, type Tx } from '../../../platform';
import { addEarnedPass } from '../../billing';
import { AWAITING_LOCK, raiseAlert, type Cause, type Outage, type TripAlert } from '../../fleet';
import type { LockedRider } from '../../identity';
import { causeOf, type RideContext } from '../context';
import { overlapsOutage } from '../lifecycle/outages';
import { isFreeForFault, note } from '../lifecycle/steps';
import { releaseHold } from '../reservations/holds';
import type { EndReason, TripRow } from '../tables';
import { passesOf, priceUntil } from './pricing';
import { amendTrip, type LockedTrip } from './store';

const PHOTO_WAIT_MS = DAY_MS;

const ALERT_BY_END_REASON: Partial<Record<EndReason, TripAlert['kind']>> = {
  no_unlock: 'no_unlock',
  no_resume: 'no_unlock',
  no_lock: 'no_lock',
  abandoned: 'abandoned_trip',
  paused_too_long: 'abandoned_trip',
  too_long: 'long_trip',
  flat_battery: 'flat_battery',
};

/** Fixes the price at the meter's stop, and starts the wait for a photo that is still to come. */
const BY_END_REASON: Partial<Record<EndReason, Cause['by']>> = {
  finished: 'rider',
  cancelled: 'rider',
  fault: 'rider',
  staff: 'staff',
};

/** Fixes the price at the meter's stop, and starts the wait for a photo that is still to come. */
export async function priceEndedTrip(tx: Tx, trip: TripRow, outages: Outage[]): Promise<TripRow> {
  const awaitsPhoto = Boolean(trip.parking?.photoAt) && !trip.photoKey;
  return {
    ...trip,
    ...priceUntil(trip, found(trip.endAt), await passesOf(tx, trip), outages),
    photoDueAt: awaitsPhoto ? addMs(found(trip.closedAt), PHOTO_WAIT_MS) : null,
  };
}

/** Bills the rider and frees rider and vehicle, in the transaction that ends the trip. */
export async function settleEndedTrip(
  context: RideContext,
  locked: LockedTrip,
  before: TripRow,
  outages: Outage[],
  staffId?: string,
): Promise<TripRow> {
  const { rider } = locked;
  const priced = await priceEndedTrip(rider.tx, locked.trip, outages);
  const ended = await amendTrip(locked, await grantEarnedPass(rider, priced));
  const { id: tripId, vehicleId, currency, costCents, startAt, fareReview } = ended;
  await releaseHold(rider.tx, vehicleId, { unused: wasLeftUnused(before, ended, outages) });
  if (startAt && !fareReview)
    await context.billing.fares.bill(rider, { tripId, currency, costCents });
  await letVehicleGo(context, rider.tx, before, ended, staffId);
  return ended;
}

/** A rider whose fares have reached the best price rides free for the rest of that day. */
async function grantEarnedPass(rider: LockedRider, trip: TripRow): Promise<TripRow> {
  const { id, currency, bestPrice, closedAt } = trip;
  const day = trip.receipt?.day;
  if (!day || !bestPrice || !closedAt || trip.fareReview || day.spentCents < bestPrice.capCents)
    return trip;
  const pass = { id, currency, startAt: closedAt, endAt: new Date(day.from + BEST_PRICE_DAY_MS) };
  return (await addEarnedPass(rider, pass)) ? note(trip, 'pass_earned', closedAt.getTime()) : trip;
}

/** Only the rider's own choice counts against them. */
function wasLeftUnused(before: TripRow, ended: TripRow, outages: Outage[]): boolean {
  const { startAt, endReason, createdAt, closedAt } = ended;
  if (startAt || before.request || isFreeForFault(ended)) return false;
  const life = { from: createdAt.getTime(), to: found(closedAt).getTime() };
  return endReason !== 'staff' && endReason !== 'withdrawn' && !overlapsOutage(life, outages);
}

async function letVehicleGo(
  { fleet, changes, clock }: RideContext,
  tx: Tx,
  before: TripRow,
  ended: TripRow,
  staffId?: string,
): Promise<void> {
  const { id: tripId, vehicleId } = ended;
  const endReason = found(ended.endReason);
  const needsLock = mayBeUnlocked(before, ended);
  const by = BY_END_REASON[endReason] ?? 'server';
  const cause = { ...causeOf(ended, by), staffId: by === 'staff' ? staffId : undefined };
  const to = needsLock ? AWAITING_LOCK : 'available';
  await fleet.changeState(tx, vehicleId, { from: 'in_trip', to }, cause);

  if (endReason === 'carried_off')
    await fleet.alarms.raise(tx, {
      kind: 'moved_while_locked',
      vehicleId,
      tripId,
      from: ended.spot,
    });
  const kind = ALERT_BY_END_REASON[endReason];
  if (kind) await raiseAlert(tx, { kind, vehicleId, tripId }, clock.now());
  // It closes by itself when the vehicle locks, which a sound one does once it is parked.
  if (needsLock && kind !== 'no_unlock')
    await raiseAlert(tx, { kind: 'no_lock', vehicleId, tripId }, clock.now());

  const { isOutsideArea } = fleet.require(vehicleId);
  if (!needsLock && !isOutsideArea) return;
  tx.afterCommit(async () => {
    // The fleet must know that the trip is over by the time the vehicle answers.
    await changes.catchUp();
    if (needsLock) fleet.lockIfParked(vehicleId, causeOf(ended, 'server'));
    if (isOutsideArea) await fleet.checkConditions();
  });
}

/** An unanswered unlock may yet be obeyed. The fleet keeps such a vehicle off the map until it locks. */
function mayBeUnlocked({ request }: TripRow, { locked }: TripRow): boolean {
  return !locked || request?.kind === 'start' || request?.kind === 'resume';
}

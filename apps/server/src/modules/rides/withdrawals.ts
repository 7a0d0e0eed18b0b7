import { and, eq } from 'drizzle-orm';
import { noticeText, type Tx } from '../../platform';
import { alarmRaised, vehicleWithdrawn } from '../fleet';
import { lockRider } from '../identity';
import type { RideContext } from './context';
import { giveUp } from './reservations/holds';
import { reservations } from './tables';
import { refreshTripOn } from './trips/change';

/** Tells whoever holds a vehicle that was withdrawn or stolen. Should this be lost, their next step or report finds out. */
export function followWithdrawals(context: RideContext): void {
  async function tellHolder(tx: Tx, { vehicleId }: { vehicleId: string }): Promise<void> {
    // After the commit, since a rider's locks come before a vehicle's.
    tx.afterCommit(async () => {
      await context.changes.catchUp();
      await cancelReservationOn(context, vehicleId);
      await refreshTripOn(context, vehicleId);
    });
  }
  context.events.on(vehicleWithdrawn, tellHolder);
  context.events.on(alarmRaised, tellHolder);
}

async function cancelReservationOn(
  { db, fleet, messaging, changes }: RideContext,
  vehicleId: string,
): Promise<void> {
  const [held] = await db
    .select()
    .from(reservations)
    .where(and(eq(reservations.vehicleId, vehicleId), reservations.holding));
  if (held?.status !== 'active') return;
  await db.transaction(async (tx) => {
    await lockRider(tx, held.userId);
    if (
      !(await giveUp(tx, fleet, held.id, {
        status: 'cancelled',
        cancelReason: 'withdrawn',
        unused: false,
      }))
    )
      return;
    const text = noticeText('reservation_withdrawn', { plate: fleet.require(vehicleId).plate });
    await messaging.send(tx, held.userId, { push: { screen: 'trip' }, message: true, text });
    tx.afterCommit(changes.catchUp);
  });
}

import { asc, eq } from 'drizzle-orm';
import { SECOND_MS } from '../../platform';
import { createCheckRider } from './check-rider';
import type { ReservationContext, ReservationNeeds } from './context';
import { expireReservations, remindRiders } from './deadlines';
import { giveUp, holdOf, statusAt } from './holds';
import { addReservationRoutes } from './routes';
import { reservations, type ReservationRow } from './tables';
import { takingAlone, takingTogether } from './take-vehicle';
import { viewReservation, type ReservationView } from './view';

export { convertReservation, holdOf, ownReservation, releaseHold, statusAt } from './holds';
export { refuse as reservationRefusals } from './refusals';
export { requirementsIn } from './requirements';
export type { ReservationRow } from './tables';

export interface Reservations {
  viewIfActive(reservation: ReservationRow): ReservationView | null;
}

export function openReservations(needs: ReservationNeeds): Reservations {
  const context: ReservationContext = {
    ...needs,
    checkRider: createCheckRider(needs.db),
    takeTogether: takingTogether(needs.db),
    takeAlone: takingAlone(needs.db),
  };
  const { clock, jobs, fleet, riderData } = context;
  addReservationRoutes(context);
  jobs.sweep('expire reservations', SECOND_MS, () => expireReservations(context));
  jobs.sweep('remind of reservations', 5 * SECOND_MS, () => remindRiders(context));

  riderData.add({
    name: 'reservations',
    export: (tx, userId) => {
      const { id, vehicleId, status, lat, lng, createdAt, expiresAt } = reservations;
      return tx
        .select({ id, vehicleId, status, lat, lng, createdAt, expiresAt })
        .from(reservations)
        .where(eq(reservations.userId, userId))
        .orderBy(asc(createdAt));
    },
    async erase(tx, userId) {
      const hold = await holdOf(tx, userId);
      if (hold) await giveUp(tx, fleet, hold.id, 'cancelled');
      await tx.delete(reservations).where(eq(reservations.userId, userId));
    },
  });

  return {
    viewIfActive: (reservation) =>
      statusAt(reservation, clock.now()) === 'active'
        ? viewReservation(context, reservation)
        : null,
  };
}

import { and, eq, lte, sql } from 'drizzle-orm';
import { addMs, MINUTE_MS, type Translated } from '../../platform';
import type { ReservationContext } from './context';
import { giveUp } from './holds';
import { reservations, type ReservationRow } from './tables';

const REMINDER_MS = 3 * MINUTE_MS;
const BATCH_SIZE = 100;

const reminder: Translated<{ title: string; body: string }> = {
  en: {
    title: 'Your reservation is about to end',
    body: 'Start your trip in the next few minutes to keep the vehicle.',
  },
  es: {
    title: 'Tu reserva está a punto de terminar',
    body: 'Empieza el viaje en los próximos minutos para no perder el vehículo.',
  },
  fr: {
    title: 'Votre réservation se termine bientôt',
    body: 'Démarrez votre trajet dans les prochaines minutes pour garder le véhicule.',
  },
  it: {
    title: 'La tua prenotazione sta per scadere',
    body: 'Inizia la corsa nei prossimi minuti per non perdere il veicolo.',
  },
};

const isActive = sql`${reservations.status} = 'active'`;

export async function expireReservations({
  db,
  clock,
  fleet,
}: ReservationContext): Promise<boolean> {
  const due = await db
    .select({ id: reservations.id })
    .from(reservations)
    .where(and(isActive, lte(reservations.expiresAt, clock.now())))
    .limit(BATCH_SIZE);
  for (const { id } of due) await db.transaction((tx) => giveUp(tx, fleet, id, 'expired'));
  return due.length > 0;
}

export async function remindRiders(context: ReservationContext): Promise<boolean> {
  const soon = addMs(context.clock.now(), REMINDER_MS);
  const due = await context.db
    .select()
    .from(reservations)
    .where(and(isActive, lte(reservations.expiresAt, soon), eq(reservations.reminded, false)))
    .limit(BATCH_SIZE);
  for (const reservation of due) await remind(context, reservation);
  return due.length > 0;
}

function remind(
  { db, clock, notifications }: ReservationContext,
  { id, userId, expiresAt }: ReservationRow,
): Promise<void> {
  return db.transaction(async (tx) => {
    const claimed = await tx
      .update(reservations)
      .set({ reminded: true })
      .where(and(eq(reservations.id, id), isActive, eq(reservations.reminded, false)))
      .returning({ id: reservations.id });
    if (claimed.length > 0 && clock.now() < expiresAt) {
      await notifications.send(tx, userId, { push: true, text: reminder });
    }
  });
}

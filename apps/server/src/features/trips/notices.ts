import type { Translated } from '../../platform';
import type { EndReason, TripRow } from './tables';

type Notice = Translated<{ title: string; body: string }>;

const autoPaused = (plate: string): Notice => ({
  en: {
    title: 'We paused your trip',
    body: `${plate} has not moved for a while, so you now pay the paused rate. Open the app to ride on or finish.`,
  },
  es: {
    title: 'Hemos pausado tu viaje',
    body: `${plate} lleva un rato sin moverse, así que ahora pagas la tarifa de pausa. Abre la app para seguir o terminar.`,
  },
  fr: {
    title: 'Nous avons mis votre trajet en pause',
    body: `${plate} ne bouge plus depuis un moment : vous payez désormais le tarif de pause. Ouvrez l’application pour repartir ou terminer.`,
  },
  it: {
    title: 'Abbiamo messo in pausa la tua corsa',
    body: `${plate} è fermo da un po’, quindi ora paghi la tariffa di pausa. Apri l’app per ripartire o terminare.`,
  },
});

const endedForRider = (plate: string): Notice => ({
  en: {
    title: 'We ended your trip',
    body: `Your trip on ${plate} was still open, so we ended it and stopped the meter. The receipt is in the app.`,
  },
  es: {
    title: 'Hemos terminado tu viaje',
    body: `Tu viaje con ${plate} seguía abierto, así que lo hemos terminado y ya no se te cobra. El recibo está en la app.`,
  },
  fr: {
    title: 'Nous avons terminé votre trajet',
    body: `Votre trajet avec ${plate} était toujours en cours : nous l’avons terminé et avons arrêté le compteur. Le reçu est dans l’application.`,
  },
  it: {
    title: 'Abbiamo terminato la tua corsa',
    body: `La tua corsa con ${plate} era ancora aperta: l’abbiamo terminata e abbiamo fermato il conteggio. La ricevuta è nell’app.`,
  },
});

const ENDS_BY_US: (EndReason | null)[] = [
  'no_lock',
  'no_resume',
  'abandoned',
  'paused_too_long',
  'staff',
];

/** What the rider must be told about a change that they did not make. */
export function noticesOf(before: TripRow, after: TripRow): Notice[] {
  return after.timeline.slice(before.timeline.length).flatMap(({ kind }) => {
    if (kind === 'auto_paused') return [autoPaused(after.plate)];
    const wasEndedByUs = kind === 'ended' && ENDS_BY_US.includes(after.endReason);
    return wasEndedByUs ? [endedForRider(after.plate)] : [];
  });
}

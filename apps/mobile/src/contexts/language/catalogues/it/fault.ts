import type { fault as english } from '../en/fault';

export const fault: typeof english = {
  damageTitle: 'Segnala un danno',
  partLabel: 'Quale parte?',
  part: {
    brakes: 'Freni',
    tyres: 'Gomme',
    lights: 'Luci',
    mirrors: 'Specchietti',
    bodywork: 'Carrozzeria',
    helmet: 'Casco',
    other: 'Altro',
  },
  willCheck: 'Controlleremo il veicolo.',
  title: 'Segnala un guasto',
  intro: {
    reservation: 'L’invio annulla la prenotazione, senza costi.',
    checklist: 'L’invio annulla la corsa, senza costi.',
    trip: 'Prima fermati in un posto sicuro. Un guasto segnalato subito dopo lo sblocco può rendere la corsa gratis.',
  },
  partRequired: 'Scegli la parte.',
  words: 'Che cosa hai notato? (facoltativo)',
  photo: {
    add: 'Aggiungi una foto (facoltativo)',
    title: 'Foto del guasto',
    hint: 'Inquadra da vicino la parte guasta.',
    remove: 'Rimuovi la foto',
    queued: 'La foto è salvata e verrà inviata da sola.',
  },
  withdrawn: 'Abbiamo ritirato il veicolo dal servizio.',
  outcome: {
    cancelledFree: 'Non paghi nulla e non conta come prenotazione inutilizzata.',
    cancelled:
      'Non paghi nulla. Hai esaurito le segnalazioni gratuite di oggi, quindi conta come prenotazione inutilizzata.',
    free: 'La corsa è gratis finché non prosegui, quindi terminala qui.',
    billed: 'Per questa corsa vale la tariffa normale.',
    mustPark: 'Parcheggia appena è sicuro e termina. Vale la tariffa normale.',
    refunded: 'La corsa ora è gratis e ti restituiamo quanto hai pagato.',
  },
  findAnother: 'Trova un altro veicolo',
  backToTrip: 'Torna alla corsa',
};

import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Indietro',
  close: 'Chiudi',
  cancel: 'Annulla',
  continue: 'Continua',
  done: 'Fatto',
  save: 'Salva',
  later: 'Non ora',
  retry: 'Riprova',
  loading: 'Caricamento',
  openSettings: 'Apri le impostazioni',
  contactSupport: 'Contatta l’assistenza',
  chooseDate: 'Scegli una data',
  scooter: 'Scooter',
  bike: 'Bici',
  offline: 'Offline',
  needsConnection: 'Riconnettiti per continuare.',
  noConnection: 'Nessuna connessione',
  loadsWhenOnline: 'Si caricherà appena torna la connessione.',
  couldNotLoad: 'Caricamento non riuscito',
  noAnswer: 'Impossibile raggiungere Lampo. Controlla la connessione e riprova.',
};

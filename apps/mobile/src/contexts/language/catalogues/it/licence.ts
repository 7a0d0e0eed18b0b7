import type { licence as english } from '../en/licence';

export const licence: typeof english = {
  title: 'Patente',
  intro: 'Fotografa i due lati della patente. Li vede solo il nostro team di verifica.',
  front: {
    name: 'Fronte',
    title: 'Fronte della patente',
    take: 'Fotografa il fronte',
    retake: 'Rifai il fronte',
  },
  back: {
    name: 'Retro',
    title: 'Retro della patente',
    take: 'Fotografa il retro',
    retake: 'Rifai il retro',
  },
  cameraHint: 'Riempi la cornice ed evita i riflessi.',
  needsPhoto: 'Scatta questa foto.',
  number: 'Numero della patente',
  badNumber: 'Inserisci il numero come è stampato.',
  expiry: 'Data di scadenza',
  needsExpiry: 'Indica la data di scadenza.',
  pastExpiry: 'Questa patente è scaduta.',
  categories: 'Categorie',
  categoriesHint: 'Seleziona tutte quelle che hai. B è per l’auto, AM per i ciclomotori.',
  needsCategory: 'Scegli almeno una categoria.',
  send: 'Invia per la verifica',
  sendNew: 'Invia un’altra patente',
  status: 'Stato',
  reason: 'Motivo',
  missing: 'Non inviata',
  pending: {
    name: 'In attesa',
    next: 'Stiamo verificando la patente. Potrai prenotare appena sarà approvata.',
  },
  approved: {
    name: 'Approvata',
    next: 'L’abbiamo verificata ed è valida.',
  },
  rejected: {
    name: 'Rifiutata',
    next: 'Non abbiamo potuto accettare la patente. Inviala di nuovo per guidare.',
  },
  expired: {
    name: 'Scaduta',
    next: 'Invia la patente rinnovata per continuare a guidare.',
  },
  earlierStillValid: 'Puoi continuare a guidare con la patente precedente.',
  expiring: {
    name: 'In scadenza',
    next: 'La tua patente scade il {{date}}. Invia quella rinnovata per continuare a guidare dopo quel giorno.',
  },
  detailsPending:
    'Stiamo verificando i tuoi nuovi dati ({{wanted}}). Fino ad allora valgono quelli approvati ({{standing}}).',
  detailsRejected:
    'Non abbiamo potuto approvare i tuoi nuovi dati ({{wanted}}), quindi valgono quelli approvati ({{standing}}). Invia una patente che riporti i nuovi, oppure ripristina i precedenti.',
};

import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  continue: 'Continuer',
  done: 'Terminé',
  save: 'Enregistrer',
  later: 'Plus tard',
  retry: 'Réessayer',
  loading: 'Chargement',
  openSettings: 'Ouvrir les réglages',
  contactSupport: 'Contacter l’assistance',
  chooseDate: 'Choisir une date',
  scooter: 'Scooter',
  bike: 'Vélo',
  offline: 'Hors ligne',
  needsConnection: 'Reconnectez-vous pour continuer.',
  noConnection: 'Pas de connexion',
  loadsWhenOnline: 'Tout s’affichera dès le retour du réseau.',
  couldNotLoad: 'Chargement impossible',
  noAnswer: 'Impossible de joindre Lampo. Vérifiez votre connexion et réessayez.',
};

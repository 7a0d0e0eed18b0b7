import type { licence as english } from '../en/licence';

export const licence: typeof english = {
  title: 'Permis',
  intro:
    'Photographiez les deux faces de votre permis de conduire. Seule notre équipe de vérification les voit.',
  front: {
    name: 'Recto',
    title: 'Recto du permis',
    take: 'Photographier le recto',
    retake: 'Reprendre le recto',
  },
  back: {
    name: 'Verso',
    title: 'Verso du permis',
    take: 'Photographier le verso',
    retake: 'Reprendre le verso',
  },
  cameraHint: 'Remplissez le cadre et évitez les reflets.',
  needsPhoto: 'Prenez cette photo.',
  number: 'Numéro de permis',
  badNumber: 'Saisissez le numéro tel qu’il est imprimé.',
  expiry: 'Date d’expiration',
  needsExpiry: 'Indiquez la date d’expiration.',
  pastExpiry: 'Ce permis a expiré.',
  categories: 'Catégories',
  categoriesHint: 'Cochez toutes les vôtres. B est le permis auto, AM celui des cyclomoteurs.',
  needsCategory: 'Choisissez au moins une catégorie.',
  send: 'Envoyer pour vérification',
  sendNew: 'Envoyer un autre permis',
  status: 'Statut',
  reason: 'Motif',
  missing: 'Non envoyé',
  pending: {
    name: 'En attente',
    next: 'Nous vérifions votre permis. Vous pourrez réserver dès sa validation.',
  },
  approved: {
    name: 'Validé',
    next: 'Nous l’avons vérifié, et il est valide.',
  },
  rejected: {
    name: 'Refusé',
    next: 'Nous n’avons pas pu accepter ce permis. Renvoyez-le pour rouler.',
  },
  expired: {
    name: 'Expiré',
    next: 'Envoyez votre permis renouvelé pour continuer à rouler.',
  },
  earlierStillValid: 'Vous pouvez continuer à rouler avec votre permis précédent.',
  expiring: {
    name: 'Expire bientôt',
    next: 'Votre permis expire le {{date}}. Envoyez le nouveau pour continuer à rouler après cette date.',
  },
  detailsPending:
    'Nous vérifions vos nouvelles informations ({{wanted}}). D’ici là, les précédentes restent valables ({{standing}}).',
  detailsRejected:
    'Nous n’avons pas pu valider vos nouvelles informations ({{wanted}}). Les précédentes restent valables ({{standing}}). Envoyez un permis qui porte les nouvelles, ou rétablissez les précédentes.',
};

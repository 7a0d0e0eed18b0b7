import type { fault as english } from '../en/fault';

export const fault: typeof english = {
  damageTitle: 'Signaler un dommage',
  partLabel: 'Quelle partie ?',
  part: {
    brakes: 'Freins',
    tyres: 'Pneus',
    lights: 'Feux',
    mirrors: 'Rétroviseurs',
    bodywork: 'Carrosserie',
    helmet: 'Casque',
    other: 'Autre',
  },
  willCheck: 'Nous allons vérifier le véhicule.',
  title: 'Signaler un défaut',
  intro: {
    reservation: 'L’envoi annule votre réservation, sans frais.',
    checklist: 'L’envoi annule le trajet, sans frais.',
    trip: 'Arrêtez-vous d’abord en sécurité. Un défaut signalé juste après le déverrouillage peut rendre le trajet gratuit.',
  },
  partRequired: 'Choisissez la partie.',
  words: 'Qu’avez-vous remarqué ? (facultatif)',
  photo: {
    add: 'Ajouter une photo (facultatif)',
    title: 'Photo du défaut',
    hint: 'Cadrez de près la partie en cause.',
    remove: 'Retirer la photo',
    queued: 'Votre photo est enregistrée et s’enverra toute seule.',
  },
  withdrawn: 'Nous avons retiré le véhicule du service.',
  outcome: {
    cancelledFree: 'Vous ne payez rien, et la réservation ne compte pas comme inutilisée.',
    cancelled:
      'Vous ne payez rien. Vos signalements gratuits du jour sont épuisés : la réservation compte comme inutilisée.',
    free: 'Ce trajet est gratuit tant que vous ne roulez plus : terminez-le ici.',
    billed: 'Le tarif normal s’applique à ce trajet.',
    mustPark: 'Garez-vous dès que possible, puis terminez. Le tarif normal s’applique.',
    refunded: 'Ce trajet devient gratuit, et ce que vous avez payé vous est rendu.',
  },
  findAnother: 'Trouver un autre véhicule',
  backToTrip: 'Retour au trajet',
};

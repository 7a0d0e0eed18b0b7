import type { receipt as english } from '../en/receipt';

export const receipt: typeof english = {
  title: 'Reçu',
  total: 'Total',
  duration: 'Durée',
  fare: 'Tarif',
  line: {
    unlock: 'Déverrouillage',
    riding: 'Trajet',
    paused: 'Pause',
    best_price: 'Meilleur prix',
    fault: 'Offert pour un défaut',
    review: 'En attente de vérification',
    reviewed: 'Déduit après vérification',
  },
  minutesAtRate: '{{minutes}} min × {{rate}}',
  pass: 'Couvert par votre pass',
  unbilled: 'Non facturé',
  unbilledWhy: '{{time}} après l’arrêt du compteur',
  fareNote: 'Minutes arrondies au supérieur. TVA et assurance incluses.',
  payment: 'Paiement',
  part: {
    credit: 'Crédit utilisé',
    card: 'Débit carte',
    broughtForward: 'Report de trajets précédents',
    pending: 'Paiement en attente',
    debt: 'Impayé',
    carried: 'Reporté sur un prochain débit',
    waived: 'Annulé',
    refunded: 'Remboursé',
  },
  status: {
    pending: 'La banque est injoignable pour l’instant. Nous réessaierons, avec un seul débit.',
    debt: 'Nous n’avons pas pu débiter {{amount}}. Réglez avant votre prochain trajet.',
    carried:
      '{{amount}} est trop faible pour un débit carte et s’ajoutera au prochain. Rien n’est bloqué.',
  },
  retryPayment: 'Réessayer le paiement',
  ending: {
    no_lock:
      'Le véhicule n’a pas confirmé son verrouillage. Le compteur est arrêté et notre équipe est prévenue : vous pouvez partir.',
    no_resume:
      'Le véhicule ne s’est pas redéverrouillé : le trajet s’est arrêté à votre premier essai.',
    abandoned: 'Le véhicule est resté longtemps à l’arrêt : nous avons terminé le trajet.',
    paused_too_long: 'La pause a atteint sa limite : nous avons terminé le trajet.',
    staff: 'Notre équipe a terminé ce trajet.',
    flat_battery:
      'La batterie est à plat : nous avons arrêté le compteur et terminé le trajet. Nous récupérerons le véhicule.',
    carried_off:
      'Le véhicule a été déplacé alors qu’il était verrouillé : nous avons terminé le trajet. Le compteur s’est arrêté à son dernier signal là où vous l’aviez laissé.',
    too_long:
      'Le trajet avait duré trop longtemps pour être repris : il s’est terminé à cette pause.',
  },
  dispute: {
    open: 'Nous examinons ce trajet.',
    refunded: 'Nous avons examiné ce trajet et réduit son prix.',
    upheld: 'Nous avons examiné ce trajet : le montant est maintenu.',
  },
  photoQueued: 'Votre photo est enregistrée et s’enverra toute seule.',
  timeline: 'Chronologie',
  event: {
    unlocked: 'Déverrouillé',
    paused: 'Mis en pause',
    auto_paused: 'Pause automatique',
    resumed: 'Repris',
    parked: 'Garé',
    photo_taken: 'Photo prise',
    locked: 'Verrouillé',
    lock_unanswered: 'Verrouillage non confirmé',
    ended: 'Trajet terminé',
    disputed: 'Examen demandé',
    refunded: 'Prix réduit',
    upheld: 'Montant confirmé',
    outage: 'Début de notre panne',
    no_connection: 'Connexion perdue',
    fault_reported: 'Défaut signalé',
    withdrawn: 'Véhicule retiré du service',
    low_range: 'Batterie faible',
    left_area: 'Sortie de la zone de service',
    fare_held: 'Prix mis en attente',
    fare_reviewed: 'Prix vérifié',
    pass_earned: 'Meilleur prix atteint',
  },
  report: {
    dispute: {
      title: 'Il y a une erreur',
      field: 'Quelle est l’erreur sur ce reçu ?',
      sent: 'Notre équipe va l’examiner ; la réponse figurera sur le reçu.',
    },
    thanks: 'Merci',
    required: 'Dites-le-nous en quelques mots.',
    send: 'Envoyer',
    back: 'Retour au reçu',
  },
  history: {
    title: 'Mes trajets',
    emptyTitle: 'Aucun trajet pour l’instant',
    empty: 'Vos trajets et leurs reçus apparaîtront ici.',
    findVehicle: 'Trouver un véhicule',
    notStarted: 'Non commencé',
    disputed: 'En cours d’examen',
    live: 'En cours',
    older: 'Trajets plus anciens',
  },
  cap: '{{cap}} au plus en 24 heures',
  freeTime: {
    outage: 'Panne chez nous',
    no_connection: 'Pas de connexion',
    detail: '{{time}} sans frais',
  },
  waiver: {
    fault: 'Vous avez signalé un défaut : ce trajet est gratuit.',
    review:
      'Notre service a été en panne pendant ce trajet. Rien n’est débité avant notre vérification du prix, que vous pourrez ensuite contester.',
  },
  passEarned:
    'Meilleur prix atteint : vous gagnez un pass pour le reste de la journée. Trajets gratuits jusqu’au {{time}}.',
};

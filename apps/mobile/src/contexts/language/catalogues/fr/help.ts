import type { help as english } from '../en/help';

export const help: typeof english = {
  title: 'Aide',
  support: 'Assistance',
  call: 'Appeler l’assistance',
  write: 'Écrire à l’assistance',
  cannotOpen:
    'Ce téléphone n’a pas d’application pour cela. Utilisez le numéro ou l’adresse ci-dessus.',
  about: {
    trip: 'Trajet avec {{plate}}, {{time}}',
    reservation: 'Réservation de {{plate}}, {{time}}',
  },
  accident: {
    title: 'Après un accident',
    emergencyTitle: 'Appelez d’abord le {{number}}',
    emergency: 'S’il y a un blessé ou un danger. Quittez la chaussée et restez sur place.',
    insurer: 'Votre assurance',
    policy: 'Contrat {{number}}',
    askForInsurer: 'Chaque trajet est assuré. L’assistance a les coordonnées de l’assureur.',
    callInsurer: 'Appeler l’assureur',
    recordTitle: 'Prenez des photos et des notes',
    record:
      'Notez les plaques, noms et assureurs des personnes impliquées, et les témoins. Prévenez-nous ensuite, et ne repartez pas.',
  },
  parking: 'Stationnement',
  prices: 'Tarifs',
  question: {
    where: 'Où puis-je me garer ?',
    refused: 'Pourquoi ne puis-je pas terminer ici ?',
    pause: 'Puis-je m’arrêter et garder le véhicule ?',
    fare: 'Combien coûte un trajet ?',
    meter: 'Quand le compteur tourne-t-il ?',
    wrong: 'Et si un montant est faux ?',
  },
  answer: {
    where:
      'Dans la zone de service et hors de ses zones rouges, là où la ville autorise ce véhicule à stationner.',
    refused:
      'Vous êtes en zone rouge ou hors de la zone de service. L’écran du trajet indique l’endroit le plus proche où vous garer.',
    pause:
      'Oui, partout. Mettez le trajet en pause : le véhicule se verrouille et vous payez le tarif de pause.',
    fare: 'Le déverrouillage plus chaque minute entamée, aux prix affichés avant le départ. TVA et assurance incluses. Le pass s’applique d’abord, puis votre crédit, puis votre carte.',
    meter: 'Du déverrouillage à votre photo de stationnement. Réserver est gratuit.',
    wrong:
      'Ouvrez son reçu dans votre historique et dites-le-nous. Nous répondons sur le reçu et vous envoyons un message.',
  },
};

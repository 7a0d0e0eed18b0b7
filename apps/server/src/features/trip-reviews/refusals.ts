import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  nothing_to_dispute: {
    en: 'Only the receipt of a finished ride can be disputed',
    es: 'Solo se puede reclamar el recibo de un viaje terminado',
    fr: 'Seul le reçu d’un trajet terminé peut être contesté',
    it: 'Si può contestare solo la ricevuta di una corsa terminata',
  },
  dispute_settled: {
    en: 'We have already reviewed this trip. Contact support if it is still wrong',
    es: 'Ya hemos revisado este viaje. Contacta con soporte si sigue siendo incorrecto',
    fr: 'Nous avons déjà examiné ce trajet. Contactez l’assistance s’il reste une erreur',
    it: 'Abbiamo già esaminato questa corsa. Contatta l’assistenza se c’è ancora un errore',
  },
});

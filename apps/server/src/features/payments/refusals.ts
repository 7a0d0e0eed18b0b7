import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  card_declined: {
    en: 'Your card was declined. Try another card',
    es: 'Tu tarjeta ha sido rechazada. Prueba con otra',
    fr: 'Votre carte a été refusée. Essayez-en une autre',
    it: 'La tua carta è stata rifiutata. Provane un’altra',
  },
  payment_expired: {
    en: 'This payment was cancelled, and your card was not charged',
    es: 'Este pago se ha cancelado y no se ha cobrado nada en tu tarjeta',
    fr: 'Ce paiement a été annulé et votre carte n’a pas été débitée',
    it: 'Questo pagamento è stato annullato e la carta non è stata addebitata',
  },
  payment_pending: {
    en: 'A payment is still in progress. Try again once it has settled',
    es: 'Hay un pago en curso. Vuelve a intentarlo cuando se complete',
    fr: 'Un paiement est en cours. Réessayez une fois qu’il sera terminé',
    it: 'C’è un pagamento in corso. Riprova quando sarà concluso',
  },
});

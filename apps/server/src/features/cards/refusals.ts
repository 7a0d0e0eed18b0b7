import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  no_card: {
    en: 'Add a card first',
    es: 'Añade primero una tarjeta',
    fr: 'Ajoutez d’abord une carte',
    it: 'Aggiungi prima una carta',
  },
  card_not_saved: {
    en: 'Your bank has not confirmed this card. Try again, or use another card',
    es: 'Tu banco no ha confirmado esta tarjeta. Vuelve a intentarlo o usa otra',
    fr: 'Votre banque n’a pas confirmé cette carte. Réessayez ou utilisez-en une autre',
    it: 'La tua banca non ha confermato questa carta. Riprova o usane un’altra',
  },
});

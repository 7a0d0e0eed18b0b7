import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  promo_unknown: {
    status: 404,
    field: 'code',
    en: 'We don’t know that code. Check it and try again',
    es: 'No reconocemos ese código. Revísalo y vuelve a intentarlo',
    fr: 'Ce code est inconnu. Vérifiez-le et réessayez',
    it: 'Non riconosciamo questo codice. Controllalo e riprova',
  },
  promo_not_started: {
    field: 'code',
    en: 'This offer has not started yet',
    es: 'Esta oferta aún no ha empezado',
    fr: 'Cette offre n’a pas encore commencé',
    it: 'Questa offerta non è ancora iniziata',
  },
  promo_expired: {
    field: 'code',
    en: 'This offer has ended',
    es: 'Esta oferta ha terminado',
    fr: 'Cette offre est terminée',
    it: 'Questa offerta è terminata',
  },
  promo_used: {
    field: 'code',
    en: 'You have already used this code',
    es: 'Ya has usado este código',
    fr: 'Vous avez déjà utilisé ce code',
    it: 'Hai già usato questo codice',
  },
  licence_not_approved: {
    en: 'You can buy a pass once your licence is approved',
    es: 'Podrás comprar un pase cuando se apruebe tu permiso',
    fr: 'Vous pourrez acheter un pass une fois votre permis validé',
    it: 'Potrai acquistare un pass quando la patente sarà approvata',
  },
});

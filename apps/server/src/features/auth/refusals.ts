import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  code_wrong: {
    status: 400,
    field: 'code',
    en: 'That code is not right. Check it and try again',
    es: 'El código no es correcto. Revísalo y vuelve a intentarlo',
    fr: 'Ce code est incorrect. Vérifiez-le et réessayez',
    it: 'Il codice non è corretto. Controllalo e riprova',
  },
  code_expired: {
    status: 400,
    field: 'code',
    en: 'That code no longer works. Ask for a new one',
    es: 'Ese código ya no sirve. Pide uno nuevo',
    fr: 'Ce code n’est plus valable. Demandez-en un nouveau',
    it: 'Il codice non è più valido. Richiedine uno nuovo',
  },
  code_not_sent: {
    status: 503,
    en: 'We could not send the code. Try again in a moment',
    es: 'No hemos podido enviar el código. Inténtalo en un momento',
    fr: 'Le code n’a pas pu être envoyé. Réessayez dans un instant',
    it: 'Non siamo riusciti a inviare il codice. Riprova tra poco',
  },
  email_unreachable: {
    status: 400,
    field: 'email',
    en: 'That address does not take mail. Check its spelling',
    es: 'Esa dirección no admite correo. Revisa cómo está escrita',
    fr: 'Cette adresse ne reçoit pas d’e-mails. Vérifiez-la',
    it: 'Questo indirizzo non riceve posta. Controlla come è scritto',
  },
  phone_unreachable: {
    status: 400,
    field: 'phone',
    en: 'We cannot text that number. Use your email instead',
    es: 'No podemos enviar SMS a ese número. Usa tu correo',
    fr: 'Impossible d’envoyer un SMS à ce numéro. Utilisez votre e-mail',
    it: 'Non possiamo inviare SMS a questo numero. Usa la tua email',
  },
  sms_paused: {
    status: 429,
    en: 'We cannot send texts right now. Try later, or use your email',
    es: 'Ahora no podemos enviar SMS. Prueba más tarde o usa tu correo',
    fr: 'Les SMS sont indisponibles. Réessayez plus tard ou utilisez votre e-mail',
    it: 'Al momento non possiamo inviare SMS. Riprova più tardi o usa l’email',
  },
});

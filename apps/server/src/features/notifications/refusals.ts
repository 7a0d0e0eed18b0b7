import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  bad_push_token: {
    status: 400,
    field: 'token',
    en: 'That is not an Expo push token',
    es: 'No es un token de notificaciones de Expo',
    fr: 'Ce n’est pas un jeton de notification Expo',
    it: 'Non è un token di notifica Expo',
  },
});

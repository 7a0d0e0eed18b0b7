import { BRAND_NAME, ONE_TIME_CODE_MINUTES as MINUTES, type Language } from '@scooter/core';
import type { Translated } from '../../platform';
import type { Message } from '../messenger';

const WORDS: Translated<{ signIn: string; deletion: string; advice: string }> = {
  en: {
    signIn: `is your ${BRAND_NAME} code`,
    deletion: `is the code to delete your ${BRAND_NAME} account`,
    advice: `It lasts ${MINUTES} minutes. Do not share it. If you did not ask for it, ignore this message.`,
  },
  es: {
    signIn: `es tu código de ${BRAND_NAME}`,
    deletion: `es el código para eliminar tu cuenta de ${BRAND_NAME}`,
    advice: `Dura ${MINUTES} minutos. No lo compartas. Si no lo has pedido, ignora este mensaje.`,
  },
  fr: {
    signIn: `est votre code ${BRAND_NAME}`,
    deletion: `est le code pour supprimer votre compte ${BRAND_NAME}`,
    advice: `Il est valable ${MINUTES} minutes. Ne le partagez pas. Sans demande de votre part, ignorez ce message.`,
  },
  it: {
    signIn: `è il tuo codice ${BRAND_NAME}`,
    deletion: `è il codice per eliminare il tuo account ${BRAND_NAME}`,
    advice: `Vale ${MINUTES} minuti. Non condividerlo. Se non lo hai richiesto, ignora questo messaggio.`,
  },
};

/** The code comes first, where a lock screen shows it. */
export function codeMessage(code: string, isForDeletion: boolean, language: Language): Message {
  const { signIn, deletion, advice } = WORDS[language];
  return { title: `${code} ${isForDeletion ? deletion : signIn}`, body: advice };
}

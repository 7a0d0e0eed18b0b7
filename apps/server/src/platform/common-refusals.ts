import { defineRefusals, type Refusal } from './refusal';

export const commonRefusals = defineRefusals({
  bad_request: {
    status: 400,
    en: 'The request could not be read',
    es: 'No se ha podido leer la solicitud',
    fr: 'La requête est illisible',
    it: 'Impossibile leggere la richiesta',
  },
  bad_json: {
    status: 400,
    en: 'The body is not valid JSON',
    es: 'El cuerpo no es JSON válido',
    fr: 'Le corps n’est pas du JSON valide',
    it: 'Il corpo non è un JSON valido',
  },
  too_deep: {
    status: 400,
    en: 'The body is nested more than {levels} levels deep',
    es: 'El cuerpo tiene más de {levels} niveles de anidación',
    fr: 'Le corps a plus de {levels} niveaux d’imbrication',
    it: 'Il corpo ha più di {levels} livelli di annidamento',
  },
  not_signed_in: {
    status: 401,
    en: 'Sign in to continue',
    es: 'Inicia sesión para continuar',
    fr: 'Connectez-vous pour continuer',
    it: 'Accedi per continuare',
  },
  forbidden: {
    status: 403,
    en: 'Your account may not do this',
    es: 'Tu cuenta no puede hacer esto',
    fr: 'Votre compte ne permet pas cette action',
    it: 'Il tuo account non può farlo',
  },
  not_found: {
    status: 404,
    en: 'We could not find that',
    es: 'No lo hemos encontrado',
    fr: 'Élément introuvable',
    it: 'Elemento non trovato',
  },
  idempotency_key_reused: {
    en: 'This Idempotency-Key was used for a different request',
    es: 'Esta Idempotency-Key se usó para otra solicitud',
    fr: 'Cette Idempotency-Key a servi à une autre requête',
    it: 'Questa Idempotency-Key è stata usata per un’altra richiesta',
  },
  too_large: {
    status: 413,
    en: 'That is too large. The limit is {limit}',
    es: 'Es demasiado grande. El límite es {limit}',
    fr: 'C’est trop volumineux. La limite est de {limit}',
    it: 'È troppo grande. Il limite è {limit}',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many tries. Wait a little, then try again',
    es: 'Demasiados intentos. Espera un poco y vuelve a intentarlo',
    fr: 'Trop de tentatives. Patientez un peu, puis réessayez',
    it: 'Troppi tentativi. Attendi un po’ e riprova',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again',
    es: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo',
    fr: 'Une erreur s’est produite de notre côté. Réessayez',
    it: 'Qualcosa è andato storto da parte nostra. Riprova',
  },
  unavailable: {
    status: 503,
    en: 'The service is unavailable for a moment. Try again shortly',
    es: 'El servicio no está disponible ahora. Inténtalo en un momento',
    fr: 'Le service est momentanément indisponible. Réessayez bientôt',
    it: 'Il servizio non è disponibile al momento. Riprova tra poco',
  },
  vehicle_no_response: {
    status: 504,
    en: 'The vehicle did not answer',
    es: 'El vehículo no ha respondido',
    fr: 'Le véhicule n’a pas répondu',
    it: 'Il veicolo non ha risposto',
  },
});

/** The record, or a 404. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw commonRefusals.not_found();
  return value;
}

export function tooLarge(limitBytes: number): Refusal {
  const limit = limitBytes < 1024 ** 2 ? `${limitBytes / 1024} KB` : `${limitBytes / 1024 ** 2} MB`;
  return commonRefusals.too_large({ limit });
}

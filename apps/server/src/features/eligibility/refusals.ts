import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  account_blocked: {
    en: 'Your account is blocked. Contact support',
    es: 'Tu cuenta está bloqueada. Contacta con soporte',
    fr: 'Votre compte est bloqué. Contactez l’assistance',
    it: 'Il tuo account è bloccato. Contatta l’assistenza',
  },
  profile_incomplete: {
    en: 'Add your name and date of birth first',
    es: 'Añade primero tu nombre y tu fecha de nacimiento',
    fr: 'Indiquez d’abord votre nom et votre date de naissance',
    it: 'Aggiungi prima nome e data di nascita',
  },
  terms_not_accepted: {
    en: 'Accept the current terms first',
    es: 'Acepta primero las condiciones vigentes',
    fr: 'Acceptez d’abord les conditions en vigueur',
    it: 'Accetta prima le condizioni in vigore',
  },
  licence_missing: {
    en: 'Add your driving licence first',
    es: 'Añade primero tu permiso de conducir',
    fr: 'Ajoutez d’abord votre permis de conduire',
    it: 'Aggiungi prima la patente',
  },
  licence_pending: {
    en: 'We are still checking your licence',
    es: 'Todavía estamos revisando tu permiso',
    fr: 'Votre permis est en cours de vérification',
    it: 'Stiamo ancora verificando la tua patente',
  },
  licence_rejected: {
    en: 'Your licence was not approved. Send it again from your profile',
    es: 'Tu permiso no se ha aprobado. Vuelve a enviarlo desde tu perfil',
    fr: 'Votre permis n’a pas été approuvé. Renvoyez-le depuis votre profil',
    it: 'La patente non è stata approvata. Inviala di nuovo dal profilo',
  },
  licence_expired: {
    en: 'Your licence is not valid on that day. Send the renewed one from your profile',
    es: 'Tu permiso no está vigente ese día. Envía el renovado desde tu perfil',
    fr: 'Votre permis n’est plus valide à cette date. Envoyez le nouveau depuis votre profil',
    it: 'La patente non è valida in quel giorno. Invia quella rinnovata dal profilo',
  },
  licence_expires_too_soon: {
    en: 'Your licence expires before the day of return',
    es: 'Tu permiso caduca antes del día de la devolución',
    fr: 'Votre permis expire avant le jour du retour',
    it: 'La tua patente scade prima del giorno della riconsegna',
  },
  licence_category: {
    en: 'This vehicle needs one of these licence categories: {categories}',
    es: 'Este vehículo requiere una de estas clases de permiso: {categories}',
    fr: 'Ce véhicule exige l’une de ces catégories de permis : {categories}',
    it: 'Questo veicolo richiede una di queste categorie di patente: {categories}',
  },
  too_young: {
    en: 'You must be at least {age} to ride here',
    es: 'Debes tener al menos {age} años para conducir aquí',
    fr: 'Vous devez avoir au moins {age} ans pour conduire ici',
    it: 'Devi avere almeno {age} anni per guidare qui',
  },
});

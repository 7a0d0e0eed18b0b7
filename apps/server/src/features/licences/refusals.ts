import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  front_photo_missing: {
    status: 400,
    field: 'front',
    en: 'Add a photo of the front of your licence',
    es: 'Añade una foto del anverso de tu permiso',
    fr: 'Ajoutez une photo du recto de votre permis',
    it: 'Aggiungi una foto del fronte della patente',
  },
  back_photo_missing: {
    status: 400,
    field: 'back',
    en: 'Add a photo of the back of your licence',
    es: 'Añade una foto del reverso de tu permiso',
    fr: 'Ajoutez une photo du verso de votre permis',
    it: 'Aggiungi una foto del retro della patente',
  },
  bad_licence_number: {
    status: 400,
    field: 'number',
    en: 'Enter the number as it is printed on your licence',
    es: 'Escribe el número tal como aparece en tu permiso',
    fr: 'Saisissez le numéro tel qu’il figure sur votre permis',
    it: 'Inserisci il numero come è stampato sulla patente',
  },
  bad_expiry: {
    status: 400,
    field: 'expiry',
    en: 'Enter the date on which your licence expires',
    es: 'Indica la fecha de caducidad de tu permiso',
    fr: 'Indiquez la date d’expiration de votre permis',
    it: 'Indica la data di scadenza della patente',
  },
  expiry_passed: {
    status: 400,
    field: 'expiry',
    en: 'This licence has expired. Send a valid one',
    es: 'Este permiso ha caducado. Envía uno vigente',
    fr: 'Ce permis a expiré. Envoyez un permis valide',
    it: 'Questa patente è scaduta. Inviane una valida',
  },
  bad_categories: {
    status: 400,
    field: 'categories',
    en: 'Choose the categories that you hold, from {categories}',
    es: 'Elige las clases que tienes, entre {categories}',
    fr: 'Choisissez vos catégories parmi {categories}',
    it: 'Scegli le categorie che possiedi, tra {categories}',
  },
  licence_in_use: {
    field: 'number',
    en: 'Another account uses this licence. Sign in to it, or contact support',
    es: 'Otra cuenta usa este permiso. Entra en ella o contacta con soporte',
    fr: 'Un autre compte utilise ce permis. Connectez-vous-y ou contactez l’assistance',
    it: 'Un altro account usa questa patente. Accedi a quello o contatta l’assistenza',
  },
});

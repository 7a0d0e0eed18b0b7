import type { Translated } from '../../platform';

const en = {
  languageName: 'English',
  title: 'Delete your account',
  removed:
    'This removes your name, contact details, licence, photos, routes and saved cards. First end any trip or booking, and pay anything that you owe.',
  kept: 'We keep anonymous accounting records, and a one-way code of your licence number so that offers are used only once.',
  contactLabel: 'Your account’s email or phone number',
  sendCode: 'Send me a code',
  codeLabel: 'The code that we sent to',
  warning: 'This cannot be undone. Any credit or pass that you have left is lost.',
  confirm: 'Delete my account',
  deleted: 'Your account has been deleted.',
  noAccount: 'No account uses that email or number, so there is nothing to delete.',
};

export type Words = typeof en;

export const WORDS: Translated<Words> = {
  en,
  es: {
    languageName: 'Español',
    title: 'Elimina tu cuenta',
    removed:
      'Se borran tu nombre, datos de contacto, permiso, fotos, recorridos y tarjetas guardadas. Antes, termina cualquier viaje o alquiler y paga lo que debas.',
    kept: 'Conservamos registros contables anónimos y un código irreversible del número de tu permiso, para que las ofertas se usen una sola vez.',
    contactLabel: 'Correo o teléfono de tu cuenta',
    sendCode: 'Enviarme un código',
    codeLabel: 'El código que hemos enviado a',
    warning: 'No se puede deshacer. Perderás el saldo y los pases que te queden.',
    confirm: 'Eliminar mi cuenta',
    deleted: 'Tu cuenta se ha eliminado.',
    noAccount: 'Ninguna cuenta usa ese correo o número, así que no hay nada que eliminar.',
  },
  fr: {
    languageName: 'Français',
    title: 'Supprimer votre compte',
    removed:
      'Votre nom, vos coordonnées, votre permis, vos photos, vos parcours et vos cartes seront effacés. Terminez d’abord tout trajet ou location, et réglez ce que vous devez.',
    kept: 'Nous gardons des écritures comptables anonymes et un code irréversible de votre numéro de permis, pour que les offres ne servent qu’une fois.',
    contactLabel: 'E-mail ou téléphone de votre compte',
    sendCode: 'Recevoir un code',
    codeLabel: 'Le code envoyé à',
    warning: 'C’est définitif. Le crédit et les pass restants seront perdus.',
    confirm: 'Supprimer mon compte',
    deleted: 'Votre compte a été supprimé.',
    noAccount: 'Aucun compte n’utilise cet e-mail ou ce numéro : il n’y a rien à supprimer.',
  },
  it: {
    languageName: 'Italiano',
    title: 'Elimina il tuo account',
    removed:
      'Vengono cancellati nome, contatti, patente, foto, percorsi e carte salvate. Prima termina ogni corsa o noleggio e paga quanto devi.',
    kept: 'Conserviamo registrazioni contabili anonime e un codice irreversibile del numero di patente, perché le offerte si usino una sola volta.',
    contactLabel: 'Email o telefono del tuo account',
    sendCode: 'Inviami un codice',
    codeLabel: 'Il codice che abbiamo inviato a',
    warning: 'Non si può annullare. Perderai il credito e i pass rimasti.',
    confirm: 'Elimina il mio account',
    deleted: 'Il tuo account è stato eliminato.',
    noAccount:
      'Nessun account usa questa email o questo numero, quindi non c’è nulla da eliminare.',
  },
};

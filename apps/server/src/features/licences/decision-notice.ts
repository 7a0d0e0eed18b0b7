import { BRAND_NAME } from '@scooter/core';
import type { Notice, NoticeText } from '../notifications';
import type { LicenceRow } from './tables';

const APPROVED: NoticeText = {
  en: { title: 'Your licence is approved', body: `Open ${BRAND_NAME} and pick a vehicle.` },
  es: { title: 'Tu permiso está aprobado', body: `Abre ${BRAND_NAME} y elige un vehículo.` },
  fr: {
    title: 'Votre permis est approuvé',
    body: `Ouvrez ${BRAND_NAME} et choisissez un véhicule.`,
  },
  it: { title: 'La tua patente è approvata', body: `Apri ${BRAND_NAME} e scegli un veicolo.` },
};

const rejected = (reason: string): NoticeText => ({
  en: {
    title: 'We could not approve your licence',
    body: `${reason}\nYou can send it again from your ${BRAND_NAME} profile.`,
  },
  es: {
    title: 'No hemos podido aprobar tu permiso',
    body: `${reason}\nPuedes volver a enviarlo desde tu perfil de ${BRAND_NAME}.`,
  },
  fr: {
    title: 'Nous n’avons pas pu approuver votre permis',
    body: `${reason}\nVous pouvez le renvoyer depuis votre profil ${BRAND_NAME}.`,
  },
  it: {
    title: 'Non abbiamo potuto approvare la tua patente',
    body: `${reason}\nPuoi inviarla di nuovo dal tuo profilo ${BRAND_NAME}.`,
  },
});

export function decisionNotice({ rejectReason }: LicenceRow): Notice {
  return {
    push: true,
    message: true,
    text: rejectReason === null ? APPROVED : rejected(rejectReason),
  };
}

import type { licence as english } from '../en/licence';

export const licence: typeof english = {
  title: 'Carné',
  intro:
    'Fotografía las dos caras de tu carné de conducir. Solo las ve nuestro equipo de revisión.',
  front: {
    name: 'Anverso',
    title: 'Anverso del carné',
    take: 'Fotografiar el anverso',
    retake: 'Repetir el anverso',
  },
  back: {
    name: 'Reverso',
    title: 'Reverso del carné',
    take: 'Fotografiar el reverso',
    retake: 'Repetir el reverso',
  },
  cameraHint: 'Llena el marco y evita los reflejos.',
  needsPhoto: 'Haz esta foto.',
  number: 'Número del carné',
  badNumber: 'Escribe el número tal como está impreso.',
  expiry: 'Fecha de caducidad',
  needsExpiry: 'Indica la fecha de caducidad.',
  pastExpiry: 'Este carné ha caducado.',
  categories: 'Categorías',
  categoriesHint: 'Marca todas las que tengas. B es el de coche y AM el de ciclomotor.',
  needsCategory: 'Elige al menos una categoría.',
  send: 'Enviar a revisión',
  sendNew: 'Enviar otro carné',
  status: 'Estado',
  reason: 'Motivo',
  missing: 'Sin enviar',
  pending: {
    name: 'Pendiente',
    next: 'Estamos revisando tu carné. Podrás reservar en cuanto se apruebe.',
  },
  approved: {
    name: 'Aprobado',
    next: 'Lo hemos revisado y es válido.',
  },
  rejected: {
    name: 'Rechazado',
    next: 'No hemos podido aceptar este carné. Envíalo de nuevo para conducir.',
  },
  expired: {
    name: 'Caducado',
    next: 'Envía tu carné renovado para seguir conduciendo.',
  },
  earlierStillValid: 'Puedes seguir conduciendo con tu carné anterior.',
  expiring: {
    name: 'Caduca pronto',
    next: 'Tu carné caduca el {{date}}. Envía el renovado para seguir conduciendo después de ese día.',
  },
  detailsPending:
    'Estamos comprobando tus nuevos datos ({{wanted}}). Hasta entonces valen los aprobados ({{standing}}).',
  detailsRejected:
    'No hemos podido aprobar tus nuevos datos ({{wanted}}), así que valen los aprobados ({{standing}}). Envía un carné que muestre los nuevos o vuelve a los anteriores.',
};

import type { fault as english } from '../en/fault';

export const fault: typeof english = {
  damageTitle: 'Informar de daños',
  partLabel: '¿Qué parte?',
  part: {
    brakes: 'Frenos',
    tyres: 'Neumáticos',
    lights: 'Luces',
    mirrors: 'Retrovisores',
    bodywork: 'Carrocería',
    helmet: 'Casco',
    other: 'Otra',
  },
  willCheck: 'Revisaremos el vehículo.',
  title: 'Avisar de avería',
  intro: {
    reservation: 'Al enviarlo se cancela tu reserva, sin coste.',
    checklist: 'Al enviarlo se cancela el viaje, sin coste.',
    trip: 'Para antes en un lugar seguro. Si avisas justo tras el desbloqueo, el viaje puede salir gratis.',
  },
  partRequired: 'Elige la parte.',
  words: '¿Qué has notado? (opcional)',
  photo: {
    add: 'Añadir una foto (opcional)',
    title: 'Foto de la avería',
    hint: 'Muestra de cerca la parte averiada.',
    remove: 'Quitar la foto',
    queued: 'Tu foto está guardada y se subirá sola.',
  },
  withdrawn: 'Hemos retirado el vehículo del servicio.',
  outcome: {
    cancelledFree: 'No pagas nada y no cuenta como reserva sin usar.',
    cancelled:
      'No pagas nada. Has agotado los avisos gratuitos de hoy, así que cuenta como reserva sin usar.',
    free: 'Este viaje es gratis mientras no sigas circulando, así que termínalo aquí.',
    billed: 'A este viaje se le aplica la tarifa normal.',
    mustPark: 'Aparca en cuanto sea seguro y termina. Se aplica la tarifa normal.',
    refunded: 'Este viaje pasa a ser gratis y te devolvemos lo que hayas pagado.',
  },
  findAnother: 'Buscar otro vehículo',
  backToTrip: 'Volver al viaje',
};

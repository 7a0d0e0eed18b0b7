import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  vehicle_unavailable: {
    en: 'This vehicle is no longer available. Choose another one',
    es: 'Este vehículo ya no está disponible. Elige otro',
    fr: 'Ce véhicule n’est plus disponible. Choisissez-en un autre',
    it: 'Questo veicolo non è più disponibile. Scegline un altro',
  },
  ride_in_progress: {
    en: 'You already have a reservation or a trip',
    es: 'Ya tienes una reserva o un viaje en curso',
    fr: 'Vous avez déjà une réservation ou un trajet en cours',
    it: 'Hai già una prenotazione o una corsa attiva',
  },
  too_many_unused_reservations: {
    en: 'You have left several reservations unused. You can reserve again in {minutes} min',
    es: 'Has dejado varias reservas sin usar. Podrás reservar de nuevo en {minutes} min',
    fr: 'Plusieurs de vos réservations sont restées inutilisées. Vous pourrez réserver dans {minutes} min',
    it: 'Hai lasciato inutilizzate diverse prenotazioni. Potrai prenotare di nuovo tra {minutes} min',
  },
  reservation_over: {
    en: 'This reservation is over. Reserve a vehicle again',
    es: 'Esta reserva ha terminado. Vuelve a reservar un vehículo',
    fr: 'Cette réservation est terminée. Réservez à nouveau un véhicule',
    it: 'Questa prenotazione è terminata. Prenota di nuovo un veicolo',
  },
  reservation_converted: {
    en: 'This reservation has already become a trip',
    es: 'Esta reserva ya se ha convertido en un viaje',
    fr: 'Cette réservation est déjà devenue un trajet',
    it: 'Questa prenotazione è già diventata una corsa',
  },
});

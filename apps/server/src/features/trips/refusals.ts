import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  position_imprecise: {
    en: 'Move closer or enable precise location',
    es: 'Acércate o activa la ubicación precisa',
    fr: 'Rapprochez-vous ou activez la position exacte',
    it: 'Avvicinati o attiva la posizione esatta',
  },
  too_far_from_vehicle: {
    en: 'Move closer or enable precise location',
    es: 'Acércate o activa la ubicación precisa',
    fr: 'Rapprochez-vous ou activez la position exacte',
    it: 'Avvicinati o attiva la posizione esatta',
  },
  parking_not_allowed: {
    en: 'Park inside the service area',
    es: 'Aparca dentro de la zona de servicio',
    fr: 'Garez-vous dans la zone de service',
    it: 'Parcheggia all’interno dell’area di servizio',
  },
  helmet_not_stored: {
    en: 'Put the helmets back in the top case and confirm it',
    es: 'Guarda los cascos en el baúl y confírmalo',
    fr: 'Rangez les casques dans le top case et confirmez-le',
    it: 'Riponi i caschi nel bauletto e conferma',
  },
  photo_required: {
    en: 'Take a photo of the parked vehicle to finish',
    es: 'Haz una foto del vehículo aparcado para terminar',
    fr: 'Photographiez le véhicule garé pour terminer',
    it: 'Scatta una foto del veicolo parcheggiato per terminare',
  },
  vehicle_moving: {
    en: 'The vehicle is still moving. Stop, then try again',
    es: 'El vehículo sigue en movimiento. Detente y vuelve a intentarlo',
    fr: 'Le véhicule roule encore. Arrêtez-vous, puis réessayez',
    it: 'Il veicolo è ancora in movimento. Fermati e riprova',
  },
  trip_not_started: {
    en: 'This trip has not started yet',
    es: 'Este viaje aún no ha empezado',
    fr: 'Ce trajet n’a pas encore commencé',
    it: 'Questa corsa non è ancora iniziata',
  },
  trip_already_started: {
    en: 'This trip has started. Park and finish it instead',
    es: 'Este viaje ya ha empezado. Aparca y termínalo',
    fr: 'Ce trajet a commencé. Garez-vous et terminez-le',
    it: 'Questa corsa è già iniziata. Parcheggia e terminala',
  },
  trip_finishing: {
    en: 'Finish this trip or go back to riding first',
    es: 'Termina este viaje o reanúdalo primero',
    fr: 'Terminez ce trajet ou reprenez-le d’abord',
    it: 'Prima termina questa corsa o riprendila',
  },
  trip_over: {
    en: 'This trip is over',
    es: 'Este viaje ha terminado',
    fr: 'Ce trajet est terminé',
    it: 'Questa corsa è terminata',
  },
  trip_active: {
    en: 'End your trip first',
    es: 'Termina tu viaje primero',
    fr: 'Terminez d’abord votre trajet',
    it: 'Prima termina la tua corsa',
  },
});

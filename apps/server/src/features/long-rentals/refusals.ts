import { defineRefusals } from '../../platform';

export const refusals = defineRefusals({
  start_in_past: {
    status: 400,
    field: 'startDate',
    en: 'Choose a start date from today on',
    es: 'Elige una fecha de inicio a partir de hoy',
    fr: 'Choisissez une date de début à partir d’aujourd’hui',
    it: 'Scegli una data di inizio da oggi in poi',
  },
  end_not_after_start: {
    status: 400,
    field: 'endDate',
    en: 'The end date must be after the start date',
    es: 'La fecha de fin debe ser posterior a la de inicio',
    fr: 'La date de fin doit suivre la date de début',
    it: 'La data di fine deve essere successiva a quella di inizio',
  },
  too_long: {
    status: 400,
    field: 'endDate',
    en: 'A rental lasts one year at most',
    es: 'Un alquiler dura como máximo un año',
    fr: 'Une location dure un an au plus',
    it: 'Un noleggio dura al massimo un anno',
  },
  unknown_model: {
    status: 404,
    field: 'model',
    en: 'This rental point does not offer that model',
    es: 'Este punto de alquiler no ofrece ese modelo',
    fr: 'Ce point de location ne propose pas ce modèle',
    it: 'Questo punto di noleggio non offre quel modello',
  },
  closed_for_today: {
    field: 'startDate',
    en: 'This rental point has closed for today. Start tomorrow or later',
    es: 'Este punto ya ha cerrado por hoy. Empieza mañana o más tarde',
    fr: 'Ce point de location a fermé pour aujourd’hui. Commencez demain ou plus tard',
    it: 'Questo punto di noleggio ha chiuso per oggi. Inizia da domani in poi',
  },
  sold_out: {
    en: 'That model is fully booked on some of those days',
    es: 'Ese modelo está completo en alguno de esos días',
    fr: 'Ce modèle est complet certains de ces jours',
    it: 'Quel modello è al completo in alcuni di quei giorni',
  },
  price_changed: {
    en: 'The price has changed. Check the new quote',
    es: 'El precio ha cambiado. Revisa el nuevo presupuesto',
    fr: 'Le prix a changé. Vérifiez le nouveau devis',
    it: 'Il prezzo è cambiato. Controlla il nuovo preventivo',
  },
  refund_changed: {
    en: 'Free cancellation has just ended. Check the new refund',
    es: 'La cancelación gratuita acaba de terminar. Revisa el nuevo reembolso',
    fr: 'L’annulation gratuite vient de prendre fin. Vérifiez le nouveau remboursement',
    it: 'La cancellazione gratuita è appena scaduta. Controlla il nuovo rimborso',
  },
  already_picked_up: {
    en: 'A rental cannot be cancelled after pick-up',
    es: 'No se puede cancelar un alquiler después de la recogida',
    fr: 'Une location ne peut plus être annulée après le retrait',
    it: 'Un noleggio non si può annullare dopo il ritiro',
  },
  booking_live: {
    en: 'Cancel or finish your booking first',
    es: 'Cancela o termina primero tu reserva',
    fr: 'Annulez ou terminez d’abord votre réservation',
    it: 'Prima annulla o concludi la tua prenotazione',
  },
});

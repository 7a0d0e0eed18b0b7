import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  too_many_damage_reports: {
    en: 'This trip has all the damage reports it can take. Contact support to add more',
    es: 'Este viaje no admite más partes de daños. Contacta con soporte para añadir algo',
    fr: 'Ce trajet n’accepte plus de signalements. Contactez l’assistance pour en ajouter',
    it: 'Questa corsa non accetta altre segnalazioni. Contatta l’assistenza per aggiungerne',
  },
});

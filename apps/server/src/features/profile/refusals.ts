import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  referral_too_late: {
    field: 'referredByCode',
    en: 'A referral code works only before your first paid trip',
    es: 'Un código de invitación solo vale antes de tu primer viaje de pago',
    fr: 'Un code de parrainage ne vaut qu’avant votre premier trajet payant',
    it: 'Un codice invito vale solo prima della tua prima corsa a pagamento',
  },
});

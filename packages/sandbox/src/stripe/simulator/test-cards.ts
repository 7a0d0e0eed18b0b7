import type { TestCard as OfferedCard } from '@scooter/core/api';
import { noSuch } from './errors';

export interface TestCard extends OfferedCard {
  declineCode?: string;
}

const visa = (id: string, last4: string, behaviour: TestCard['behaviour']): TestCard => ({
  id,
  brand: 'visa',
  last4,
  behaviour,
});

export const TEST_CARDS: readonly TestCard[] = [
  visa('pm_card_visa', '4242', 'works'),
  { id: 'pm_card_mastercard', brand: 'mastercard', last4: '4444', behaviour: 'works' },
  visa('pm_card_chargeCustomerFail', '0341', 'declines_charges'),
  visa('pm_card_authenticationRequired', '3184', 'always_authenticate'),
  visa('pm_card_authenticationRequiredOnSetup', '3155', 'authenticate_on_save'),
  visa('pm_card_threeDSecure2Required', '3220', 'always_authenticate'),
  visa('pm_card_visa_chargeDeclined', '0002', 'declined_on_save'),
  {
    ...visa('pm_card_visa_chargeDeclinedInsufficientFunds', '9995', 'declined_on_save'),
    declineCode: 'insufficient_funds',
  },
];

export function testCard(id: string): TestCard {
  const card = TEST_CARDS.find((candidate) => candidate.id === id);
  if (!card) throw noSuch('payment_method', id);
  return card;
}

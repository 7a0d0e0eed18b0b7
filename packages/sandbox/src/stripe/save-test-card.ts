import { staffRefusal, type Server } from '@scooter/server';
import { TEST_CARDS, type StripeSimulator } from './simulator';

const simulators = new WeakMap<Server, StripeSimulator>();

export function pairWithSimulator(server: Server, simulator: StripeSimulator): void {
  simulators.set(server, simulator);
}

/**
 * Gives a new rider a card as if they had been through the payment sheet, even during an outage.
 * A card that Stripe refuses to save leaves them with none.
 */
export async function saveTestCard(
  server: Server,
  userId: string,
  testCard: string,
): Promise<void> {
  const simulator = simulators.get(server);
  if (!simulator) throw new Error('This server is not paired with a Stripe simulator');
  const known = TEST_CARDS.find(({ id }) => id === testCard);
  if (!known) {
    const message = `Use one of ${TEST_CARDS.map(({ id }) => id).join(', ')}`;
    throw staffRefusal(400, 'unknown_test_card', message, { testCard: message });
  }
  if (known.behaviour === 'declined_on_save') return;

  const { customer, method } = simulator.enrol(userId, known);
  const { fingerprint, brand, last4, exp_month: expMonth, exp_year: expYear } = method.card;
  const card = { token: method.id, fingerprint, brand, last4, expMonth, expYear };
  await server.billing.cardSetups.keep(userId, customer.id, card);
}

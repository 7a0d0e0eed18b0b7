import { join } from 'node:path';
import type { StandIn, StandInOptions } from '../stand-in';
import { addStripeRoutes } from './routes';
import { pairWithSimulator } from './save-test-card';
import { postingTo, startStripeSimulator, type StripeSimulator } from './simulator';

export { pairWithSimulator, saveTestCard } from './save-test-card';
export { NO_FAULTS, newEvent, postingTo, startStripeSimulator, TEST_CARDS } from './simulator';
export type { Faults, StripeSimulator } from './simulator';

export interface StripeStandIn extends StandIn {
  simulator: StripeSimulator;
}

export async function startStripe({ dataDir, clock }: StandInOptions): Promise<StripeStandIn> {
  const simulator = await startStripeSimulator({
    journalPath: join(dataDir, 'stripe.jsonl'),
    now: () => clock.now(),
  });
  return {
    simulator,
    settings: simulator.settings,
    attach(host) {
      pairWithSimulator(host.server, simulator);
      addStripeRoutes(host, simulator);
    },
    serving(url) {
      simulator.webhooks.target = postingTo([`${url}/webhooks/stripe`]);
    },
    settle: () => simulator.webhooks.idle(),
    close: () => simulator.close(),
  };
}

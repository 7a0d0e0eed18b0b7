import { z } from 'zod';
import type { Host } from '../stand-in';
import { TEST_CARDS, type StripeSimulator } from './simulator';

const clientSecret = z.string();

export function addStripeRoutes(host: Host, simulator: StripeSimulator): void {
  const { faults } = simulator;
  const switches = (): object => ({ outage: faults.outage, decline: faults.decline });

  host.route('GET /sandbox/stripe', z.object({}), switches);
  host.route(
    'POST /sandbox/stripe',
    z
      .object({
        outage: z.boolean(),
        decline: z.boolean(),
        silent: z.boolean(),
        refundStatus: z.enum(['succeeded', 'pending', 'failed']),
      })
      .partial(),
    ({ input: { silent, ...input } }) => {
      Object.assign(faults, input);
      // It acts on every request, but neither answers nor calls back.
      if (silent !== undefined) faults.lostAnswerRate = faults.webhookDropRate = Number(silent);
      return switches();
    },
  );

  host.route('GET /sandbox/stripe/cards', z.object({}), () => ({ items: TEST_CARDS }));
  host.route(
    'POST /sandbox/stripe/confirm-setup',
    z.object({ clientSecret, testCard: z.string() }),
    ({ input }) => simulator.confirmSetup(input.clientSecret, input.testCard),
  );
  host.route(
    'POST /sandbox/stripe/authenticate',
    z.object({ clientSecret, paymentMethodToken: z.string().optional(), approve: z.boolean() }),
    ({ input }) => simulator.authenticate(input),
  );
}

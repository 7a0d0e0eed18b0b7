import type { Logger } from 'pino';
import { isStripeFailure } from '../../gateways/stripe';
import { defineRefusals, SECOND_MS } from '../../platform';

/** With the 20 s that a lock may take, this stays inside the 25 s that the app waits. */
const BRIEF_WAIT_MS = 4 * SECOND_MS;

const refuse = defineRefusals({
  payments_unavailable: {
    status: 503,
    en: 'Card payments are unavailable for a moment. Try again shortly',
    es: 'Los pagos con tarjeta no están disponibles ahora. Inténtalo en un momento',
    fr: 'Le paiement par carte est momentanément indisponible. Réessayez bientôt',
    it: 'I pagamenti con carta non sono disponibili al momento. Riprova tra poco',
  },
});

/** For a request that cannot go on without Stripe. */
export async function orUnavailable<Result>(call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    throw isStripeFailure(error) ? refuse.payments_unavailable() : error;
  }
}

/** Gives undefined if the work is not done in time. The work goes on regardless. */
export async function within<Result>(
  waitMs: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise<undefined>((resolve) => {
    timer = setTimeout(() => resolve(undefined), waitMs);
  });
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}

/** For work that a sweep would finish anyway, so that neither a failure nor a delay need matter. */
export async function briefly(log: Logger, work: () => Promise<void>): Promise<void> {
  await within(
    BRIEF_WAIT_MS,
    work().catch((err: unknown) => log.error({ err }, 'left to the sweep')),
  );
}

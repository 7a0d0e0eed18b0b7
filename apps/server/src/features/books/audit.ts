import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { createStripeGateway } from '../../gateways/stripe';
import type { Platform } from '../../platform';
import { checkLedger } from './ledger-checks';
import { reconcile } from './reconcile';

const SECOND_LOOK_MS = 5000;

/**
 * Describes each fault in the ledger and each difference from Stripe. A payment on its way shows
 * as one for a moment, so only what a second look also finds is given.
 */
export async function auditBooks(platform: Platform): Promise<string[]> {
  const first = new Set(await findProblems(platform));
  if (first.size === 0) return [];
  await setTimeout(SECOND_LOOK_MS);
  return (await findProblems(platform)).filter((problem) => first.has(problem));
}

async function findProblems({ db, config }: Platform): Promise<string[]> {
  const records = await createStripeGateway(config.stripe).listRecords();
  return db.transaction(async (tx) => {
    // These read whole tables, which may take longer than a request is allowed.
    await tx.execute(sql`set local statement_timeout = 0`);
    return [...(await checkLedger(tx)), ...(await reconcile(tx, records))];
  });
}

import { inArray, lte, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isStripeFailure } from '../../gateways/stripe';
import { SECOND_MS, type Platform } from '../../platform';

type RetryTable = PgTable & Record<'id' | 'dueAt' | 'attempts', AnyPgColumn>;

const BATCH_SIZE = 20;
const FIRST_RETRY_SECONDS = 5;
/** So that nothing waits more than a minute once Stripe is back. */
const LONGEST_RETRY_SECONDS = 60;

/** Adds a sweep that works on each due row until `work` clears or moves its `dueAt`. */
export function retryDueRows(
  platform: Platform,
  name: string,
  table: RetryTable,
  work: (id: string) => Promise<unknown>,
): () => Promise<unknown> {
  return platform.jobs.sweep(name, SECOND_MS, async () => {
    const ids = await claimDue(platform, table);
    await Promise.all(
      ids.map((id) =>
        work(id).catch((err: unknown) => {
          platform.log[isStripeFailure(err) ? 'warn' : 'error']({ err, id }, `${name}: will retry`);
        }),
      ),
    );
    return ids.length > 0;
  });
}

/** Books the next try before making this one, so a crash loses nothing and no two processes meet. */
async function claimDue({ db, clock }: Platform, table: RetryTable): Promise<string[]> {
  const now = clock.now();
  const due = db
    .select({ id: table.id })
    .from(table)
    .where(lte(table.dueAt, now))
    .orderBy(table.dueAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const waitSeconds = sql`least(${FIRST_RETRY_SECONDS} * 2 ^ least(${table.attempts}, 10), ${LONGEST_RETRY_SECONDS})`;
  const claimed = await db
    .update(table)
    .set({
      attempts: sql`${table.attempts} + 1`,
      dueAt: sql`${now.toISOString()}::timestamptz + make_interval(secs => ${waitSeconds})`,
    })
    .where(inArray(table.id, due))
    .returning({ id: sql<string>`${table.id}` });
  return claimed.map(({ id }) => id);
}

import { and, lte, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Platform } from '../platform';

export type RetriedTable = PgTable & Record<'id' | 'dueAt' | 'attempts', AnyPgColumn>;

export interface ClaimRules {
  batch: number;
  /** The wait after a first failure, which doubles up to the longest. */
  firstWaitSeconds: number;
  longestWaitSeconds: number;
  only?: SQL;
}

/** Books each due row's next try before this one is made, so a crash loses nothing and no two processes meet. */
export async function claimDue<Table extends RetriedTable>(
  { db, clock }: Platform,
  table: Table,
  { batch, firstWaitSeconds, longestWaitSeconds, only }: ClaimRules,
): Promise<Table['$inferSelect'][]> {
  const now = clock.now();
  const rows: RetriedTable = table;
  const due = db
    .select({ id: rows.id })
    .from(rows)
    .where(and(only, lte(rows.dueAt, now)))
    .orderBy(rows.dueAt, rows.id)
    .limit(batch)
    .for('update', { skipLocked: true });
  const waitSeconds = sql`least(${firstWaitSeconds} * 2 ^ least(${rows.attempts}, 20), ${longestWaitSeconds})`;
  return db
    .update(rows)
    .set({
      attempts: sql`${rows.attempts} + 1`,
      dueAt: sql`${now.toISOString()}::timestamptz + make_interval(secs => ${waitSeconds})`,
    })
    .where(sql`${rows.id} = any(array(${due}))`)
    .returning();
}

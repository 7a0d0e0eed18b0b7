import { createHmac } from 'node:crypto';
import { lte, sql } from 'drizzle-orm';
import { addMs, type Clock } from './clock';
import { commonRefusals } from './common-refusals';
import { onlyRow } from './database/rows';
import type { Db } from './database/types';
import { rateCounters } from './tables';

export interface RateLimit {
  max: number;
  windowMs: number;
}

/** Exact counters that all processes share. Keys are hashed, since some are emails or addresses. */
export class RateLimits {
  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly secretKey: string,
  ) {}

  /** Counts one use of `key`, and throws a 429 past the limit. Not for use in a transaction. */
  async spend(key: string, { max, windowMs }: RateLimit): Promise<void> {
    const now = this.clock.now();
    const lapsed = lte(rateCounters.expiresAt, now);
    const rows = await this.db
      .insert(rateCounters)
      .values({
        key: this.hash(key),
        count: 1,
        expiresAt: addMs(now, windowMs),
      })
      .onConflictDoUpdate({
        target: rateCounters.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${rateCounters.count} + 1 end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${rateCounters.expiresAt} end`,
        },
      })
      .returning({ count: rateCounters.count });
    if (onlyRow(rows).count > max) throw commonRefusals.too_many_requests();
  }

  /** Adds to many counters in one statement, and pairs each use with its counter's new total. */
  async addAll<Use extends { key: string; count: number }>(
    uses: Use[],
    expiresAt: Date,
  ): Promise<[Use, number][]> {
    if (uses.length === 0) return [];
    const byHash = new Map(uses.map((use) => [this.hash(use.key), use]));
    const keys = sql.param([...byHash.keys()]);
    const counts = sql.param([...byHash.values()].map(({ count }) => count));
    // In key order, so that two processes cannot deadlock.
    const { rows } = await this.db.execute<{ key: string; count: number }>(sql`
      insert into ${rateCounters} (key, count, expires_at)
      select key, count, ${expiresAt.toISOString()}::timestamptz
      from unnest(${keys}::text[], ${counts}::int[]) as given (key, count) order by key
      on conflict (key) do update set count = ${rateCounters}.count + excluded.count
      returning key, count`);
    const totals = new Map(rows.map(({ key, count }) => [key, count]));
    return [...byHash].map(([hash, use]) => [use, totals.get(hash) ?? use.count]);
  }

  async prune(): Promise<void> {
    await this.db.delete(rateCounters).where(lte(rateCounters.expiresAt, this.clock.now()));
  }

  private hash(key: string): string {
    return createHmac('sha256', this.secretKey).update(key).digest('base64url');
  }
}

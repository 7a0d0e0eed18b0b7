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
        key: createHmac('sha256', this.secretKey).update(key).digest('base64url'),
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

  async prune(): Promise<void> {
    await this.db.delete(rateCounters).where(lte(rateCounters.expiresAt, this.clock.now()));
  }
}

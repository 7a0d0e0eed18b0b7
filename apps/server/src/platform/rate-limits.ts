import { createHmac } from 'node:crypto';
import { lte, sql } from 'drizzle-orm';
import { addMs, MINUTE_MS, SECOND_MS, type Clock } from './clock';
import type { Db } from './database/types';
import { found, refuse } from './refusal';
import { rateCounters } from './tables';

export interface RateLimit {
  max: number;
  windowMs: number;
}

/** Exact counters that all processes share. Keys are hashed, since some are emails or addresses. */
export const SHARE_COUNTS_MS = 500;
/** Less than this part of a limit is not worth a write, so an ordinary caller costs next to none. */
const SHARE_FROM = 0.1;

interface Tally {
  key: string;
  /** By all processes, as of this one's last exchange. */
  shared: number;
  unshared: number;
  expiresAt: Date;
}

/** Counters that all processes share. Keys are hashed, since some are emails or addresses. */
export class RateLimits {
  private readonly tallies = new Map<string, Tally>();
  private readonly worthSharing = new Set<Tally>();
  private minuteEndsAtMs = 0;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly secretKey: string,
  ) {}

  /** Counts one use of `key` exactly, and throws a 429 past the limit. Not for use in a transaction. */
  async spend(key: string, { max, windowMs }: RateLimit): Promise<void> {
    const tally = { key, shared: 0, unshared: 1, expiresAt: addMs(this.clock.now(), windowMs) };
    await this.exchange([tally]);
    if (tally.shared > max) throw refuse.too_many_requests();
  }

  /**
   * For every request, so it counts in memory, by the minutes of the clock, and `share` adds the
   * processes up. Past the limit it gives the seconds to wait, and otherwise 0.
   */
  spendPerMinute(caller: string, max: number): number {
    const nowMs = this.clock.now().getTime();
    if (nowMs >= this.minuteEndsAtMs) {
      this.minuteEndsAtMs = nowMs - (nowMs % MINUTE_MS) + MINUTE_MS;
      this.tallies.clear();
    }
    const endsAtMs = this.minuteEndsAtMs;
    const tally = this.tallies.get(caller) ?? {
      key: `requests by ${caller} until ${endsAtMs}`,
      shared: 0,
      unshared: 0,
      expiresAt: new Date(endsAtMs),
    };
    this.tallies.set(caller, tally);
    if (++tally.unshared >= max * SHARE_FROM) this.worthSharing.add(tally);
    return tally.shared + tally.unshared > max ? Math.ceil((endsAtMs - nowMs) / SECOND_MS) : 0;
  }

  async share(): Promise<void> {
    const batch = [...this.worthSharing];
    this.worthSharing.clear();
    if (batch.length > 0) await this.exchange(batch);
  }

  async prune(): Promise<void> {
    await this.db.delete(rateCounters).where(lte(rateCounters.expiresAt, this.clock.now()));
  }

  /** Hands in what is unshared, and learns each counter's total. */
  private async exchange(tallies: Tally[]): Promise<void> {
    const byHash = new Map(tallies.map((tally) => [this.hash(tally.key), tally]));
    const given = [...byHash].map(([key, { unshared, expiresAt }]) => ({
      key,
      unshared,
      expiresAt,
    }));
    for (const tally of tallies) {
      tally.shared += tally.unshared;
      tally.unshared = 0;
    }
    const isRunning = sql`counter.expires_at > ${this.clock.now().toISOString()}`;
    // In key order, so that two processes cannot deadlock.
    const { rows } = await this.db.execute<{ key: string; count: number }>(sql`
      insert into ${rateCounters} as counter (key, count, expires_at)
      select * from json_to_recordset(${JSON.stringify(given)}::text::json)
        as given (key text, unshared int, "expiresAt" timestamptz) order by key
      on conflict (key) do update set
        count = excluded.count + case when ${isRunning} then counter.count else 0 end,
        expires_at = case when ${isRunning} then counter.expires_at else excluded.expires_at end
      returning key, count`);
    for (const { key, count } of rows) found(byHash.get(key)).shared = count;
  }

  private hash(key: string): string {
    return createHmac('sha256', this.secretKey).update(key).digest('base64url');
  }
}

import { sql } from 'drizzle-orm';
import { MINUTE_MS } from './clock';
import { coalesce } from './coalesce';
import { onlyRow } from './database/rows';
import type { Tx } from './database/transactions';
import type { Db } from './database/types';
import { changes } from './tables';

export const CHANGE_POLL_MS = 250;
export const CHANGE_RETENTION_MS = 5 * MINUTE_MS;
/** No cache may answer from a view older than this. */
const MAX_LAG_MS = 1500;

/** Gets the keys that changed, or null after an outage so long that anything may have. */
export type ChangeListener = (keys: string[] | null) => Promise<void> | void;

type Poll = { snapshot: string; changed: Record<string, string[]> | null };

/**
 * Keeps every process's caches in step. A change is a row written in the changing transaction, and
 * each poll reads the rows that the last poll's snapshot could not see. Unlike NOTIFY, this loses
 * nothing when a connection drops, and does not make commits queue behind one another.
 */
export class ChangeFeed {
  private readonly listeners = new Map<string, ChangeListener[]>();
  private polledAtMs = performance.now();
  private wroteAtMs = 0;
  private prunableSnapshot: string;

  private constructor(
    private readonly db: Db,
    private snapshot: string,
  ) {
    this.prunableSnapshot = snapshot;
  }

  static async open(db: Db): Promise<ChangeFeed> {
    // Only a dump from another server leaves rows from the future. Every poll would take them as new.
    await db.delete(changes).where(sql`xid >= pg_snapshot_xmax(pg_current_snapshot())`);
    const { rows } = await db.execute<{ snapshot: string }>(
      sql`select pg_current_snapshot()::text as snapshot`,
    );
    return new ChangeFeed(db, onlyRow(rows).snapshot);
  }

  /** Every process hears of the keys once `tx` commits, and this one before the transaction resolves. */
  async publish(tx: Tx, topic: string, keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    tx.afterCommit(this.catchUp);
    await tx.execute(
      sql`insert into ${changes} (topic, key) select ${topic}, unnest(${sql.param(keys)}::text[])`,
    );
  }

  /** A listener may hear a key twice. It must not wait on this feed. */
  subscribe(topic: string, listener: ChangeListener): void {
    this.listeners.set(topic, [...(this.listeners.get(topic) ?? []), listener]);
  }

  /** Resolves once the caches hold all that was committed before the call. Not for use in a transaction. */
  readonly catchUp = coalesce(() => this.poll());

  /** Like `catchUp`, but free unless this process has served a write since the last poll, or lags. */
  fresh(): Promise<void> | undefined {
    return this.wroteAtMs >= this.polledAtMs ? this.catchUp() : this.recent();
  }

  /** Free unless the caches lag so far that they may not be used. */
  recent(): Promise<void> | undefined {
    return performance.now() - this.polledAtMs > MAX_LAG_MS ? this.catchUp() : undefined;
  }

  noteWrite(): void {
    this.wroteAtMs = performance.now();
  }

  /** Deletes the rows that were already visible at the previous call. Call it once a retention period. */
  async prune(): Promise<void> {
    await this.db
      .delete(changes)
      .where(sql`xid < pg_snapshot_xmin(${this.prunableSnapshot}::text::pg_snapshot)`);
    this.prunableSnapshot = this.snapshot;
  }

  private async poll(): Promise<void> {
    const startedAtMs = performance.now();
    const seen = sql`${this.snapshot}::text::pg_snapshot`;
    const { rows } = await this.db.execute<Poll>(sql`
      select pg_current_snapshot()::text as snapshot, json_object_agg(topic, keys) as changed
      from (
        select topic, array_agg(distinct key) as keys from ${changes}
        where (xid >= pg_snapshot_xmax(${seen}) or xid = any(array(select pg_snapshot_xip(${seen}))))
        group by topic
      ) as unseen`);
    const { snapshot, changed } = onlyRow(rows);
    const mayHaveMissed = startedAtMs - this.polledAtMs > CHANGE_RETENTION_MS / 2;
    for (const [topic, listeners] of this.listeners) {
      const keys = mayHaveMissed ? null : changed?.[topic];
      if (keys !== undefined) for (const listener of listeners) await listener(keys);
    }
    this.snapshot = snapshot;
    this.polledAtMs = startedAtMs;
  }
}

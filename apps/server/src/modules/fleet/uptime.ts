import type { Stretch } from '@scooter/core';
import { eq, lt } from 'drizzle-orm';
import type { Channel } from '../../gateways/vehicles';
import {
  addMs,
  coalesce,
  DAY_MS,
  onlyRow,
  SECOND_MS,
  type Platform,
  type Tx,
} from '../../platform';
import { gatewayOutages, outages, servicePulse } from './tables';

/** Where each channel's pulse and outages are kept. */
export const UPTIME_RECORDS = {
  broker: { pulseId: 1, table: outages, topic: 'outages', job: 'service pulse' },
  boxes: { pulseId: 2, table: gatewayOutages, topic: 'gateway_outages', job: 'gateway pulse' },
};

const PULSE_MS = 5 * SECOND_MS;
/** Well over a pulse, so that one process's restart beside another is no outage. */
const SHORTEST_OUTAGE_MS = 3 * PULSE_MS;
/** Longer than any trip lives between two looks at it. */
const KEPT_MS = 60 * DAY_MS;

/** A time in which no process could both answer riders and hear a channel's vehicles. It may not be over. */
export interface Outage extends Stretch {
  /** How long, at a stretch, no process ran at all. */
  awayMs: number;
}

/**
 * Finds our own outages. A process looks for a gap in the shared pulse only after it was itself
 * interrupted, so a clock that jumps while it runs makes none.
 */
export class Uptime {
  private past: Outage[] = [];
  private current: Outage | null = null;
  /** On the monotonic clock. */
  private beatAtMs = -Infinity;
  /** What the channel's state was at the last beat. */
  private linkSeen = '';
  private readonly beat = coalesce(() => this.beatNow());

  constructor(
    private readonly platform: Platform,
    private readonly link: Channel,
    private readonly records: (typeof UPTIME_RECORDS)['broker'],
  ) {}

  async start(): Promise<void> {
    this.platform.changes.subscribe(this.records.topic, () => this.reload());
    this.platform.jobs.sweep(this.records.job, PULSE_MS, this.beat);
    await this.beat();
  }

  /** Oldest first. Free, unless this process has been interrupted since its last beat. Not for use in a transaction. */
  async outages(): Promise<Outage[]> {
    if (this.wasInterrupted()) await this.beat();
    return this.current ? [...this.past, this.current] : this.past;
  }

  private wasInterrupted(): boolean {
    return this.wasAway() || this.linkSeen !== this.linkState();
  }

  private wasAway(): boolean {
    return performance.now() - this.beatAtMs > SHORTEST_OUTAGE_MS;
  }

  private linkState(): string {
    return `${this.link.outages} ${this.link.listeningSinceMs}`;
  }

  private async beatNow(): Promise<void> {
    if (!this.link.isInUse()) return;
    const beganAtMs = performance.now();
    const linkState = this.linkState();
    if (this.current || this.wasInterrupted()) {
      const current = await this.platform.db.transaction((tx) => this.lookForGap(tx));
      await this.reload();
      this.current = current;
      this.beatAtMs = performance.now();
    } else {
      // One statement, so that a process which freezes holds no lock that the others need.
      const now = this.platform.clock.now();
      await this.platform.db
        .update(servicePulse)
        .set({ aliveAt: now, servedAt: now, awayMs: 0 })
        .where(eq(servicePulse.id, this.records.pulseId));
      this.beatAtMs = beganAtMs;
    }
    this.linkSeen = linkState;
  }

  /** Stores the outage that this process has come back from, or gives the one that it is still in. */
  private async lookForGap(tx: Tx): Promise<Outage | null> {
    const { clock, changes } = this.platform;
    const { pulseId: id, table, topic } = this.records;
    const ours = eq(servicePulse.id, id);
    const first = { id, aliveAt: clock.now(), servedAt: clock.now() };
    const last = onlyRow(
      await tx
        .insert(servicePulse)
        .values(first)
        .onConflictDoUpdate({ target: servicePulse.id, set: { id } })
        .returning(),
    );
    const now = clock.now();
    const awayMs = Math.max(
      last.awayMs,
      this.wasAway() ? now.getTime() - last.aliveAt.getTime() : 0,
    );
    if (this.link.listeningSinceMs === null) {
      await tx.update(servicePulse).set({ aliveAt: now, awayMs }).where(ours);
      return { from: last.servedAt.getTime(), to: null, awayMs };
    }
    await tx.update(servicePulse).set({ aliveAt: now, servedAt: now, awayMs: 0 }).where(ours);
    if (addMs(last.servedAt, SHORTEST_OUTAGE_MS) < now) {
      await tx.delete(table).where(lt(table.endedAt, addMs(now, -KEPT_MS)));
      await tx
        .insert(table)
        .values({ beganAt: last.servedAt, endedAt: now, awayMs })
        .onConflictDoNothing();
      await changes.publish(tx, topic, ['']);
    }
    return null;
  }

  private async reload(): Promise<void> {
    const { table } = this.records;
    const rows = await this.platform.db.select().from(table).orderBy(table.endedAt);
    this.past = rows.map(({ beganAt, endedAt, awayMs }) => ({
      from: beganAt.getTime(),
      to: endedAt.getTime(),
      awayMs,
    }));
  }
}

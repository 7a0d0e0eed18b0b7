import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Server } from '@scooter/server';
import { ordinalOf } from '@scooter/server/vehicles';
import type { Broker } from './broker';
import type { Simulator } from './simulator';

/** A report that the server dropped, or that an outage swallowed, is not waited for past this. */
const GIVE_UP_AFTER_MS = 30_000;
const POLL_MS = 20;

/** Knows which simulated reports the server has yet to take. */
export class Deliveries {
  private readonly awaitedOrdinals = new Map<string, number>();
  private readonly events = new EventEmitter<{ delivered: [] }>().setMaxListeners(0);
  private answerCount = 0;

  constructor(
    private readonly broker: Broker,
    private readonly simulator: Simulator,
    private readonly fleet: Server['fleet'],
  ) {
    simulator.on('reported', (id, report) => {
      this.awaitedOrdinals.set(id, ordinalOf(report));
      if (report.ack) this.answerCount += 1;
    });
    fleet.onReport(({ id }, { ordinal }) => {
      if (this.awaitedOrdinals.get(id) === ordinal) this.awaitedOrdinals.delete(id);
      if (this.awaitedOrdinals.size === 0) this.events.emit('delivered');
      return undefined;
    });
  }

  /** A stalled process can lose its own broker for a moment, and reports sent then would be lost. */
  async connected(): Promise<void> {
    // A connection that has just lapsed shows it only when used.
    await Promise.all([this.fleet.idle(), this.simulator.drain()]);
    const isLinked = (): boolean =>
      this.simulator.isConnected && this.fleet.listeningSinceMs() !== null;
    const giveUpAtMs = performance.now() + GIVE_UP_AFTER_MS;
    while (!this.broker.isDown() && !isLinked() && performance.now() < giveUpAtMs)
      await setTimeout(POLL_MS);
  }

  /** Resolves once the server has every report, and any commands it sent in return are answered. */
  async settle(): Promise<void> {
    let answersBefore;
    do {
      answersBefore = this.answerCount;
      await this.delivered();
      await this.fleet.idle();
      await this.simulator.drain();
    } while (this.answerCount !== answersBefore);
  }

  private async delivered(): Promise<void> {
    if (this.awaitedOrdinals.size === 0 || this.fleet.listeningSinceMs() === null) return;
    const signal = AbortSignal.timeout(GIVE_UP_AFTER_MS);
    await once(this.events, 'delivered', { signal }).catch(() => this.awaitedOrdinals.clear());
  }
}

import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Server } from '@scooter/server';

import type { Broker } from './broker';
import type { Simulator } from './simulator';

const RECONNECT_WAIT_MS = 30_000;
const RESEND_AFTER_MS = 1_000;
/** Counted rather than timed, so that a stalled process does not use up its patience. */
const MAX_RESENDS = 10;
const POLL_MS = 20;

/** Knows which simulated reports the server has yet to take. */
export class Deliveries {
  private readonly awaitedSeqs = new Map<string, number>();
  private readonly events = new EventEmitter<{ delivered: [] }>().setMaxListeners(0);
  private answerCount = 0;

  constructor(
    private readonly broker: Broker,
    private readonly simulator: Simulator,
    private readonly fleet: Server['fleet'],
  ) {
    simulator.on('reported', (id, { seq }) => this.awaitedSeqs.set(id, seq));
    simulator.on('answered', () => (this.answerCount += 1));
    // A box's records carry no count of their own, and the gateway acknowledges what it has passed on.
    simulator.on('boxRested', (id) => this.arrive(id));
    fleet.onReport(({ id }, { seq }) => {
      if (this.awaitedSeqs.get(id) === seq && !simulator.hasBox(id)) this.arrive(id);
    });
  }

  /** A stalled process can lose its own broker for a moment, and reports sent then would be lost. */
  async connected(): Promise<void> {
    // A connection that has just lapsed shows it only when used.
    await Promise.all([this.fleet.idle(), this.simulator.drain()]);
    const isLinked = (): boolean =>
      this.simulator.isConnected && this.fleet.listeningSinceMs() !== null;
    const giveUpAtMs = performance.now() + RECONNECT_WAIT_MS;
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

  /** Reports are sent at most once, so a connection that lapses loses those that were under way. */
  async delivered(): Promise<void> {
    for (let resends = 0; !this.broker.isDown() && !(await this.allArrive()); resends++) {
      if (resends === MAX_RESENDS) return this.awaitedSeqs.clear();
      await this.connected();
      await this.simulator.reportAgain([...this.awaitedSeqs.keys()]);
    }
  }

  private arrive(id: string): void {
    this.awaitedSeqs.delete(id);
    if (this.awaitedSeqs.size === 0) this.events.emit('delivered');
  }

  private async allArrive(): Promise<boolean> {
    if (this.awaitedSeqs.size === 0) return true;
    const signal = AbortSignal.timeout(RESEND_AFTER_MS);
    return once(this.events, 'delivered', { signal }).then(
      () => true,
      () => false,
    );
  }
}

import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Server } from '@scooter/server';
import { ordinalOf } from '@scooter/server/vehicles';
import type { Broker } from './broker';
import type { Simulator } from './simulator';

const RECONNECT_WAIT_MS = 30_000;
const RESEND_AFTER_MS = 1_000;
/** Counted rather than timed, so that a stalled process does not use up its patience. */
const MAX_RESENDS = 10;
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
  private async delivered(): Promise<void> {
    for (let resends = 0; !this.broker.isDown() && !(await this.allArrive()); resends++) {
      if (resends === MAX_RESENDS) return this.awaitedOrdinals.clear();
      await this.connected();
      await this.simulator.reportAgain([...this.awaitedOrdinals.keys()]);
    }
  }

  private async allArrive(): Promise<boolean> {
    if (this.awaitedOrdinals.size === 0) return true;
    const signal = AbortSignal.timeout(RESEND_AFTER_MS);
    return once(this.events, 'delivered', { signal }).then(
      () => true,
      () => false,
    );
  }
}

import { EventEmitter, once } from 'node:events';
import type { Server } from '@scooter/server';
import { ordinalOf } from '@scooter/server/vehicles';
import type { Simulator } from './simulator';

/** A report that the server dropped, or that an outage swallowed, is not waited for past this. */
const GIVE_UP_AFTER_MS = 10_000;

/** Knows which simulated reports the server has yet to take. */
export class Deliveries {
  private readonly awaitedOrdinals = new Map<string, number>();
  private readonly events = new EventEmitter<{ delivered: [] }>().setMaxListeners(0);
  private answerCount = 0;

  constructor(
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

import type { Relay } from '../relay';

export const PULSE_MS = 1000;
const LOST_AFTER_MS = 5 * PULSE_MS;
/** A box whose gateway went away has this long to find another. */
const RETURN_MS = 60_000;

/** Knows whether any process runs a gateway that this one can reach. Its waits are in real time. */
export class Presence {
  listeningSinceMs: number | null = null;
  outages = 0;
  isGateway = false;

  private readonly pulsesAtMs = new Map<string, number>();
  /** When boxes last had reason to reconnect, and those that have been heard since. */
  private upset = { atMs: -Infinity, heard: new Set<string>() };

  constructor(
    private readonly relay: Relay,
    private readonly nowMs: () => number,
  ) {}

  /** Call it every `PULSE_MS`. */
  pulse(): void {
    if (this.isGateway) this.relay.send({ kind: 'pulse' });
    for (const [peer, atMs] of this.pulsesAtMs)
      if (performance.now() - atMs > LOST_AFTER_MS) this.lose(peer);
    if (!this.isUpset()) this.upset.heard.clear();
  }

  hearPulse(peer: string): void {
    this.pulsesAtMs.set(peer, performance.now());
    this.review();
  }

  lose(peer: string): void {
    this.pulsesAtMs.delete(peer);
    this.noteUpset();
    this.review();
  }

  hearFrom(vehicleId: string): void {
    if (this.isUpset()) this.upset.heard.add(vehicleId);
  }

  awaitsReturnOf(vehicleId: string): boolean {
    return this.isUpset() && !this.upset.heard.has(vehicleId);
  }

  review(): void {
    const isServed = this.relay.isJoined && (this.isGateway || this.pulsesAtMs.size > 0);
    if (isServed === (this.listeningSinceMs !== null)) return;
    this.listeningSinceMs = isServed ? this.nowMs() : null;
    if (isServed) this.noteUpset();
    else this.outages += 1;
  }

  private noteUpset(): void {
    this.upset = { atMs: performance.now(), heard: new Set() };
  }

  private isUpset(): boolean {
    return performance.now() - this.upset.atMs < RETURN_MS;
  }
}

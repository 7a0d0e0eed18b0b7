import type { FastifyReply, FastifyRequest } from 'fastify';
import { MINUTE_MS, SECOND_MS, type Clock } from '../clock';
import { commonRefusals } from '../common-refusals';
import type { Config } from '../config';
import type { RateLimits } from '../rate-limits';
import { networkOf } from './network';

export const SHARE_RATES_MS = 500;
/** Less than this part of a limit is not worth a write, so an ordinary caller costs next to none. */
const SHARE_FROM = 0.1;

interface Tally {
  /** By all processes, as of this one's last exchange. */
  shared: number;
  unshared: number;
}

/** The counts of one minute of the clock. */
class Minute {
  readonly tallies = new Map<string, Tally>();
  readonly worthSharing = new Map<string, Tally>();

  constructor(readonly endsAtMs: number) {}

  /** Counts a request, refused or not, and says whether it is within the limit. */
  count(caller: string, max: number): boolean {
    let tally = this.tallies.get(caller);
    if (!tally) this.tallies.set(caller, (tally = { shared: 0, unshared: 0 }));
    tally.unshared += 1;
    if (tally.unshared >= max * SHARE_FROM) this.worthSharing.set(caller, tally);
    return tally.shared + tally.unshared <= max;
  }
}

/** Requests a minute, counted in memory and added up across processes in batches. */
export class RequestRates {
  private minute = new Minute(0);

  constructor(
    private readonly limits: RateLimits,
    private readonly clock: Clock,
    private readonly perMinute: Config['requestsPerMinute'],
  ) {}

  /**
   * Throws a 429 past the limit. A signed-in caller is not counted by address, so that no stranger
   * behind the same carrier's NAT can keep a rider from finishing a trip.
   */
  spend(request: FastifyRequest, reply: FastifyReply): void {
    const nowMs = this.clock.now().getTime();
    if (nowMs >= this.minute.endsAtMs)
      this.minute = new Minute(nowMs - (nowMs % MINUTE_MS) + MINUTE_MS);
    const isAllowed = request.principal
      ? this.minute.count(request.principal.id, this.perMinute.rider)
      : this.minute.count(networkOf(request.ip), this.perMinute.address);
    if (isAllowed) return;
    void reply.header('retry-after', Math.ceil((this.minute.endsAtMs - nowMs) / SECOND_MS));
    throw commonRefusals.too_many_requests();
  }

  async share(): Promise<void> {
    const { worthSharing, endsAtMs } = this.minute;
    const batch = [...worthSharing].map(([caller, tally]) => ({
      key: `requests by ${caller} until ${endsAtMs}`,
      count: tally.unshared,
      tally,
    }));
    worthSharing.clear();
    for (const { tally } of batch) {
      tally.shared += tally.unshared;
      tally.unshared = 0;
    }
    for (const [{ tally }, total] of await this.limits.addAll(batch, new Date(endsAtMs)))
      tally.shared = total;
  }
}

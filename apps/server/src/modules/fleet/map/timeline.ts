import { randomBytes } from 'node:crypto';

const STAMPS_PER_MS = 1000;
/** Covers how late another process may have heard of a change, and the drift between their clocks. */
const OVERLAP_MS = 3_000;
const MAX_CURSOR_AGE_MS = 5 * 60_000;
const CURSOR = /^(?<origin>[\w-]+)\.(?<stamp>[0-9a-z]{1,11})$/;

/**
 * Stamps the map's changes with the wall clock, which every process shares, so that a cursor from
 * one works on another. Its own cursors need no overlap, as its own stamps only rise.
 */
export class Timeline {
  private readonly origin = randomBytes(6).toString('base64url');
  private last = 0;
  private readonly first: number;

  constructor(private readonly wallClockMs: () => number = Date.now) {
    this.first = this.nextStamp();
  }

  nextStamp(): number {
    this.last = Math.max(this.last + 1, this.wallClockMs() * STAMPS_PER_MS);
    return this.last;
  }

  nextCursor(): string {
    return `${this.origin}.${this.nextStamp().toString(36)}`;
  }

  /** The stamp after which a cursor's holder may have missed changes, or null if it is of no use. */
  since(cursor: string | undefined): number | null {
    const { origin, stamp } = CURSOR.exec(cursor ?? '')?.groups ?? {};
    if (stamp === undefined) return null;
    const issued = parseInt(stamp, 36);
    // Its holder may still show a vehicle that left the city before this process began.
    if (issued < this.first) return null;
    const since = issued - (origin === this.origin ? 0 : OVERLAP_MS * STAMPS_PER_MS);
    const ageMs = (this.nextStamp() - since) / STAMPS_PER_MS;
    return ageMs >= 0 && ageMs <= MAX_CURSOR_AGE_MS ? since : null;
  }
}

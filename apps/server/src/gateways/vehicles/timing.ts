import type { ReportMessage } from './protocol';

const MAX_REPORT_AGE_MS = 60_000;
const MAX_REPORT_LEAD_MS = 30_000;
/** Reports this far apart that arrive equally far apart were not held up together. */
const PACED_GAP_MS = 2000;
const PACED_JITTER_MS = 1000;

/** Where a report stands among its vehicle's others. */
export interface Stamp {
  boot: number | null;
  seq: number;
  sentAt: number;
}

/** What a report showed of its vehicle's clock. */
export interface Timing extends Stamp {
  /** Its stamp less its arrival: the clock's error, less any delay on the way. */
  offsetMs: number;
  /** How far the clock is taken to be ahead of ours. */
  skewMs: number;
}

export const NO_TIMING: Timing = { boot: null, seq: 0, sentAt: 0, offsetMs: 0, skewMs: 0 };

/**
 * The one order of reports. Within a boot the counter decides, since a vehicle's clock can stand
 * still or be set back. A reboot may correct a fast clock, so `previous` counts as of our time too.
 */
export function isNewer(report: Stamp, previous: Timing | null): boolean {
  if (!previous) return true;
  if (report.boot === previous.boot) return report.seq > previous.seq;
  return report.sentAt >= previous.sentAt - Math.max(0, previous.skewMs);
}

/** Why a report must not replace the previous one, or null if it may. */
export function findTimingFault(
  report: Stamp,
  previous: Timing | null,
  nowMs: number,
): 'stale' | 'future' | 'reordered' | null {
  if (report.sentAt < nowMs - MAX_REPORT_AGE_MS) return 'stale';
  if (report.sentAt > nowMs + MAX_REPORT_LEAD_MS) return 'future';
  return isNewer(report, previous) ? null : 'reordered';
}

/** Whether a report kept pace with the one before, so that its offset is its clock's and no delay. */
export function keptPace(timing: Timing, previous: Timing | null): boolean {
  if (!previous) return false;
  return (
    timing.sentAt - previous.sentAt >= PACED_GAP_MS &&
    Math.abs(timing.offsetMs - previous.offsetMs) <= PACED_JITTER_MS
  );
}

/** A report that seems older than the last is taken as delayed, until something shows a clock set back. */
export function timingOf(
  { boot, seq, sentAt, ack }: ReportMessage,
  previous: Timing | null,
  nowMs: number,
): Timing {
  const offsetMs = sentAt - nowMs;
  const prompt = { boot, seq, sentAt, offsetMs, skewMs: offsetMs };
  if (boot !== previous?.boot || ack || sentAt < previous.sentAt || keptPace(prompt, previous))
    return prompt;
  return { ...prompt, skewMs: Math.max(offsetMs, previous.skewMs) };
}

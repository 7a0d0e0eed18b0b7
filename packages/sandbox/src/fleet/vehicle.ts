import { randomInt } from 'node:crypto';
import { distanceM } from '@scooter/core';
import type { CommandMessage, ReportMessage } from '@scooter/server/vehicles';

/**
 * `deaf` reports but ignores commands, `silent` does neither, `late` obeys after the server has
 * given up, and `twice` obeys and answers every command two times.
 */
export const FAULTS = ['none', 'deaf', 'silent', 'late', 'twice'] as const;
export type Fault = (typeof FAULTS)[number];

export interface Condition {
  lat: number;
  lng: number;
  batteryPct: number;
  locked: boolean;
  speedKmh: number;
  fault: Fault;
  seq: number;
}

export type Adjustment = Partial<Omit<Condition, 'seq'>>;

const MAX_LOCKING_SPEED_KMH = 0;

/** One vehicle's firmware, with no network and no timers of its own. */
export class SimulatedVehicle {
  lastReportAtMs = -Infinity;
  private readonly boot = randomInt(2 ** 32);

  constructor(
    readonly id: string,
    private readonly fullRangeKm: number,
    readonly condition: Condition,
  ) {}

  /** A moved vehicle stands still unless it is given a speed, and an unlocked one rode there. */
  adjust(adjustment: Adjustment): void {
    const { condition } = this;
    const { lat = condition.lat, lng = condition.lng } = adjustment;
    if (adjustment.lat !== undefined || adjustment.lng !== undefined) condition.speedKmh = 0;
    if (!condition.locked) {
      const usedPct = (distanceM(condition, { lat, lng }) / 1000 / this.fullRangeKm) * 100;
      condition.batteryPct = Math.max(0, condition.batteryPct - usedPct);
    }
    condition.lat = lat;
    condition.lng = lng;
    condition.batteryPct = adjustment.batteryPct ?? condition.batteryPct;
    condition.speedKmh = adjustment.speedKmh ?? condition.speedKmh;
    condition.locked = adjustment.locked ?? condition.locked;
    condition.fault = adjustment.fault ?? condition.fault;
  }

  obey({ id, action }: CommandMessage): ReportMessage['ack'] {
    if (action === 'lock' && this.condition.speedKmh > MAX_LOCKING_SPEED_KMH) {
      return { id, action, result: 'moving' };
    }
    if (action === 'lock' || action === 'unlock') this.condition.locked = action === 'lock';
    return { id, action, result: 'done' };
  }

  nextReport(nowMs: number, ack?: ReportMessage['ack']): ReportMessage {
    this.lastReportAtMs = nowMs;
    this.condition.seq += 1;
    const { seq, lat, lng, batteryPct, locked, speedKmh } = this.condition;
    return { sentAt: nowMs, boot: this.boot, seq, lat, lng, batteryPct, locked, speedKmh, ack };
  }
}

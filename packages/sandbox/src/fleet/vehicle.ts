import { randomInt } from 'node:crypto';
import { CONFIRMING_FIXES, distanceM } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import type { CommandMessage, ReportMessage } from '@scooter/server/vehicles';
import type { Adjustment, Condition, Fault } from './condition';
import { BAD_STREET, type StreetLevels, StreetNoise } from './street-noise';

const MAX_LOCKING_SPEED_KMH = 0;
const CRUISING_KMH = 25;
/** A shorter move is taken to be wheeled. */
const MAX_WHEELED_M = 25;
const BEST_ACCURACY_M = 5;
const HIDES_MOVES: Fault[] = ['silent', 'no_fix', 'frozen_fix'];

/** What one report says beside, or in place of, the vehicle's condition. */
interface Extras extends Partial<Pick<ReportMessage, 'ack' | 'speedKmh' | 'signals'>> {
  falseFix?: LatLng;
}

/** One vehicle's firmware, with no network and no timers of its own. */
export class SimulatedVehicle {
  lastReportAtMs = -Infinity;
  private readonly boot = randomInt(2 ** 32);
  private noise: StreetNoise | undefined;
  private readonly heldBack: ReportMessage[] = [];
  private rolledUntilMs: number;
  /** What its speed has put on the odometer since it last stood or was moved. */
  private rolledAheadM = 0;

  constructor(
    readonly id: string,
    private readonly fullRangeKm: number,
    readonly condition: Condition,
    private readonly nowMs: () => number,
  ) {
    this.rolledUntilMs = nowMs();
    if (condition.street) this.enterStreet(id);
  }

  /** Turns street noise on, as `street: true` does with the vehicle's id as the seed. */
  enterStreet(seed: number | string, levels: Partial<StreetLevels> = {}): void {
    this.condition.street = true;
    this.noise = new StreetNoise(seed, { ...BAD_STREET, ...levels });
  }

  /** The time as the vehicle believes it. */
  clockMs(): number {
    const skewMs = Math.round(this.condition.clockSkewSeconds * 1000);
    return this.nowMs() + skewMs + (this.noise?.clockErrorMs ?? 0);
  }

  /** Whether it believes itself locked. */
  get sensedLock(): boolean {
    return this.condition.locked !== this.inverts('report');
  }

  distanceToM({ lat = this.condition.lat, lng = this.condition.lng }: Adjustment): number {
    return distanceM(this.condition, { lat, lng });
  }

  /** A moved vehicle stands still unless it is given a speed, and an unlocked one rode there. */
  adjust(adjustment: Adjustment): void {
    const { condition } = this;
    this.roll();
    condition.fault = adjustment.fault ?? condition.fault;
    if (condition.fault !== 'frozen_fix') condition.frozenFix = null;
    else condition.frozenFix ??= { lat: condition.lat, lng: condition.lng };
    if (adjustment.lat !== undefined || adjustment.lng !== undefined) this.move(adjustment);
    condition.batteryPct = adjustment.batteryPct ?? condition.batteryPct;
    condition.speedKmh = adjustment.speedKmh ?? condition.speedKmh;
    condition.locked = adjustment.locked ?? condition.locked;
    condition.clockSkewSeconds = adjustment.clockSkewSeconds ?? condition.clockSkewSeconds;
    condition.basicReports = adjustment.basicReports ?? condition.basicReports;
    condition.inverted = adjustment.inverted ?? condition.inverted;
    condition.unplugged = adjustment.unplugged ?? condition.unplugged;
    condition.street = adjustment.street ?? condition.street;
    if (!condition.street) this.noise = undefined;
    else if (!this.noise) this.enterStreet(this.id);
    if (condition.speedKmh === 0) this.rolledAheadM = 0;
  }

  /** For a caller that plays the journey itself, and so knows how far the wheels have rolled. */
  arriveAt(
    { lat, lng }: LatLng,
    { speedKmh, rolledM }: { speedKmh: number; rolledM: number },
  ): void {
    const odometerM = this.condition.odometerM + rolledM;
    Object.assign(this.condition, { lat, lng, speedKmh, odometerM });
    this.rolledUntilMs = this.nowMs();
    this.rolledAheadM = 0;
  }

  /** Gives as many reports as a server needs to believe the change. */
  adjustAndReport(adjustment: Adjustment): ReportMessage[] {
    const { fault, locked, street, basicReports } = this.condition;
    const { falseFix, fault: nextFault = fault } = adjustment;
    if (fault === 'silent' && nextFault === 'silent') {
      this.adjust(adjustment);
      return [];
    }
    const movedM = this.distanceToM(adjustment);
    // With no odometer, only its speed can show that it rode.
    const showsSpeed = basicReports && !locked && movedM > MAX_WHEELED_M;
    const reports = showsSpeed ? this.reportNow({ speedKmh: CRUISING_KMH }) : [];
    this.adjust(adjustment);
    const hasRecovered =
      (nextFault !== fault && HIDES_MOVES.includes(fault)) || (street && !this.condition.street);
    const trueCount = movedM > 0 || hasRecovered ? CONFIRMING_FIXES : Number(!falseFix);
    for (let count = 0; count < trueCount; count++) reports.push(...this.reportNow());
    const { towed: towing, crashed: crash, unplugged } = adjustment;
    if (towing || crash || unplugged !== undefined)
      reports.push(...this.reportNow({ signals: { towing, crash, unplugged } }));
    return falseFix ? [...reports, ...this.reportNow({ falseFix })] : reports;
  }

  obey({ id, action }: CommandMessage): ReportMessage['ack'] {
    if (action === 'lock' || action === 'unlock') {
      const locks = (action === 'lock') !== this.inverts('command');
      if (locks && this.condition.speedKmh > MAX_LOCKING_SPEED_KMH)
        return { id, action, result: 'moving' };
      this.condition.locked = locks;
    }
    if (action === 'open_top_case') this.condition.topCaseOpenings += 1;
    return { id, action, result: 'done' };
  }

  /** Makes a routine report, and gives those that get through: in the street, maybe none or many. */
  heartbeat(): ReportMessage[] {
    if (!this.noise?.stalls(this.nowMs())) return this.reportNow();
    this.heldBack.push(this.nextReport({}));
    return [];
  }

  /** Makes a report that gets through, behind any that were held back. */
  reportNow(extras: Extras = {}): ReportMessage[] {
    this.noise?.endStall();
    return [...this.heldBack.splice(0), this.nextReport(extras)];
  }

  private inverts(signal: 'command' | 'report'): boolean {
    return [signal, 'both'].includes(this.condition.inverted);
  }

  private roll(): void {
    const nowMs = this.nowMs();
    const rolledM = (this.condition.speedKmh * Math.max(0, nowMs - this.rolledUntilMs)) / 3600;
    this.rolledUntilMs = nowMs;
    this.condition.odometerM += rolledM;
    this.rolledAheadM += rolledM;
  }

  private move(to: Adjustment): void {
    const { condition } = this;
    if (!condition.locked) {
      const riddenM = this.distanceToM(to);
      const usedPct = (riddenM / 1000 / this.fullRangeKm) * 100;
      condition.batteryPct = Math.max(0, condition.batteryPct - usedPct);
      condition.odometerM += Math.max(0, riddenM - this.rolledAheadM);
    }
    condition.lat = to.lat ?? condition.lat;
    condition.lng = to.lng ?? condition.lng;
    condition.speedKmh = 0;
    this.rolledAheadM = 0;
  }

  private currentFix(): LatLng | null {
    const { lat, lng, fault, frozenFix } = this.condition;
    if (fault === 'no_fix') return null;
    return frozenFix ?? (this.noise ? this.noise.fixOf({ lat, lng }, this.nowMs()) : { lat, lng });
  }

  private nextReport({ falseFix, ...extras }: Extras): ReportMessage {
    this.roll();
    this.noise?.disturbClock();
    this.lastReportAtMs = this.nowMs();
    this.condition.seq += 1;
    const { seq, batteryPct, speedKmh, odometerM, basicReports, unplugged } = this.condition;
    const fix = falseFix ?? this.currentFix();
    const stamp = { sentAt: this.clockMs(), boot: this.boot, seq };
    const report = { ...stamp, ...fix, batteryPct, locked: this.sensedLock, speedKmh, ...extras };
    if (unplugged) report.signals = { ...extras.signals, unplugged };
    if (basicReports) return { lat: 0, lng: 0, ...report };
    // A receiver knows how bad its street is, but not when it has jumped.
    const accuracyM = Math.max(BEST_ACCURACY_M, this.noise?.levels.driftSigmaM ?? 0);
    return fix ? { ...report, odometerM, accuracyM } : { ...report, odometerM };
  }
}

import { followVehicle, type Reading } from '@scooter/core';
import { Counter } from 'prom-client';
import {
  findTimingFault,
  fixOf,
  keptPace,
  timingOf,
  type Answer,
  type Hearer,
  type ReportMessage,
} from '../../../gateways/vehicles';
import type { Platform } from '../../../platform';
import type { Commands } from '../commands';
import type { Registry } from '../registry/registry';
import type { AnswerListener, Report, ReportListener } from '../types';
import type { TrackedVehicle } from '../vehicle';
import { LockGuard } from './lock-guard';
import { PastReports } from './past-reports';
import { ReportSaver } from './report-saver';

function toReport(message: ReportMessage, vehicle: TrackedVehicle, reportedAtMs: number): Report {
  const { accuracyM, odometerM, locked, speedKmh, signals } = message;
  const previous = vehicle.report;
  const timing = timingOf(message, previous?.timing ?? null, reportedAtMs);
  const reading: Reading = {
    at: Math.max(timing.sentAt - timing.skewMs, previous?.reading.at ?? 0),
    fix: fixOf(message),
    accuracyM: accuracyM ?? undefined,
    odometerM: odometerM ?? undefined,
    speedKmh,
    locked,
  };
  const track = followVehicle(previous?.track ?? null, reading);
  const place = track.place ?? vehicle;
  // Rounded down, so that 9.9% is still under a minimum of 10%.
  const batteryPct = Math.floor(message.batteryPct);
  return {
    lat: place.lat,
    lng: place.lng,
    batteryPct,
    locked,
    speedKmh,
    signals,
    reportedAtMs,
    timing,
    reading,
    track,
  };
}

/** Decides which reports count, and passes those on. */
export class Intake implements Hearer {
  readonly listeners: ReportListener[] = [];
  readonly answerListeners: AnswerListener[] = [];
  private readonly past: PastReports;
  private readonly saver: ReportSaver;
  private readonly lockGuard: LockGuard;
  private readonly accepted: Counter;
  private readonly dropped: Counter<'reason'>;

  constructor(
    private readonly platform: Platform,
    private readonly registry: Registry,
    private readonly commands: Commands,
  ) {
    const registers = [platform.metrics];
    this.past = new PastReports(platform);
    this.saver = new ReportSaver(platform);
    this.lockGuard = new LockGuard(platform, commands);
    this.accepted = new Counter({
      name: 'vehicle_reports_total',
      help: 'Reports that were accepted',
      registers,
    });
    this.dropped = new Counter({
      name: 'vehicle_reports_dropped_total',
      help: 'Reports that were dropped, by reason',
      labelNames: ['reason'],
      registers,
    });
  }

  hear(vehicleId: string, message: ReportMessage | null): void {
    if (!message) return this.dropped.inc({ reason: 'malformed' });
    const vehicle = this.find(vehicleId);
    if (vehicle) this.take(vehicle, message, []);
  }

  keep(vehicleId: string, messages: ReportMessage[]): Promise<unknown> | undefined {
    const vehicle = this.find(vehicleId);
    if (!vehicle) return undefined;
    const work: unknown[] = [];
    const late = messages.filter((message) => this.take(vehicle, message, work));
    if (late.length > 0)
      this.start(work, 'keeping late reports', () => this.past.keep(vehicle, late));
    this.start(work, 'saving a lock', () => this.saver.saveLock(vehicle));
    return work.length > 0 ? Promise.all(work) : undefined;
  }

  hearAnswer(vehicleId: string, answer: Answer): void {
    const vehicle = this.registry.get(vehicleId);
    if (!vehicle) return;
    const { jobs } = this.platform;
    for (const listener of this.answerListeners)
      jobs.spawn('hearing an answer', () => void listener(vehicle, answer));
    jobs.spawn('guarding a lock', () => this.lockGuard.takeAnswer(vehicle, answer));
    this.commands.takeAnswer(vehicleId, answer);
  }

  private find(vehicleId: string): TrackedVehicle | undefined {
    const vehicle = this.registry.get(vehicleId);
    if (vehicle && !vehicle.retiredAt) return vehicle;
    this.dropped.inc({ reason: 'unknown_vehicle' });
    return undefined;
  }

  /** Adds what it sets off to `work`. True if the report is of the past, and no repeat of the last. */
  private take(vehicle: TrackedVehicle, message: ReportMessage, work: unknown[]): boolean {
    const nowMs = this.platform.clock.now().getTime();
    const last = vehicle.report?.timing ?? null;
    const fault = findTimingFault(message, last, nowMs);
    if (fault) this.drop(vehicle, message, fault, nowMs);
    else this.accept(vehicle, message, toReport(message, vehicle, nowMs));
    for (const listener of this.listeners)
      this.start(work, 'hearing a report', () => listener(vehicle, message));
    return fault !== null && fault !== 'future' && message.seq !== last?.seq;
  }

  /** As a job, which logs a failure and lets the process stop cleanly, whoever else waits for it. */
  private start(work: unknown[], name: string, task: () => unknown): void {
    this.platform.jobs.spawn(name, () => {
      const result = task();
      if (!(result instanceof Promise)) return undefined;
      work.push(result);
      return result;
    });
  }

  /** An old report may only have been held up, so it takes two at a normal pace to show a slow clock. */
  private drop(
    vehicle: TrackedVehicle,
    message: ReportMessage,
    reason: 'stale' | 'future' | 'reordered',
    nowMs: number,
  ): void {
    this.dropped.inc({ reason });
    if (reason === 'reordered') return;
    const timing = timingOf(message, null, nowMs);
    vehicle.hasWrongClock ||= reason === 'future' || keptPace(timing, vehicle.mistimed);
    vehicle.mistimed = timing;
    this.registry.announce(vehicle, nowMs);
  }

  private accept(vehicle: TrackedVehicle, message: ReportMessage, report: Report): void {
    const previous = vehicle.report;
    this.accepted.inc();
    this.registry.takeReport(vehicle, report);
    this.saver.note(vehicle, report, previous);
    this.commands.takeReport(vehicle.id, message, previous);
    this.platform.jobs.spawn('guarding a lock', () =>
      this.lockGuard.takeReport(vehicle, message, previous),
    );
  }
}

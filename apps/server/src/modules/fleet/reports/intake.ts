import { Counter } from 'prom-client';
import { findTimingFault, ordinalOf, type ReportMessage } from '../../../gateways/vehicles';
import type { Platform } from '../../../platform';
import type { Commands } from '../commands';
import type { Registry } from '../registry/registry';
import type { ReportListener } from '../types';
import type { StampedReport, TrackedVehicle } from '../vehicle';
import { LockGuard } from './lock-guard';
import { ReportSaver } from './report-saver';

function toReport(message: ReportMessage, reportedAtMs: number): StampedReport {
  const { lat, lng, locked, speedKmh, sentAt, boot, seq } = message;
  // Rounded down, so that 9.9% is still under a minimum of 10%.
  const batteryPct = Math.floor(message.batteryPct);
  return {
    lat,
    lng,
    batteryPct,
    locked,
    speedKmh,
    reportedAtMs,
    ordinal: ordinalOf(message),
    sentAt,
    boot,
    seq,
  };
}

/** Decides which reports count, and passes those on. */
export class Intake {
  readonly listeners: ReportListener[] = [];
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

  take(vehicleId: string, message: ReportMessage | null): void {
    if (!message) return this.dropped.inc({ reason: 'malformed' });
    const vehicle = this.registry.get(vehicleId);
    if (!vehicle) return this.dropped.inc({ reason: 'unknown_vehicle' });
    const nowMs = this.platform.clock.now().getTime();
    const fault = findTimingFault(message, vehicle.report, nowMs);
    if (fault) return this.dropped.inc({ reason: fault });
    this.accept(vehicle, message, toReport(message, nowMs));
  }

  private accept(vehicle: TrackedVehicle, message: ReportMessage, report: StampedReport): void {
    const previous = vehicle.report;
    this.accepted.inc();
    this.registry.takeReport(vehicle, report);
    this.saver.note(vehicle, report, previous);
    this.commands.takeReport(vehicle.id, message, previous);
    this.platform.jobs.spawn('guarding a lock', () =>
      this.lockGuard.takeReport(vehicle, message, previous),
    );
    for (const listener of this.listeners)
      this.platform.jobs.spawn('hearing a report', () => void listener(vehicle, report));
  }
}

import { followVehicle, type Reading } from '@scooter/core';
import { Counter } from 'prom-client';
import {
  findTimingFault,
  keptPace,
  timingOf,
  type ReportMessage,
} from '../../../gateways/vehicles';
import type { Platform } from '../../../platform';
import type { Commands } from '../commands';
import type { Registry } from '../registry/registry';
import type { Report, ReportListener } from '../types';
import type { TrackedVehicle } from '../vehicle';
import { LockGuard } from './lock-guard';
import { ReportSaver } from './report-saver';

function toReport(message: ReportMessage, vehicle: TrackedVehicle, reportedAtMs: number): Report {
  const { lat, lng, accuracyM, odometerM, locked, speedKmh } = message;
  const previous = vehicle.report;
  const timing = timingOf(message, previous?.timing ?? null, reportedAtMs);
  const reading: Reading = {
    at: Math.max(timing.sentAt - timing.skewMs, previous?.reading.at ?? 0),
    fix: lat == null || lng == null ? null : { lat, lng },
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
    reportedAtMs,
    timing,
    reading,
    track,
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
    if (!vehicle || vehicle.retiredAt) return this.dropped.inc({ reason: 'unknown_vehicle' });
    const nowMs = this.platform.clock.now().getTime();
    const fault = findTimingFault(message, vehicle.report?.timing ?? null, nowMs);
    if (fault) this.drop(vehicle, message, fault, nowMs);
    else this.accept(vehicle, message, toReport(message, vehicle, nowMs));
    for (const listener of this.listeners)
      this.platform.jobs.spawn('hearing a report', () => void listener(vehicle, message));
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

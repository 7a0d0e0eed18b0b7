import { isSerious, suspectCarrying, type AlarmKind, type Suspicion } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { ALARMS, type ReportMessage } from '../../../gateways/vehicles';
import type { LiveVehicle, Report } from '../types';

/** More than a rider rolls on after staff have ended their trip. */
const JOY_RIDE_M = 200;

type Signal = (typeof ALARMS)[number];

/** What a vehicle's reports showed. Whether there is an innocent reason is judged later. */
export interface Sign {
  what: Signal | 'carried' | 'unlocked' | 'ridden';
  /** It began no earlier than this. */
  sinceMs: number;
  /** When the vehicle showed it. */
  atMs: number;
  from?: LatLng;
}

export const ALARM_BY_SIGN: Record<Sign['what'], AlarmKind> = {
  towing: 'moved_while_locked',
  carried: 'moved_while_locked',
  unlocked: 'unlocked_without_trip',
  ridden: 'unlocked_without_trip',
  unplugged: 'unplugged',
  crash: 'crash',
};

/** Follows one vehicle's reports, and gives each sign once. */
export class Lookout {
  /** The last report that counted. */
  last: Report | null = null;
  private suspicion: Suspicion | null = null;
  /** Since when it has been unlocked with nobody to answer for it, and its report then. */
  private loose: { sinceMs: number; report: Report } | null = null;
  private wasUnplugged = false;
  /** Its last report while unlocked or in hand. */
  private attendedAtMs = -Infinity;

  get seemsCarried(): boolean {
    return this.suspicion !== null && isSerious(this.suspicion);
  }

  look(vehicle: LiveVehicle, message: ReportMessage, nowMs: number): Sign[] {
    const { report } = vehicle;
    const previous = this.last;
    this.last = report;
    // A record that the box stored says nothing of the present, but what it warns of did happen.
    if (!report || report === previous || report.timing.seq !== message.seq)
      return signsOf(message.signals, null, Math.min(message.sentAt, nowMs));

    const known = { ...previous?.signals, unplugged: this.wasUnplugged };
    const signs = signsOf(report.signals, known, report.reading.at);
    this.wasUnplugged = report.signals?.unplugged ?? this.wasUnplugged;
    if (vehicle.handledBy || !report.locked) this.attendedAtMs = report.reading.at;
    if (vehicle.handledBy) {
      this.suspicion = this.loose = null;
      return signs;
    }
    const moved = this.lookForCarrying(report, previous) ?? this.lookForRiding(vehicle, report);
    if (moved) signs.push(moved);
    // This spares the database most unlocks. It judges the rest, since memory may lag a new trip.
    if (!report.locked && previous?.locked !== false && vehicle.state !== 'in_trip')
      signs.push({
        what: 'unlocked',
        sinceMs: (previous ?? report).reading.at,
        // A process dates the first reports that it hears by their arrival, however late that was.
        atMs: Math.min(report.reading.at, message.sentAt),
      });
    return signs;
  }

  private lookForCarrying(report: Report, previous: Report | null): Sign | null {
    this.suspicion = previous && suspectCarrying(this.suspicion, previous.track, report.track);
    // It had left by the time that it was locked, or handed back.
    if (this.suspicion && this.suspicion.seenAt < this.attendedAtMs) this.suspicion = null;
    if (this.suspicion?.missingProofs !== 0) return null;
    const { from, seenAt } = this.suspicion;
    this.suspicion = this.loose = null;
    return { what: 'carried', sinceMs: seenAt, atMs: report.reading.at, from };
  }

  private lookForRiding({ state }: LiveVehicle, report: Report): Sign | null {
    if (report.locked || state === 'in_trip') return (this.loose = null);
    const loose = (this.loose ??= { sinceMs: report.reportedAtMs, report });
    const { at, distanceM, riddenAt } = report.track;
    // Reports that were held up tell of the trip before.
    if (at <= loose.sinceMs) loose.report = report;
    const riddenM = distanceM - loose.report.track.distanceM;
    if (riddenM <= JOY_RIDE_M || (riddenAt ?? 0) < loose.sinceMs) return null;
    this.loose = null;
    return { what: 'ridden', sinceMs: loose.sinceMs, atMs: at, from: loose.report };
  }
}

function signsOf(
  signals: Report['signals'],
  known: Report['signals'] | null,
  atMs: number,
): Sign[] {
  if (!signals) return [];
  return ALARMS.filter((what) => signals[what] && !known?.[what]).map((what) => ({
    what,
    sinceMs: atMs,
    atMs,
  }));
}

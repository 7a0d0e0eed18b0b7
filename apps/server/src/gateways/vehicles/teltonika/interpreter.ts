import type { BoxProfileData } from '@scooter/core/api';
import type { KnownVehicle } from '../channel';
import { MAX_SPEED_KMH, SIGNALS, type ReportMessage, type Signals } from '../protocol';
import { findTimingFault, keptPace, timingOf, type Timing } from '../timing';
import type { BoxRecord } from './records';

/** The box's own ids, which mean the same on any vehicle. */
const BOX_IDS = { gnss: 69, hdop: 182, towing: 246, crash: 247, unplugged: 252 };
const GNSS_FIX = 1;
/** The id gives HDOP in tenths, and each whole one is worth about 5 m. */
const METRES_PER_HDOP_TENTH = 0.5;
/** A receiver that stands still can show this much. */
const RECEIVER_NOISE_KMH = 3;
/** Room in a `seq` for records of the same millisecond. */
const SEQS_PER_MS = 100;
/** Keeps the `seq` of an absurd time a safe integer. */
const LATEST_MS = Date.UTC(3000, 0);

/** A record this close to our time was made just now, by a clock that is right. */
const ON_TIME_MS = 2000;

type Read = (id: number | null) => number | undefined;

/**
 * Turns one box's records into reports. Records have no counter, so their time orders them, and
 * one may leave out any value, which then stands as it last was.
 */
export class Interpreter {
  private readonly boot: number;
  /** Changed in place: a new object for each record of each box would soon fill the old heap. */
  private readonly latest: Pick<ReportMessage, 'sentAt' | 'seq' | 'locked' | 'batteryPct'>;
  /** Of the records of that millisecond, in their order. */
  private readonly checksums: number[] = [];
  private signals: Signals = {};
  /** Of the last record, if that seemed older than the latest. */
  private behind: Timing | null = null;

  constructor(imei: string, { report, batteryPct }: KnownVehicle) {
    this.boot = Number(imei);
    // A box that never shows its lock cannot pass the check, so this guess reaches no rider.
    this.latest = { sentAt: -1, seq: 0, locked: report?.locked ?? true, batteryPct };
  }

  read(record: BoxRecord, profile: BoxProfileData, nowMs: number): ReportMessage {
    const read: Read = (id) => {
      const value = id === null ? undefined : record.io.get(id);
      return typeof value === 'number' ? value : undefined;
    };
    const sentAt = Math.min(record.atMs, LATEST_MS);
    const lock = read(profile.lock.id);
    const hasFix = isFix(record, read(BOX_IDS.gnss));
    const hdop = read(BOX_IDS.hdop);
    const signals = readSignals(read, profile);
    if (!areSame(signals, this.signals)) this.signals = signals;
    const report: ReportMessage = {
      sentAt,
      boot: this.boot,
      seq: sentAt * SEQS_PER_MS,
      lat: hasFix ? record.lat : undefined,
      lng: hasFix ? record.lng : undefined,
      accuracyM: hasFix && hdop ? hdop * METRES_PER_HDOP_TENTH : undefined,
      odometerM: read(profile.ids.odometerM),
      batteryPct: upTo(100, read(profile.ids.batteryPct)) ?? this.latest.batteryPct,
      locked:
        lock === undefined ? this.latest.locked : Math.sign(lock) === profile.lock.lockedValue,
      speedKmh: upTo(MAX_SPEED_KMH, read(profile.ids.speedKmh)) ?? receiverSpeedKmh(record),
      signals: this.signals,
    };
    this.putInOrder(report, record.checksum, nowMs);
    return report;
  }

  /** Within a millisecond, a record that says something else is the later one. */
  private putInOrder(report: ReportMessage, checksum: number, nowMs: number): void {
    const { latest, checksums } = this;
    if (report.sentAt === latest.sentAt) {
      const index = checksums.indexOf(checksum);
      if (index >= 0) report.seq = latest.seq - (checksums.length - 1 - index);
      if (index >= 0 || checksums.length === SEQS_PER_MS) return;
      checksums.push(checksum);
    } else {
      if (findTimingFault(report, null, nowMs) === 'future') return;
      if (report.sentAt < latest.sentAt && !this.showsClockSetBack(report, nowMs)) return;
      checksums[0] = checksum;
      checksums.length = 1;
    }
    latest.seq = report.seq = Math.max(report.seq, latest.seq + 1);
    latest.sentAt = report.sentAt;
    latest.locked = report.locked;
    latest.batteryPct = report.batteryPct;
    this.behind = null;
  }

  /** Stored records come in a rush, and never put a fast clock right. */
  private showsClockSetBack(report: ReportMessage, nowMs: number): boolean {
    const { behind, latest } = this;
    const timing = timingOf(report, null, nowMs);
    this.behind = timing;
    if (findTimingFault(report, null, nowMs)) return false;
    const wasFast = latest.sentAt - nowMs > ON_TIME_MS && Math.abs(timing.offsetMs) <= ON_TIME_MS;
    return wasFast || keptPace(timing, behind);
  }
}

const areSame = (a: Signals, b: Signals): boolean => SIGNALS.every((name) => a[name] === b[name]);

/** Without a fix, a box repeats its last good position. */
const isFix = ({ satellites, lat, lng }: BoxRecord, gnss = GNSS_FIX): boolean =>
  satellites > 0 &&
  gnss === GNSS_FIX &&
  (lat !== 0 || lng !== 0) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180;

/** A value that the box could not read comes with every bit set. */
const upTo = (max: number, value: number | undefined): number | undefined =>
  value !== undefined && value <= max ? value : undefined;

const receiverSpeedKmh = ({ speedKmh }: BoxRecord): number =>
  speedKmh <= RECEIVER_NOISE_KMH ? 0 : Math.min(speedKmh, MAX_SPEED_KMH);

function readSignals(read: Read, { ids }: BoxProfileData): Signals {
  const flag = (id: number | null): boolean | undefined => {
    const value = read(id);
    return value === undefined ? undefined : value !== 0;
  };
  return {
    towing: flag(BOX_IDS.towing),
    crash: flag(BOX_IDS.crash),
    unplugged: flag(BOX_IDS.unplugged),
    topCaseOpen: flag(ids.topCaseOpen),
    helmetPresent: flag(ids.helmetPresent),
  };
}

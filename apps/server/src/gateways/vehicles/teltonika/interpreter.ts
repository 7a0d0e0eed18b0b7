import { isDeepStrictEqual } from 'node:util';
import type { BoxProfileData } from '@scooter/core/api';
import type { KnownVehicle } from '../channel';
import { MAX_SPEED_KMH, type ReportMessage, type Signals } from '../protocol';
import { findTimingFault } from '../timing';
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

type Read = (id: number | null) => number | undefined;

/**
 * Turns one box's records into reports. Records have no counter, so their time orders them, and
 * one may leave out any value, which then stands as it last was.
 */
export class Interpreter {
  private readonly boot: number;
  /** The reports of the latest millisecond so far. */
  private newest: ReportMessage[] = [];

  constructor(imei: string) {
    this.boot = Number(imei);
  }

  read(
    record: BoxRecord,
    vehicle: KnownVehicle,
    profile: BoxProfileData,
    nowMs: number,
  ): ReportMessage {
    const read: Read = (id) => {
      const value = id === null ? undefined : record.io.get(id);
      return typeof value === 'number' ? value : undefined;
    };
    const last = this.newest.at(-1);
    const sentAt = Math.min(record.atMs, LATEST_MS);
    const lock = read(profile.lock.id);
    const hasFix = isFix(record, read(BOX_IDS.gnss));
    const hdop = read(BOX_IDS.hdop);
    const report: ReportMessage = {
      sentAt,
      boot: this.boot,
      seq: sentAt * SEQS_PER_MS,
      lat: hasFix ? record.lat : undefined,
      lng: hasFix ? record.lng : undefined,
      accuracyM: hasFix && hdop ? hdop * METRES_PER_HDOP_TENTH : undefined,
      odometerM: read(profile.ids.odometerM),
      batteryPct: upTo(100, read(profile.ids.batteryPct)) ?? last?.batteryPct ?? vehicle.batteryPct,
      // A box that never shows its lock cannot pass the check, so this guess reaches no rider.
      locked:
        lock === undefined
          ? (last?.locked ?? vehicle.report?.locked ?? true)
          : Math.sign(lock) === profile.lock.lockedValue,
      speedKmh: upTo(MAX_SPEED_KMH, read(profile.ids.speedKmh)) ?? receiverSpeedKmh(record),
      signals: readSignals(read, profile),
    };
    if (sentAt === last?.sentAt) return this.amongNewest(report);
    if (sentAt > (last?.sentAt ?? -1) && findTimingFault(report, null, nowMs) !== 'future')
      this.newest = [report];
    return report;
  }

  /** Within a millisecond, a record that says something else is the later one, and any other a repeat. */
  private amongNewest(report: ReportMessage): ReportMessage {
    const repeated = this.newest.find((other) =>
      isDeepStrictEqual(other, { ...report, seq: other.seq }),
    );
    if (repeated || this.newest.length === SEQS_PER_MS) return repeated ?? report;
    report.seq += this.newest.length;
    this.newest.push(report);
    return report;
  }
}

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

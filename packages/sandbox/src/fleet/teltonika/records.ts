import type { LatLng } from '@scooter/core/api';
import type { ReportMessage } from '@scooter/server/vehicles';
import type { Wiring } from './makes';
import { encodeRecord, type IoValue } from './wire';

const ID = {
  odometerM: 16,
  gnss: 69,
  boxBatteryPct: 113,
  hdopTenths: 182,
  towing: 246,
  crash: 247,
  unplugged: 252,
  batteryPct: 824,
  odometerKm: 833,
  wheelKmh: 835,
} as const;
const ALARMS = ['crash', 'towing', 'unplugged'] as const;
const GNSS = { fix: 1, searching: 2 };
const SATELLITES = 11;
const M_PER_HDOP = 5;
/** Low, so that a server which takes it for the vehicle's shows it. */
const BOX_BATTERY_PCT = 7;
const TOP_CASE_OPEN_MS = 20_000;
/** A clock that went back further was set back, and has not merely stood still. */
const MAX_STAMP_LEAD_MS = 1000;

const byte = (id: number, value: number | boolean): IoValue => ({ id, bytes: 1, value: +value });

function measure(id: number, bytes: IoValue['bytes'], value?: number): IoValue[] {
  return value === undefined ? [] : [{ id, bytes, value: Math.floor(value) }];
}

/** Turns what a vehicle knows of itself into the records that its box would make. */
export class Recorder {
  /** The lock as last recorded. */
  locked: boolean | undefined;
  private lastFix: LatLng = { lat: 0, lng: 0 };
  private stampMs = 0;
  private topCaseShutsAtMs = 0;

  constructor(private readonly wiring: Wiring) {}

  record(report: ReportMessage): Buffer {
    const { lat, lng, sentAt, signals = {} } = report;
    const fix = lat && lng ? { lat, lng } : undefined;
    const alarm = ALARMS.find((name) => signals[name]);
    const lockEvent = this.locked === !report.locked ? this.wiring.lock.id : 0;
    const speedKmh = Math.ceil(report.speedKmh);
    this.lastFix = fix ?? this.lastFix;
    this.locked = report.locked;
    if (report.ack?.action === 'open_top_case') this.topCaseShutsAtMs = sentAt + TOP_CASE_OPEN_MS;
    // Records of one instant are stamped a millisecond apart.
    const standsStill = sentAt <= this.stampMs && this.stampMs - sentAt < MAX_STAMP_LEAD_MS;
    this.stampMs = standsStill ? this.stampMs + 1 : sentAt;
    return encodeRecord({
      atMs: this.stampMs,
      ...this.lastFix,
      satellites: fix ? SATELLITES : 0,
      speedKmh: fix ? speedKmh : 0,
      eventId: alarm ? ID[alarm] : lockEvent,
      values: [
        byte(ID.gnss, fix ? GNSS.fix : GNSS.searching),
        byte(ID.boxBatteryPct, BOX_BATTERY_PCT),
        byte(ID.towing, signals.towing ?? false),
        byte(ID.unplugged, signals.unplugged ?? false),
        ...(signals.crash ? [byte(ID.crash, true)] : []),
        ...measure(ID.hdopTenths, 2, report.accuracyM && (10 * report.accuracyM) / M_PER_HDOP),
        ...measure(ID.odometerM, 4, report.odometerM),
        // Unplugged, it hears nothing of the vehicle.
        ...(signals.unplugged ? [] : this.vehicleValues({ ...report, speedKmh })),
      ],
    });
  }

  private vehicleValues({ locked, batteryPct, speedKmh, odometerM }: ReportMessage): IoValue[] {
    const { lock, topCaseId } = this.wiring;
    return [
      byte(lock.id, locked ? lock.whenLocked : 1 - lock.whenLocked),
      byte(topCaseId, this.stampMs < this.topCaseShutsAtMs),
      byte(ID.batteryPct, Math.floor(batteryPct)),
      byte(ID.wheelKmh, speedKmh),
      ...measure(ID.odometerKm, 4, odometerM && odometerM / 1000),
    ];
  }
}

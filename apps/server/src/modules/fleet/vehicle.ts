import type { VehicleState, VehicleType } from '@scooter/core';
import type { Vehicle } from '@scooter/core/api';
import type { Stamp } from '../../gateways/vehicles';
import { MINUTE_MS } from '../../platform';
import type { Linked } from './recency-list';
import type { vehicles } from './tables';
import type { LiveVehicle, MapRules, Report } from './types';

const HELMET_COUNTS: Record<VehicleType, number> = { scooter: 2, bike: 0 };

export type StoredVehicle = typeof vehicles.$inferSelect;
export type StampedReport = Report & Stamp;

export class TrackedVehicle implements LiveVehicle, Linked<TrackedVehicle> {
  older: TrackedVehicle | null = null;
  newer: TrackedVehicle | null = null;
  /** When the report that this process last queued for the database had arrived. */
  savedAtMs: number;
  isUnsaved = false;

  constructor(
    readonly cityId: string,
    readonly indexInCity: number,
    public stored: StoredVehicle,
    public report: StampedReport | null,
  ) {
    this.savedAtMs = report?.reportedAtMs ?? 0;
  }

  get id(): string {
    return this.stored.id;
  }
  get publicId(): string {
    return this.stored.publicId;
  }
  get type(): VehicleType {
    return this.stored.type;
  }
  get plate(): string {
    return this.stored.plate;
  }
  get state(): VehicleState {
    return this.stored.state;
  }
  get fullRangeKm(): number {
    return this.stored.fullRangeKm;
  }
  get lat(): number {
    return this.report?.lat ?? this.stored.placedLat;
  }
  get lng(): number {
    return this.report?.lng ?? this.stored.placedLng;
  }
  get batteryPct(): number {
    return this.report?.batteryPct ?? this.stored.placedBatteryPct;
  }
}

const silentFromMs = (report: Report, rules: MapRules): number =>
  report.reportedAtMs + rules.settings.silentMinutes * MINUTE_MS;

export const isSilent = ({ report }: LiveVehicle, rules: MapRules, nowMs: number): boolean =>
  !report || nowMs >= silentFromMs(report, rules);

export const isLowOnBattery = (vehicle: LiveVehicle, rules: MapRules): boolean =>
  vehicle.batteryPct < rules.settings.minBatteryPct;

export const isRentable = (vehicle: LiveVehicle, rules: MapRules, nowMs: number): boolean =>
  vehicle.state === 'available' &&
  vehicle.report?.locked === true &&
  rules.tariffs[vehicle.type] !== undefined &&
  !isLowOnBattery(vehicle, rules) &&
  !isSilent(vehicle, rules, nowMs);

/** The vehicle as riders see it. */
export function describeVehicle(vehicle: LiveVehicle): Vehicle {
  const { id, cityId, type, plate, lat, lng, batteryPct, state } = vehicle;
  const rangeKm = Math.round((vehicle.fullRangeKm * batteryPct) / 10) / 10;
  return {
    id,
    cityId,
    type,
    plate,
    lat,
    lng,
    batteryPct,
    rangeKm,
    state,
    helmetCount: HELMET_COUNTS[type],
  };
}

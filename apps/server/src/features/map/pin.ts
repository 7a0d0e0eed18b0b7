import type { VehicleType } from '@scooter/core';
import { describeVehicle, type Linked, type LiveVehicle } from '../fleet';
import { distanceSquared, type Point, toPoint } from './point-tree';

/** A parked vehicle's GPS wanders by about this much, which is not worth a rider's data. */
const NOTICEABLE_MOVE_M = 5;
const EARTH_RADIUS_M = 6_371_000;
const NOTICEABLE_MOVE_SQUARED = (NOTICEABLE_MOVE_M / EARTH_RADIUS_M) ** 2;

/** A vehicle as the map last took it. */
export class Pin implements Point, Linked<Pin> {
  x = NaN;
  y = NaN;
  z = NaN;
  isShown = false;
  type: VehicleType;
  /** When riders' maps last had to change for it. */
  stamp = 0;
  older: Pin | null = null;
  newer: Pin | null = null;

  private lat = NaN;
  private lng = NaN;
  private batteryPct = NaN;
  private fullRangeKm = NaN;
  private stampedAt: Point | null = null;
  private cachedJson: string | null = null;

  constructor(readonly vehicle: LiveVehicle) {
    this.type = vehicle.type;
  }

  get json(): string {
    return (this.cachedJson ??= JSON.stringify(describeVehicle(this.vehicle)));
  }

  /** True if the pin belongs somewhere else in the index. */
  isMisplaced(): boolean {
    const { lat, lng, type } = this.vehicle;
    return lat !== this.lat || lng !== this.lng || type !== this.type;
  }

  /** Copies the vehicle's present look, and says whether a rider would notice the difference. */
  follow(): boolean {
    const { lat, lng, type, batteryPct, fullRangeKm } = this.vehicle;
    const looksDifferent =
      type !== this.type || batteryPct !== this.batteryPct || fullRangeKm !== this.fullRangeKm;
    if (!looksDifferent && !this.isMisplaced()) return false;
    const point = toPoint(lat, lng);
    ({ x: this.x, y: this.y, z: this.z } = point);
    this.lat = lat;
    this.lng = lng;
    this.type = type;
    this.batteryPct = batteryPct;
    this.fullRangeKm = fullRangeKm;
    this.cachedJson = null;
    const isNoticeable =
      looksDifferent ||
      !this.stampedAt ||
      distanceSquared(point, this.stampedAt) > NOTICEABLE_MOVE_SQUARED;
    if (isNoticeable) this.stampedAt = point;
    return isNoticeable;
  }
}

import type { VehicleType } from '@scooter/core';
import type { Linked, LiveVehicle } from '../fleet';
import { lengthSquared, type Placed, type Point, type PointTree, toPoint } from './point-tree';

/** A parked vehicle's GPS wanders by about this much, which is not worth a rider's data. */
const NOTICEABLE_MOVE_M = 5;
const EARTH_RADIUS_M = 6_371_000;

const areApart = (a: Point, b: Point): boolean =>
  lengthSquared(a[0] - b[0], a[1] - b[1], a[2] - b[2]) > (NOTICEABLE_MOVE_M / EARTH_RADIUS_M) ** 2;

export type Trees = Record<VehicleType, PointTree<Pin>>;

/** A vehicle as the map last took it. */
export class Pin implements Placed<Pin>, Linked<Pin> {
  leaf: PointTree<Pin> | null = null;
  slot = 0;
  /** When riders' maps last had to change for it. */
  stamp = 0;
  older: Pin | null = null;
  newer: Pin | null = null;

  private type: VehicleType;
  private batteryPct = 0;
  private fullRangeKm = 0;
  private noticedAt: Point | null = null;

  constructor(readonly vehicle: LiveVehicle) {
    this.type = vehicle.type;
  }

  get index(): number {
    return this.vehicle.indexInCity;
  }

  get isShown(): boolean {
    return this.leaf !== null;
  }

  /** Shows the vehicle as it now is, and says whether a rider would notice the difference. */
  show(trees: Trees): boolean {
    const { lat, lng, type, batteryPct, fullRangeKm } = this.vehicle;
    if (type !== this.type) this.hide(trees);
    const point = toPoint(lat, lng);
    const isNoticeable =
      !this.noticedAt ||
      areApart(point, this.noticedAt) ||
      batteryPct !== this.batteryPct ||
      fullRangeKm !== this.fullRangeKm;
    trees[type].put(this, point);
    this.type = type;
    this.batteryPct = batteryPct;
    this.fullRangeKm = fullRangeKm;
    if (isNoticeable) this.noticedAt = point;
    return isNoticeable;
  }

  /** Says whether it was shown. */
  hide(trees: Trees): boolean {
    const wasShown = this.isShown;
    trees[this.type].remove(this);
    this.noticedAt = null;
    return wasShown;
  }
}

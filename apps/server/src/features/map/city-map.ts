import type { VehicleType } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { type LiveVehicle, RecencyList } from '../fleet';
import { findNearest } from './nearest';
import { Pin } from './pin';
import { PointTree } from './point-tree';
import type { Timeline } from './timeline';

/** What riders see of one city, indexed by place and by when it last changed. */
export class CityMap {
  private readonly pins = new Map<LiveVehicle, Pin>();
  private readonly trees: Record<VehicleType, PointTree<Pin>> = {
    scooter: new PointTree(),
    bike: new PointTree(),
  };
  private readonly changed = new RecencyList<Pin>();

  constructor(private readonly timeline: Timeline) {}

  put(vehicle: LiveVehicle, isShown: boolean): void {
    const pin = this.pins.get(vehicle) ?? this.addPin(vehicle);
    const wasShown = pin.isShown;
    const staysPut = wasShown && isShown && !pin.isMisplaced();
    if (wasShown && !staysPut) this.trees[pin.type].remove(pin);
    const looksDifferent = isShown && pin.follow();
    if (isShown && !staysPut) this.trees[pin.type].add(pin);
    pin.isShown = isShown;
    // A new pin is stamped even if hidden: a cursor from before this process began may still show it.
    if (looksDifferent || isShown !== wasShown || pin.stamp === 0) {
      pin.stamp = this.timeline.nextStamp();
      this.changed.touch(pin);
    }
  }

  nearest(from: LatLng, limit: number, type: VehicleType | undefined): Pin[] {
    return findNearest(type ? [this.trees[type]] : Object.values(this.trees), from, limit);
  }

  shown(type?: VehicleType): Pin[] {
    return [...this.pins.values()].filter((pin) => pin.isShown && (!type || pin.type === type));
  }

  /** Those that have left the map too. */
  changedSince(stamp: number): Pin[] {
    const pins: Pin[] = [];
    for (let pin = this.changed.newest; pin && pin.stamp > stamp; pin = pin.older) pins.push(pin);
    return pins;
  }

  private addPin(vehicle: LiveVehicle): Pin {
    const pin = new Pin(vehicle);
    this.pins.set(vehicle, pin);
    return pin;
  }
}

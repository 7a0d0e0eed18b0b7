import type { VehicleType } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { describeVehicle, type LiveVehicle, RecencyList } from '../fleet';
import { JsonShelf } from './json-shelf';
import { findNearest } from './nearest';
import { Pin, type Trees } from './pin';
import { PointTree } from './point-tree';
import type { Timeline } from './timeline';

/** What riders see of one city, indexed by place and by when it last changed. */
export class CityMap {
  /** By the vehicle's `indexInCity`. */
  private readonly pins: Pin[] = [];
  private readonly trees: Trees = { scooter: new PointTree(), bike: new PointTree() };
  private readonly changed = new RecencyList<Pin>();
  private readonly json = new JsonShelf((index) =>
    describeVehicle((this.pins[index] as Pin).vehicle),
  );

  constructor(private readonly timeline: Timeline) {}

  put(vehicle: LiveVehicle, isShown: boolean): void {
    const pin = (this.pins[vehicle.indexInCity] ??= new Pin(vehicle));
    this.json.forget(pin.index);
    const isNoticeable = isShown ? pin.show(this.trees) : pin.hide(this.trees);
    // A new pin is stamped even if hidden: a cursor from before this process began may still show it.
    if (isNoticeable || pin.stamp === 0) {
      pin.stamp = this.timeline.nextStamp();
      this.changed.touch(pin);
    }
  }

  nearestAsJson(from: LatLng, limit: number, type: VehicleType | undefined): Buffer {
    const trees = type ? [this.trees[type]] : [this.trees.scooter, this.trees.bike];
    return this.json.join('{"items":[', findNearest(trees, from, limit), ']}');
  }

  readonly jsonIfShown = (pin: Pin): string | null =>
    pin.isShown ? this.json.text(pin.index) : null;

  shown(type?: VehicleType): Pin[] {
    return this.pins.filter((pin) => pin.isShown && (!type || pin.vehicle.type === type));
  }

  /** Those that have left the map too. */
  changedSince(stamp: number): Pin[] {
    const pins: Pin[] = [];
    for (let pin = this.changed.newest; pin && pin.stamp > stamp; pin = pin.older) pins.push(pin);
    return pins;
  }
}

import { distanceM, type VehicleType } from '@scooter/core';
import type { LatLng, Vehicle } from '@scooter/core/api';
import { RecencyList, type Linked } from '../recency-list';
import type { LiveVehicle } from '../types';
import { describeVehicle } from '../vehicle';
import { PlaceIndex, type Entry } from './place-index';
import type { Timeline } from './timeline';

/** A parked vehicle's GPS wanders by about this much, which is not worth a rider's data. */
const NOTICEABLE_MOVE_M = 5;

export interface Pin extends Linked<Pin> {
  vehicle: LiveVehicle;
  /** When riders' maps last had to change for it. */
  stamp: number;
  /** The vehicle as they then got it. Null while it is off the map. */
  shown: { as: Vehicle; entry: Entry<Pin> } | null;
  json: string | null;
}

const looksTheSame = (a: Vehicle, b: Vehicle): boolean =>
  a.type === b.type &&
  a.plate === b.plate &&
  a.batteryPct === b.batteryPct &&
  a.rangeKm === b.rangeKm &&
  distanceM(a, b) <= NOTICEABLE_MOVE_M;

export const jsonIfShown = (pin: Pin): string | null =>
  pin.shown && (pin.json ??= JSON.stringify(describeVehicle(pin.vehicle)));

/** What riders see of one city, indexed by place and by when it last changed. */
export class CityMap {
  private readonly pins = new Map<LiveVehicle, Pin>();
  private readonly places = new PlaceIndex<Pin>(NOTICEABLE_MOVE_M);
  private readonly changed = new RecencyList<Pin>();

  constructor(private readonly timeline: Timeline) {}

  put(vehicle: LiveVehicle, isShown: boolean): void {
    let pin = this.pins.get(vehicle);
    if (!pin) {
      pin = { vehicle, stamp: 0, shown: null, json: null, older: null, newer: null };
      this.pins.set(vehicle, pin);
    }
    const as = isShown ? describeVehicle(vehicle) : null;
    pin.json = null;

    const isUnchanged = as && pin.shown ? looksTheSame(as, pin.shown.as) : !as && !pin.shown;
    // A new pin is stamped even if hidden: another process may have shown it a moment ago.
    if (pin.shown) Object.assign(pin.shown.entry, { lat: vehicle.lat, lng: vehicle.lng });
    if (isUnchanged && pin.stamp > 0) return;
    if (pin.shown) this.places.remove(pin.shown.entry);
    pin.shown = as && { as, entry: this.places.add(pin, as) };
    pin.stamp = this.timeline.nextStamp();
    this.changed.touch(pin);
  }

  nearest(from: LatLng, limit: number, type?: VehicleType): Pin[] {
    return this.places.nearest(from, limit, (pin) => !type || pin.vehicle.type === type);
  }

  shown(type?: VehicleType): Pin[] {
    return [...this.pins.values()].filter(
      (pin) => pin.shown && (!type || pin.vehicle.type === type),
    );
  }

  /** Those that have left the map too. */
  changedSince(stamp: number): Pin[] {
    const pins: Pin[] = [];
    for (let pin = this.changed.newest; pin && pin.stamp > stamp; pin = pin.older) pins.push(pin);
    return pins;
  }
}

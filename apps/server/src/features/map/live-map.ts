import { type Fleet, isRentable } from '../fleet';
import { CityMap } from './city-map';
import { Timeline } from './timeline';

/** Every city's map, following the fleet. */
export class LiveMap {
  readonly timeline = new Timeline();
  private readonly cityMaps = new Map<string, CityMap>();

  constructor(private readonly fleet: Fleet) {
    fleet.onChange((vehicle, rules, nowMs) => {
      this.cityMap(vehicle.cityId).put(vehicle, isRentable(vehicle, rules, nowMs));
    });
  }

  /** As of this moment: a vehicle leaves at its deadline, without waiting for a job. */
  of(cityId: string): CityMap {
    this.fleet.refresh(cityId);
    return this.cityMap(cityId);
  }

  private cityMap(cityId: string): CityMap {
    let cityMap = this.cityMaps.get(cityId);
    if (!cityMap) this.cityMaps.set(cityId, (cityMap = new CityMap(this.timeline)));
    return cityMap;
  }
}

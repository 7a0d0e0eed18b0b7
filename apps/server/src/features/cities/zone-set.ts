import { createParkingIndex, type ParkingIndex } from '@scooter/core';
import type { Zones } from '@scooter/core/api';

export const NO_ZONES: Zones = {
  zonePolygon: { type: 'MultiPolygon', coordinates: [] },
  noParkingPolygons: [],
};

/** One version of a city's zones. Each costly form of them is made once, when first needed. */
export class ZoneSet {
  private parsed?: Zones;
  private index?: ParkingIndex;

  constructor(readonly json: string) {}

  get zones(): Zones {
    return (this.parsed ??= JSON.parse(this.json) as Zones);
  }

  get parking(): ParkingIndex {
    return (this.index ??= createParkingIndex(this.zones));
  }
}

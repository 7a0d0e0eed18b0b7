import type { ParkingIndex } from '@scooter/core';
import type { CityWithSettings, RequestOf, Zones } from '@scooter/core/api';

export type CityForm = RequestOf<'POST /ops/cities'>['body'];
export type CityChanges = Partial<Omit<CityForm, 'currency'>>;

export interface NewCity extends CityForm {
  zones?: Zones;
  /** Names the data that the city is loaded from. A second city with the same source is refused. */
  source?: string;
}

/** Reads come from memory, and follow every process's writes. An unknown id is a 404, except to `get`. */
export interface Cities {
  get(id: string): CityWithSettings | undefined;
  require(id: string): CityWithSettings;
  /** In the order in which they opened. */
  all(): CityWithSettings[];
  findBySource(source: string): CityWithSettings | undefined;
  parking(id: string): ParkingIndex;
  zones(id: string): Zones;
  zonesJson(id: string): string;
  create(city: NewCity): Promise<CityWithSettings>;
  update(id: string, changes: CityChanges): Promise<CityWithSettings>;
  /** False, with nothing saved, when the zones are no longer at `fromVersion`. */
  replaceZones(id: string, fromVersion: number, zonesJson: string): Promise<boolean>;
}

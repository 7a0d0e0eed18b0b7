import type { CityWithSettings, LatLng } from '@scooter/core/api';

/** Where a member of the crew is working. */
export interface CrewPlace {
  city: CityWithSettings;
  /** Null if the phone does not know, or is far from the city. */
  phone: LatLng | null;
  chooseCity: (cityId: string) => void;
}

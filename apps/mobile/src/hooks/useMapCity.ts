import { distanceM } from '@scooter/core';
import type { City, LatLng } from '@scooter/core/api';
import { useEffect } from 'react';
import { useCities } from './useCities';
import { useCity } from './useCity';

/** A rider further than this from a city's centre is not in that city. */
const CITY_RADIUS_M = 30_000;

export function isInCity(position: LatLng, city: City): boolean {
  return distanceM(position, city.centre) <= CITY_RADIUS_M;
}

/** The city that the rider stands in. */
export function useCityAt(position: LatLng | null): City | undefined {
  const { data: cities } = useCities();
  if (!position) return undefined;
  return cities
    ?.filter((city) => isInCity(position, city))
    .sort((a, b) => distanceM(position, a.centre) - distanceM(position, b.centre))[0];
}

/** The city on the map. Until the rider picks one, the one that they stand in is picked for them. */
export function useMapCity(position: LatLng | null): City | undefined {
  const { city, hasChosen, choose } = useCity();
  const hereId = useCityAt(position)?.id;

  useEffect(() => {
    if (!hasChosen && hereId) choose(hereId);
  }, [hasChosen, hereId, choose]);

  return city;
}

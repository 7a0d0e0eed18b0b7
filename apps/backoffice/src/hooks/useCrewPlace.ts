import { distanceM } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { useEffect, useState } from 'react';
import type { CrewPlace } from '../types/crew';
import { useWorkspace } from './useContexts';

const CITY_REACH_M = 50_000;
/** A desk or a phone indoors may place itself only by its network. */
const MAX_ERROR_M = 150;

function usePhonePosition(): LatLng | null {
  const [position, setPosition] = useState<LatLng | null>(null);
  useEffect(() => {
    const watch = navigator.geolocation.watchPosition(
      ({ coords: { latitude: lat, longitude: lng, accuracy } }) =>
        setPosition(accuracy <= MAX_ERROR_M ? { lat, lng } : null),
      () => setPosition(null),
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watch);
  }, []);
  return position;
}

/** The city is the one that the phone is in, unless they choose another. Null while there is none. */
export function useCrewPlace(): CrewPlace | null {
  const workspace = useWorkspace();
  const position = usePhonePosition();
  const [hasChosen, setChosen] = useState(false);
  const awayM = ({ centre }: { centre: LatLng }): number =>
    position ? distanceM(position, centre) : Infinity;
  const [nearest] = workspace.cities
    .filter((city) => awayM(city) <= CITY_REACH_M)
    .sort((a, b) => awayM(a) - awayM(b));
  const city = hasChosen ? workspace.city : (nearest ?? workspace.city);
  if (!city) return null;
  return {
    city,
    phone: awayM(city) <= CITY_REACH_M ? position : null,
    chooseCity(cityId) {
      setChosen(true);
      workspace.chooseCity(cityId);
    },
  };
}

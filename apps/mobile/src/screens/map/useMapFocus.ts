import type { City, LatLng } from '@scooter/core/api';
import { useState } from 'react';
import { CITY_ZOOM, NEARBY_ZOOM } from '../../components/map/camera';
import { isInCity } from '../../hooks/useMapCity';
import type { MapFocus } from '../../types/map';

/** Looks at the rider if they are in the city, and else at its centre, until told to look elsewhere. */
export function useMapFocus(
  city: City,
  position: LatLng | null,
): [MapFocus, (focus: MapFocus) => void] {
  const rider = position && isInCity(position, city) ? position : null;
  const subject = rider ? 'rider' : 'centre';
  const home = rider
    ? { centre: rider, zoom: NEARBY_ZOOM }
    : { centre: city.centre, zoom: CITY_ZOOM };

  const [view, setView] = useState<{ subject: string; focus: MapFocus }>({ subject, focus: home });
  if (view.subject !== subject) setView({ subject, focus: home });
  return [view.focus, (focus) => setView({ subject, focus })];
}

import type { LatLng } from '@scooter/core/api';
import { phone, replace, type Frame } from './state';

const ACCURACY_M = 5;

function toFix({ lat, lng }: LatLng): GeolocationPosition {
  const coords = {
    latitude: lat,
    longitude: lng,
    accuracy: ACCURACY_M,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  };
  return { coords, timestamp: Date.now() } as GeolocationPosition;
}

export function fitGps(frame: Frame): void {
  const watches: (() => void)[] = [];

  const watchPosition = (onFix: PositionCallback): number => {
    const report = (position?: LatLng): void => position && onFix(toFix(position));
    frame.setTimeout(() => report(phone.get().position));
    return watches.push(phone.watch('position', report));
  };
  const clearWatch = (id: number): void => watches[id - 1]?.();
  const getCurrentPosition = (onFix: PositionCallback): void => {
    const id = watchPosition((fix) => {
      clearWatch(id);
      onFix(fix);
    });
  };

  replace(frame.navigator, 'geolocation', { watchPosition, clearWatch, getCurrentPosition });
}

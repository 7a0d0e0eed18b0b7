import type { WatchLocation } from '../../types/position';

const OPTIONS: PositionOptions = { enableHighAccuracy: true };

// expo-location's web watch reports no errors, and mixes up its own ids with the browser's.
export const watchLocation: WatchLocation = ({ onPosition, onDenied }) => {
  const onFix = ({ coords }: GeolocationPosition): void =>
    onPosition({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy });
  // Other errors mean that there is no fix yet, and the watch goes on.
  const onError = (error: GeolocationPositionError): void => {
    if (error.code === error.PERMISSION_DENIED) onDenied();
  };
  navigator.geolocation.getCurrentPosition(onFix, onError, OPTIONS);
  const watchId = navigator.geolocation.watchPosition(onFix, onError, OPTIONS);
  return () => navigator.geolocation.clearWatch(watchId);
};

import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  access: 'asking' | 'granted' | 'denied';
  ask: () => void;
}

/** Asks for the camera, and looks again when the rider comes back from the settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, request, check] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (!isDenied) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check();
    });
    return () => subscription.remove();
  }, [isDenied, check]);

  const ask = (): void => void request();
  if (!permission) return { access: 'asking', ask };
  return { access: isDenied ? 'denied' : 'granted', ask };
}

import { createPermissionHook, PermissionStatus } from 'expo-modules-core';
import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import { parkingPhoto } from '@scooter/sandbox/testing/ride';
import { phone } from './phone';

const permission = async () => ({
  granted: phone.allowsCamera,
  status: phone.allowsCamera ? PermissionStatus.GRANTED : PermissionStatus.DENIED,
  canAskAgain: false,
  expires: 'never' as const,
});

export const useCameraPermissions = createPermissionHook({
  getMethod: permission,
  requestMethod: permission,
});

/** Like a phone's camera, it leaves a JPEG in the cache folder. */
export function CameraView({
  ref,
  onCameraReady,
}: {
  ref: Ref<object>;
  onCameraReady: () => void;
}) {
  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      const file = new File(Paths.cache, `camera-${Date.now()}.jpg`);
      file.write(new Uint8Array(await parkingPhoto()));
      return { uri: file.uri };
    },
  }));
  useEffect(() => onCameraReady(), []);
  return <View testID="camera" />;
}

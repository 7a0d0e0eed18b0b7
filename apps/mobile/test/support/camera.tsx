import { randomUUID } from 'node:crypto';
import { createPermissionHook, PermissionStatus } from 'expo-modules-core';
import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import sharp, { type Sharp } from 'sharp';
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

export async function cacheJpeg(image: Sharp): Promise<string> {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(new Uint8Array(await image.jpeg().toBuffer()));
  return file.uri;
}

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
      const image = sharp({ create: { ...phone.cameraSize, channels: 3, background: '#889' } });
      return { uri: await cacheJpeg(image), ...phone.cameraSize };
    },
  }));
  useEffect(() => onCameraReady(), []);
  return <View testID="camera" />;
}

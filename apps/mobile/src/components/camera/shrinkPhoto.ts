import { MAX_PHOTO_SIDE_PX } from '@scooter/core';
import type { CameraCapturedPicture } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { deviceFiles } from '../../contexts/files/deviceFiles';

const QUALITY = 0.7;

/** The URI of the photo at the size that the server keeps, or of the original if that fails. */
export async function shrinkPhoto({ uri, width, height }: CameraCapturedPicture): Promise<string> {
  if (Math.max(width, height) <= MAX_PHOTO_SIDE_PX) return uri;
  try {
    const smaller = await saveResized(uri, width > height ? 'width' : 'height');
    deviceFiles.discard(uri);
    return smaller;
  } catch {
    // A phone short of memory or storage must not lose the photo, and the server shrinks it anyway.
    return uri;
  }
}

/** Each bitmap is tens of megabytes outside JavaScript's heap, so none waits for the collector. */
async function saveResized(uri: string, longerSide: 'width' | 'height'): Promise<string> {
  const context = ImageManipulator.manipulate(uri).resize({ [longerSide]: MAX_PHOTO_SIDE_PX });
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })
    .finally(() => image.release());
  return saved.uri;
}
